import { createTestStores } from '../../support/createTestStores.js';
import { createTestAudioUnit, createTestExtension } from '../../support/testHost.js';

const RELOAD_DURATION_MS = 100;

/** Resolves to the stores and services of a new editor on `audioUnit`. */
export async function openEditor(audioUnit) {
  const { services, setVisible } = audioUnit.connectEditor();
  const { stores } = await createTestStores(services);
  return { audioUnit, services, setVisible, stores, getPatchState: stores.patch.getState };
}

/** Adds an instance to `extension`, restored from `stateText` if given, and opens its editor. */
export function openInstance(extension = createTestExtension(), stateText = undefined) {
  return openEditor(createTestAudioUnit(extension, stateText));
}

/** Resolves when the library `change` is written and the other editors have reloaded. */
export function waitForLibraryChange(change) {
  return Promise.all([change, jest.advanceTimersByTimeAsync(RELOAD_DURATION_MS)]);
}

/** Saves the editor's sound as the Save dialog does, and resolves to the preset. */
export async function savePreset({ stores }, name) {
  await waitForLibraryChange(stores.presetActions.getState().saveCurrentPatch(name));
  return stores.patch.getState().preset;
}
