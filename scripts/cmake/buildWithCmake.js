import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

/** Exits with a one-line message unless `command` is on PATH. */
export function requireCommand(command, prerequisiteName) {
  if (spawnSync(command, ['--version']).error?.code === 'ENOENT') {
    console.error(`${prerequisiteName} is required, but ${command} is not on PATH.`);
    process.exit(1);
  }
}

/**
 * Builds a CMake project incrementally, printing only warnings and errors, and exits on failure.
 * With `publishedPath`, the file `productName` of the build directory is then copied there.
 */
export function buildWithCmake({
  sourceDirectory,
  buildDirectory,
  configureCommand = ['cmake'],
  productName = '',
  publishedPath = '',
}) {
  requireCommand('cmake', 'CMake');
  const variables = {
    SOURCE_DIRECTORY: resolve(sourceDirectory),
    BUILD_DIRECTORY: resolve(buildDirectory),
    CONFIGURE_COMMAND: configureCommand.join(';'),
    JOB_COUNT: process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? availableParallelism(),
    PRODUCT_NAME: productName,
    PUBLISHED_PATH: publishedPath,
  };
  const definitions = Object.entries(variables).map(([name, value]) => `-D${name}=${value}`);
  const { status } = spawnSync('cmake', [...definitions, '-P', 'scripts/cmake/buildLocked.cmake'], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}
