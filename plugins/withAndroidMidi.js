import configPlugins from 'expo/config-plugins.js';

const { withAndroidManifest } = configPlugins;

// Android 12 replaced these with BLUETOOTH_SCAN and BLUETOOTH_CONNECT.
const LEGACY_ATTRIBUTES = { 'android:maxSdkVersion': '30' };

const PERMISSION_ATTRIBUTES = {
  BLUETOOTH: LEGACY_ATTRIBUTES,
  BLUETOOTH_ADMIN: LEGACY_ATTRIBUTES,
  ACCESS_FINE_LOCATION: LEGACY_ATTRIBUTES,
  BLUETOOTH_SCAN: { 'android:usesPermissionFlags': 'neverForLocation' },
  BLUETOOTH_CONNECT: {},
};

// The permissions imply the hardware features, which would hide the app from devices without them.
const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.bluetooth_le',
  'android.hardware.location',
  'android.software.midi',
];

/** Returns `elements` with `attributeSets` added, each replacing an element of the same name. */
function mergeElements(elements = [], attributeSets) {
  const names = attributeSets.map((attributes) => attributes['android:name']);
  return [
    ...elements.filter((element) => !names.includes(element.$['android:name'])),
    ...attributeSets.map((attributes) => ({ $: attributes })),
  ];
}

/** Declares the Bluetooth MIDI permissions, and MIDI and Bluetooth as optional features. */
export default function withAndroidMidi(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = mergeElements(
      manifest['uses-permission'],
      Object.entries(PERMISSION_ATTRIBUTES).map(([name, attributes]) => ({
        'android:name': `android.permission.${name}`,
        ...attributes,
      }))
    );
    manifest['uses-feature'] = mergeElements(
      manifest['uses-feature'],
      OPTIONAL_FEATURES.map((name) => ({ 'android:name': name, 'android:required': 'false' }))
    );
    return modConfig;
  });
}
