// Checks the phone's native sources as far as is possible without a vendor SDK. It needs a JDK,
// ktlint and Ruby, so it is separate from `npm test`.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { addExtensionPods } from '../plugins/audioUnit/withExtensionPods.js';

const ENGINE_MODULE = 'modules/synth-engine';

/** Returns the command's standard output and error. Exits if the command is missing or fails. */
function runCommand(command, commandArguments, input) {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    input,
  });
  if (error || status !== 0) {
    console.error(
      error ? `${command} is required for this command, but it is not on PATH.` : stdout + stderr
    );
    process.exit(1);
  }
  return stdout + stderr;
}

function compileJniBridge() {
  const javaHome = /java\.home = (.+)/.exec(
    runCommand('java', ['-XshowSettings:properties', '-version'])
  )[1];
  const includeDirectories = [
    `${ENGINE_MODULE}/cpp`,
    path.join(javaHome, 'include'),
    path.join(javaHome, 'include', process.platform),
  ];
  runCommand('c++', [
    ...[
      '-std=c++20',
      '-fno-exceptions',
      '-fno-rtti',
      '-Wall',
      '-Wextra',
      '-Werror',
      '-fsyntax-only',
    ],
    ...includeDirectories.map((directory) => `-I${directory}`),
    `${ENGINE_MODULE}/android/src/main/cpp/engine_bridge.cpp`,
  ]);
}

function lintKotlin() {
  runCommand('ktlint', ['modules/*/android/src/**/*.kt']);
}

function parseRuby() {
  const podspecs = fs
    .readdirSync('modules', { recursive: true })
    .filter((filePath) => filePath.endsWith('.podspec'))
    .map((filePath) => fs.readFileSync(path.join('modules', filePath), 'utf8'));
  const templatePodfile = runCommand('tar', [
    '-xzOf',
    'node_modules/expo/template.tgz',
    'package/ios/Podfile',
  ]);
  for (const source of [...podspecs, addExtensionPods(templatePodfile)]) {
    runCommand('ruby', ['-c'], source);
  }
}

for (const check of [compileJniBridge, lintKotlin, parseRuby]) {
  check();
  console.log(`${check.name}: passed`);
}
