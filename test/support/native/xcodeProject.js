import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins.js';

const { getPbxproj, unquote } = IOSConfig.XcodeUtils;

export function readPlist(filePath) {
  // The parser's objects have no prototype, which Jest's matchers need.
  return JSON.parse(JSON.stringify(plist.parse(fs.readFileSync(filePath, 'utf8'))));
}

/** Parses the generated Xcode project into its targets, keyed by name, with references resolved. */
export function readXcodeTargets(projectRoot) {
  const project = getPbxproj(projectRoot);
  const objectsByUuid = Object.assign({}, ...Object.values(project.hash.project.objects));
  const resolveAll = (references) => references.map(({ value }) => objectsByUuid[value]);

  function describePhase(phase) {
    const filePaths = resolveAll(phase.files).map(({ fileRef }) =>
      unquote(objectsByUuid[fileRef].path)
    );
    return { ...phase, filePaths };
  }

  function describeConfiguration({ name, buildSettings }) {
    const entries = Object.entries(buildSettings).map(([key, value]) => [
      key,
      unquote(String(value)),
    ]);
    return [name, Object.fromEntries(entries)];
  }

  function describeTarget(target) {
    const phases = resolveAll(target.buildPhases).map(describePhase);
    const configurations = resolveAll(
      objectsByUuid[target.buildConfigurationList].buildConfigurations
    );
    return {
      productType: unquote(target.productType),
      dependencyNames: resolveAll(target.dependencies).map(
        (dependency) => objectsByUuid[dependency.target].name
      ),
      settings: Object.fromEntries(configurations.map(describeConfiguration)),
      phases,
      getPhase: (isa) => phases.find((phase) => phase.isa === isa),
    };
  }

  const targets = resolveAll(project.getFirstProject().firstProject.targets);
  return Object.fromEntries(targets.map((target) => [target.name, describeTarget(target)]));
}

export function getBaseNames(filePaths) {
  return filePaths.map((filePath) => path.basename(filePath));
}
