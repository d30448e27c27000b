import { createStore } from 'zustand/vanilla';
import { fromHostState } from '../domain/currentPatch.js';

/**
 * Keeps a plug-in editor's loaded preset in step with its audio unit. The audio unit holds the
 * project's sound, so the editor adopts it and reports only what the user changes afterwards.
 */
export function createHostStore({ engine, host }, { library, patch }) {
  let unitPreset;
  let unsubscribers = [];

  function adoptHostState({ isUndoable }) {
    const { userPresets } = library.getState();
    const snapshot = fromHostState(host.getState(), engine.getParameterValues(), userPresets);
    unitPreset = snapshot.preset;
    patch.getState().adoptSnapshot(snapshot, { isUndoable });
  }

  function followEngine({ hasHostStateChanged }) {
    if (hasHostStateChanged) {
      adoptHostState({ isUndoable: true });
    }
  }

  function reportPreset({ preset }) {
    const isOtherPreset = preset.id !== unitPreset.id;
    if (!isOtherPreset && preset.name === unitPreset.name) {
      return;
    }
    unitPreset = preset;
    // A hidden editor follows a rename, but not a selection that the host has made meanwhile.
    if (isOtherPreset || host.getState().presetId === preset.id) {
      host.setCurrentPreset(preset);
    }
  }

  return createStore((set) => {
    function followVisibility(isVisible) {
      set({ isEditorHidden: !isVisible });
      // During Compare the engine holds the saved sound, which the host would store as the project's.
      patch.getState().endCompare();
    }

    return {
      /** Always false in the standalone app. */
      isEditorHidden: false,

      initialize() {
        if (!host) {
          return;
        }
        adoptHostState({ isUndoable: false });
        unsubscribers = [
          engine.subscribe(followEngine),
          patch.subscribe(reportPreset),
          host.subscribeToVisibility(followVisibility),
        ];
      },

      dispose() {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        patch.getState().endCompare();
      },
    };
  });
}
