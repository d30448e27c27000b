/**
 * The engine's binding over its WebAssembly build. This file imports nothing and uses no DOM API,
 * so an AudioWorklet loads it as it is.
 */

// Holds one render buffer per channel, or one argument array of another call.
const MAX_FRAME_COUNT = 4096;
const SCRATCH_BYTE_COUNT = 2 * MAX_FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT;

/** Returns the exports of a new instance. The C library's imports are reached only on a crash. */
export function instantiateEngineModule(wasmModule) {
  const imports = { env: {}, wasi_snapshot_preview1: {} };
  for (const { module, name } of WebAssembly.Module.imports(wasmModule)) {
    imports[module][name] = () => {
      throw new Error(`The engine called the unsupported import ${module}.${name}`);
    };
  }
  imports.env.emscripten_notify_memory_growth = () => {};
  const { exports } = new WebAssembly.Instance(wasmModule, imports);
  exports._initialize();
  return exports;
}

/** Returns the binding that `createSynthEngine` takes, plus `prepare` and `render` for an output. */
export function createWasmBinding(wasm, engine = wasm.siang_engine_create()) {
  const scratchPointer = wasm.malloc(SCRATCH_BYTE_COUNT);
  const getScratch = (ArrayType, length) =>
    new ArrayType(wasm.memory.buffer, scratchPointer, length);

  function passArray(call, array) {
    const pointer = wasm.malloc(array.byteLength);
    new array.constructor(wasm.memory.buffer, pointer, array.length).set(array);
    call(pointer, array.length);
    wasm.free(pointer);
  }

  function readArray(read, values) {
    const scratch = getScratch(Float32Array, values.length);
    scratch.set(values);
    read(engine, scratchPointer, values.length);
    values.set(scratch);
  }

  return {
    latencyFrameCount: wasm.siang_get_latency_frame_count(),

    prepare(sampleRate) {
      if (!wasm.siang_engine_prepare(engine, sampleRate)) {
        throw new Error(`sampleRate must be in 8000..192000, received ${sampleRate}`);
      }
    },

    /** Fills two Float32Arrays of equal length. */
    render(left, right) {
      for (let start = 0; start < left.length; start += MAX_FRAME_COUNT) {
        const frameCount = Math.min(MAX_FRAME_COUNT, left.length - start);
        const rightPointer = scratchPointer + frameCount * Float32Array.BYTES_PER_ELEMENT;
        wasm.siang_engine_render(engine, scratchPointer, rightPointer, frameCount);
        const samples = getScratch(Float32Array, 2 * frameCount);
        left.set(samples.subarray(0, frameCount), start);
        right.set(samples.subarray(frameCount), start);
      }
    },

    sendNote: (sourceId, note, velocity) =>
      wasm.siang_engine_send_note(engine, sourceId, note, velocity),
    sendMidi: (sourceId, bytes) =>
      passArray((...buffer) => wasm.siang_engine_send_midi(engine, sourceId, ...buffer), bytes),
    releaseSource: (sourceId) => wasm.siang_engine_release_source(engine, sourceId),
    releaseAllNotes: () => wasm.siang_engine_release_all_notes(engine),
    setParameter: (index, value) => wasm.siang_engine_set_parameter(engine, index, value),
    loadPatch: (values) =>
      passArray((...buffer) => wasm.siang_engine_load_patch(engine, ...buffer), values),
    setMidiMappings: (fields) =>
      passArray((...buffer) => wasm.siang_engine_set_midi_mappings(engine, ...buffer), fields),
    setMidiLearnActive: (isActive) => wasm.siang_engine_set_midi_learn_active(engine, isActive),
    readMeter: (values) => readArray(wasm.siang_engine_read_meter, values),
    readScope: (values) => readArray(wasm.siang_engine_read_scope, values),
    readStatus: (values) => readArray(wasm.siang_engine_read_status, values),
  };
}
