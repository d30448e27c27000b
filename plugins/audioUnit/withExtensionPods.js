import configPlugins from 'expo/config-plugins.js';

import { EXCLUDED_PACKAGES, TARGET_NAME } from './extension.js';

const { withPodfile } = configPlugins;

// Matches the app's target from its first line to the end of `react_native_post_install(...)`.
const APP_TARGET_PATTERN =
  /^target '[^']+' do\n {2}use_expo_modules!\n(?<dependencies>.+?)\n {2}post_install do \|installer\|\n.+?\n {4}\)\n/ms;

const POST_INSTALL_ADDITION = `
    # CocoaPods restricts the pods of an extension to extension-safe API. Several pods mention
    # UIApplication.shared in code that only the app runs.
    installer.pods_project.targets.flat_map(&:build_configurations).each do |configuration|
      configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'NO'
    end
`;

export function addExtensionPods(podfile) {
  const match = APP_TARGET_PATTERN.exec(podfile);
  if (!match) {
    throw new Error('The Podfile does not match APP_TARGET_PATTERN; the Expo template has changed');
  }
  const excludedNames = EXCLUDED_PACKAGES.map((name) => `'${name}'`).join(', ');
  return `${podfile.replace(APP_TARGET_PATTERN, (appTarget) => appTarget + POST_INSTALL_ADDITION)}
target '${TARGET_NAME}' do
  use_expo_modules!(exclude: [${excludedNames}])
${match.groups.dependencies}end
`;
}

/** Gives the extension the app's React Native and Expo pods. */
export default function withExtensionPods(config) {
  return withPodfile(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(`target '${TARGET_NAME}'`)) {
      modResults.contents = addExtensionPods(modResults.contents);
    }
    return modConfig;
  });
}
