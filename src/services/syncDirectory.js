import { hasRecordFileName } from '../domain/recordFile.js';
import { subscribeToEvent } from './subscribeToEvent.js';

const NO_SHARED_DIRECTORY = {
  getSharedDirectoryUri: () => null,
  subscribeToSharedDirectory: () => () => {},
  notifySharedDirectoryChanged() {},
  writeUserMenu: async () => {},
};

function createSharedDirectory(sharedModule) {
  return {
    getSharedDirectoryUri: () => sharedModule.getUri() ?? null,
    subscribeToSharedDirectory: (listener) =>
      subscribeToEvent(sharedModule, 'onSharedDirectoryChange', () => listener()),
    notifySharedDirectoryChanged: () => sharedModule.postChange(),
    writeUserMenu: (text) => sharedModule.writeUserMenu(text),
  };
}

/** Returns the `syncDirectory` service. `sharedModule` is null where there is no App Group. */
export function createSyncDirectory(directoryModule, sharedModule) {
  /**
   * Only iCloud reports files that are not downloaded or that have conflict versions. The directory
   * may hold the user's other documents, and those are left alone.
   */
  async function listFolder(uri) {
    let listing = await directoryModule.listFolder(uri);
    const recordFiles = listing.files.filter(({ name }) => hasRecordFileName(name));

    // A download that fails to start leaves the file pending, and the next run requests it again.
    await Promise.allSettled(
      recordFiles
        .filter((file) => !file.isDownloaded)
        .map((file) => directoryModule.startDownload(file.uri))
    );

    const conflictedFiles = recordFiles.filter((file) => file.hasConflictVersions);
    if (conflictedFiles.length > 0) {
      // A failed extraction keeps the versions, and the next run tries again.
      for (const file of conflictedFiles) {
        await directoryModule.extractConflictVersions(file.uri).catch(() => {});
      }
      listing = await directoryModule.listFolder(uri);
    }

    return {
      isComplete: listing.isComplete,
      files: listing.files.map(({ hasConflictVersions, modifiedAtMs, ...file }) => ({
        ...file,
        // Android providers report an unknown time as null or as 0.
        modifiedAtMs: modifiedAtMs || null,
      })),
    };
  }

  return {
    pickDirectory: async () => (await directoryModule.pickDirectory()) ?? null,
    releaseDirectory: (uri) => directoryModule.releaseDirectory(uri),
    listFolder,
    readFile: (uri) => directoryModule.readFile(uri),
    writeFile: (uri, text) => directoryModule.writeFile(uri, text),
    createFile: (directoryUri, name, text) => directoryModule.createFile(directoryUri, name, text),
    deleteFile: (uri) => directoryModule.deleteFile(uri),
    ...(sharedModule ? createSharedDirectory(sharedModule) : NO_SHARED_DIRECTORY),
  };
}
