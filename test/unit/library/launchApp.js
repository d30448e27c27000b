import { serializePresetFile } from '../../../src/domain/presetFile.js';
import { createTestStores } from '../../support/createTestStores.js';
import { createTextFile } from '../../support/fakeFiles.js';
import { buildPreset, getNames } from '../../support/presetBuilders.js';
import { waitForPendingPromises } from '../../support/waitForPendingPromises.js';
import { createStorageWithPresets } from './createTestLibrary.js';

export const PAD = buildPreset(1, 'My Pad');
export const TIDE_FILE = createTextFile(
  'Tide.stpzmx',
  serializePresetFile([buildPreset(2, 'Tide')])
);

/** Resolves to the services and stores of an app whose library holds PAD. */
export async function launchApp(serviceOverrides) {
  const storage = createStorageWithPresets([PAD]);
  const { stores, services } = await createTestStores({ storage, ...serviceOverrides });
  await waitForPendingPromises();
  return {
    ...services,
    stores,
    getActions: stores.presetActions.getState,
    getUserNames: () => getNames(stores.library.getState().userPresets),
    getNotice: () => stores.notice.getState().notice,
  };
}
