// Builds the engine as WebAssembly, for the preview, the engine tests and the render command.
import { existsSync } from 'node:fs';

import { buildWithCmake, requireCommand } from './cmake/buildWithCmake.js';
import { WASM_PATH } from './offline/wasmPath.js';

requireCommand('em++', 'Emscripten');
if (!existsSync(WASM_PATH)) {
  console.error('Compiling the audio engine. Later runs rebuild only what changed.');
}
buildWithCmake({
  sourceDirectory: 'modules/synth-engine/cpp',
  buildDirectory: 'build/wasm',
  configureCommand: ['emcmake', 'cmake'],
  productName: 'siang_wasm.wasm',
  publishedPath: WASM_PATH,
});
