import fs from 'node:fs';
import path from 'node:path';

import { EXCLUDED_PACKAGES } from '../../plugins/audioUnit/extension.js';
import { FONTS } from '../../src/constants/theme.js';
import { formatFactoryMenu } from '../../src/domain/hostMenu.js';
import {
  EXPO_COMMAND_TIMEOUT_MS,
  prebuildProject,
  removeDirectory,
  resolveLinkedModules,
} from '../support/native/expoCommand.js';
import { getModuleDeclarations } from '../support/native/moduleDeclarations.js';
import { findNativeFiles, readRepositoryFile } from '../support/native/sourceFiles.js';
import { getBaseNames, readPlist, readXcodeTargets } from '../support/native/xcodeProject.js';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

let projectRoot;
let targets;
let linkedModules;

const getIosPath = (filePath) => path.join(projectRoot, 'ios', filePath);
const readIosFile = (filePath) => fs.readFileSync(getIosPath(filePath), 'utf8');
const readInfoPlist = (targetName) =>
  readPlist(getIosPath(targets[targetName].settings.Release.INFOPLIST_FILE));
const getResourcePaths = (targetName) =>
  targets[targetName].getPhase('PBXResourcesBuildPhase').filePaths;

beforeAll(async () => {
  projectRoot = await prebuildProject('ios');
  targets = readXcodeTargets(projectRoot);
  linkedModules = await resolveLinkedModules('apple');
}, EXPO_COMMAND_TIMEOUT_MS);

afterAll(() => removeDirectory(projectRoot));

describe('the app', () => {
  test('links every Swift module', () => {
    const linkedClassNames = Object.values(linkedModules).flatMap(({ modules }) =>
      modules.map((module) => module.class)
    );
    const declaredClassNames = Object.values(getModuleDeclarations('ios')).map(({ filePath }) =>
      path.basename(filePath, '.swift')
    );

    expect(linkedClassNames).toEqual(expect.arrayContaining(declaredClassNames));
  });

  test('finds the podspec of every local module', () => {
    const podNames = Object.values(linkedModules).flatMap(({ pods }) =>
      pods.map(({ podName }) => podName)
    );

    expect(podNames).toEqual(
      expect.arrayContaining(['Entitlements', 'PluginHost', 'PresetFiles', 'SynthEngine'])
    );
  });

  test('links the hooks for hardware keys and incoming files', () => {
    expect(linkedModules['synth-engine'].reactDelegateHandlers).toEqual([
      'KeyboardViewControllerProvider',
    ]);
    expect(linkedModules['preset-files'].appDelegateSubscribers).toEqual([
      'IncomingFileSubscriber',
    ]);
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'rotates to both orientations in %s',
    (key) => {
      expect(readInfoPlist('Siang')[key]).toEqual(
        expect.arrayContaining([
          'UIInterfaceOrientationPortrait',
          'UIInterfaceOrientationLandscapeLeft',
          'UIInterfaceOrientationLandscapeRight',
        ])
      );
    }
  );

  test('plays audio in the background', () => {
    expect(readInfoPlist('Siang').UIBackgroundModes).toEqual(['audio']);
  });

  test('follows the system light or dark setting', () => {
    expect(readInfoPlist('Siang').UIUserInterfaceStyle).toBe('Automatic');
  });

  test('adopts the scene life cycle that iOS 27 requires', () => {
    expect(readInfoPlist('Siang')).toHaveProperty('UIApplicationSceneManifest');
  });

  test('asks for Bluetooth and for no other permission', () => {
    const infoPlist = readInfoPlist('Siang');

    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSBluetoothAlwaysUsageDescription',
    ]);
    expect(infoPlist.NSBluetoothAlwaysUsageDescription).toContain('MIDI');
  });

  test('owns the .stpzmx document type', () => {
    const { UTExportedTypeDeclarations, CFBundleDocumentTypes } = readInfoPlist('Siang');
    const [{ UTTypeIdentifier, UTTypeTagSpecification }] = UTExportedTypeDeclarations;

    expect(UTTypeTagSpecification['public.filename-extension']).toEqual(['stpzmx']);
    expect(CFBundleDocumentTypes).toContainEqual(
      expect.objectContaining({ LSHandlerRank: 'Owner', LSItemContentTypes: [UTTypeIdentifier] })
    );
  });

  test('includes saved sounds in device backups', () => {
    expect(readInfoPlist('Siang').RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('names the product that unlocks it', () => {
    expect(readInfoPlist('Siang').SiangUnlockProductIdentifier).toBe('app.siang.synth.unlock');
  });

  test('builds the extension first and embeds it before its own bundle phase', () => {
    const { dependencyNames, phases, getPhase } = targets.Siang;
    const embedPhase = getPhase('PBXCopyFilesBuildPhase');

    expect(dependencyNames).toEqual(['SiangAudioUnit']);
    expect(embedPhase).toMatchObject({ dstSubfolderSpec: 13, filePaths: ['SiangAudioUnit.appex'] });
    expect(phases[phases.indexOf(embedPhase) + 1].name).toContain('Bundle React Native');
  });
});

describe.each(['Siang', 'SiangAudioUnit'])('the target %s', (targetName) => {
  test.each(['Debug', 'Release'])('runs on iPhone and iPad in %s', (configuration) => {
    expect(targets[targetName].settings[configuration].TARGETED_DEVICE_FAMILY).toBe('1,2');
  });

  test('is entitled to the App Group that its code opens', () => {
    const entitlements = readPlist(
      getIosPath(targets[targetName].settings.Release.CODE_SIGN_ENTITLEMENTS)
    );

    expect(entitlements[APP_GROUPS_KEY]).toEqual(['group.app.siang.synth']);
    expect(readInfoPlist(targetName).SiangAppGroupIdentifier).toBe('group.app.siang.synth');
  });

  test('copies and registers each font', () => {
    const fontPaths = getResourcePaths(targetName).filter((filePath) => filePath.endsWith('.ttf'));

    expect(fontPaths).toHaveLength(Object.keys(FONTS).length);
    expect(readInfoPlist(targetName).UIAppFonts).toEqual(getBaseNames(fontPaths));
  });

  test('declares that it collects no data', () => {
    const manifestPath = getResourcePaths(targetName).find((filePath) =>
      filePath.endsWith('.xcprivacy')
    );

    expect(readPlist(getIosPath(manifestPath))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('the audio unit extension', () => {
  const getExtensionEntry = () => readInfoPlist('SiangAudioUnit').NSExtension;

  test('is an app extension whose identifier extends the identifier of the app', () => {
    expect(targets.SiangAudioUnit.productType).toBe('com.apple.product-type.app-extension');
    expect(targets.SiangAudioUnit.settings.Release.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      `${targets.Siang.settings.Release.PRODUCT_BUNDLE_IDENTIFIER}.audiounit`
    );
  });

  test('registers one instrument under the codes that host projects store', () => {
    expect(getExtensionEntry().NSExtensionPointIdentifier).toBe('com.apple.AudioUnit-UI');
    expect(getExtensionEntry().NSExtensionAttributes.AudioComponents).toEqual([
      expect.objectContaining({
        type: 'aumu',
        subtype: 'synt',
        manufacturer: 'Sian',
        name: 'Siang: Siang',
        sandboxSafe: true,
        tags: ['Synthesizer'],
      }),
    ]);
  });

  test('has the version of the app', () => {
    const { CFBundleShortVersionString, CFBundleVersion } = readInfoPlist('Siang');
    const [{ version }] = getExtensionEntry().NSExtensionAttributes.AudioComponents;

    expect(readInfoPlist('SiangAudioUnit')).toMatchObject({
      CFBundleShortVersionString,
      CFBundleVersion,
    });
    expect([version >> 16, (version >> 8) & 0xff, version & 0xff].join('.')).toBe(
      CFBundleShortVersionString
    );
  });

  test('names a principal class that creates audio units', () => {
    const className = getExtensionEntry().NSExtensionPrincipalClass.replace(
      '$(PRODUCT_MODULE_NAME).',
      ''
    );

    expect(readRepositoryFile(`audio-unit/ios/${className}.swift`)).toContain(
      `class ${className}: AUViewController, AUAudioUnitFactory`
    );
  });

  test('compiles every source in audio-unit/ios', () => {
    const sourcePaths = findNativeFiles('.swift', '.mm').filter((filePath) =>
      filePath.startsWith('audio-unit/')
    );

    expect(targets.SiangAudioUnit.getPhase('PBXSourcesBuildPhase').filePaths.toSorted()).toEqual(
      sourcePaths.map((filePath) => `../${filePath}`).toSorted()
    );
  });

  test('refers only to files that exist', () => {
    const { phases, settings } = targets.SiangAudioUnit;
    const filePaths = [
      ...phases.flatMap((phase) => phase.filePaths),
      settings.Release.SWIFT_OBJC_BRIDGING_HEADER,
    ];

    expect(filePaths.filter((filePath) => !fs.existsSync(getIosPath(filePath)))).toEqual([]);
  });

  test('loads the frameworks that the app embeds', () => {
    expect(targets.SiangAudioUnit.settings.Release.LD_RUNPATH_SEARCH_PATHS).toContain(
      '@executable_path/../../Frameworks'
    );
  });

  test('bundles its own entry under the name that its runtime loads', () => {
    const script = JSON.parse(
      targets.SiangAudioUnit.getPhase('PBXShellScriptBuildPhase').shellScript
    );
    const bundleName = /^export BUNDLE_NAME=(\w+)$/m.exec(script)[1];

    expect(script).toMatch(/^export ENTRY_FILE=.+\/audio-unit\/index\.js"$/m);
    expect(script).toContain('react-native-xcode.sh');
    expect(readRepositoryFile('audio-unit/ios/EditorRuntime.swift')).toContain(
      `forResource: "${bundleName}"`
    );
  });

  test('carries the factory preset menu', () => {
    const menuPath = getResourcePaths('SiangAudioUnit').find((filePath) =>
      filePath.endsWith('FactoryMenu.txt')
    );

    expect(readIosFile(menuPath)).toBe(formatFactoryMenu());
  });

  test('gets React Native and the Expo modules, without those that need an application', () => {
    const [, podTarget] = readIosFile('Podfile').split("target 'SiangAudioUnit' do");
    const excludedNames = /use_expo_modules!\(exclude: \[(.+)\]\)/
      .exec(podTarget)[1]
      .match(/[\w-]+/g);

    expect(podTarget).toMatch(/use_native_modules!.+use_react_native!/s);
    expect(excludedNames).toEqual(EXCLUDED_PACKAGES);
  });

  test('lifts the extension API restriction from its pods after React Native has configured them', () => {
    expect(readIosFile('Podfile')).toMatch(
      /react_native_post_install\(.+APPLICATION_EXTENSION_API_ONLY'\] = 'NO'/s
    );
  });
});
