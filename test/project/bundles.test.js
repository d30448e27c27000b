import fs from 'node:fs';
import path from 'node:path';

import { ENTRY_FILE, EXCLUDED_PACKAGES } from '../../plugins/audioUnit/extension.js';
import {
  createTemporaryDirectory,
  EXPO_COMMAND_TIMEOUT_MS,
  removeDirectory,
  runExpoBinary,
} from '../support/native/expoCommand.js';
import { readRepositoryFile, REPOSITORY_ROOT } from '../support/native/sourceFiles.js';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const RELEASE_PATH_PATTERN = /^(App\.js|index\.js|(assets|audio-unit|modules|src)\/)/;
const NETWORK_API_PATTERN =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync)\b/;

const bundles = {};
let outputDirectory;

/** Returns the bytecode and the repository-relative paths of the modules in it. */
function readBundle(bytecodePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bytecodePath}.map`, 'utf8'));
  const sourcePaths = sources.map((source) =>
    source.replace(REPOSITORY_ROOT, '').replace(/^\//, '')
  );
  // The bundler also adds generated modules, which have no file.
  const ownPaths = sourcePaths.filter(
    (sourcePath) => !sourcePath.includes('node_modules/') && fs.existsSync(sourcePath)
  );
  return { bytecode: fs.readFileSync(bytecodePath), sourcePaths, ownPaths };
}

async function exportAppBundles() {
  await runExpoBinary('cli', ['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = JSON.parse(
    fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8')
  );
  bundles.ios = readBundle(path.join(outputDirectory, fileMetadata.ios.bundle));
  bundles.android = readBundle(path.join(outputDirectory, fileMetadata.android.bundle));
}

async function exportExtensionBundle() {
  const bundlePath = path.join(outputDirectory, 'editor.jsbundle');
  await runExpoBinary('cli', [
    'export:embed',
    ...['--entry-file', ENTRY_FILE, '--platform', 'ios', '--dev', 'false', '--bytecode'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);
  bundles.extension = readBundle(bundlePath);
}

beforeAll(async () => {
  outputDirectory = createTemporaryDirectory();
  await exportAppBundles();
  await exportExtensionBundle();
}, EXPO_COMMAND_TIMEOUT_MS);

afterAll(() => removeDirectory(outputDirectory));

describe.each(['ios', 'android', 'extension'])('the %s bundle', (bundleName) => {
  test('is Hermes bytecode', () => {
    expect(bundles[bundleName].bytecode.readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the app and the native engine binding', () => {
    expect(bundles[bundleName].ownPaths).toEqual(
      expect.arrayContaining(['App.js', 'modules/synth-engine/index.js'])
    );
  });

  test('holds nothing from dev/, test/ or other tooling', () => {
    expect(
      bundles[bundleName].ownPaths.filter((ownPath) => !RELEASE_PATH_PATTERN.test(ownPath))
    ).toEqual([]);
  });

  test('holds no browser renderer', () => {
    const { sourcePaths } = bundles[bundleName];

    expect(
      sourcePaths.filter((sourcePath) =>
        /node_modules\/(react-dom|react-native-web)\//.test(sourcePath)
      )
    ).toEqual([]);
  });

  test('makes no network call from its own code', () => {
    const { ownPaths } = bundles[bundleName];

    expect(
      ownPaths.filter((ownPath) => NETWORK_API_PATTERN.test(readRepositoryFile(ownPath)))
    ).toEqual([]);
  });
});

test.each(EXCLUDED_PACKAGES)(
  'the extension bundle does not import %s, which it does not link',
  (packageName) => {
    const { sourcePaths } = bundles.extension;

    expect(
      sourcePaths.filter((sourcePath) => sourcePath.includes(`node_modules/${packageName}/`))
    ).toEqual([]);
  }
);
