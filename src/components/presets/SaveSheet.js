import Replace from 'lucide-react-native/icons/replace';
import { useState } from 'react';
import { MAX_USER_PRESET_COUNT } from '../../constants/presetLimits.js';
import { REFUSAL_MESSAGES } from '../../domain/libraryMessages.js';
import { getNoteName } from '../../domain/noteNames.js';
import { findPresetByName, getNameError, normalizeName } from '../../domain/presetName.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useNameDraft } from '../../hooks/useNameDraft.js';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import PresetNameSheet from './PresetNameSheet.js';
import SheetMessage from './SheetMessage.js';

export default function SaveSheet() {
  const { saveCurrentPatch } = useStores().presetActions.getState();
  const loadedPreset = useAppStore('patch', (state) => state.preset);
  const lowNote = useAppStore('keyboard', (state) => state.lowNote);
  const userPresets = useAppStore('library', (state) => state.userPresets);
  const initialText = loadedPreset.isFactory ? '' : loadedPreset.name;
  const draft = useNameDraft(`save:${loadedPreset.id}`, initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const name = normalizeName(draft.text);
  const existingPreset = findPresetByName(userPresets, name);
  const hasRoom = existingPreset || userPresets.length < MAX_USER_PRESET_COUNT;
  const error = getNameError(name) ?? (hasRoom ? null : REFUSAL_MESSAGES.libraryFull);

  function submitName() {
    setHasSubmitted(true);
    if (error) {
      return;
    }
    if (existingPreset) {
      setIsConfirming(true);
    } else {
      saveCurrentPatch(name);
    }
  }

  function getHint() {
    if (existingPreset) {
      return `This overwrites “${existingPreset.name}”. Use another name to keep both.`;
    }
    if (loadedPreset.isFactory && name === '') {
      return `“${loadedPreset.name}” is a factory sound, so yours needs a new name.`;
    }
    return `It goes in User, and opens with the keyboard at ${getNoteName(lowNote)}.`;
  }

  if (isConfirming && existingPreset) {
    const returnToName = () => setIsConfirming(false);
    return (
      <Sheet
        title={`Overwrite “${existingPreset.name}”?`}
        onClose={returnToName}
        footer={
          <>
            <Button label="Cancel" isLarge onPress={returnToName} />
            <Button
              label="Overwrite"
              variant="primary"
              isLarge
              onPress={() => saveCurrentPatch(name)}
            />
          </>
        }
      >
        <SheetMessage icon={Replace} tone="accent">
          You already have a sound with this name. The current sound will take its place.
        </SheetMessage>
      </Sheet>
    );
  }

  return (
    <PresetNameSheet
      title="Save sound"
      submitLabel="Save"
      draft={draft}
      error={hasSubmitted || name !== '' ? error : null}
      hint={getHint()}
      onSubmit={submitName}
    />
  );
}
