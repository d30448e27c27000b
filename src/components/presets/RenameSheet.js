import { REFUSAL_MESSAGES } from '../../domain/libraryMessages.js';
import { getNameError, isNameInUse, normalizeName } from '../../domain/presetName.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useNameDraft } from '../../hooks/useNameDraft.js';
import { useStores } from '../../hooks/useStores.js';
import PresetNameSheet from './PresetNameSheet.js';

export default function RenameSheet({ preset }) {
  const { closeDialog, renamePreset } = useStores().presetActions.getState();
  const userPresets = useAppStore('library', (state) => state.userPresets);
  const draft = useNameDraft(`rename:${preset.id}`, preset.name);

  const name = normalizeName(draft.text);
  const isInUse = isNameInUse(userPresets, name, preset.id);
  const error = getNameError(name) ?? (isInUse ? REFUSAL_MESSAGES.nameInUse : null);

  function submitName() {
    if (name === preset.name) {
      closeDialog();
    } else if (!error) {
      renamePreset(preset, name);
    }
  }

  return (
    <PresetNameSheet
      title="Rename sound"
      submitLabel="Rename"
      draft={draft}
      error={error}
      hint={`Now called “${preset.name}”.`}
      onSubmit={submitName}
    />
  );
}
