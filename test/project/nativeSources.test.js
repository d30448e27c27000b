import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { findNativeFiles, readRepositoryFile } from '../support/native/sourceFiles.js';

const JNI_TYPES = {
  Boolean: 'jboolean',
  ByteArray: 'jbyteArray',
  ByteBuffer: 'jobject',
  Float: 'jfloat',
  Int: 'jint',
  Long: 'jlong',
};
const ANDROID_SOURCE_DIRECTORY = 'modules/synth-engine/android/src/main';

/** Returns `name/argumentCount` for each call or declaration of an engine function in `source`. */
function findEngineSignatures(source) {
  let flatSource = source.replace(/\/\/.*/g, '');
  const signatures = [];
  // Each pass removes the innermost parentheses, so an outer call's commas are only its own.
  const innermostPattern = /(\w*)\(([^()]*)\)/g;
  while (innermostPattern.test(flatSource)) {
    flatSource = flatSource.replace(innermostPattern, (_match, name, argumentList) => {
      const argumentCount = ['', 'void'].includes(argumentList)
        ? 0
        : argumentList.split(',').length;
      signatures.push(`${name}/${argumentCount}`);
      return 'value';
    });
  }
  return signatures.filter((signature) => signature.startsWith('siang_'));
}

function findSwiftErrors(source) {
  // The parser recovers from a missing token by inserting an empty node.
  const findErrorNodes = (node) =>
    node.kind() === 'ERROR' || node.text() === ''
      ? [node]
      : node.children().flatMap(findErrorNodes);
  return findErrorNodes(parse('swift', source).root()).map(
    (node) => `${node.kind()} on line ${node.range().start.line + 1}`
  );
}

beforeAll(() => registerDynamicLanguage({ swift: swiftLanguage }));

test.each(['call(1, 2', 'class A { func a() {}', 'let = 1'])(
  'the Swift check rejects %s',
  (source) => {
    expect(findSwiftErrors(source)).not.toEqual([]);
  }
);

test.each(findNativeFiles('.swift'))('%s has no syntax error', (filePath) => {
  expect(findSwiftErrors(readRepositoryFile(filePath))).toEqual([]);
});

test('Swift and Objective-C++ call only what siang_engine.h declares', () => {
  const declaredSignatures = findEngineSignatures(
    readRepositoryFile('modules/synth-engine/cpp/siang_engine.h')
  );
  const calledSignatures = findNativeFiles('.swift', '.mm')
    .map(readRepositoryFile)
    .flatMap(findEngineSignatures);

  expect(calledSignatures).toContain('siang_host_begin_render/7');
  expect(calledSignatures.filter((signature) => !declaredSignatures.includes(signature))).toEqual(
    []
  );
});

test('the JNI bridge defines each external Kotlin function with the same types', () => {
  const kotlinSource = readRepositoryFile(
    `${ANDROID_SOURCE_DIRECTORY}/java/app/siang/synthengine/EngineBridge.kt`
  );
  const bridgeSource = readRepositoryFile(`${ANDROID_SOURCE_DIRECTORY}/cpp/engine_bridge.cpp`);

  const declaredFunctions = [
    ...kotlinSource.matchAll(/external fun (\w+)\(([^)]*)\)(?:: (\w+))?/g),
  ].map(([, name, parameters, returnType]) => ({
    name,
    returnType: JNI_TYPES[returnType] ?? 'void',
    // The receiver comes first.
    parameterTypes: [
      'jobject',
      ...[...parameters.matchAll(/: (\w+)/g)].map(([, type]) => JNI_TYPES[type]),
    ],
  }));
  const definedFunctions = [
    ...bridgeSource.matchAll(/JNIEXPORT (\w+) ENGINE_BRIDGE\((\w+)\)\(([^)]*)\)/g),
  ].map(([, returnType, name, parameters]) => ({
    name,
    returnType,
    parameterTypes: parameters.match(/\bj\w+/g),
  }));

  expect(declaredFunctions.length).toBeGreaterThan(0);
  expect(definedFunctions).toEqual(declaredFunctions);
});

test('iOS optimizes the engine in every configuration', () => {
  expect(readRepositoryFile('modules/synth-engine/SynthEngine.podspec')).toMatch(
    /^ {2}s\.compiler_flags = '-O3 /m
  );
});

test('Android optimizes the engine in every configuration', () => {
  expect(readRepositoryFile('modules/synth-engine/android/CMakeLists.txt')).toContain(
    'add_subdirectory(../cpp'
  );
  expect(readRepositoryFile('modules/synth-engine/cpp/CMakeLists.txt')).toMatch(
    /^target_compile_options\(siang_engine PRIVATE\s+-O3 /m
  );
});

test('no native source uses a networking API', () => {
  const networkApiPattern = /URLSession|NWConnection|MIDINetworkSession|java\.net\.|okhttp/;

  const filePaths = findNativeFiles('.swift', '.mm', '.kt');

  expect(
    filePaths.filter((filePath) => networkApiPattern.test(readRepositoryFile(filePath)))
  ).toEqual([]);
});
