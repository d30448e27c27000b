import {
  getRecordFileName,
  hasRecordFileName,
  MAX_RECORD_FILE_SIZE_BYTES,
  parseRecordFile,
  serializeRecordFile,
} from '../domain/recordFile.js';
import { getContentKey, isPreset } from '../domain/syncRecord.js';
import { createTimeSlicer } from './timeSlices.js';

/** The coarsest modification time that a file system keeps (FAT). */
export const MODIFICATION_TIME_RESOLUTION_MS = 2000;

/** A partial file that stays unchanged for this long is taken to be abandoned. */
export const PARTIAL_FILE_TIMEOUT_MS = 60000;

/** The file was changed by another writer after the scan that a change was planned from. */
export class StaleFileError extends Error {}

function getSignature({ name, sizeBytes, modifiedAtMs }) {
  return `${name} ${sizeBytes} ${modifiedAtMs}`;
}

function isCandidateFile({ name, sizeBytes }) {
  return !name.startsWith('.') && (sizeBytes ?? 0) <= MAX_RECORD_FILE_SIZE_BYTES;
}

/**
 * Reads and writes the preset and tombstone files of the directory at `uri`. A file is read again
 * only when its signature (name, size and modification time) has changed.
 */
export function createRecordDirectory({ syncDirectory, getCurrentTimeMs }, uri) {
  // Each value is `{ record, problem, firstReadAtMs, isReusable }`.
  let readsBySignature = new Map();

  /** A file written within the resolution could be written again and keep its signature. */
  function hasReliableSignature({ modifiedAtMs }) {
    return (
      Number.isFinite(modifiedAtMs) &&
      Math.abs(getCurrentTimeMs() - modifiedAtMs) > MODIFICATION_TIME_RESOLUTION_MS
    );
  }

  async function readRecordFile(file) {
    return parseRecordFile(file.name, await syncDirectory.readFile(file.uri));
  }

  async function readChangedFile(file) {
    const previousRead = readsBySignature.get(getSignature(file));
    if (previousRead?.isReusable) {
      return previousRead;
    }
    if (!file.isDownloaded) {
      return { problem: 'notDownloaded' };
    }
    const isReusable = hasReliableSignature(file);
    const firstReadAtMs = previousRead?.firstReadAtMs ?? getCurrentTimeMs();
    try {
      return { ...(await readRecordFile(file)), firstReadAtMs, isReusable };
    } catch {
      return { problem: 'readFailed' };
    }
  }

  function isPending({ problem, firstReadAtMs }) {
    const isRecent = Math.abs(getCurrentTimeMs() - firstReadAtMs) < PARTIAL_FILE_TIMEOUT_MS;
    return problem === 'notDownloaded' || (problem === 'incomplete' && isRecent);
  }

  async function assertUnchanged(file) {
    const { record } = await readRecordFile(file);
    if (!record || getContentKey(record) !== getContentKey(file.record)) {
      readsBySignature.delete(getSignature(file));
      throw new StaleFileError(`file ${file.name} changed after it was scanned`);
    }
  }

  return {
    uri,

    /**
     * Resolves to the `files` that hold a record, each with its `record`. `isComplete` is false if
     * there may be more. Rejects if the directory cannot be listed.
     */
    async scan() {
      const listing = await syncDirectory.listFolder(uri);
      const yieldIfDue = createTimeSlicer();
      const reads = [];
      for (const file of listing.files.filter(isCandidateFile)) {
        reads.push({ file, read: await readChangedFile(file) });
        await yieldIfDue();
      }
      readsBySignature = new Map(reads.map(({ file, read }) => [getSignature(file), read]));

      const unusableReads = reads
        .filter(({ file, read }) => !read.record && hasRecordFileName(file.name))
        .map(({ read }) => read);
      const pendingCount = unusableReads.filter(isPending).length;
      const hasReadFailure = unusableReads.some(({ problem }) => problem === 'readFailed');
      return {
        files: reads
          .filter(({ read }) => read.record)
          .map(({ file, read }) => ({ ...file, record: read.record })),
        isComplete: listing.isComplete && pendingCount === 0 && !hasReadFailure,
        hasReadFailure,
        newerFileCount: unusableReads.filter(({ problem }) => problem === 'newerVersion').length,
      };
    },

    /** Writes `record` over `targetFile` from the last scan, or to a new file if there is none. */
    async writeRecord(record, targetFile) {
      const text = serializeRecordFile(record);
      if (!targetFile) {
        await syncDirectory.createFile(uri, getRecordFileName(record), text);
        return;
      }
      await assertUnchanged(targetFile);
      readsBySignature.delete(getSignature(targetFile));
      await syncDirectory.writeFile(targetFile.uri, text);
    },

    async deleteFile(file) {
      await assertUnchanged(file);
      await syncDirectory.deleteFile(file.uri);
    },

    /** Makes the next scan read every file. */
    invalidateReads() {
      readsBySignature.forEach((read) => {
        read.isReusable = false;
      });
    },

    /** Returns the content key of each preset file by its signature, for `restoreFileIndex`. */
    getFileIndex() {
      return Object.fromEntries(
        [...readsBySignature]
          .filter(([, { record, isReusable }]) => isReusable && isPreset(record))
          .map(([signature, { record }]) => [signature, getContentKey(record)])
      );
    },

    /** Spares the next scan from reading the files of `fileIndex` that hold one of `presets`. */
    restoreFileIndex(fileIndex, presets) {
      const presetsByContentKey = new Map(presets.map((preset) => [getContentKey(preset), preset]));
      for (const [signature, contentKey] of Object.entries(fileIndex)) {
        if (presetsByContentKey.has(contentKey)) {
          const record = presetsByContentKey.get(contentKey);
          readsBySignature.set(signature, { record, isReusable: true });
        }
      }
    },
  };
}
