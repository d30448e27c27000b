import { createStore } from 'zustand/vanilla';
import { FIRST_LAUNCH_PRESET } from '../domain/currentPatch.js';
import {
  EMPTY_HISTORY,
  prependStep,
  recordStep,
  redoStep,
  undoStep,
} from '../domain/editHistory.js';
import { isPatchPath } from '../domain/knob.js';
import { getParameter } from '../domain/parameterValue.js';
import {
  arePatchesEqual,
  createEffectSlot,
  getPatchValue,
  setNestedValue,
  setPatchValue,
} from '../domain/patch.js';
import { createPatchVariation } from '../domain/patchVariation.js';
import { createCurrentPatchStorage } from './currentPatchStorage.js';

/** Changes from a MIDI controller form one undo step until they pause for this long. */
export const CONTROLLER_STEP_TIMEOUT_MS = 1000;

/** Returns the patch that the engine plays and the controls show. */
export function selectAudiblePatch({ isComparing, preset, patch }) {
  return isComparing ? preset.patch : patch;
}

/** The engine keeps the values of inactive effects, so a new effect type needs a whole patch. */
function haveSameEffectTypes(firstPatch, secondPatch) {
  return firstPatch.fx.every(({ type }, slotIndex) => type === secondPatch.fx[slotIndex].type);
}

/** In table order, a slot's type is set before the parameters of its effect. */
function applyParameterChanges(patch, changes) {
  return [...changes]
    .sort((first, second) => getParameter(first.path).index - getParameter(second.path).index)
    .reduce((changedPatch, { path, value }) => setPatchValue(changedPatch, path, value), patch);
}

/**
 * The loaded preset and its edit. `patch` is the edit even during Compare, and any change ends
 * Compare. The engine receives each change before the state does, so sound never waits for a render.
 * In a host the patch belongs to the project: nothing is stored, and only the user writes to it.
 */
export function createPatchStore({ engine, storage, getCurrentTimeMs, host }, { notice, library }) {
  const storedPatch = createCurrentPatchStorage(storage, { notice, library });
  const gesturePaths = new Set();
  let history = EMPTY_HISTORY;
  // The history and patch from before the step that the running gesture or controller extends.
  let openStep = null;
  let lastControllerChangeMs = -Infinity;
  let unsubscribers = [];

  return createStore((set, get, store) => {
    const findUserPreset = (id) => library.getState().userPresets.find((item) => item.id === id);
    const getLatestPreset = (preset) => findUserPreset(preset.id) ?? preset;

    function updateState(changes) {
      const { preset, patch } = { ...get(), ...changes };
      const canCompare = !arePatchesEqual(patch, preset.patch);
      const isPresetDeleted = !preset.isFactory && !findUserPreset(preset.id);
      set({
        ...changes,
        canCompare,
        isModified: canCompare || isPresetDeleted,
        canUndo: history.undoSteps.length > 0,
        canRedo: history.redoSteps.length > 0,
      });
    }

    /** A snapshot holds a patch and, when it changes the loaded preset, that preset. */
    function showSnapshot({ preset, patch }) {
      openStep = null;
      const presetChanges = preset && {
        preset: getLatestPreset(preset),
        loadCount: get().loadCount + 1,
      };
      updateState({ ...presetChanges, patch, isComparing: false });
    }

    function applySnapshot(snapshot) {
      engine.loadPatch(snapshot.patch);
      showSnapshot(snapshot);
    }

    function recordPresetLoad({ preset, patch }) {
      if (preset.id !== get().preset.id || !arePatchesEqual(patch, get().patch)) {
        history = recordStep(history, { preset: get().preset, patch: get().patch });
      }
    }

    function replacePatch(patch) {
      history = recordStep(history, { patch: get().patch });
      applySnapshot({ patch });
    }

    function restoreStep(transferStep) {
      const result = transferStep(history, get());
      history = result.history;
      applySnapshot(result.snapshot);
    }

    /** Adds `patch` to the open step. `sendChange` sends only what differs from the current edit. */
    function extendStep(patch, sendChange) {
      if (get().isComparing || !haveSameEffectTypes(patch, get().patch)) {
        engine.loadPatch(patch);
      } else {
        sendChange?.();
      }
      openStep ??= { history, patch: get().patch };
      // A step that returns to its starting values leaves the history as it was.
      history = arePatchesEqual(patch, openStep.patch)
        ? openStep.history
        : recordStep(openStep.history, { patch: openStep.patch });
      updateState({ patch, isComparing: false });
    }

    function closeStepUnlessInGesture() {
      if (gesturePaths.size === 0) {
        openStep = null;
      }
    }

    function setComparing(isComparing) {
      if (isComparing !== get().isComparing) {
        engine.loadPatch(selectAudiblePatch({ ...get(), isComparing }));
        set({ isComparing });
      }
    }

    function mirrorEngineChanges({ parameterChanges = [] }) {
      const changes = parameterChanges.filter(({ path }) => isPatchPath(path));
      const patch = applyParameterChanges(get().patch, changes);
      if (changes.length === 0 || (patch === get().patch && !get().isComparing)) {
        return;
      }
      // Automation is replayed on every pass, so it is not an edit to undo.
      if (host) {
        updateState({ patch });
        return;
      }
      if (getCurrentTimeMs() - lastControllerChangeMs > CONTROLLER_STEP_TIMEOUT_MS) {
        closeStepUnlessInGesture();
      }
      lastControllerChangeMs = getCurrentTimeMs();
      extendStep(patch);
    }

    /** An unedited sound takes the library's new values; an edit stays, against the new preset. */
    function followLibrary() {
      const { preset, canCompare } = get();
      const latestPreset = getLatestPreset(preset);
      if (arePatchesEqual(latestPreset.patch, preset.patch)) {
        updateState({ preset: latestPreset });
      } else if (canCompare || host) {
        get().markSaved(latestPreset);
      } else {
        applySnapshot({ preset: latestPreset, patch: latestPreset.patch });
      }
    }

    async function restoreCurrentPatch() {
      if (host || storedPatch.isReadable()) {
        return;
      }
      const snapshot = await storedPatch.read();
      if (!get().canUndo) {
        applySnapshot(snapshot ?? get());
        return;
      }
      // The user has worked since a failed read: that work stays, and undo reaches the stored edit.
      if (snapshot) {
        history = prependStep(history, snapshot);
        openStep = null;
      }
      storedPatch.storeChange(get());
    }

    return {
      preset: FIRST_LAUNCH_PRESET,
      patch: FIRST_LAUNCH_PRESET.patch,
      /** True when the patch differs from the preset, or the preset has been deleted. */
      isModified: false,
      isComparing: false,
      canCompare: false,
      canUndo: false,
      canRedo: false,
      /** Increases whenever a preset is loaded, also by undo and redo. */
      loadCount: 0,

      async initialize() {
        await restoreCurrentPatch();
        unsubscribers = [
          store.subscribe(storedPatch.storeChange),
          engine.subscribe(mirrorEngineChanges),
          library.subscribe((state, previousState) => {
            if (state.userPresets !== previousState.userPresets) {
              followLibrary();
            }
          }),
        ];
      },
      dispose() {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        return storedPatch.flush();
      },
      flush: storedPatch.flush,
      handleForeground: restoreCurrentPatch,

      loadPreset(preset) {
        recordPresetLoad({ preset, patch: preset.patch });
        applySnapshot({ preset, patch: preset.patch });
      },

      /** Shows a preset and patch that a host has already put into the engine. */
      adoptSnapshot(snapshot, { isUndoable }) {
        if (isUndoable) {
          recordPresetLoad(snapshot);
        }
        showSnapshot(snapshot);
      },

      /** Makes `preset` the loaded one, and leaves the edit and its history unchanged. */
      markSaved(preset) {
        setComparing(false);
        openStep = null;
        updateState({ preset });
      },

      setParameter(path, value) {
        const patch = setPatchValue(get().patch, path, value);
        if (patch === get().patch) {
          setComparing(false);
          return;
        }
        closeStepUnlessInGesture();
        extendStep(patch, () => engine.setParam(path, value));
        closeStepUnlessInGesture();
      },

      resetParameter(path) {
        get().setParameter(path, getPatchValue(get().preset.patch, path));
      },

      /** Puts the effect `type` into a slot, with its default mix and parameters. */
      selectEffect(slotIndex, type) {
        const { patch } = get();
        if (type === patch.fx[slotIndex].type) {
          setComparing(false);
        } else {
          replacePatch(setNestedValue(patch, `fx.${slotIndex}`, createEffectSlot(type)));
        }
      },

      randomizePatch(getRandom = Math.random) {
        replacePatch(createPatchVariation(get().patch, getRandom));
      },

      /** Changes form one undo step from here until every gesture has ended. */
      beginGesture(path) {
        setComparing(false);
        closeStepUnlessInGesture();
        gesturePaths.add(path);
        host?.setParameterTouched(path, true);
      },
      endGesture(path) {
        gesturePaths.delete(path);
        host?.setParameterTouched(path, false);
        closeStepUnlessInGesture();
      },

      undo() {
        if (get().canUndo) {
          restoreStep(undoStep);
        }
      },
      redo() {
        if (get().canRedo) {
          restoreStep(redoStep);
        }
      },

      toggleCompare: () => setComparing(get().canCompare && !get().isComparing),
      endCompare: () => setComparing(false),
    };
  });
}
