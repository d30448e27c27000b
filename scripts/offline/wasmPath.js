/** Relative to the project root, which is the working directory of every npm script and of Jest. */
export const WASM_PATH = 'dev/public/siang_engine.wasm';
