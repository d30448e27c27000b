import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins.js';

import { FONTS } from '../../src/constants/theme.js';
import {
  EXPO_COMMAND_TIMEOUT_MS,
  prebuildProject,
  removeDirectory,
  resolveLinkedModules,
} from '../support/native/expoCommand.js';
import { getModuleDeclarations } from '../support/native/moduleDeclarations.js';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

let projectRoot;
let linkedModules;
let mainManifest;

const readManifest = (sourceSet) =>
  readAndroidManifestAsync(
    path.join(projectRoot, `android/app/src/${sourceSet}/AndroidManifest.xml`)
  );
const readProjectFile = (filePath) =>
  fs.readFileSync(path.join(projectRoot, 'android', filePath), 'utf8');
const getAttributes = (elements = []) => elements.map((element) => element.$);
const getShortName = (attributes) => attributes['android:name'].split('.').at(-1);
const getPermissions = ({ manifest }) => getAttributes(manifest['uses-permission']);
const findPermission = (name) =>
  getPermissions(mainManifest).find((permission) => getShortName(permission) === name);

async function readLibraryManifests() {
  const manifestPaths = Object.values(linkedModules)
    .flatMap(({ projects }) => projects)
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath }))
  );
  return manifests.filter(({ manifest }) => manifest);
}

function findIntentFilters(action) {
  return getMainActivityOrThrow(mainManifest)['intent-filter'].filter(
    (filter) => getShortName(filter.action[0].$) === action
  );
}

beforeAll(async () => {
  projectRoot = await prebuildProject('android');
  linkedModules = await resolveLinkedModules('android');
  mainManifest = await readManifest('main');
}, EXPO_COMMAND_TIMEOUT_MS);

afterAll(() => removeDirectory(projectRoot));

test('links every Kotlin module', () => {
  const linkedClassNames = Object.values(linkedModules)
    .flatMap(({ projects }) => projects.flatMap(({ modules }) => modules))
    .map(({ classifier }) => classifier);
  const declaredClassNames = Object.values(getModuleDeclarations('android')).map(({ filePath }) =>
    /java\/(.+)\.kt$/.exec(filePath)[1].replaceAll('/', '.')
  );

  expect(linkedClassNames).toEqual(expect.arrayContaining(declaredClassNames));
});

test('links the activity hooks for hardware keys and incoming files', () => {
  const packageNames = Object.values(linkedModules).flatMap(({ projects }) =>
    projects.flatMap(({ packages }) => packages)
  );

  expect(packageNames).toEqual(
    expect.arrayContaining([
      'app.siang.synthengine.ComputerKeyboardPackage',
      'app.siang.presetfiles.IncomingFilesPackage',
    ])
  );
});

test('requests only Bluetooth and vibration in a release, with the libraries merged in', async () => {
  const permissions = [mainManifest, ...(await readLibraryManifests())].flatMap(getPermissions);
  const removedNames = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map(getShortName);

  const requestedNames = permissions
    .map(getShortName)
    .filter((name) => !removedNames.includes(name));

  expect(new Set(requestedNames)).toEqual(
    new Set([
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'VIBRATE',
    ])
  );
});

test('removes INTERNET from a release whichever library declares it', () => {
  expect(findPermission('INTERNET')['tools:node']).toBe('remove');
});

test.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', async (buildType) => {
  expect(getPermissions(await readManifest(buildType)).map(getShortName)).toContain('INTERNET');
});

test.each(['ACCESS_FINE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN'])(
  'requests %s only before Android 12',
  (name) => {
    expect(findPermission(name)['android:maxSdkVersion']).toBe('30');
  }
);

test('declares that Bluetooth scans never derive a location', () => {
  expect(findPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe('neverForLocation');
});

test.each(['android.software.midi', 'android.hardware.bluetooth_le', 'android.hardware.location'])(
  'installs on a device without %s',
  (feature) => {
    expect(getAttributes(mainManifest.manifest['uses-feature'])).toContainEqual({
      'android:name': feature,
      'android:required': 'false',
    });
  }
);

test('rotates to both orientations', () => {
  expect(getMainActivityOrThrow(mainManifest).$['android:screenOrientation']).toBe('unspecified');
});

test('keeps its activity when a keyboard is attached', () => {
  const configChanges = getMainActivityOrThrow(mainManifest).$['android:configChanges'].split('|');

  expect(configChanges).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation'])
  );
});

test('receives files in its one existing activity', () => {
  expect(getMainActivityOrThrow(mainManifest).$['android:launchMode']).toBe('singleTask');
});

test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])(
  'accepts a preset file through the %s action',
  (action) => {
    const data = findIntentFilters(action).flatMap((filter) => getAttributes(filter.data));

    expect(data).toContainEqual({ 'android:mimeType': 'application/octet-stream' });
  }
);

test('accepts any type only for a path that ends in .stpzmx', () => {
  const data = getMainActivityOrThrow(mainManifest)['intent-filter'].flatMap((filter) =>
    getAttributes(filter.data)
  );

  const wildcardData = data.filter((attributes) => attributes['android:mimeType'] === '*/*');

  expect(wildcardData).toEqual([
    expect.objectContaining({ 'android:pathPattern': '.*\\\\.stpzmx' }),
  ]);
});

test('includes saved sounds in device backups', () => {
  expect(getMainApplicationOrThrow(mainManifest).$['android:allowBackup']).toBe('true');
});

test('raises the size limit of AsyncStorage', () => {
  expect(readProjectFile('gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=32$/m);
});

test('requires a release with AAudio and audio focus requests', () => {
  expect(readProjectFile('gradle.properties')).toMatch(/^android\.minSdkVersion=27$/m);
});

test.each(Object.values(FONTS))('registers the font %s', (fontFamily) => {
  expect(readProjectFile('app/src/main/java/app/siang/synth/MainApplication.kt')).toContain(
    `addCustomFont(this, "${fontFamily}"`
  );
});
