import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createBrowserAudio } from './browserAudio.js';
import { createBrowserComputerKeyboard } from './browserComputerKeyboard.js';
import { createBrowserFiles } from './browserFiles.js';
import { createMemorySyncDirectory } from './memorySyncDirectory.js';
import { createSimulatedBluetooth } from './simulatedBluetooth.js';
import { createSimulatedEntitlements } from './simulatedEntitlements.js';
import { createSimulatedMidiDevices } from './simulatedMidiDevices.js';

// Long enough to see each in-progress state.
const SIMULATED_LATENCY_MS = 900;

/** Returns the stand-ins that the app and the simulated host's editors both use. */
export function createCommonPreviewServices() {
  return {
    entitlements: createSimulatedEntitlements({ latencyMs: SIMULATED_LATENCY_MS }),
    files: createBrowserFiles(),
    haptics: { playTick() {} },
    createId: randomUUID,
    getCurrentTimeMs: Date.now,
  };
}

/** Returns the services of one root in a browser, with an engine of its own. */
export function createPreviewServices() {
  const { engine, audioOutput } = createBrowserAudio();
  const midiDevices = createSimulatedMidiDevices(engine);
  return {
    ...createCommonPreviewServices(),
    engine,
    audioOutput,
    midiDevices,
    bluetooth: createSimulatedBluetooth(midiDevices, { latencyMs: SIMULATED_LATENCY_MS }),
    computerKeyboard: createBrowserComputerKeyboard(),
    storage: AsyncStorage,
    syncDirectory: createMemorySyncDirectory(),
    keepAwake: { setEnabled() {} },
    splashScreen: { hide() {} },
    host: null,
  };
}
