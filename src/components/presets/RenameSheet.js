import { REFUSAL_MESSAGES } from '../../domain/libraryMessages.js';
import { getNameError, isNameInUse, normalizeName } from '../../domain/presetName.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useNameDraft } from '../../hooks/useNameDraft.js';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import PresetNameField from './PresetNameField.js';

export default function RenameSheet({ preset }) {
  const { closeDialog, renamePreset } = useStores().presetActions.getState();
  const userPresets = useAppStore('library', (state) => state.userPresets);
  const { text, setText, dismissSheet } = useNameDraft(`rename:${preset.id}`, preset.name);

  const name = normalizeName(text);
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
    <Sheet
      title="Rename sound"
      onClose={dismissSheet}
      footer={
        <>
          <Button label="Cancel" isLarge onPress={closeDialog} />
          <Button label="Rename" variant="primary" isLarge onPress={submitName} />
        </>
      }
    >
      <PresetNameField
        text={text}
        onChangeText={setText}
        onSubmit={submitName}
        error={error}
        hint={`Now called “${preset.name}”.`}
      />
    </Sheet>
  );
}
