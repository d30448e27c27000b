/**
 * Wraps a `syncDirectory` service so that any file call can fail, with `faults.probability`. A
 * failing change may still have taken effect, in `truncatingUri` with only part of its text.
 * `onPause` is awaited around file calls, where other work can interleave.
 */
export function addDirectoryFaults(syncDirectory, { random, faults, truncatingUri, onPause }) {
  function throwIfFaulty(operationName) {
    if (random.hasOccurred(faults.probability)) {
      throw new Error(`simulated ${operationName} failure`);
    }
  }

  async function runQuery(operationName, uri) {
    await onPause?.();
    throwIfFaulty(operationName);
    return syncDirectory[operationName](uri);
  }

  async function runChange(operationName, ...callArguments) {
    faults.changeCount += 1;
    throwIfFaulty(operationName);
    const result = await syncDirectory[operationName](...callArguments);
    await onPause?.();
    throwIfFaulty(operationName);
    return result;
  }

  async function runWrite(operationName, uri, ...callArguments) {
    if (uri.startsWith(truncatingUri) && random.hasOccurred(faults.probability / 2)) {
      const text = callArguments.pop();
      const partialText = text.slice(0, random.getInteger(text.length - 2));
      await syncDirectory[operationName](uri, ...callArguments, partialText);
      throw new Error(`simulated interruption of ${operationName}`);
    }
    return runChange(operationName, uri, ...callArguments);
  }

  return {
    ...syncDirectory,

    async listFolder(uri) {
      const listing = await runQuery('listFolder', uri);
      return uri === truncatingUri && random.hasOccurred(faults.probability)
        ? { files: listing.files.filter(() => random.hasOccurred(0.5)), isComplete: false }
        : listing;
    },
    readFile: (uri) => runQuery('readFile', uri),
    writeFile: (uri, text) => runWrite('writeFile', uri, text),
    createFile: (uri, name, text) => runWrite('createFile', uri, name, text),
    deleteFile: (uri) => runChange('deleteFile', uri),

    /** A suspended process misses the notification. */
    notifySharedDirectoryChanged() {
      if (!random.hasOccurred(3 * faults.probability)) {
        syncDirectory.notifySharedDirectoryChanged();
      }
    },
  };
}
