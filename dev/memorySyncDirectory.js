import { createEmitter } from '../src/services/emitter.js';
import { simulateLatency } from './simulateLatency.js';

/**
 * An in-memory directory that several devices can share. `files` maps a file name to
 * `{ text, modifiedAtMs, isDownloaded }`. Set `isReachable`, `isListingComplete` or `latencyMs` to
 * make it fail, list only provisionally, or answer slowly.
 */
export function createMemoryDirectory({
  uri = 'memory://cloud',
  name = 'Cloud Drive / Siang',
  getCurrentTimeMs = Date.now,
} = {}) {
  const files = new Map();

  function putFile(fileName, text) {
    files.set(fileName, { text, modifiedAtMs: getCurrentTimeMs(), isDownloaded: true });
  }

  /** Like a provider, picks "name (1)" rather than replace a file. Returns the name used. */
  function addFile(fileName, text) {
    let freeName = fileName;
    for (let copyNumber = 1; files.has(freeName); copyNumber += 1) {
      freeName = `${fileName} (${copyNumber})`;
    }
    putFile(freeName, text);
    return freeName;
  }

  return {
    uri,
    name,
    files,
    putFile,
    addFile,
    isReachable: true,
    isListingComplete: true,
    latencyMs: 0,
  };
}

/**
 * Stands in for `services.syncDirectory`. The picker chooses `cloudDirectory`, and
 * `sharedDirectory`, if given, is the App Group directory.
 */
export function createMemorySyncDirectory({
  cloudDirectory = createMemoryDirectory(),
  sharedDirectory = null,
} = {}) {
  const { subscribe, emit } = createEmitter();

  function openDirectory(uri) {
    const directory = [cloudDirectory, sharedDirectory].find((candidate) => candidate?.uri === uri);
    if (!directory?.isReachable) {
      throw new Error(`simulated failure to reach directory ${uri}`);
    }
    return directory;
  }

  function locateFile(uri) {
    const separatorIndex = uri.lastIndexOf('/');
    const directory = openDirectory(uri.slice(0, separatorIndex));
    return { directory, fileName: uri.slice(separatorIndex + 1) };
  }

  return {
    cloudDirectory,
    sharedDirectory,

    pickDirectory: async () => ({ uri: cloudDirectory.uri, name: cloudDirectory.name }),
    releaseDirectory: async () => {},

    async listFolder(uri) {
      const directory = openDirectory(uri);
      await simulateLatency(directory.latencyMs);
      const files = [...directory.files].map(([name, { text, modifiedAtMs, isDownloaded }]) => ({
        uri: `${uri}/${name}`,
        name,
        sizeBytes: text.length,
        modifiedAtMs,
        isDownloaded,
      }));
      return { files, isComplete: directory.isListingComplete };
    },

    async readFile(uri) {
      const { directory, fileName } = locateFile(uri);
      const file = directory.files.get(fileName);
      if (!file?.isDownloaded) {
        throw new Error(`file ${uri} is missing or not downloaded`);
      }
      return file.text;
    },

    async writeFile(uri, text) {
      const { directory, fileName } = locateFile(uri);
      directory.putFile(fileName, text);
    },

    async createFile(directoryUri, fileName, text) {
      return `${directoryUri}/${openDirectory(directoryUri).addFile(fileName, text)}`;
    },

    async deleteFile(uri) {
      const { directory, fileName } = locateFile(uri);
      directory.files.delete(fileName);
    },

    async writeUserMenu(text) {
      openDirectory(sharedDirectory.uri).userMenuText = text;
    },

    getSharedDirectoryUri: () => sharedDirectory?.uri ?? null,
    subscribeToSharedDirectory: subscribe,
    notifySharedDirectoryChanged: emit,
  };
}
