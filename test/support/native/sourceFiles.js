import fs from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = process.cwd();

const NATIVE_DIRECTORIES = ['modules', 'audio-unit'];

// Gradle writes its output inside each module.
const BUILD_OUTPUT_PATTERN = /(^|\/)(build|\.cxx)\//;

export function readRepositoryFile(filePath) {
  return fs.readFileSync(path.join(REPOSITORY_ROOT, filePath), 'utf8');
}

/** Returns the repository-relative paths of the native files that end in one of `extensions`. */
export function findNativeFiles(...extensions) {
  return NATIVE_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true })
      .map((filePath) => `${directory}/${filePath}`)
  ).filter(
    (filePath) =>
      extensions.includes(path.extname(filePath)) && !BUILD_OUTPUT_PATTERN.test(filePath)
  );
}
