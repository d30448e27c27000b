/** A library is `{ presets, tombstones }`: user presets, and `{ id, deletedAt }` for deleted ones. */
import { MAX_TOMBSTONE_COUNT } from '../constants/presetLimits.js';
import { FACTORY_PRESETS, INIT_PRESET } from './factoryPresets.js';
import { createNameAllocator, FACTORY_NAME_KEYS, getNameKey } from './presetName.js';
import { toTimestamp } from './presetSchema.js';

export const EMPTY_LIBRARY = { presets: [], tombstones: [] };

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

export function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}

export function isTombstone(record) {
  return 'deletedAt' in record;
}

export function getChangeTimestamp(record) {
  return record.deletedAt ?? record.updatedAt;
}

export function getRecords({ presets, tombstones }) {
  return [...tombstones, ...presets];
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns `currentTimeMs` as a timestamp, or later if one of `knownRecords` is not older. */
export function getNextTimestamp(currentTimeMs, ...knownRecords) {
  const earliestTimesMs = knownRecords
    .filter(Boolean)
    .map((record) => Date.parse(getChangeTimestamp(record)) + 1);
  return toTimestamp(Math.max(currentTimeMs, ...earliestTimesMs));
}

/**
 * Returns `presets` with unique names. A factory name gets a suffix, and so does the later-created
 * of two presets with one name. The result is the same on every device, and `updatedAt` is unchanged.
 */
function resolveNameConflicts(presets) {
  const names = presets.map(({ name }) => name);
  const nameKeys = [...FACTORY_NAME_KEYS, ...names.map(getNameKey)];
  if (new Set(nameKeys).size === nameKeys.length) {
    return presets;
  }
  const allocateName = createNameAllocator(names);
  const seenKeys = new Set(FACTORY_NAME_KEYS);
  return [...presets]
    .sort((a, b) => compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id))
    .map((preset) => {
      const nameKey = getNameKey(preset.name);
      const isDuplicate = seenKeys.has(nameKey);
      seenKeys.add(nameKey);
      return isDuplicate ? { ...preset, name: allocateName(preset.name) } : preset;
    });
}

function dropOldestTombstones(tombstones) {
  if (tombstones.length <= MAX_TOMBSTONE_COUNT) {
    return tombstones;
  }
  return [...tombstones]
    .sort((a, b) => compareStrings(a.deletedAt, b.deletedAt))
    .slice(-MAX_TOMBSTONE_COUNT);
}

/**
 * Returns a library with the newest record of each id, that of `second` on a tie. Its presets have
 * unique names and are sorted by name.
 */
export function mergeLibraries(first, second) {
  const recordsById = new Map();
  for (const record of [...getRecords(first), ...getRecords(second)]) {
    const knownRecord = recordsById.get(record.id);
    if (!knownRecord || getChangeTimestamp(record) >= getChangeTimestamp(knownRecord)) {
      recordsById.set(record.id, record);
    }
  }
  const records = [...recordsById.values()];
  const presets = resolveNameConflicts(records.filter((record) => !isTombstone(record)));
  return {
    presets: presets.sort((a, b) => NAME_COLLATOR.compare(a.name, b.name)),
    tombstones: dropOldestTombstones(records.filter(isTombstone)),
  };
}

/** Returns the records of `next` that are absent from `previous` or differ from it. */
export function getChangedRecords(previous, next) {
  const previousRecords = indexById(getRecords(previous));
  const isChanged = (record) => {
    const previousRecord = previousRecords.get(record.id);
    return record !== previousRecord && JSON.stringify(record) !== JSON.stringify(previousRecord);
  };
  return { presets: next.presets.filter(isChanged), tombstones: next.tombstones.filter(isChanged) };
}

/** Returns every preset in the order of the host menu, program change and the preset arrows. */
export function getProgramPresets(userPresets) {
  return [INIT_PRESET, ...FACTORY_PRESETS, ...userPresets];
}
