import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_ROOT } from './sourceFiles.js';

export const EXPO_COMMAND_TIMEOUT_MS = 900000;

const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'audio-unit',
  'modules',
  'package.json',
  'plugins',
  'src',
];

export function createTemporaryDirectory() {
  return fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'siang-')));
}

export function removeDirectory(directory) {
  fs.rmSync(directory, { recursive: true, force: true });
}

/** Runs `expo/bin/<binaryName>` and resolves to its standard output. */
export async function runExpoBinary(binaryName, commandArguments, projectRoot = REPOSITORY_ROOT) {
  // Jest's variables would make Babel and Metro build for tests.
  const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      `--env-file=${path.join(REPOSITORY_ROOT, 'expo.env')}`,
      path.join(REPOSITORY_ROOT, 'node_modules/expo/bin', binaryName),
      ...commandArguments,
    ],
    { cwd: projectRoot, env }
  );
  return stdout;
}

/** Generates the native project of `platform` in a temporary copy, and resolves to the copy's root. */
export async function prebuildProject(platform) {
  const projectRoot = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules')
  );
  await runExpoBinary('cli', ['prebuild', '--no-install', '--platform', platform], projectRoot);
  return projectRoot;
}

/** Resolves to the Expo modules that a native build links, keyed by package name. */
export async function resolveLinkedModules(platform) {
  const output = await runExpoBinary('autolinking', ['resolve', '--json', '--platform', platform]);
  return Object.fromEntries(
    JSON.parse(output).modules.map((module) => [module.packageName, module])
  );
}
