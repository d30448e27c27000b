import { PARAMETERS } from '../../src/constants/parameters.js';
import { createEmitter } from '../../src/services/emitter.js';
import { SCOPE_LENGTH } from '../../src/services/engineLayout.js';

export const FAKE_METER = { left: 0.5, right: 0.25, isClipping: false, voiceCount: 0 };

const FAKE_SCOPE = Float32Array.from(
  { length: SCOPE_LENGTH },
  (_, index) => 0.5 * Math.sin((6 * Math.PI * index) / SCOPE_LENGTH)
);

const DEFAULT_VALUES = Object.fromEntries(
  PARAMETERS.map(({ path, defaultValue }) => [path, defaultValue])
);

/** Records every call. `emitChanges(changes)` notifies the listeners as `pollChanges` would. */
export function createFakeEngine() {
  const { subscribe, emit } = createEmitter();
  return {
    noteOn: jest.fn(),
    noteOff: jest.fn(),
    sendMidi: jest.fn(),
    releaseSource: jest.fn(),
    releaseAllNotes: jest.fn(),
    setParam: jest.fn(),
    setTempo: jest.fn(),
    loadPatch: jest.fn(),
    getParameterValues: jest.fn(() => DEFAULT_VALUES),
    setMidiMappings: jest.fn(),
    setMidiLearnActive: jest.fn(),
    getMeter: jest.fn(() => FAKE_METER),
    getScope: jest.fn(() => FAKE_SCOPE),
    pollChanges: jest.fn(),
    subscribe,
    emitChanges: emit,
  };
}
