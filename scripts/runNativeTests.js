// Builds and runs the C++ tests. --all adds the sanitizers and the comparison with an ARM64 build.
import { execFileSync, spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { buildWithCmake, requireCommand } from './cmake/buildWithCmake.js';

// ARM64 fuses multiplications with additions and has its own math library, so rounding differs.
const MAX_ARM64_DIFFERENCE = 1e-4;

function buildTests(variantName, cmakeOptions = []) {
  const buildDirectory = `build/native-${variantName}`;
  console.log(`Native tests: ${variantName}`);
  buildWithCmake({
    sourceDirectory: 'test/native',
    buildDirectory,
    configureCommand: ['cmake', ...cmakeOptions],
  });
  return buildDirectory;
}

function runTests(buildDirectory, nameFilter = '') {
  const { status } = spawnSync(`${buildDirectory}/native_tests`, [nameFilter], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exitCode = 1;
  }
}

function readSamples(command, commandArguments = []) {
  const bytes = execFileSync(command, commandArguments, { maxBuffer: Infinity });
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

function compareWithArm64(hostBuildDirectory) {
  requireCommand('aarch64-linux-gnu-g++', 'An ARM64 cross compiler');
  requireCommand('qemu-aarch64', 'QEMU user-mode emulation');
  const buildDirectory = buildTests('arm64', [
    '-DCMAKE_SYSTEM_NAME=Linux',
    '-DCMAKE_CXX_COMPILER=aarch64-linux-gnu-g++',
    '-DCMAKE_EXE_LINKER_FLAGS=-static',
  ]);
  const expected = readSamples(`${hostBuildDirectory}/render_reference`);
  const actual = readSamples('qemu-aarch64', [`${buildDirectory}/render_reference`]);

  const difference = expected.reduce(
    (largest, sample, index) => Math.max(largest, Math.abs(sample - actual[index])),
    0
  );
  const isAgreeing = expected.some((sample) => sample !== 0) && difference <= MAX_ARM64_DIFFERENCE;
  console.log(
    `${isAgreeing ? 'Passed' : 'FAILED'}: the largest difference in ${expected.length} samples is ${difference.toExponential(1)}`
  );
  if (!isAgreeing) {
    process.exitCode = 1;
  }
}

const { values: options } = parseArgs({ options: { all: { type: 'boolean' } } });

requireCommand(process.env.CXX ?? 'c++', 'A C++ compiler');
const plainBuildDirectory = buildTests('plain');
runTests(plainBuildDirectory);
if (options.all) {
  runTests(buildTests('asan', ['-DSANITIZERS=address,undefined,float-cast-overflow']));
  runTests(buildTests('tsan', ['-DSANITIZERS=thread']), 'concurrent');
  compareWithArm64(plainBuildDirectory);
}
