import { INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { createTestStores } from '../../support/createTestStores.js';

/** Returns the stores as a launch leaves them. `getState()` reads the patch store. */
export async function launchStores(serviceOverrides) {
  const context = await createTestStores(serviceOverrides);
  return { ...context, getState: context.stores.patch.getState };
}

/** Returns the stores with Init loaded and an empty history, by launching a second time. */
export async function launchWithInit(serviceOverrides) {
  const { getState, services } = await launchStores();
  getState().loadPreset(INIT_PRESET);
  await getState().flush();
  return launchStores({ storage: services.storage, ...serviceOverrides });
}

/** Saves the edit under `name`, as the Save dialog does, and returns the preset. */
export async function saveEdit({ library, patch }, name) {
  const { preset } = await library.getState().savePreset(name, patch.getState().patch);
  patch.getState().markSaved(preset);
  return preset;
}
