import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';

import { describeWriteFailure, REFUSAL_MESSAGES } from '../domain/libraryMessages.js';
import { createExportFiles } from '../domain/presetFile.js';
import { getProgramPresets } from '../domain/presetLibrary.js';
import { ignoreOverlappingCalls } from './ignoreOverlappingCalls.js';
import { createPresetImportSlice } from './presetImportSlice.js';

const createSavedNotice = ({ name }) => ({ message: `Saved “${name}”` });

/**
 * What the user does with presets, and the sheets that go with it. `dialog` is null,
 * `{ type: 'save' }` or `{ type: 'menu' | 'rename' | 'saveFailed', preset }`.
 */
export function createPresetActionsStore(services, stores) {
  const { files, getCurrentTimeMs } = services;
  const { notice, entitlement, library, patch, keyboard } = stores;
  const showNotice = (content) => notice.getState().showNotice(content);
  let unsubscribe;

  /** Reports the result of a library action. `createNotice(preset)` describes a success. */
  function reportResult({ preset, isStored, refusal }, createNotice) {
    if (isStored) {
      showNotice({ tone: 'info', ...createNotice(preset) });
      return;
    }
    const message = refusal ? REFUSAL_MESSAGES[refusal] : describeWriteFailure('your saved sounds');
    showNotice({ message, tone: 'error' });
  }

  const exportPresets = ignoreOverlappingCalls(async (name, presets) => {
    for (const { fileName, text } of createExportFiles(name, presets)) {
      try {
        await files.shareFile(fileName, text);
      } catch {
        showNotice({ message: `Siang couldn’t share “${fileName}”. Try again.`, tone: 'error' });
      }
    }
  });

  async function restorePreset(preset) {
    const result = await library.getState().restorePreset(preset);
    reportResult(result, ({ name }) => ({ message: `Restored “${name}”` }));
  }

  async function duplicatePreset(preset) {
    const result = await library.getState().duplicatePreset(preset.id);
    reportResult(result, ({ name }) => ({ message: `Added “${name}”` }));
  }

  return createStore((set, get) => ({
    ...createPresetImportSlice(services, stores, set, get),
    dialog: null,
    /** `{ key, text }`: the name that was being typed when a sheet was dismissed. */
    nameDraft: null,

    initialize() {
      unsubscribe = files.subscribeToIncomingFiles(get().importIncomingFiles);
      // Not awaited: the first frame does not wait for a file.
      get().importIncomingFiles();
    },
    dispose: () => unsubscribe?.(),

    openSaveDialog: () =>
      entitlement.getState().requireUnlock(() => set({ dialog: { type: 'save' } })),
    openPresetMenu: (preset) => set({ dialog: { type: 'menu', preset } }),
    openRenameDialog: (preset) => set({ dialog: { type: 'rename', preset } }),
    closeDialog: () => set({ dialog: null, nameDraft: null }),
    dismissDialog: (nameDraft) => set({ dialog: null, nameDraft }),

    /** Saves the current patch as `name`, over the user preset with that name if there is one. */
    async saveCurrentPatch(name) {
      const { loadCount, setParameter } = patch.getState();
      setParameter('keyboardLowNote', keyboard.getState().lowNote);
      get().closeDialog();
      const result = await library.getState().savePreset(name, patch.getState().patch);
      const isStillLoaded = patch.getState().loadCount === loadCount;
      if (result.preset && isStillLoaded) {
        patch.getState().markSaved(result.preset);
      }
      if (result.isStored === false) {
        notice.getState().dismissNotice();
        set({ dialog: { type: 'saveFailed', preset: result.preset } });
      } else {
        reportResult(result, createSavedNotice);
      }
    },

    async retrySave(preset) {
      const isStored = await library.getState().retryStorage();
      if (isStored) {
        get().closeDialog();
      }
      reportResult({ preset, isStored }, createSavedNotice);
    },

    async renamePreset(preset, name) {
      get().closeDialog();
      const result = await library.getState().renamePreset(preset.id, name);
      reportResult(result, (renamedPreset) => ({ message: `Renamed to “${renamedPreset.name}”` }));
    },

    duplicatePreset(preset) {
      get().closeDialog();
      return entitlement.getState().requireUnlock(() => duplicatePreset(preset));
    },

    async deletePreset({ id }) {
      get().closeDialog();
      const result = await library.getState().deletePreset(id);
      // Undo is offered after a failed write too, because a later write stores the deletion.
      reportResult({ ...result, isStored: !result.refusal }, (preset) => ({
        message: `Deleted “${preset.name}”`,
        actionLabel: 'Undo',
        onAction: () => restorePreset(preset),
      }));
    },

    exportPreset(preset) {
      get().closeDialog();
      return exportPresets(preset.name, [preset]);
    },

    async exportPresetPack() {
      const { userPresets } = library.getState();
      if (userPresets.length === 0) {
        showNotice({ message: 'Nothing to export yet. Save a sound first.', tone: 'error' });
        return;
      }
      await exportPresets(`Siang sounds ${format(getCurrentTimeMs(), 'yyyy-MM-dd')}`, userPresets);
    },

    /** Loads the preset `step` positions from the loaded one, wrapping at both ends. */
    loadAdjacentPreset(step) {
      const presets = getProgramPresets(library.getState().userPresets);
      const loadedId = patch.getState().preset.id;
      const loadedIndex = presets.findIndex(({ id }) => id === loadedId);
      const index = (Math.max(0, loadedIndex) + step) % presets.length;
      patch.getState().loadPreset(presets.at(index));
    },

    /** `programNumber` counts from 0; a number past the last preset is ignored. */
    loadProgram(programNumber) {
      const preset = getProgramPresets(library.getState().userPresets)[programNumber];
      if (preset) {
        patch.getState().loadPreset(preset);
      }
    },
  }));
}
