import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withDangerousMod, XML } = configPlugins;

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function allowInternet(manifestPath) {
  const manifest = await XML.readXMLAsync({ path: manifestPath });
  AndroidConfig.Permissions.ensurePermission(manifest, INTERNET_PERMISSION);
  await XML.writeXMLAsync({ path: manifestPath, xml: manifest });
}

/**
 * Removes INTERNET, which libraries also declare, in the main manifest. Debug builds need it to
 * reach Metro, and their manifests, which have the higher merge priority, add it back.
 */
export default function withOfflineAndroidRelease(config) {
  return withDangerousMod(
    AndroidConfig.Permissions.withBlockedPermissions(config, [INTERNET_PERMISSION]),
    [
      'android',
      async (modConfig) => {
        const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
        for (const buildType of DEBUG_BUILD_TYPES) {
          await allowInternet(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
        }
        return modConfig;
      },
    ]
  );
}
