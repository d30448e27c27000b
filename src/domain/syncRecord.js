/** A record is a user preset or a tombstone. Every device derives the same values from it here. */
import { MAX_NAME_LENGTH } from '../constants/presetLimits.js';
import { memoizeByObject } from './memoizeByObject.js';
import { compareStrings, getChangeTimestamp, isTombstone } from './presetLibrary.js';
import { getNameLength } from './presetName.js';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const HASH_LENGTH = 8;
const CONFLICT_SUFFIX = ' (conflict)';

/** Returns the 32-bit FNV-1a hash of the code units of `text`, in hexadecimal. */
function hashText(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16).padStart(HASH_LENGTH, '0');
}

/** `patch` must be an output of PATCH_SCHEMA, which fixes its key order and rounding. */
export const getPatchHash = memoizeByObject((patch) => hashText(JSON.stringify(patch)));

/** Identifies one edit of a preset. The name is excluded: an automatic rename is not an edit. */
export const getVersion = memoizeByObject(
  (preset) => `${preset.updatedAt} ${getPatchHash(preset.patch)}`
);

export function isPreset(record) {
  return record !== undefined && !isTombstone(record);
}

/** True if both records are presets and the same edit. Either may be undefined. */
export function isSameVersion(first, second) {
  return isPreset(first) && isPreset(second) && getVersion(first) === getVersion(second);
}

/** Returns a key that is equal for records with the same content. */
export const getContentKey = memoizeByObject((record) =>
  isTombstone(record)
    ? `${record.id} ${record.deletedAt}`
    : `${record.id} ${getVersion(record)} ${record.createdAt} ${record.name}`
);

/** The longer name ranks higher, so that "Pad 2" from an automatic rename supersedes "Pad". */
function comparePresets(first, second) {
  return (
    compareStrings(getPatchHash(first.patch), getPatchHash(second.patch)) ||
    getNameLength(first.name) - getNameLength(second.name) ||
    compareStrings(getContentKey(first), getContentKey(second))
  );
}

/** A total order on the records of one id: by time, with a tombstone winning a tie. */
export function compareRecords(first, second) {
  return (
    compareStrings(getChangeTimestamp(first), getChangeTimestamp(second)) ||
    Number(isTombstone(first)) - Number(isTombstone(second)) ||
    (isTombstone(first) ? 0 : comparePresets(first, second))
  );
}

/** Returns the highest-ranking of `records`, the earliest in the list if several are equal. */
export function getNewestRecord(records) {
  return records.reduce((newest, record) => (compareRecords(record, newest) > 0 ? record : newest));
}

export function toLibrary(records) {
  return {
    presets: records.filter(isPreset),
    tombstones: records.filter(isTombstone),
  };
}

/** Returns the preset that preserves the losing edit `preset`. */
export function createConflictCopy(preset) {
  const baseName = [...preset.name].slice(0, MAX_NAME_LENGTH - CONFLICT_SUFFIX.length).join('');
  return {
    ...preset,
    id: preset.id.slice(0, -HASH_LENGTH) + hashText(`${preset.id} ${getVersion(preset)}`),
    name: baseName.trimEnd() + CONFLICT_SUFFIX,
    createdAt: preset.updatedAt,
  };
}
