import { MAX_USER_PRESET_COUNT } from '../constants/presetLimits.js';
import {
  compareStrings,
  EMPTY_LIBRARY,
  getChangedRecords,
  getRecords,
  indexById,
  isTombstone,
  mergeLibraries,
} from './presetLibrary.js';
import { groupFilesById, planFileChange } from './recordFile.js';
import {
  compareRecords,
  createConflictCopy,
  getContentKey,
  getNewestRecord,
  getPatchHash,
  getVersion,
  isPreset,
  isSameVersion,
  toLibrary,
} from './syncRecord.js';

/**
 * Returns an entry for each id: its `localRecord`, its `files`, and the `winner` among them. Most
 * entries are `isInSync`: one file holds exactly the local record, so there is nothing to decide.
 */
function createEntries(library, directoryFiles) {
  const localRecords = indexById(getRecords(library));
  const filesById = groupFilesById(directoryFiles);
  return [...new Set([...localRecords.keys(), ...filesById.keys()])].map((id) => {
    const localRecord = localRecords.get(id);
    const files = filesById.get(id) ?? [];
    const isInSync =
      localRecord !== undefined &&
      files.length === 1 &&
      getContentKey(files[0].record) === getContentKey(localRecord);
    if (isInSync) {
      return { id, localRecord, files, winner: localRecord, isInSync };
    }
    const records = [localRecord, ...files.map(({ record }) => record)].filter(Boolean);
    return { id, localRecord, files, records, winner: getNewestRecord(records) };
  });
}

/** Returns the edits that lose to the entry's winner although the winner was made without them. */
function findLosingEdits({ files, records, winner }, baselineVersion) {
  if (isTombstone(winner)) {
    return [];
  }
  const fileVersions = new Set(
    files
      .map(({ record }) => record)
      .filter(isPreset)
      .map(getVersion)
  );
  const isInConflictCopy = (preset) =>
    fileVersions.size > 1 && fileVersions.has(getVersion(preset));
  const wasDeleted = (preset) =>
    records.some((record) => isTombstone(record) && compareRecords(record, preset) > 0);

  return records
    .filter(isPreset)
    .filter((preset) => getPatchHash(preset.patch) !== getPatchHash(winner.patch))
    .filter((preset) => getVersion(preset) !== baselineVersion || isInConflictCopy(preset))
    .filter((preset) => !wasDeleted(preset));
}

/** Returns a copy of each losing edit, with the `sourceId` it came from, unless it exists. */
function createConflictEntries(entries, baseline, knownIds) {
  const conflictEntries = entries
    .filter(({ isInSync }) => !isInSync)
    .flatMap((entry) =>
      findLosingEdits(entry, baseline[entry.id])
        .map(createConflictCopy)
        .map((copy) => ({ id: copy.id, files: [], winner: copy, sourceId: entry.id }))
    );
  return [...indexById(conflictEntries).values()].filter(({ id }) => !knownIds.has(id));
}

/** Returns the entries that add a preset for which the library has no room: the latest-created. */
function findSkippedEntries(entries, maxPresetCount) {
  const presetEntries = entries.filter(({ winner }) => isPreset(winner));
  const newEntries = presetEntries
    .filter(({ localRecord }) => !isPreset(localRecord))
    .sort((a, b) => compareStrings(a.winner.createdAt + a.id, b.winner.createdAt + b.id));
  const freeCount = maxPresetCount - (presetEntries.length - newEntries.length);
  return newEntries.slice(Math.max(0, freeCount));
}

function mergeWinners(library, entries) {
  const incomingRecords = entries
    .filter(({ winner, localRecord }) => winner !== localRecord)
    .map(({ winner }) => winner);
  return incomingRecords.length > 0 ? mergeLibraries(library, toLibrary(incomingRecords)) : library;
}

/** The file of a synced record may be one that cannot be read yet; a second would duplicate it. */
function mayHaveUnreadFile({ id, files, winner }, directory, baseline) {
  return !directory.isComplete && files.length === 0 && (isTombstone(winner) || id in baseline);
}

/** A version enters the baseline here if a file holds it, and otherwise once it is written. */
function advanceBaseline(baseline, entries) {
  const nextBaseline = { ...baseline };
  for (const { id, files, winner } of entries) {
    if (isTombstone(winner)) {
      delete nextBaseline[id];
    } else if (files.some(({ record }) => isSameVersion(record, winner))) {
      nextBaseline[id] = getVersion(winner);
    }
  }
  return nextBaseline;
}

/**
 * Plans one sync run between `library` (`{ presets, tombstones }`) and `directory` (`{ files,
 * isComplete }`). `baseline` maps a preset id to the version that both last had in common.
 *
 * Store the returned `libraryChanges` before applying `fileChanges`, which may overwrite the only
 * other instance of a conflict copy. `hasDeferredConflict` means that a conflict waits for its copy to
 * reach the directory, because the library has no room for it.
 */
export function planSync({ library, directory, baseline, maxPresetCount = MAX_USER_PRESET_COUNT }) {
  const entries = createEntries(library, directory.files);
  const knownIds = new Set(entries.map(({ id }) => id));
  const conflictEntries = createConflictEntries(entries, baseline, knownIds);
  const allEntries = [...entries, ...conflictEntries];

  const skippedEntries = findSkippedEntries(allEntries, maxPresetCount);
  const skippedCopies = skippedEntries.filter(({ sourceId }) => sourceId);
  const excludedIds = new Set(skippedEntries.flatMap(({ id, sourceId }) => [id, sourceId]));
  const mergedEntries = allEntries.filter(({ id }) => !excludedIds.has(id));

  const mergedLibrary = mergeWinners(library, mergedEntries);
  // The merge makes names unique, so a merged preset can differ from its entry's winner.
  const mergedPresets = indexById(mergedLibrary.presets);
  const getFinalRecord = ({ id, winner }) => mergedPresets.get(id) ?? winner;
  const fileChanges = [...skippedCopies, ...mergedEntries]
    .filter((entry) => !entry.isInSync || getFinalRecord(entry) !== entry.winner)
    .filter((entry) => !mayHaveUnreadFile(entry, directory, baseline))
    .map((entry) => planFileChange(getFinalRecord(entry), entry.files))
    .filter(({ needsWrite, obsoleteFiles }) => needsWrite || obsoleteFiles.length > 0);

  return {
    libraryChanges:
      mergedLibrary === library ? EMPTY_LIBRARY : getChangedRecords(library, mergedLibrary),
    fileChanges,
    baseline: advanceBaseline(baseline, mergedEntries),
    conflictCopies: mergedEntries.filter(({ sourceId }) => sourceId).map(getFinalRecord),
    skippedCount: skippedEntries.length,
    hasDeferredConflict: skippedCopies.length > 0,
  };
}
