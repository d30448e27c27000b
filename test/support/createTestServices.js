import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../dev/memoryStorage.js';
import { createMemorySyncDirectory } from '../../dev/memorySyncDirectory.js';
import { createSimulatedBluetooth } from '../../dev/simulatedBluetooth.js';
import { createSimulatedEntitlements } from '../../dev/simulatedEntitlements.js';
import { createSimulatedMidiDevices } from '../../dev/simulatedMidiDevices.js';
import { createEmitter } from '../../src/services/emitter.js';
import { createFakeEngine } from './fakeEngine.js';
import { createFakeFiles } from './fakeFiles.js';

/** Returns a stand-in for every service. `audioOutput` and `computerKeyboard` have `emit(event)`. */
export function createTestServices(overrides = {}) {
  const { engine = createFakeEngine(), midiDevices = createSimulatedMidiDevices(engine) } =
    overrides;
  return {
    engine,
    midiDevices,
    audioOutput: { ...createEmitter(), start: jest.fn(async () => {}) },
    bluetooth: createSimulatedBluetooth(midiDevices),
    computerKeyboard: createEmitter(),
    entitlements: createSimulatedEntitlements(),
    files: createFakeFiles(),
    storage: createMemoryStorage(),
    syncDirectory: createMemorySyncDirectory(),
    haptics: { playTick: jest.fn() },
    keepAwake: { setEnabled: jest.fn() },
    splashScreen: { hide: jest.fn() },
    createId: () => randomUUID(),
    getCurrentTimeMs: () => Date.now(),
    host: null,
    ...overrides,
  };
}
