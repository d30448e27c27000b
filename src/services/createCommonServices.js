import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { SharedDirectoryModule, SyncDirectoryModule } from '../../modules/preset-files/index.js';
import { SynthEngineModule } from '../../modules/synth-engine/index.js';
import { createHaptics } from './haptics.js';
import { createNativeBinding } from './nativeBinding.js';
import { createSyncDirectory } from './syncDirectory.js';
import { createSynthEngine } from './synthEngine.js';

/** Returns the services that are the same in the app and in the plug-in's editor. */
export function createCommonServices(instanceId) {
  return {
    engine: createSynthEngine(createNativeBinding(SynthEngineModule, instanceId)),
    storage: AsyncStorage,
    syncDirectory: createSyncDirectory(SyncDirectoryModule, SharedDirectoryModule),
    haptics: createHaptics(),
    createId: randomUUID,
    getCurrentTimeMs: Date.now,
  };
}
