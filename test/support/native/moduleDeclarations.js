/** Reads what the Swift and Kotlin sources declare in their Expo module definitions. */
import { findNativeFiles, readRepositoryFile } from './sourceFiles.js';

const SOURCE_EXTENSIONS = { ios: '.swift', android: '.kt' };

// Swift writes `{ (id: String) in` and Kotlin writes `{ id: String ->`.
const FUNCTION_PATTERN = /\b(Async)?Function(?:<Unit>)?\("(\w+)"\) \{(.*)/g;
const PARAMETER_TYPE_PATTERN = /\w+: ([\w<>[\]]+)/g;

// The platforms' names for each kind of JavaScript value.
const VALUE_KINDS = {
  Bool: 'boolean',
  Boolean: 'boolean',
  Double: 'number',
  Float: 'number',
  Int: 'integer',
  Int32: 'integer',
  'List<Int>': 'integer array',
  '[Int]': 'integer array',
  String: 'string',
  URL: 'string',
};

function parseFunction([, asyncPrefix, name, signature]) {
  const parameterKinds = [...signature.split('->')[0].matchAll(PARAMETER_TYPE_PATTERN)]
    .map(([, type]) => VALUE_KINDS[type] ?? type)
    .filter((kind) => kind !== 'Promise');
  return [name, { isAsync: Boolean(asyncPrefix), parameterKinds }];
}

function parseModule(filePath) {
  const source = readRepositoryFile(filePath);
  const eventList = /\bEvents\((.+)\)/.exec(source)?.[1] ?? '';
  return {
    filePath,
    name: /\bName\("(\w+)"\)/.exec(source)[1],
    functions: Object.fromEntries([...source.matchAll(FUNCTION_PATTERN)].map(parseFunction)),
    eventNames: JSON.parse(`[${eventList}]`),
    sentEventNames: [
      ...new Set([...source.matchAll(/sendEvent\("(\w+)"/g)].map(([, name]) => name)),
    ],
  };
}

/** Returns the modules of `platform` ('ios' or 'android'), keyed by their JavaScript names. */
export function getModuleDeclarations(platform) {
  const extension = SOURCE_EXTENSIONS[platform];
  const declarations = findNativeFiles(extension)
    .filter((filePath) => filePath.endsWith(`Module${extension}`))
    .map(parseModule);
  return Object.fromEntries(declarations.map((declaration) => [declaration.name, declaration]));
}
