import { MAX_USER_PRESET_COUNT } from '../constants/presetLimits.js';
import { getNextTimestamp, getProgramPresets, getRecords, indexById } from './presetLibrary.js';
import { createNameAllocator, getNameKey, isFactoryName } from './presetName.js';
import { createUserPreset } from './presetSchema.js';

// Timestamps end with this year. A preset that kept one from it could have no later edit.
const LAST_YEAR = '9999';

/**
 * Returns `{ preset, conflict, localPreset }` for each incoming preset. `conflict` is null or:
 * - 'name': `localPreset` has the same name;
 * - 'id': `localPreset` has the same id under another name;
 * - 'factoryName' or 'packName': a factory preset or an earlier incoming preset has the name.
 * Only an entry with a `localPreset` can replace it, and no two entries share one.
 */
function findConflicts(incomingPresets, userPresets) {
  const presetsByNameKey = new Map(userPresets.map((preset) => [getNameKey(preset.name), preset]));
  const incomingNameKeys = incomingPresets.map(({ name }) => getNameKey(name));
  const unclaimedPresets = indexById(userPresets);
  for (const nameKey of incomingNameKeys) {
    unclaimedPresets.delete(presetsByNameKey.get(nameKey)?.id);
  }

  const seenNameKeys = new Set();
  return incomingPresets.map((preset, index) => {
    const nameKey = incomingNameKeys[index];
    if (isFactoryName(preset.name)) {
      return { preset, conflict: 'factoryName' };
    }
    if (seenNameKeys.has(nameKey)) {
      return { preset, conflict: 'packName' };
    }
    seenNameKeys.add(nameKey);
    if (presetsByNameKey.has(nameKey)) {
      return { preset, conflict: 'name', localPreset: presetsByNameKey.get(nameKey) };
    }
    const localPreset = unclaimedPresets.get(preset.id);
    unclaimedPresets.delete(preset.id);
    return { preset, conflict: localPreset ? 'id' : null, localPreset };
  });
}

function hasNameConflict({ conflict }) {
  return conflict !== null && conflict !== 'id';
}

/**
 * Plans an import in which the incoming presets at `replacingIndexes` (a Set) replace their local
 * counterparts and all others are added. Each entry gains its `index`, `isReplacing` and final
 * `name`. `excessCount` is the number of presets for which the library has no room.
 */
export function planImport(incomingPresets, userPresets, replacingIndexes) {
  const conflicts = findConflicts(incomingPresets, userPresets);
  // Reserved first, so that a suffix never takes the name of a later incoming preset.
  const allocateName = createNameAllocator(
    [...userPresets, ...incomingPresets].map(({ name }) => name)
  );
  const entries = conflicts.map((entry, index) => {
    const isReplacing = Boolean(entry.localPreset) && replacingIndexes.has(index);
    const needsSuffix = hasNameConflict(entry) && !isReplacing;
    const name = needsSuffix ? allocateName(entry.preset.name) : entry.preset.name;
    return { ...entry, index, isReplacing, name };
  });
  const addedCount = entries.filter(({ isReplacing }) => !isReplacing).length;
  const freeCount = Math.max(0, MAX_USER_PRESET_COUNT - userPresets.length);
  return {
    entries,
    nameConflictCount: entries.filter(hasNameConflict).length,
    excessCount: Math.max(0, addedCount - freeCount),
  };
}

/**
 * Returns the presets that `entries` add to `library` or replace in it. Unless `isLibraryComplete`,
 * every added preset gets a new id: its own may be that of an unread preset, which it would replace.
 */
export function createImportedPresets(
  entries,
  library,
  { createId, currentTimeMs, isLibraryComplete }
) {
  const knownRecords = indexById(getRecords(library));
  const usedIds = new Set(getProgramPresets(library.presets).map(({ id }) => id));

  function getIdentity({ preset, conflict, localPreset, isReplacing }) {
    if (isReplacing) {
      return localPreset;
    }
    const canKeepId = isLibraryComplete && conflict === null && !usedIds.has(preset.id);
    return { id: canKeepId ? preset.id : createId(), createdAt: preset.createdAt };
  }

  return entries.map((entry) => {
    const { id, createdAt } = getIdentity(entry);
    usedIds.add(id);
    const supersedesFile = id === entry.preset.id && entry.preset.updatedAt < LAST_YEAR;
    const fileRecord = supersedesFile ? entry.preset : null;
    const updatedAt = getNextTimestamp(currentTimeMs, knownRecords.get(id), fileRecord);
    return createUserPreset({ ...entry.preset, id, name: entry.name, createdAt, updatedAt });
  });
}
