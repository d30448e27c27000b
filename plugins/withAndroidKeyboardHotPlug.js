import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

/**
 * Attaching a keyboard with arrow keys changes the `navigation` configuration. Unless the activity
 * declares it, Android recreates the activity in the middle of a performance.
 */
export default function withAndroidKeyboardHotPlug(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const changes = new Set([...attributes['android:configChanges'].split('|'), 'navigation']);
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
}
