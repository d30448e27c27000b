import { createStore } from 'zustand/vanilla';

import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { createLibraryStore } from '../../../src/stores/libraryStore.js';
import { BUILD_TIMESTAMP, buildId } from '../../support/presetBuilders.js';

let lastIdNumber = 900000;

export function createNoticeSpy() {
  const showNotice = jest.fn();
  return { notice: createStore(() => ({ showNotice })), showNotice };
}

export function createStorageWithPresets(presets) {
  return createMemoryStorage({ presets: JSON.stringify(presets) });
}

/** Returns an initialized library store. Its clock stands still at BUILD_TIMESTAMP by default. */
export async function createTestLibrary(storage = createMemoryStorage(), serviceOverrides) {
  const { notice, showNotice } = createNoticeSpy();
  const services = {
    storage,
    createId: () => buildId((lastIdNumber += 1)),
    getCurrentTimeMs: () => Date.parse(BUILD_TIMESTAMP),
    ...serviceOverrides,
  };
  const library = createLibraryStore(services, { notice });
  await library.getState().initialize();
  return { getState: library.getState, storage, showNotice };
}

/** Returns the user presets that the next launch finds in `storage`. */
export async function getPresetsAfterRelaunch(storage) {
  return (await createTestLibrary(storage)).getState().userPresets;
}
