/**
 * The plug-in host layer of the WebAssembly build, for a simulated host. Like wasmBinding.js, an
 * AudioWorklet loads it as it is. Each function is the siang_host_* function of the same name.
 */
import { createWasmBinding } from './wasmBinding.js';

export const HOST_CHANGE = { menu: 1, currentPreset: 2, allParameters: 4 };

const PARAMETER_EVENT_TYPES = ['value', 'touch', 'release'];
const PARAMETER_EVENT_BYTE_COUNT = 12;

// An AudioWorklet has no TextEncoder or TextDecoder; percent-encoding converts to and from UTF-8.
function encodeUtf8(text) {
  const byteText = encodeURIComponent(text).replace(/%(..)/g, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16))
  );
  return Array.from(byteText, (character) => character.charCodeAt(0));
}

function decodeUtf8(bytes) {
  return decodeURIComponent(
    Array.from(bytes, (byte) => `%${byte.toString(16).padStart(2, '0')}`).join('')
  );
}

export function createWasmHost(wasm) {
  const host = wasm.siang_host_create();
  const { latencyFrameCount, prepare, ...binding } = createWasmBinding(
    wasm,
    wasm.siang_host_get_engine(host)
  );

  /** Calls `call` with a temporary block of WebAssembly memory. */
  function borrowMemory(byteCount, call) {
    const pointer = wasm.malloc(byteCount);
    const result = call(pointer);
    wasm.free(pointer);
    return result;
  }

  const passBytes = (bytes, call) =>
    borrowMemory(bytes.length, (pointer) => {
      new Uint8Array(wasm.memory.buffer).set(bytes, pointer);
      return call(pointer);
    });

  const passText = (text, call) => passBytes([...encodeUtf8(text), 0], call);

  const passTwoTexts = (hostFunction, firstText, secondText) =>
    passText(firstText, (first) =>
      passText(secondText, (second) => hostFunction(host, first, second))
    );

  function takeText(pointer) {
    const memory = new Uint8Array(wasm.memory.buffer);
    const text = decodeUtf8(memory.subarray(pointer, memory.indexOf(0, pointer)));
    wasm.siang_free_text(pointer);
    return text;
  }

  function sendEvent({ frameOffset = 0, bytes, address, value, rampFrameCount = 0 }) {
    if (bytes) {
      passBytes(bytes, (pointer) =>
        wasm.siang_host_render_midi_bytes(host, frameOffset, pointer, bytes.length)
      );
    } else {
      wasm.siang_host_render_parameter(host, frameOffset, address, value, rampFrameCount);
    }
  }

  return {
    /** The editor's binding, for `createSynthEngine`. */
    binding,
    latencyFrameCount,
    prepare,

    /**
     * One render cycle. Each event, in time order, is `{ frameOffset, bytes }` or
     * `{ frameOffset, address, value, rampFrameCount }`.
     */
    render(left, right, { tempo = 0, beatPosition = 0, isPlaying = false, events = [] } = {}) {
      borrowMemory(2 * left.byteLength, (leftPointer) => {
        const rightPointer = leftPointer + left.byteLength;
        wasm.siang_host_begin_render(
          host,
          leftPointer,
          rightPointer,
          left.length,
          tempo,
          beatPosition,
          isPlaying
        );
        events.forEach(sendEvent);
        wasm.siang_host_end_render(host);
        left.set(new Float32Array(wasm.memory.buffer, leftPointer, left.length));
        right.set(new Float32Array(wasm.memory.buffer, rightPointer, left.length));
      });
    },

    setParameter: (address, value) => wasm.siang_host_set_parameter(host, address, value),
    getParameter: (address) => wasm.siang_host_get_parameter(host, address),
    setParameterTouched: (index, isTouched) =>
      wasm.siang_host_set_parameter_touched(host, index, isTouched),

    /** Returns the HOST_CHANGE bits and every pending `{ address, value, type }`. */
    pollChanges: () =>
      borrowMemory(PARAMETER_EVENT_BYTE_COUNT, (pointer) => {
        const changeBits = wasm.siang_host_poll_changes(host);
        const parameterEvents = [];
        while (wasm.siang_host_take_parameter_event(host, pointer)) {
          const event = new DataView(wasm.memory.buffer, pointer);
          parameterEvents.push({
            address: event.getUint32(0, true),
            value: event.getFloat32(4, true),
            type: PARAMETER_EVENT_TYPES[event.getInt32(8, true)],
          });
        }
        return { changeBits, parameterEvents };
      }),

    getState: () => takeText(wasm.siang_host_copy_state(host)),
    setState: (text) =>
      Boolean(passText(text, (pointer) => wasm.siang_host_set_state(host, pointer))),

    setMenu: (factoryText, userText) =>
      passTwoTexts(wasm.siang_host_set_menu, factoryText, userText),
    getMenuTitles: () =>
      takeText(wasm.siang_host_copy_menu_titles(host)).split('\n').filter(Boolean),
    selectPreset: (number, title = '') =>
      Boolean(passText(title, (pointer) => wasm.siang_host_select_preset(host, number, pointer))),
    setCurrentPreset: (id, name) => passTwoTexts(wasm.siang_host_set_current_preset, id, name),
    getCurrentPreset: () => ({
      number: wasm.siang_host_get_current_preset_number(host),
      title: takeText(wasm.siang_host_copy_current_preset_title(host)),
    }),
  };
}
