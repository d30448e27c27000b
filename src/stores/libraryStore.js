import { createStore } from 'zustand/vanilla';

import { MAX_USER_PRESET_COUNT } from '../constants/presetLimits.js';
import { createImportedPresets, planImport } from '../domain/importPlan.js';
import {
  EMPTY_LIBRARY,
  getChangedRecords,
  getNextTimestamp,
  getRecords,
  mergeLibraries,
} from '../domain/presetLibrary.js';
import {
  findPresetByName,
  getNameError,
  getUniqueName,
  isNameInUse,
  normalizeName,
} from '../domain/presetName.js';
import { createUserPreset, PATCH_SCHEMA } from '../domain/presetSchema.js';
import { createOperationQueue } from './operationQueue.js';
import { createPresetRepository } from './presetRepository.js';

export function selectLibrary({ userPresets, tombstones }) {
  return { presets: userPresets, tombstones };
}

/**
 * The user's presets, sorted by name. A change applies to the state at once and resolves when it is
 * written: to `{ preset, isStored }` or, if it was refused and nothing changed, to `{ refusal }`,
 * which is 'invalidName', 'nameInUse', 'notFound' or 'libraryFull'.
 */
export function createLibraryStore(services, { notice }) {
  const { createId, getCurrentTimeMs } = services;
  const repository = services.presetRepository ?? createPresetRepository(services.storage, notice);
  const enqueueOperation = createOperationQueue();
  let storedLibrary = EMPTY_LIBRARY;
  let storedChangeCount = 0;
  let unsubscribe;

  return createStore((set, get) => {
    const getLibrary = () => selectLibrary(get());
    const findPreset = (id) => get().userPresets.find((preset) => preset.id === id);
    const isFull = () => get().userPresets.length >= MAX_USER_PRESET_COUNT;

    function mergeIntoState(changes) {
      const library = mergeLibraries(getLibrary(), changes);
      if (getRecords(getChangedRecords(getLibrary(), library)).length > 0) {
        set({ userPresets: library.presets, tombstones: library.tombstones });
      }
    }

    function applyLoadResult({ library, isComplete, invalidCount }) {
      storedLibrary = library;
      mergeIntoState(library);
      set({ isReadable: isComplete, invalidPresetCount: invalidCount });
    }

    async function loadLibrary() {
      applyLoadResult(await repository.loadLibrary());
    }

    /** Follows another writer, unless its newer record could displace a change not yet stored. */
    async function reloadLibrary() {
      const result = await repository.loadLibrary();
      if (result.isComplete && storedChangeCount === get().localChangeCount) {
        applyLoadResult(result);
      }
    }

    async function storeChanges() {
      const { localChangeCount } = get();
      const library = getLibrary();
      const changes = getChangedRecords(storedLibrary, library);
      const isStored =
        getRecords(changes).length === 0 ||
        (await repository.storeLibrary(library, changes, storedLibrary));
      if (isStored) {
        storedLibrary = library;
        storedChangeCount = localChangeCount;
      }
      set({ hasUnstoredChanges: !isStored });
      return isStored;
    }

    /** Repeats a failed read, then writes whatever is not stored yet. */
    function persistLibrary() {
      return enqueueOperation(async () => {
        if (!get().isReadable) {
          await loadLibrary();
        }
        return storeChanges();
      });
    }

    async function commitChanges(changes) {
      mergeIntoState({ ...EMPTY_LIBRARY, ...changes });
      set({ localChangeCount: get().localChangeCount + 1 });
      return persistLibrary();
    }

    async function commitPreset(fields) {
      const knownRecord = getRecords(getLibrary()).find(({ id }) => id === fields.id);
      const updatedAt = getNextTimestamp(getCurrentTimeMs(), knownRecord);
      const preset = createUserPreset({ createdAt: updatedAt, ...fields, updatedAt });
      const isStored = await commitChanges({ presets: [preset] });
      // Merging a library that was unreadable until now may have renamed the preset.
      return { preset: findPreset(preset.id) ?? preset, isStored };
    }

    function commitUnderUniqueName(fields) {
      return commitPreset({ ...fields, name: getUniqueName(fields.name, get().userPresets) });
    }

    async function addPreset(fields) {
      return isFull() ? { refusal: 'libraryFull' } : commitUnderUniqueName(fields);
    }

    return {
      userPresets: [],
      tombstones: [],
      /** False until everything stored has been read. Sync must wait for it. */
      isReadable: false,
      hasUnstoredChanges: false,
      /** Stored presets that this version cannot open. They stay in storage. */
      invalidPresetCount: 0,
      /** Counts the user's changes, and not those from sync. */
      localChangeCount: 0,

      async initialize() {
        unsubscribe = repository.subscribe?.(() => enqueueOperation(reloadLibrary));
        await enqueueOperation(loadLibrary);
      },
      dispose: () => unsubscribe?.(),
      flush: persistLibrary,
      retryStorage: persistLibrary,

      /** A suspended process can miss the notification of another writer. */
      async handleForeground() {
        await persistLibrary();
        if (repository.subscribe) {
          await enqueueOperation(reloadLibrary);
        }
      },

      /** Overwrites the user preset that has this name, if there is one. */
      async savePreset(text, patch) {
        const name = normalizeName(text);
        if (getNameError(name)) {
          return { refusal: 'invalidName' };
        }
        const fields = { name, patch: PATCH_SCHEMA.parse(patch) };
        const existingPreset = findPresetByName(get().userPresets, name);
        return existingPreset
          ? commitPreset({ ...existingPreset, ...fields })
          : addPreset({ id: createId(), ...fields });
      },

      async renamePreset(id, text) {
        const name = normalizeName(text);
        const preset = findPreset(id);
        if (!preset) {
          return { refusal: 'notFound' };
        }
        if (getNameError(name)) {
          return { refusal: 'invalidName' };
        }
        if (isNameInUse(get().userPresets, name, id)) {
          return { refusal: 'nameInUse' };
        }
        return commitPreset({ ...preset, name });
      },

      async duplicatePreset(id) {
        const preset = findPreset(id);
        return preset
          ? addPreset({ id: createId(), name: preset.name, patch: preset.patch })
          : { refusal: 'notFound' };
      },

      async deletePreset(id) {
        const preset = findPreset(id);
        if (!preset) {
          return { refusal: 'notFound' };
        }
        const tombstone = { id, deletedAt: getNextTimestamp(getCurrentTimeMs(), preset) };
        return { preset, isStored: await commitChanges({ tombstones: [tombstone] }) };
      },

      /**
       * Undoes the deletion of `preset`, unless sync or an import has already brought it back. It
       * may exceed the limit, because sync fills the room that a deletion frees at once.
       */
      async restorePreset(preset) {
        const currentPreset = findPreset(preset.id);
        return currentPreset
          ? { preset: currentPreset, isStored: await persistLibrary() }
          : commitUnderUniqueName(preset);
      },

      /** Imports all of `incomingPresets` or none; resolves with `presets` in place of `preset`. */
      async importPresets(incomingPresets, replacingIndexes = new Set()) {
        const plan = planImport(incomingPresets, get().userPresets, replacingIndexes);
        if (plan.excessCount > 0) {
          return { refusal: 'libraryFull' };
        }
        const presets = createImportedPresets(plan.entries, getLibrary(), {
          createId,
          currentTimeMs: getCurrentTimeMs(),
          isLibraryComplete: get().isReadable,
        });
        return { presets, isStored: await commitChanges({ presets }) };
      },

      /** Merges the records of a sync plan, and resolves to whether the result was stored. */
      applySyncChanges(changes) {
        mergeIntoState({ ...EMPTY_LIBRARY, ...changes });
        return persistLibrary();
      },
    };
  });
}
