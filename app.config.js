import withAudioUnit from './plugins/audioUnit/withAudioUnit.js';
import { FONT_OPTIONS } from './plugins/fonts.js';
import withAndroidKeyboardHotPlug from './plugins/withAndroidKeyboardHotPlug.js';
import withAndroidMidi from './plugins/withAndroidMidi.js';
import withAsyncStorageSize from './plugins/withAsyncStorageSize.js';
import withOfflineAndroidRelease from './plugins/withOfflineAndroidRelease.js';
import withPresetFileType from './plugins/withPresetFileType.js';
import { THEMES } from './src/constants/theme.js';

// docs/device-checks.md describes these signing settings.
const APP_ID = process.env.SIANG_APP_ID ?? 'app.siang.synth';
const APPLE_TEAM_ID = process.env.SIANG_APPLE_TEAM_ID;

const APP_GROUP_ID = `group.${APP_ID}`;

// Android 8.1 is the first release on which Oboe uses the low-latency AAudio API.
const MIN_ANDROID_SDK_VERSION = 27;

// Apple's reason codes for the restricted APIs that the app's own native code calls.
const ACCESSED_API_REASONS = {
  // Modification times in the App Group directory, and in the directory that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // MIDI event timing.
  SystemBootTime: ['35F9.1'],
  // Directory bookmarks, and the entitlement in the App Group.
  UserDefaults: ['CA92.1', '1C8F.1'],
};

export default {
  name: 'Siang',
  slug: 'siang',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
    infoPlist: {
      LSApplicationCategoryType: 'public.app-category.music',
      NSBluetoothAlwaysUsageDescription:
        'Siang uses Bluetooth to find and connect your MIDI keyboards and controllers.',
      RCTAsyncStorageExcludeFromBackup: false,
      SiangAppGroupIdentifier: APP_GROUP_ID,
      SiangUnlockProductIdentifier: `${APP_ID}.unlock`,
      UIBackgroundModes: ['audio'],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })
      ),
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: true,
    // Sheets close through BackHandler, which the predictive gesture would bypass.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIconForeground.png',
      monochromeImage: './assets/adaptiveIconMonochrome.png',
      backgroundColor: THEMES.Night.colors.background,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      { android: { minSdkVersion: MIN_ANDROID_SDK_VERSION }, ios: { enableSceneSupport: true } },
    ],
    ['expo-font', FONT_OPTIONS],
    [
      'expo-splash-screen',
      {
        image: './assets/splashPaper.png',
        imageWidth: 200,
        backgroundColor: THEMES.Paper.colors.background,
        dark: {
          image: './assets/splashNight.png',
          backgroundColor: THEMES.Night.colors.background,
        },
      },
    ],
    withAndroidKeyboardHotPlug,
    withAndroidMidi,
    [withAsyncStorageSize, { sizeMegabytes: 32 }],
    withAudioUnit,
    withOfflineAndroidRelease,
    withPresetFileType,
  ],
};
