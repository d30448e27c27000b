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

/** Returns the services of one root in a browser, with an engine of its own. */
export function createPreviewServices() {
  const { engine, audioOutput } = createBrowserAudio();
  const midiDevices = createSimulatedMidiDevices(engine);
  return {
    engine,
    audioOutput,
    midiDevices,
    bluetooth: createSimulatedBluetooth(midiDevices, { latencyMs: SIMULATED_LATENCY_MS }),
    computerKeyboard: createBrowserComputerKeyboard(),
    entitlements: createSimulatedEntitlements({ latencyMs: SIMULATED_LATENCY_MS }),
    files: createBrowserFiles(),
    storage: AsyncStorage,
    syncDirectory: createMemorySyncDirectory(),
    haptics: { playTick() {} },
    keepAwake: { setEnabled() {} },
    splashScreen: { hide() {} },
    createId: randomUUID,
    getCurrentTime: Date.now,
    host: null,
  };
}
