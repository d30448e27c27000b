import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { getRecords } from '../domain/presetLibrary.js';
import { planSync } from '../domain/syncPlan.js';
import { getContentKey, getVersion, isPreset } from '../domain/syncRecord.js';
import { selectLibrary } from './libraryStore.js';
import { createRecordDirectory, StaleFileError } from './recordDirectory.js';
import { createStoredValue } from './storedValue.js';
import { createTimeSlicer } from './timeSlices.js';

const SYNC_STATE_SCHEMA = z.object({
  uri: z.string(),
  baseline: z.record(z.string(), z.string()),
  fileIndex: z.record(z.string(), z.string()),
});

/**
 * Reconciles the library with one directory, whose baseline it keeps under `storageKey`. `getUri`
 * returns the directory's URI or null; when its result changes, a run in progress stops.
 */
export function createSyncRunner(services, { library, notice }, { storageKey, getUri }) {
  const storedState = createStoredValue({
    storage: services.storage,
    notice,
    key: storageKey,
    schema: SYNC_STATE_SCHEMA,
    label: 'the sync history',
  });
  let directory = null;
  let baseline = {};
  let lastStoredState = null;
  let yieldIfDue;

  const getLibrary = () => selectLibrary(library.getState());

  /** Planning is synchronous, so its costly part is done here, in slices, and cached. */
  async function cacheContentKeys(records) {
    for (const record of records) {
      getContentKey(record);
      await yieldIfDue();
    }
  }

  /** Resolves to false if the baseline cannot be read. Another directory's baseline is dropped. */
  async function openDirectory(uri) {
    if (directory?.uri === uri) {
      return true;
    }
    const state = await storedState.read();
    if (!storedState.isReadable()) {
      return false;
    }
    const { presets } = getLibrary();
    await cacheContentKeys(presets);
    lastStoredState = state?.uri === uri ? state : { uri, baseline: {}, fileIndex: {} };
    baseline = lastStoredState.baseline;
    directory = createRecordDirectory(services, uri);
    directory.restoreFileIndex(lastStoredState.fileIndex, presets);
    return true;
  }

  async function storeState() {
    const state = { uri: directory.uri, baseline, fileIndex: directory.getFileIndex() };
    const isUnchanged =
      shallow(state.baseline, lastStoredState.baseline) &&
      shallow(state.fileIndex, lastStoredState.fileIndex);
    if (!isUnchanged && (await storedState.write(state))) {
      lastStoredState = state;
    }
  }

  async function applyFileChange({ record, targetFile, needsWrite, obsoleteFiles }) {
    if (needsWrite) {
      await directory.writeRecord(record, targetFile);
      if (isPreset(record)) {
        baseline[record.id] = getVersion(record);
      }
    }
    for (const file of obsoleteFiles) {
      await directory.deleteFile(file);
    }
  }

  /** Resolves to the errors that occurred; one failing file does not hold up the others. */
  async function applyFileChanges(fileChanges) {
    const errors = [];
    for (const fileChange of fileChanges) {
      if (getUri() !== directory.uri) {
        break;
      }
      await applyFileChange(fileChange).catch((error) => errors.push(error));
      await yieldIfDue();
    }
    return errors;
  }

  async function reconcileSnapshot(snapshot) {
    // No await separates planning from merging, so a save cannot fall between them.
    const plan = planSync({ library: getLibrary(), directory: snapshot, baseline });
    const hasChangedLibrary = getRecords(plan.libraryChanges).length > 0;
    const { applySyncChanges, flush } = library.getState();
    const isStored = await (hasChangedLibrary ? applySyncChanges(plan.libraryChanges) : flush());
    await yieldIfDue();
    if (!isStored) {
      return { failure: 'storage', hasChangedLibrary };
    }

    baseline = plan.baseline;
    const errors = await applyFileChanges(plan.fileChanges);
    await storeState();
    const hasWriteFailure = errors.some((error) => !(error instanceof StaleFileError));
    const failure = hasWriteFailure || snapshot.hasReadFailure ? 'directory' : null;
    return {
      failure,
      isComplete: snapshot.isComplete && !plan.hasDeferredConflict,
      needsAnotherRun: !failure && errors.length > 0,
      hasChangedLibrary,
      hasChangedFiles: errors.length < plan.fileChanges.length,
      conflictCopies: plan.conflictCopies,
      skippedCount: plan.skippedCount,
      newerFileCount: snapshot.newerFileCount,
    };
  }

  return {
    invalidateReads: () => directory?.invalidateReads(),

    /**
     * Resolves to the outcome, whose `failure` is null, 'directory' or 'storage', or to null if
     * there is no directory. Never call it while a run is in progress.
     */
    async run() {
      const uri = getUri();
      if (!uri) {
        return null;
      }
      yieldIfDue = createTimeSlicer();
      if (!library.getState().isReadable || !(await openDirectory(uri))) {
        return { failure: 'storage' };
      }
      const snapshot = await directory.scan().catch(() => null);
      if (!snapshot) {
        return { failure: 'directory' };
      }
      await cacheContentKeys([
        ...getLibrary().presets,
        ...snapshot.files.map(({ record }) => record),
      ]);
      return getUri() === uri ? reconcileSnapshot(snapshot) : null;
    },
  };
}
