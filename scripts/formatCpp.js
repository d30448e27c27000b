// Runs clang-format on every C++ and Objective-C++ source. With --check, changes nothing.
import { execFileSync, spawnSync } from 'node:child_process';

const SOURCE_PATTERNS = ['*.cpp', '*.h', '*.mm'];

const sourcePaths = execFileSync(
  'git',
  ['ls-files', '--cached', '--others', '--exclude-standard', ...SOURCE_PATTERNS],
  { encoding: 'utf8' }
)
  .split('\n')
  .filter(Boolean);
const modeArguments = process.argv.includes('--check') ? ['--dry-run', '--Werror'] : ['-i'];
const { error, status } = spawnSync('clang-format', [...modeArguments, ...sourcePaths], {
  stdio: 'inherit',
});
if (error) {
  console.error('clang-format is required for this command, but it is not on PATH.');
}
process.exitCode = status ?? 1;
