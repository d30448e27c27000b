import fs from 'node:fs/promises';
import path from 'node:path';

import plistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

import { formatFactoryMenu } from '../../src/domain/hostMenu.js';
import { FONT_PATHS } from '../fonts.js';
import { GENERATED_FILE_NAMES, TARGET_NAME } from './extension.js';

const { withDangerousMod } = configPlugins;
const plist = plistModule.default;

const PRINCIPAL_CLASS = '$(PRODUCT_MODULE_NAME).EditorViewController';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

// Host projects identify the instrument by these three codes, so they must never change.
const COMPONENT_CODES = { type: 'aumu', subtype: 'synt', manufacturer: 'Sian' };

/** Returns `major.minor.patch` as 0xMMMMmmpp. */
function getComponentVersion(version) {
  const [major, minor, patch] = version.split('.').map(Number);
  return major * 0x10000 + minor * 0x100 + patch;
}

function createInfoPlist({ name, version, ios }) {
  return {
    CFBundleDevelopmentRegion: '$(DEVELOPMENT_LANGUAGE)',
    CFBundleDisplayName: name,
    CFBundleExecutable: '$(EXECUTABLE_NAME)',
    CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
    CFBundleInfoDictionaryVersion: '6.0',
    CFBundleName: '$(PRODUCT_NAME)',
    CFBundlePackageType: '$(PRODUCT_BUNDLE_PACKAGE_TYPE)',
    CFBundleShortVersionString: version,
    CFBundleVersion: ios.buildNumber,
    // The extension never uses Bluetooth, but it links the module that does.
    NSBluetoothAlwaysUsageDescription: ios.infoPlist.NSBluetoothAlwaysUsageDescription,
    NSExtension: {
      NSExtensionPointIdentifier: 'com.apple.AudioUnit-UI',
      NSExtensionPrincipalClass: PRINCIPAL_CLASS,
      NSExtensionAttributes: {
        AudioComponents: [
          {
            ...COMPONENT_CODES,
            // The format is "Manufacturer: Product".
            name: `${name}: ${name}`,
            description: '16-voice synthesizer',
            version: getComponentVersion(version),
            factoryFunction: PRINCIPAL_CLASS,
            sandboxSafe: true,
            tags: ['Synthesizer'],
          },
        ],
      },
    },
    SiangAppGroupIdentifier: ios.infoPlist.SiangAppGroupIdentifier,
    UIAppFonts: Object.values(FONT_PATHS).map((fontPath) => path.basename(fontPath)),
  };
}

/** Writes the extension's Info.plist, entitlements, privacy manifest and factory preset menu. */
export default function withExtensionFiles(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { ios, modRequest } = modConfig;
      const textsByFileName = {
        [GENERATED_FILE_NAMES.infoPlist]: plist.build(createInfoPlist(modConfig)),
        [GENERATED_FILE_NAMES.entitlements]: plist.build({
          [APP_GROUPS_KEY]: ios.entitlements[APP_GROUPS_KEY],
        }),
        [GENERATED_FILE_NAMES.factoryMenu]: formatFactoryMenu(),
        [GENERATED_FILE_NAMES.privacyManifest]: plist.build(ios.privacyManifests),
      };
      const directory = path.join(modRequest.platformProjectRoot, TARGET_NAME);
      await fs.mkdir(directory, { recursive: true });
      for (const [fileName, text] of Object.entries(textsByFileName)) {
        await fs.writeFile(path.join(directory, fileName), text);
      }
      return modConfig;
    },
  ]);
}
