/**
 * Runs the WebAssembly engine without an audio device, for tests and the render command.
 * An event is `{ timeSeconds, apply(engine) }`, or has `frame` in place of `timeSeconds`.
 */
import { readFileSync } from 'node:fs';

import { createWasmBinding, instantiateEngineModule } from '../../dev/public/wasmBinding.js';
import { METER_INDEX, METER_LENGTH } from '../../src/services/engineLayout.js';
import { createSynthEngine } from '../../src/services/synthEngine.js';
import { WASM_PATH } from './wasmPath.js';

let wasmModule;

/** Returns the exports of a new instance of the engine's WebAssembly build. */
export function instantiateEngine() {
  wasmModule ??= new WebAssembly.Module(readFileSync(WASM_PATH));
  return instantiateEngineModule(wasmModule);
}

/** Returns the events that press and release one key. Without a duration, the key stays down. */
export function createNoteEvents(note, { startSeconds = 0, durationSeconds, velocity = 100 } = {}) {
  const noteOn = { timeSeconds: startSeconds, apply: (engine) => engine.noteOn(note, velocity) };
  if (durationSeconds === undefined) {
    return [noteOn];
  }
  const timeSeconds = startSeconds + durationSeconds;
  return [noteOn, { timeSeconds, apply: (engine) => engine.noteOff(note) }];
}

/** The engine silences a block that holds a non-finite sample, which must not pass unnoticed. */
function assertNoFault(binding) {
  const meter = new Float32Array(METER_LENGTH);
  binding.readMeter(meter);
  const faultCount = meter[METER_INDEX.faultCount];
  if (faultCount > 0) {
    throw new Error(`Voices or effects produced a non-finite sample in ${faultCount} blocks`);
  }
}

/** Reads `uordblks`, the eighth of the ten 32-bit fields of the C library's `struct mallinfo`. */
function getAllocatedByteCount(wasm) {
  const pointer = wasm.malloc(10 * Uint32Array.BYTES_PER_ELEMENT);
  wasm.mallinfo(pointer);
  const byteCount = new Uint32Array(wasm.memory.buffer, pointer)[7];
  wasm.free(pointer);
  return byteCount;
}

/**
 * Returns an engine to drive step by step: call `engine`, render, and repeat. `parameters` maps
 * table paths to values that are set after `patch`. Event times count from the start of each render.
 */
export function createOfflineRenderer({
  patch,
  parameters = {},
  sampleRate: initialSampleRate = 48000,
  blockSize = 512,
} = {}) {
  const wasm = instantiateEngine();
  const binding = createWasmBinding(wasm);
  const engine = createSynthEngine(binding);
  let sampleRate;

  function prepareEngine(newSampleRate) {
    binding.prepare(newSampleRate);
    sampleRate = newSampleRate;
  }

  function renderFrames(frameCount, events = []) {
    const left = new Float32Array(frameCount);
    const right = new Float32Array(frameCount);
    let renderedFrameCount = 0;

    function renderUntil(endFrame) {
      while (renderedFrameCount < endFrame) {
        const start = renderedFrameCount;
        renderedFrameCount = Math.min(endFrame, start - (start % blockSize) + blockSize);
        binding.render(
          left.subarray(start, renderedFrameCount),
          right.subarray(start, renderedFrameCount)
        );
      }
    }

    const orderedEvents = events
      .map((event) => ({ frame: Math.round(event.timeSeconds * sampleRate), ...event }))
      .filter(({ frame }) => frame <= frameCount)
      .sort((first, second) => first.frame - second.frame);
    for (const { frame, apply } of orderedEvents) {
      renderUntil(frame);
      apply(engine);
    }
    renderUntil(frameCount);
    assertNoFault(binding);
    return { left, right, sampleRate };
  }

  if (patch) {
    engine.loadPatch(patch);
  }
  Object.entries(parameters).forEach(([path, value]) => engine.setParam(path, value));
  prepareEngine(initialSampleRate);

  return {
    engine,
    latencyFrameCount: binding.latencyFrameCount,
    prepare: prepareEngine,
    renderFrames,
    render: (durationSeconds, events) =>
      renderFrames(Math.round(durationSeconds * sampleRate), events),
    getHeapByteCount: () => getAllocatedByteCount(wasm),
  };
}

/** Renders `events` on a new engine. The other options are those of `createOfflineRenderer`. */
export function renderOffline({ durationSeconds, events, ...options }) {
  const { engine, latencyFrameCount, render } = createOfflineRenderer(options);
  return { ...render(durationSeconds, events), engine, latencyFrameCount };
}
