import { EMPTY_LIBRARY, getRecords, indexById, isTombstone } from '../domain/presetLibrary.js';
import { groupFilesById, planFileChange } from '../domain/recordFile.js';
import { getNewestRecord, getVersion, toLibrary } from '../domain/syncRecord.js';
import { createRecordDirectory } from './recordDirectory.js';

/**
 * The plug-in's `services.presetRepository`: it keeps the library in the App Group directory, in
 * the files that the app's sync reads and writes.
 */
export function createDirectoryPresetRepository(services) {
  const { syncDirectory } = services;
  const directory = createRecordDirectory(services, syncDirectory.getSharedDirectoryUri());
  // The record of each id that this repository last loaded or stored.
  let knownRecords = new Map();

  /** An edit that another writer stored meanwhile keeps its file, and sync resolves the conflict. */
  function canReplace({ record }) {
    const knownRecord = knownRecords.get(record.id);
    if (!knownRecord || isTombstone(knownRecord) || isTombstone(record)) {
      return false;
    }
    return getVersion(record) === getVersion(knownRecord);
  }

  async function storeRecord(record, files) {
    const { targetFile, obsoleteFiles } = planFileChange(record, files.filter(canReplace));
    await directory.writeRecord(record, targetFile);
    knownRecords.set(record.id, record);
    for (const file of obsoleteFiles) {
      await directory.deleteFile(file);
    }
  }

  return {
    subscribe: (listener) => syncDirectory.subscribeToSharedDirectory(listener),

    async load() {
      const snapshot = await directory.scan().catch(() => null);
      if (!snapshot) {
        return { library: EMPTY_LIBRARY, isComplete: false, invalidCount: 0 };
      }
      const records = [...groupFilesById(snapshot.files).values()].map((files) =>
        getNewestRecord(files.map(({ record }) => record))
      );
      knownRecords = indexById(records);
      return {
        library: toLibrary(records),
        isComplete: !snapshot.hasReadFailure,
        invalidCount: snapshot.newerFileCount,
      };
    },

    async store(_library, changes) {
      try {
        const filesById = groupFilesById((await directory.scan()).files);
        for (const record of getRecords(changes)) {
          await storeRecord(record, filesById.get(record.id) ?? []);
        }
        return true;
      } catch {
        return false;
      } finally {
        syncDirectory.notifySharedDirectoryChanged();
      }
    },
  };
}
