import { useAppStore } from '../../hooks/useAppStore.js';
import ImportSheet from './ImportSheet.js';
import PresetMenuSheet from './PresetMenuSheet.js';
import RenameSheet from './RenameSheet.js';
import SaveFailedSheet from './SaveFailedSheet.js';
import SaveSheet from './SaveSheet.js';

const SHEETS_BY_TYPE = {
  menu: PresetMenuSheet,
  rename: RenameSheet,
  save: SaveSheet,
  saveFailed: SaveFailedSheet,
};

/** The sheets of the presetActions store. A file that arrives during a dialog waits for it. */
export default function PresetDialogs() {
  const dialog = useAppStore('presetActions', (state) => state.dialog);
  const currentImport = useAppStore('presetActions', (state) => state.currentImport);
  if (dialog) {
    const DialogSheet = SHEETS_BY_TYPE[dialog.type];
    return <DialogSheet preset={dialog.preset} />;
  }
  return currentImport && <ImportSheet currentImport={currentImport} />;
}
