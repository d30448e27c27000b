import { createIncomingFileQueue } from '../../dev/incomingFileQueue.js';

export function createTextFile(name, text) {
  return { name, sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

/** The files service. `receiveFiles` opens files from another app; `sharedFiles` lists exports. */
export function createFakeFiles() {
  const sharedFiles = [];
  const pickableFiles = [];

  return {
    ...createIncomingFileQueue(),
    sharedFiles,
    /** Sets what the user chooses in the next picker. */
    setPickedFiles(files) {
      pickableFiles.push(...files);
    },
    async pickFiles() {
      return pickableFiles.splice(0);
    },
    async shareFile(fileName, text) {
      sharedFiles.push(createTextFile(fileName, text));
    },
  };
}
