import fs from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { FONT_PATHS } from '../fonts.js';
import { ENTRY_FILE, GENERATED_FILE_NAMES, SOURCE_DIRECTORY, TARGET_NAME } from './extension.js';
import {
  addBuildPhase,
  addConfigurationList,
  addFileReference,
  addObject,
  addTargetDependency,
  quoteString,
} from './xcodeObjects.js';

const { withXcodeProject } = configPlugins;

const BUNDLE_PHASE_NAME = 'Bundle React Native code and images';
const PLUGINS_SUBFOLDER_SPEC = 13;

// The bundle script skips debug configurations, but a host opens the editor without Metro.
const BUNDLE_SCRIPT_PREFIX = `export CONFIGURATION=Release
export BUNDLE_NAME=editor
export ENTRY_FILE="$(cd "$PROJECT_DIR/.." && pwd -P)/${ENTRY_FILE}"

`;

function getGeneratedPath(fileName) {
  return `${TARGET_NAME}/${fileName}`;
}

function createBuildSettings({ version, ios }) {
  const settings = {
    CLANG_ENABLE_MODULES: 'YES',
    CODE_SIGN_ENTITLEMENTS: getGeneratedPath(GENERATED_FILE_NAMES.entitlements),
    CURRENT_PROJECT_VERSION: ios.buildNumber,
    ...(ios.appleTeamId && { DEVELOPMENT_TEAM: ios.appleTeamId }),
    // The render block is compiled in this target, and it has the same deadline in a debug build.
    GCC_OPTIMIZATION_LEVEL: '3',
    INFOPLIST_FILE: getGeneratedPath(GENERATED_FILE_NAMES.infoPlist),
    // The app embeds the React Native and Hermes frameworks for both targets.
    LD_RUNPATH_SEARCH_PATHS: '$(inherited) @executable_path/../../Frameworks',
    MARKETING_VERSION: version,
    OTHER_LDFLAGS: '$(inherited) -ObjC -lc++',
    PRODUCT_BUNDLE_IDENTIFIER: `${ios.bundleIdentifier}.audiounit`,
    PRODUCT_NAME: TARGET_NAME,
    SKIP_INSTALL: 'YES',
    SWIFT_OBJC_BRIDGING_HEADER: `../${SOURCE_DIRECTORY}/SiangRenderingAudioUnit.h`,
    SWIFT_VERSION: '5.0',
    TARGETED_DEVICE_FAMILY: '1,2',
  };
  return { Debug: { ...settings, SWIFT_OPTIMIZATION_LEVEL: '-Onone' }, Release: settings };
}

/** Adds the extension's files in a group of their own, and returns the references to build. */
function addFiles(project, projectRoot) {
  const addReferences = (filePaths) =>
    filePaths.map((filePath) => addFileReference(project, filePath));
  const { infoPlist, entitlements, factoryMenu, privacyManifest } = GENERATED_FILE_NAMES;
  const sourcePaths = fs
    .readdirSync(path.join(projectRoot, SOURCE_DIRECTORY))
    .map((fileName) => `../${SOURCE_DIRECTORY}/${fileName}`);

  const sources = addReferences(sourcePaths.filter((filePath) => /\.(mm|swift)$/.test(filePath)));
  const resources = addReferences([
    ...[factoryMenu, privacyManifest].map(getGeneratedPath),
    ...Object.values(FONT_PATHS).map((fontPath) => path.posix.join('..', fontPath)),
  ]);
  const unbuiltFiles = addReferences([
    ...sourcePaths.filter((filePath) => filePath.endsWith('.h')),
    ...[infoPlist, entitlements].map(getGeneratedPath),
  ]);

  const group = addObject(project, 'PBXGroup', TARGET_NAME, {
    children: [...sources, ...resources, ...unbuiltFiles],
    name: TARGET_NAME,
    sourceTree: quoteString('<group>'),
  });
  project.getPBXGroupByKey(project.getFirstProject().firstProject.mainGroup).children.push(group);
  return { sources, resources };
}

function addProduct(project) {
  const fileName = `${TARGET_NAME}.appex`;
  const product = addObject(project, 'PBXFileReference', fileName, {
    explicitFileType: quoteString('wrapper.app-extension'),
    includeInIndex: 0,
    path: fileName,
    sourceTree: 'BUILT_PRODUCTS_DIR',
  });
  project
    .getPBXGroupByKey(project.getFirstProject().firstProject.productRefGroup)
    .children.push(product);
  return product;
}

/** Returns a copy of the app's bundle phase that builds the editor's entry. */
function addBundlePhase(project, appPhaseUuid) {
  const { isa, files, shellScript, ...fields } =
    project.hash.project.objects.PBXShellScriptBuildPhase[appPhaseUuid];
  return addBuildPhase(project, isa, BUNDLE_PHASE_NAME, {
    ...fields,
    shellScript: quoteString(BUNDLE_SCRIPT_PREFIX + JSON.parse(shellScript)),
  });
}

function addExtensionTarget(project, config) {
  const appTarget = project.getFirstTarget().firstTarget;
  const bundlePhaseIndex = appTarget.buildPhases.findIndex(
    ({ comment }) => comment === BUNDLE_PHASE_NAME
  );
  const { sources, resources } = addFiles(project, config.modRequest.projectRoot);
  const product = addProduct(project);

  const target = addObject(project, 'PBXNativeTarget', TARGET_NAME, {
    buildConfigurationList: addConfigurationList(project, TARGET_NAME, createBuildSettings(config))
      .value,
    buildPhases: [
      addBuildPhase(project, 'PBXSourcesBuildPhase', 'Sources', { fileReferences: sources }),
      addBuildPhase(project, 'PBXFrameworksBuildPhase', 'Frameworks'),
      addBuildPhase(project, 'PBXResourcesBuildPhase', 'Resources', { fileReferences: resources }),
      addBundlePhase(project, appTarget.buildPhases[bundlePhaseIndex].value),
    ],
    buildRules: [],
    dependencies: [],
    name: TARGET_NAME,
    productName: TARGET_NAME,
    productReference: product.value,
    productType: quoteString('com.apple.product-type.app-extension'),
  });
  project.getFirstProject().firstProject.targets.push(target);
  addTargetDependency(project, appTarget, target);

  const embedPhaseName = 'Embed Foundation Extensions';
  const embedPhase = addBuildPhase(project, 'PBXCopyFilesBuildPhase', embedPhaseName, {
    fileReferences: [product],
    fileFields: { settings: { ATTRIBUTES: ['RemoveHeadersOnCopy'] } },
    dstPath: quoteString(''),
    dstSubfolderSpec: PLUGINS_SUBFOLDER_SPEC,
    name: quoteString(embedPhaseName),
  });
  // After a script phase, embedding can form a dependency cycle.
  appTarget.buildPhases.splice(bundlePhaseIndex, 0, embedPhase);
}

/** Adds the extension's target to the Xcode project and embeds it in the app. */
export default function withExtensionTarget(config) {
  return withXcodeProject(config, (modConfig) => {
    if (!modConfig.modResults.pbxTargetByName(TARGET_NAME)) {
      addExtensionTarget(modConfig.modResults, modConfig);
    }
    return modConfig;
  });
}
