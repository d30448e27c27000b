import { EMPTY_LIBRARY, getRecords, indexById, mergeLibraries } from '../domain/presetLibrary.js';
import { groupFilesById, planFileChange } from '../domain/recordFile.js';
import { getNewestRecord, isSameVersion, toLibrary } from '../domain/syncRecord.js';
import { publishUserMenu } from './publishUserMenu.js';
import { createRecordDirectory } from './recordDirectory.js';

/**
 * The plug-in's `services.presetRepository`: it keeps the library in the App Group directory, in
 * the files that the app's sync reads and writes.
 */
export function createDirectoryPresetRepository(services) {
  const { syncDirectory } = services;
  const directory = createRecordDirectory(services, syncDirectory.getSharedDirectoryUri());

  /** An edit that another writer stored meanwhile keeps its file, and sync resolves the conflict. */
  async function storeRecord(record, previousRecord, files) {
    const supersededFiles = files.filter((file) => isSameVersion(file.record, previousRecord));
    const { targetFile, obsoleteFiles } = planFileChange(record, supersededFiles);
    await directory.writeRecord(record, targetFile);
    for (const file of obsoleteFiles) {
      await directory.deleteFile(file);
    }
  }

  async function loadLibrary() {
    const snapshot = await directory.scan().catch(() => null);
    if (!snapshot) {
      return { library: EMPTY_LIBRARY, isComplete: false, invalidCount: 0 };
    }
    const records = [...groupFilesById(snapshot.files).values()].map((files) =>
      getNewestRecord(files.map(({ record }) => record))
    );
    return {
      library: toLibrary(records),
      isComplete: !snapshot.hasReadFailure,
      invalidCount: snapshot.newerFileCount,
    };
  }

  /** An automatic rename is not written: the app makes the same one. */
  async function storeChanges(changes, storedLibrary) {
    const previousRecords = indexById(getRecords(storedLibrary));
    const filesById = groupFilesById((await directory.scan()).files);
    for (const record of getRecords(changes)) {
      const previousRecord = previousRecords.get(record.id);
      if (!isSameVersion(record, previousRecord)) {
        await storeRecord(record, previousRecord, filesById.get(record.id) ?? []);
      }
    }
  }

  /** The menu comes from the directory, so that it includes what other writers have stored. */
  async function rebuildUserMenu() {
    const { library, isComplete } = await loadLibrary();
    if (isComplete) {
      await publishUserMenu(syncDirectory, mergeLibraries(EMPTY_LIBRARY, library).presets);
    }
  }

  return {
    subscribe: (listener) => syncDirectory.subscribeToSharedDirectory(listener),
    loadLibrary,

    async storeLibrary(_library, changes, storedLibrary) {
      try {
        await storeChanges(changes, storedLibrary);
        await rebuildUserMenu();
        return true;
      } catch {
        return false;
      } finally {
        syncDirectory.notifySharedDirectoryChanged();
      }
    },
  };
}
