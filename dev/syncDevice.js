import { initializeStores } from '../src/stores/createStores.js';
import { createLibraryStore } from '../src/stores/libraryStore.js';
import { createNoticeStore } from '../src/stores/noticeStore.js';
import { createSettingsStore } from '../src/stores/settingsStore.js';
import { createSyncStore } from '../src/stores/syncStore.js';

/**
 * Launches the part of the app that sync involves, with no engine and no screens, and resolves to
 * its stores once the first sync has finished. `services` needs `storage`, `syncDirectory`,
 * `createId` and `getCurrentTimeMs`.
 */
export async function launchSyncDevice(services) {
  const stores = { notice: createNoticeStore() };
  stores.settings = createSettingsStore(services, stores);
  stores.library = createLibraryStore(services, stores);
  stores.sync = createSyncStore(services, stores);
  await initializeStores(stores);
  await stores.sync.getState().waitUntilIdle();
  return stores;
}
