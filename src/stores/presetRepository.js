import * as z from 'zod';

import { EMPTY_LIBRARY, getRecords, mergeLibraries } from '../domain/presetLibrary.js';
import { PRESET_SCHEMA, TOMBSTONE_SCHEMA } from '../domain/presetSchema.js';
import { createStoredValue } from './storedValue.js';

// Entries are validated one by one, so that an invalid entry hides no other.
const ENTRY_LIST_SCHEMA = z.array(z.unknown());

/** Splits stored entries into a library and the entries that this version cannot open. */
function parseEntries(entries) {
  const parsed = { presets: [], tombstones: [], invalidEntries: [] };
  for (const entry of entries) {
    const isTombstone = entry?.deletedAt !== undefined;
    const result = (isTombstone ? TOMBSTONE_SCHEMA : PRESET_SCHEMA).safeParse(entry);
    if (result.success) {
      (isTombstone ? parsed.tombstones : parsed.presets).push(result.data);
    } else {
      parsed.invalidEntries.push(entry);
    }
  }
  return parsed;
}

/** A stored list of presets or tombstones. Invalid entries are written back as they were read. */
function createRecordList(options) {
  const storedEntries = createStoredValue({ ...options, schema: ENTRY_LIST_SCHEMA });
  let invalidEntries = [];
  let storedRecords = [];

  return {
    isReadable: storedEntries.isReadable,
    getInvalidCount: () => invalidEntries.length,

    async read() {
      const parsed = parseEntries((await storedEntries.read()) ?? []);
      invalidEntries = parsed.invalidEntries;
      storedRecords = getRecords(parsed);
      return parsed;
    },

    async write(records) {
      const isUnchanged =
        records.length === storedRecords.length &&
        records.every((record, index) => record === storedRecords[index]);
      if (isUnchanged) {
        return true;
      }
      const isStored = await storedEntries.write([...records, ...invalidEntries]);
      if (isStored) {
        storedRecords = records;
      }
      return isStored;
    },
  };
}

/**
 * The library's persistence in key-value storage. `services.presetRepository` can replace it with
 * any object that has these methods, which never reject and are never called concurrently:
 * - `loadLibrary()` resolves to `{ library, isComplete, invalidCount }`;
 * - `storeLibrary(library, changes, storedLibrary)` resolves to whether it succeeded. For a
 *   repository that stores each record separately, `storedLibrary` is what was last loaded or
 *   stored, and `changes` is a library of only the records that differ from it;
 * - `subscribe(listener)`, optional, reports that another writer changed the stored library.
 */
export function createPresetRepository(storage, notice) {
  const createList = (key, label) => createRecordList({ storage, notice, key, label });
  const presetList = createList('presets', 'your saved sounds');
  const tombstoneList = createList('presetTombstones', 'the list of deleted sounds');
  const pendingList = createList('pendingPresets', 'your latest sounds');
  const lists = [presetList, tombstoneList, pendingList];
  let pendingLibrary = EMPTY_LIBRARY;

  const canWriteMainLists = () => presetList.isReadable() && tombstoneList.isReadable();

  async function storePending(library) {
    pendingLibrary = library;
    return pendingList.write(getRecords(library));
  }

  // Presets go first: an interruption can then lose a deletion, but never a sound.
  async function storeLibrary(library, changes) {
    if (!canWriteMainLists()) {
      return storePending(mergeLibraries(pendingLibrary, changes));
    }
    const isStored =
      (await presetList.write(library.presets)) && (await tombstoneList.write(library.tombstones));
    if (isStored && pendingList.isReadable()) {
      await storePending(EMPTY_LIBRARY);
    }
    return isStored;
  }

  async function loadLibrary() {
    const libraries = await Promise.all(lists.map((list) => list.read()));
    const library = libraries.reduce(mergeLibraries);
    pendingLibrary = libraries.at(-1);
    if (canWriteMainLists() && getRecords(pendingLibrary).length > 0) {
      await storeLibrary(library, pendingLibrary);
    }
    return {
      library,
      isComplete: lists.every((list) => list.isReadable()),
      invalidCount: presetList.getInvalidCount() + pendingList.getInvalidCount(),
    };
  }

  return { loadLibrary, storeLibrary };
}
