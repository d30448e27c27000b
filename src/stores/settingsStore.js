import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, SETTINGS_SCHEMA } from '../domain/settingsSchema.js';
import { createStoredValue } from './storedValue.js';

const STORAGE_KEY = 'settings';

export function createSettingsStore({ storage }, { notice }) {
  const storedSettings = createStoredValue({
    storage,
    notice,
    key: STORAGE_KEY,
    schema: SETTINGS_SCHEMA,
    label: 'your settings',
  });
  // Changes made before a successful read; they are applied on top of what it returns.
  let unmergedChanges = {};
  let unsubscribe;

  return createStore((set, get) => {
    function scheduleWrite() {
      const entries = Object.keys(DEFAULT_SETTINGS).map((key) => [key, get()[key]]);
      storedSettings.writeDebounced(Object.fromEntries(entries));
    }

    async function loadSettings() {
      if (storedSettings.isReadable()) {
        return;
      }
      const settings = await storedSettings.read();
      if (!storedSettings.isReadable()) {
        return;
      }
      const changes = unmergedChanges;
      unmergedChanges = {};
      const favoritePresetIds = [
        ...new Set([...(settings?.favoritePresetIds ?? []), ...get().favoritePresetIds]),
      ];
      set({ ...settings, ...changes, favoritePresetIds });
      if (Object.keys(changes).length > 0) {
        scheduleWrite();
      }
    }

    /** Plug-in editors share their settings, and each would otherwise undo the others' changes. */
    async function followOtherWriter(key) {
      if (key === STORAGE_KEY) {
        set({ ...(await storedSettings.read()) });
      }
    }

    function updateSettings(changes) {
      set(changes);
      if (storedSettings.isReadable()) {
        scheduleWrite();
      } else {
        unmergedChanges = { ...unmergedChanges, ...changes };
      }
    }

    return {
      ...DEFAULT_SETTINGS,
      initialize() {
        unsubscribe = storage.subscribe?.(followOtherWriter);
        return loadSettings();
      },
      dispose: () => unsubscribe?.(),
      handleForeground: loadSettings,
      updateSettings,

      toggleFavorite(presetId) {
        const { favoritePresetIds } = get();
        updateSettings({
          favoritePresetIds: favoritePresetIds.includes(presetId)
            ? favoritePresetIds.filter((id) => id !== presetId)
            : [...favoritePresetIds, presetId],
        });
      },

      async flush() {
        await loadSettings();
        await storedSettings.flush();
      },
    };
  });
}
