import { createDirectoryPresetRepository } from '../src/stores/directoryPresetRepository.js';

const ignoreSubscription = () => () => {};

// The host owns the audio output, the input devices and the screen.
const HOST_OWNED_SERVICES = {
  audioOutput: { start: async () => {}, subscribe: ignoreSubscription },
  midiDevices: { getDevices: () => [], subscribe: ignoreSubscription },
  computerKeyboard: { subscribe: ignoreSubscription },
  keepAwake: { setEnabled() {} },
  splashScreen: { hide() {} },
};

/** A host in touch mode records only gestures, so a change outside one is reported as its own. */
function wrapChangesInGestures({ engine, host }) {
  const touchedPaths = new Set();

  function setParameterTouched(path, isTouched) {
    if (isTouched) {
      touchedPaths.add(path);
    } else {
      touchedPaths.delete(path);
    }
    host.setParameterTouched(path, isTouched);
  }

  function setParam(path, value) {
    if (touchedPaths.has(path)) {
      engine.setParam(path, value);
      return;
    }
    host.setParameterTouched(path, true);
    engine.setParam(path, value);
    host.setParameterTouched(path, false);
  }

  return { engine: { ...engine, setParam }, host: { ...host, setParameterTouched } };
}

/** Adds `subscribe(listener)`, which calls `listener(key)` after another editor has written `key`. */
function observeStorage(storage, allListeners) {
  const ownListeners = new Set();
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),

    async setItem(key, text) {
      await storage.setItem(key, text);
      [...allListeners]
        .filter((listener) => !ownListeners.has(listener))
        .forEach((listener) => listener(key));
    },

    subscribe(listener) {
      ownListeners.add(listener);
      allListeners.add(listener);
      return () => allListeners.delete(listener);
    },
  };
}

/**
 * Completes the services of one audio unit to those that `App` takes. `storageListeners` is one Set
 * for all the editors that share `audioUnitServices.storage`.
 */
export function createEditorServices(audioUnitServices, storageListeners) {
  return {
    ...HOST_OWNED_SERVICES,
    ...audioUnitServices,
    ...wrapChangesInGestures(audioUnitServices),
    storage: observeStorage(audioUnitServices.storage, storageListeners),
    presetRepository: createDirectoryPresetRepository(audioUnitServices),
  };
}
