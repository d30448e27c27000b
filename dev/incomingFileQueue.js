/** Stands in for the native queue of files that other apps hand over. */
export function createIncomingFileQueue() {
  const queuedFiles = [];
  const listeners = new Set();

  return {
    async takeIncomingFiles() {
      return queuedFiles.splice(0);
    },
    subscribeToIncomingFiles(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveFiles(files) {
      queuedFiles.push(...files);
      listeners.forEach((listener) => listener());
    },
  };
}
