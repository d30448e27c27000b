/**
 * A cloud drive. Each device has a replica (a memory directory), and files travel between it and
 * the server one at a time, late and in any order. Concurrent writes leave a conflict copy.
 */
export function createSimulatedProvider(random) {
  const serverTexts = new Map();
  // For each replica: the text of each file at its last transfer, and the files still arriving.
  const statesByReplica = new Map();
  let conflictCount = 0;

  function setText(texts, fileName, text) {
    if (text === undefined) {
      texts.delete(fileName);
    } else {
      texts.set(fileName, text);
    }
  }

  function downloadFile(replica, fileName, canStall) {
    const { transferredTexts, arrivingNames } = statesByReplica.get(replica);
    const text = serverTexts.get(fileName);
    arrivingNames.delete(fileName);
    setText(transferredTexts, fileName, text);
    if (text === undefined) {
      replica.files.delete(fileName);
    } else if (canStall && random.hasOccurred(0.2)) {
      arrivingNames.add(fileName);
      replica.putFile(fileName, text.slice(0, random.getInteger(text.length - 2)));
      replica.files.get(fileName).isDownloaded = random.hasOccurred(0.5);
    } else {
      replica.putFile(fileName, text);
    }
  }

  /** Either text may keep the original name. An edit beats a concurrent deletion. */
  function resolveConflict(fileName, localText) {
    const texts = [localText, serverTexts.get(fileName)].filter((text) => text !== undefined);
    const [keptText, copiedText] = random.hasOccurred(0.5) ? texts : texts.reverse();
    serverTexts.set(fileName, keptText);
    if (copiedText !== undefined) {
      conflictCount += 1;
      serverTexts.set(`${fileName} (conflicted copy ${conflictCount})`, copiedText);
    }
  }

  /** Returns whether there was anything to transfer. */
  function transferFile(replica, fileName, canStall) {
    const { transferredTexts, arrivingNames } = statesByReplica.get(replica);
    const transferredText = transferredTexts.get(fileName);
    const localText = replica.files.get(fileName)?.text;
    const serverText = serverTexts.get(fileName);
    if (localText === serverText && !arrivingNames.has(fileName)) {
      setText(transferredTexts, fileName, serverText);
      return false;
    }
    if (arrivingNames.has(fileName) || localText === transferredText) {
      downloadFile(replica, fileName, canStall);
    } else if (serverText === transferredText) {
      setText(serverTexts, fileName, localText);
      setText(transferredTexts, fileName, localText);
    } else {
      resolveConflict(fileName, localText);
      downloadFile(replica, fileName, canStall);
    }
    return true;
  }

  function getFileNames(replica) {
    const { transferredTexts } = statesByReplica.get(replica);
    return [
      ...new Set([...serverTexts.keys(), ...replica.files.keys(), ...transferredTexts.keys()]),
    ];
  }

  return {
    getConflictCount: () => conflictCount,

    addReplica(replica) {
      statesByReplica.set(replica, { transferredTexts: new Map(), arrivingNames: new Set() });
    },

    transferSomeFiles(replica) {
      getFileNames(replica)
        .filter(() => random.hasOccurred(0.6))
        .forEach((fileName) => transferFile(replica, fileName, true));
    },

    transferAllFiles() {
      let hasTransferred = true;
      while (hasTransferred) {
        hasTransferred = [...statesByReplica.keys()]
          .flatMap((replica) => getFileNames(replica).map((name) => transferFile(replica, name)))
          .includes(true);
      }
    },
  };
}
