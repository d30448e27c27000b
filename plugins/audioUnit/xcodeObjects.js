/**
 * Adds objects to a parsed project.pbxproj. The `xcode` package's own `addTarget` and
 * `addBuildPhase` share build files between targets and write `undefined` into file references.
 * Strings keep their quotes in the parsed form, and a reference is `{ value: uuid, comment }`.
 */
import path from 'node:path';

const FILE_TYPES_BY_EXTENSION = {
  '.entitlements': 'text.plist.entitlements',
  '.h': 'sourcecode.c.h',
  '.mm': 'sourcecode.cpp.objcpp',
  '.plist': 'text.plist.xml',
  '.swift': 'sourcecode.swift',
  '.txt': 'text',
  '.xcprivacy': 'text.xml',
};

// Xcode writes this constant for every build phase.
const BUILD_ACTION_MASK = 2147483647;

export function quoteString(text) {
  return JSON.stringify(text);
}

export function addObject(project, isa, comment, fields) {
  const uuid = project.generateUuid();
  const { objects } = project.hash.project;
  objects[isa] = { ...objects[isa], [uuid]: { isa, ...fields }, [`${uuid}_comment`]: comment };
  return { value: uuid, comment };
}

/** `filePath` is relative to the ios directory. */
export function addFileReference(project, filePath) {
  const name = path.basename(filePath);
  return addObject(project, 'PBXFileReference', name, {
    name: quoteString(name),
    path: quoteString(filePath),
    lastKnownFileType: FILE_TYPES_BY_EXTENSION[path.extname(filePath)] ?? 'file',
    sourceTree: 'SOURCE_ROOT',
  });
}

export function addBuildPhase(
  project,
  isa,
  phaseName,
  { fileReferences = [], fileFields, ...fields } = {}
) {
  const files = fileReferences.map(({ value, comment }) =>
    addObject(project, 'PBXBuildFile', `${comment} in ${phaseName}`, {
      fileRef: value,
      fileRef_comment: comment,
      ...fileFields,
    })
  );
  return addObject(project, isa, phaseName, {
    buildActionMask: BUILD_ACTION_MASK,
    files,
    runOnlyForDeploymentPostprocessing: 0,
    ...fields,
  });
}

/** `settingsByName` maps a configuration's name to its build settings, whose values are unquoted. */
export function addConfigurationList(project, targetName, settingsByName) {
  const buildConfigurations = Object.entries(settingsByName).map(([name, settings]) =>
    addObject(project, 'XCBuildConfiguration', name, {
      buildSettings: Object.fromEntries(
        Object.entries(settings).map(([key, value]) => [key, quoteString(value)])
      ),
      name,
    })
  );
  return addObject(
    project,
    'XCConfigurationList',
    `Build configuration list for PBXNativeTarget "${targetName}"`,
    {
      buildConfigurations,
      defaultConfigurationIsVisible: 0,
      defaultConfigurationName: 'Release',
    }
  );
}

export function addTargetDependency(project, dependentTarget, targetReference) {
  const proxy = addObject(project, 'PBXContainerItemProxy', 'PBXContainerItemProxy', {
    containerPortal: project.getFirstProject().uuid,
    proxyType: 1,
    remoteGlobalIDString: targetReference.value,
    remoteInfo: targetReference.comment,
  });
  dependentTarget.dependencies.push(
    addObject(project, 'PBXTargetDependency', 'PBXTargetDependency', {
      target: targetReference.value,
      targetProxy: proxy.value,
    })
  );
}
