import configPlugins from 'expo/config-plugins.js';

import withExtensionFiles from './withExtensionFiles.js';
import withExtensionPods from './withExtensionPods.js';
import withExtensionTarget from './withExtensionTarget.js';

const { withPlugins } = configPlugins;

/** Adds the AUv3 instrument to the iOS project. */
export default function withAudioUnit(config) {
  return withPlugins(config, [withExtensionFiles, withExtensionTarget, withExtensionPods]);
}
