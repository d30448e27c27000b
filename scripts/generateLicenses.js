// Writes the licences that Settings shows: those of every package in the iOS and Android bundles,
// of every direct dependency, and of the native libraries that they link.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_PATH = 'src/constants/licenses.json';
const META_LICENSE_PATH = 'node_modules/react-native/LICENSE';
const META_REPOSITORY_PATTERN = /github\.com\/(facebook|react)\//;
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

// Boost and {fmt} are absent because their licences ask for no notice in a binary.
const NATIVE_LIBRARIES = [
  {
    names: [
      'AndroidX',
      'fast_float',
      'fbjni',
      'Folly',
      'Kotlin',
      'Oboe',
      'OkHttp',
      'Okio',
      'SoLoader',
    ],
    license: 'Apache-2.0',
    textPath: 'scripts/licenses/Apache-2.0.txt',
  },
  {
    names: ['double-conversion', 'glog'],
    license: 'BSD-3-Clause',
    textPath: 'scripts/licenses/Google-BSD-3-Clause.txt',
  },
  { names: ['Fresco', 'Hermes', 'Yoga'], license: 'MIT', textPath: META_LICENSE_PATH },
];

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Joins hard-wrapped lines, so that the text fills a screen of any width. */
function readParagraphs(filePath) {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n|\n(?=\s*\* )/)
    .map((paragraph) => paragraph.replace(/-{5,}/g, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function findBundledPackageDirectories() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'siang-licenses-'));
  try {
    const options = '--platform ios --platform android --source-maps --no-bytecode'.split(' ');
    execFileSync(process.execPath, [
      ...['--env-file=expo.env', 'node_modules/expo/bin/cli', 'export', ...options],
      ...['--output-dir', outputDirectory],
    ]);
    return readdirSync(outputDirectory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((fileName) => readJson(path.join(outputDirectory, fileName)).sources)
      .flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath) ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function findLicensePaths(directory, { name, repository }) {
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  if (fileNames.length > 0) {
    return fileNames.map((fileName) => path.join(directory, fileName));
  }
  // The packages of React Native and Metro rely on the licence at their repository's root.
  if (META_REPOSITORY_PATTERN.test(repository?.url ?? repository)) {
    return [META_LICENSE_PATH];
  }
  throw new Error(`package ${name} must have a licence file in ${directory}`);
}

function readPackageLicense(directory) {
  const manifest = readJson(path.join(directory, 'package.json'));
  const text = findLicensePaths(directory, manifest).map(readParagraphs).join('\n\n');
  return { name: manifest.name, license: manifest.license, text };
}

const packageDirectories = [
  ...Object.keys(readJson('package.json').dependencies).map((name) => `node_modules/${name}`),
  ...findBundledPackageDirectories(),
];
const librariesByName = new Map(
  [
    ...[...new Set(packageDirectories)].map(readPackageLicense),
    ...NATIVE_LIBRARIES.flatMap(({ names, license, textPath }) =>
      names.map((name) => ({ name, license, text: readParagraphs(textPath) }))
    ),
  ].map((library) => [library.name, library])
);
const libraries = [...librariesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
const texts = [...new Set(libraries.map(({ text }) => text))];
const content = {
  libraries: libraries.map(({ text, ...library }) => ({
    ...library,
    textIndex: texts.indexOf(text),
  })),
  texts,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(content, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${libraries.length} libraries, ${texts.length} licence texts`);
