import { createEmitter } from '../src/services/emitter.js';

/** Stands in for the native queue of files that other apps hand over. */
export function createIncomingFileQueue() {
  const queuedFiles = [];
  const { subscribe, emit } = createEmitter();

  return {
    subscribeToIncomingFiles: subscribe,
    takeIncomingFiles: async () => queuedFiles.splice(0),
    receiveFiles(files) {
      queuedFiles.push(...files);
      emit();
    },
  };
}
