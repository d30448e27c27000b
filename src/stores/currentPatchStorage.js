import {
  CURRENT_PATCH_SCHEMA,
  fromStoredCurrentPatch,
  toStoredCurrentPatch,
} from '../domain/currentPatch.js';
import { createStoredValue } from './storedValue.js';

/** Keeps the patch store's loaded preset and unsaved edit across launches. */
export function createCurrentPatchStorage(storage, { notice, library }) {
  const storedPatch = createStoredValue({
    storage,
    notice,
    key: 'currentPatch',
    schema: CURRENT_PATCH_SCHEMA,
    label: 'your unsaved sound',
  });

  return {
    isReadable: storedPatch.isReadable,
    flush: storedPatch.flush,

    /** Resolves to `{ preset, patch }`, or to undefined if none is stored. */
    async read() {
      const storedValue = await storedPatch.read();
      return storedValue && fromStoredCurrentPatch(storedValue, library.getState().userPresets);
    },

    storeChange(state, previousState = {}) {
      const hasChanged =
        state.patch !== previousState.patch || state.preset !== previousState.preset;
      if (hasChanged && storedPatch.isReadable()) {
        storedPatch.writeDebounced(toStoredCurrentPatch(state));
      }
    },
  };
}
