import { createAudioStore } from './audioStore.js';
import { createBluetoothStore } from './bluetoothStore.js';
import { createEntitlementStore } from './entitlementStore.js';
import { createHostStore } from './hostStore.js';
import { createKeyboardStore } from './keyboardStore.js';
import { createLibraryStore } from './libraryStore.js';
import { createMidiStore } from './midiStore.js';
import { createNoticeStore } from './noticeStore.js';
import { createOverlayStore } from './overlayStore.js';
import { createPatchStore } from './patchStore.js';
import { createPerformanceStore } from './performanceStore.js';
import { createPresetActionsStore } from './presetActionsStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createSyncStore } from './syncStore.js';

// A store may use only the stores above it, both when it is created and when it is initialized.
const STORE_FACTORIES = {
  overlay: createOverlayStore,
  notice: createNoticeStore,
  audio: createAudioStore,
  settings: createSettingsStore,
  entitlement: createEntitlementStore,
  library: createLibraryStore,
  patch: createPatchStore,
  host: createHostStore,
  performance: createPerformanceStore,
  keyboard: createKeyboardStore,
  presetActions: createPresetActionsStore,
  midi: createMidiStore,
  bluetooth: createBluetoothStore,
  sync: createSyncStore,
};

/** Creates the stores of one root. This has no side effect; `initializeStores` starts them. */
export function createStores(services) {
  const stores = {};
  for (const [name, createNamedStore] of Object.entries(STORE_FACTORIES)) {
    stores[name] = createNamedStore(services, stores);
  }
  return stores;
}

export async function initializeStores(stores) {
  for (const store of Object.values(stores)) {
    await store.getState().initialize?.();
  }
}

/**
 * Calls `actionName` on every store that has it: `flush` when the app leaves the foreground,
 * `handleForeground` when it returns, and `dispose` when the root unmounts.
 */
export function runStoreAction(stores, actionName) {
  return Promise.all(Object.values(stores).map((store) => store.getState()[actionName]?.()));
}
