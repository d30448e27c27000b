/** The files of a synced directory. Each holds one record: a preset or a tombstone. */
import * as z from 'zod';

import { PRESET_FILE_EXTENSION, PRESET_FORMAT_VERSION } from '../constants/presetLimits.js';
import { parsePresetFile, serializePresetFile } from './presetFile.js';
import { compareStrings, isTombstone } from './presetLibrary.js';
import { TOMBSTONE_SCHEMA } from './presetSchema.js';
import { getContentKey, isSameVersion } from './syncRecord.js';

/** A record file is about 2 kB. Larger files are not read. */
export const MAX_RECORD_FILE_SIZE_BYTES = 64 * 1024;

const TOMBSTONE_FILE_EXTENSION = `${PRESET_FILE_EXTENSION}-deleted`;
const RECORD_FILE_NAME_PATTERN = /stpzmx|^[0-9a-f]{8}-[0-9a-f]{4}-/i;

const TOMBSTONE_FILE_SCHEMA = z.object({
  formatVersion: z.literal(PRESET_FORMAT_VERSION),
  tombstone: TOMBSTONE_SCHEMA,
});

export function getRecordFileName(record) {
  return record.id + (isTombstone(record) ? TOMBSTONE_FILE_EXTENSION : PRESET_FILE_EXTENSION);
}

/** Decides only whether to wait for a file that cannot be read yet; content identifies a record. */
export function hasRecordFileName(fileName) {
  return RECORD_FILE_NAME_PATTERN.test(fileName);
}

export function serializeRecordFile(record) {
  return isTombstone(record)
    ? `${JSON.stringify({ formatVersion: PRESET_FORMAT_VERSION, tombstone: record }, null, 2)}\n`
    : serializePresetFile([record]);
}

function parseTombstoneFile(text) {
  try {
    // trim() also removes a byte-order mark.
    const record = TOMBSTONE_FILE_SCHEMA.safeParse(JSON.parse(text.trim())).data?.tombstone;
    return record ? { record } : { problem: 'unrelated' };
  } catch {
    return { problem: 'incomplete' };
  }
}

/**
 * Returns `{ record }`, or `{ problem }`: 'incomplete' for text that is not JSON, 'newerVersion',
 * or 'unrelated' for anything else, a preset pack included.
 */
export function parseRecordFile(fileName, text) {
  try {
    const presets = parsePresetFile(fileName, text);
    return presets.length === 1 ? { record: presets[0] } : { problem: 'unrelated' };
  } catch (error) {
    return error.reason === 'newerVersion' ? { problem: 'newerVersion' } : parseTombstoneFile(text);
  }
}

/** Groups `files` (`{ uri, name, record }`) by the id of their record. */
export function groupFilesById(files) {
  const filesById = new Map();
  for (const file of files) {
    filesById.set(file.record.id, [...(filesById.get(file.record.id) ?? []), file]);
  }
  return filesById;
}

/** Providers lengthen the name of a duplicate, so the shortest name is the original's. */
function compareFileNames(first, second) {
  return (
    first.name.length - second.name.length ||
    compareStrings(first.name, second.name) ||
    compareStrings(first.uri, second.uri)
  );
}

/**
 * Returns how to make `record` supersede `files`, which hold its id: write it to `targetFile` (to a
 * new file if there is none) when `needsWrite`, then delete `obsoleteFiles`. A preset leaves an
 * older tombstone in place, where it still rules out the edits that preceded the deletion.
 */
export function planFileChange(record, files) {
  const [targetFile, ...duplicateFiles] = files
    .filter((file) => isTombstone(file.record) === isTombstone(record))
    .sort(compareFileNames);
  const deletedFiles = isTombstone(record) ? files.filter((file) => !isTombstone(file.record)) : [];
  const needsWrite = !targetFile || getContentKey(targetFile.record) !== getContentKey(record);
  // A duplicate of an unchanged target may be a conflict copy that arrived before the edit that
  // replaces the target. It would then be the only file of `record`.
  const obsoleteDuplicates = duplicateFiles.filter(
    (file) => needsWrite || !isSameVersion(file.record, record)
  );
  return {
    record,
    targetFile,
    needsWrite,
    obsoleteFiles: [...obsoleteDuplicates, ...deletedFiles],
  };
}
