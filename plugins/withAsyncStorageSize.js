import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withGradleProperties } = configPlugins;

/** Sets the size limit of AsyncStorage's database on Android, whose default is 6 MB. */
export default function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes)
    );
    return modConfig;
  });
}
