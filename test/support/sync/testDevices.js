import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { createMemorySyncDirectory } from '../../../dev/memorySyncDirectory.js';
import { launchSyncDevice } from '../../../dev/syncDevice.js';
import { createPatch } from '../../../src/domain/patch.js';
import { runStoreAction } from '../../../src/stores/createStores.js';

const launchedStores = [];

afterEach(async () => {
  for (const stores of launchedStores.splice(0)) {
    await runStoreAction(stores, 'flush');
    await runStoreAction(stores, 'dispose');
  }
});

/**
 * Launches a device that syncs with `cloudDirectory`, if given. Its actions resolve once the sync
 * that they start has finished. It is disposed of after the test.
 */
export async function launchDevice({ cloudDirectory, sharedDirectory, ...serviceOverrides } = {}) {
  const services = {
    storage: createMemoryStorage(),
    syncDirectory: createMemorySyncDirectory({ cloudDirectory, sharedDirectory }),
    createId: randomUUID,
    getCurrentTimeMs: () => Date.now(),
    ...serviceOverrides,
  };
  const stores = await launchSyncDevice(services);
  launchedStores.push(stores);
  if (cloudDirectory && !stores.settings.getState().syncFolderUri) {
    await stores.sync.getState().chooseDirectory();
  }

  const getPresets = () => stores.library.getState().userPresets;

  async function waitForSync(action) {
    await action;
    await stores.sync.getState().waitUntilIdle();
  }

  return {
    services,
    stores,
    getPresets,
    waitForSync,
    getSyncState: () => stores.sync.getState(),
    getCutoffsByName: () =>
      Object.fromEntries(getPresets().map(({ name, patch }) => [name, patch.cutoff])),
    savePreset: (name, cutoff = 1000) =>
      waitForSync(stores.library.getState().savePreset(name, createPatch({ cutoff }))),
    deletePreset(name) {
      const { id } = getPresets().find((preset) => preset.name === name);
      return waitForSync(stores.library.getState().deletePreset(id));
    },
    bringToForeground: () => waitForSync(runStoreAction(stores, 'handleForeground')),

    async relaunch() {
      await runStoreAction(stores, 'flush');
      await runStoreAction(stores, 'dispose');
      return launchDevice(services);
    },
  };
}
