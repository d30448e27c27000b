import { PresetFileError, readPresetFile } from '../domain/presetFile.js';
import { ignoreOverlappingCalls } from './ignoreOverlappingCalls.js';

/**
 * The import flow of the presetActions store. Files are handled one at a time, in order of arrival.
 * `currentImport` is null or has a `fileName` and a `status`:
 * - 'reading';
 * - 'summary', with `presets`, the `replacingIndexes` that the user has chosen and, while the
 *   import is being written, the library's `presetsBeforeCommit`;
 * - 'failed', with the `reason` and `message` of a PresetFileError;
 * - 'done', with the imported `presets` and `isStored`.
 */
export function createPresetImportSlice({ files }, { notice, entitlement, library }, set, get) {
  const queuedFiles = [];
  const pickFiles = ignoreOverlappingCalls(() => files.pickFiles());

  async function readImport(file) {
    try {
      const presets = await readPresetFile(file);
      return { status: 'summary', presets, replacingIndexes: new Set() };
    } catch (error) {
      if (!(error instanceof PresetFileError)) {
        throw error;
      }
      return { status: 'failed', reason: error.reason, message: error.message };
    }
  }

  async function openNextFile() {
    const file = queuedFiles.shift();
    const readingImport = file ? { status: 'reading', fileName: file.name } : null;
    set({ currentImport: readingImport, queuedFileCount: queuedFiles.length });
    if (!file) {
      return;
    }
    const result = await readImport(file);
    const isCancelled = get().currentImport !== readingImport;
    if (!isCancelled) {
      set({ currentImport: { fileName: file.name, ...result } });
    }
  }

  async function importFiles(getFiles) {
    try {
      queuedFiles.push(...((await getFiles()) ?? []));
    } catch {
      const message = 'Siang couldn’t open that file. Nothing was imported.';
      notice.getState().showNotice({ message, tone: 'error' });
      return;
    }
    set({ queuedFileCount: queuedFiles.length });
    if (!get().currentImport) {
      await openNextFile();
    }
  }

  async function commitImport() {
    const summary = get().currentImport;
    if (summary?.status !== 'summary' || summary.presetsBeforeCommit) {
      return;
    }
    set({ currentImport: { ...summary, presetsBeforeCommit: library.getState().userPresets } });
    const { presets, isStored, refusal } = await library
      .getState()
      .importPresets(summary.presets, summary.replacingIndexes);
    const isStillShown = get().currentImport?.presets === summary.presets;
    if (isStillShown) {
      const { fileName } = summary;
      set({ currentImport: refusal ? summary : { status: 'done', fileName, presets, isStored } });
    }
  }

  return {
    currentImport: null,
    queuedFileCount: 0,

    importPickedFiles: () => entitlement.getState().requireUnlock(() => importFiles(pickFiles)),
    importIncomingFiles: () => importFiles(() => files.takeIncomingFiles()),
    confirmImport: () => entitlement.getState().requireUnlock(commitImport),
    /** Leaves the current file, in whichever status, and opens the next. */
    closeImport: openNextFile,

    setImportChoice(entryIndexes, isReplacing) {
      const { currentImport } = get();
      const replacingIndexes = new Set(currentImport.replacingIndexes);
      for (const index of entryIndexes) {
        if (isReplacing) {
          replacingIndexes.add(index);
        } else {
          replacingIndexes.delete(index);
        }
      }
      set({ currentImport: { ...currentImport, replacingIndexes } });
    },
  };
}
