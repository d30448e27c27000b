import { MAX_FILE_SIZE_BYTES } from '../constants/presetLimits.js';
import { subscribeToEvent } from './subscribeToEvent.js';

/** Converts a natively read document, which has no `text` if it is too large or unreadable. */
export function toReadableFile({ name, sizeBytes, text, errorMessage }) {
  return {
    name,
    sizeBytes,
    async readText() {
      if (typeof text !== 'string') {
        throw new Error(
          errorMessage ?? `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, received ${sizeBytes}`
        );
      }
      return text;
    },
  };
}

/** Returns the part of the `files` service that receives files from other apps. */
export function createIncomingFiles(incomingModule) {
  return {
    takeIncomingFiles: async () =>
      (await incomingModule.takeFiles(MAX_FILE_SIZE_BYTES)).map(toReadableFile),
    subscribeToIncomingFiles: (listener) =>
      subscribeToEvent(incomingModule, 'onFileQueued', () => listener()),
  };
}
