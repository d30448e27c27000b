import { createEmitter } from '../src/services/emitter.js';
import { createSynthEngine } from '../src/services/synthEngine.js';
import { createWorkletBinding } from './workletBinding.js';

const WASM_URL = '/siang_engine.wasm';
const PROCESSOR_URL = '/engineProcessor.js';

// A browser keeps audio suspended until one of these events. Touch counts only when it ends.
const ACTIVATION_EVENTS = ['pointerdown', 'pointerup', 'keydown'];

export async function fetchWasmBytes() {
  const bytes = await (await fetch(WASM_URL)).arrayBuffer();
  if (!WebAssembly.validate(bytes)) {
    throw new Error(`${WASM_URL} must be a WebAssembly module; run node scripts/buildWasm.js`);
  }
  return bytes;
}

/** Returns an AudioContext that starts with the first touch or key press. */
export function createAudioContext() {
  const context = new AudioContext({ latencyHint: 'interactive' });

  function resumeContext() {
    if (context.state !== 'running') {
      context.resume();
    }
  }

  ACTIVATION_EVENTS.forEach((type) =>
    window.addEventListener(type, resumeContext, { capture: true })
  );
  return context;
}

/** Returns the `engine` and `audioOutput` services of one new WebAssembly engine. */
export function createBrowserAudio() {
  const context = createAudioContext();
  const binding = createWorkletBinding();
  const statusEmitter = createEmitter();
  let connection = null;

  async function connectEngine() {
    const wasmBytes = await fetchWasmBytes();
    await context.audioWorklet.addModule(PROCESSOR_URL);
    const node = new AudioWorkletNode(context, 'siang-engine', {
      numberOfInputs: 0,
      outputChannelCount: [2],
      processorOptions: { wasmBytes, snapshot: binding.getSnapshot() },
    });
    node.onprocessorerror = () => {
      connection = null;
      statusEmitter.emit({ status: 'failed' });
    };
    binding.connectPort(node.port);
    node.connect(context.destination);
  }

  const audioOutput = {
    start() {
      connection ??= connectEngine().catch((error) => {
        connection = null;
        throw error;
      });
      return connection;
    },
    subscribe: statusEmitter.subscribe,
  };

  return { engine: createSynthEngine(binding), audioOutput };
}
