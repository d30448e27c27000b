/** The names that the audio unit extension's config plugins share. */
export const TARGET_NAME = 'SiangAudioUnit';

/** Relative to the project root. */
export const SOURCE_DIRECTORY = 'audio-unit/ios';
export const ENTRY_FILE = 'audio-unit/index.js';

/** Written at prebuild into the directory ios/<TARGET_NAME>. */
export const GENERATED_FILE_NAMES = {
  infoPlist: 'Info.plist',
  entitlements: `${TARGET_NAME}.entitlements`,
  factoryMenu: 'FactoryMenu.txt',
  privacyManifest: 'PrivacyInfo.xcprivacy',
};

/** These need `UIApplication` or the launch storyboard, and the editor imports none of them. */
export const EXCLUDED_PACKAGES = [
  'expo-document-picker',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
];
