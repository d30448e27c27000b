import { MAX_NAME_LENGTH } from '../../constants/presetLimits.js';
import { getNameLength, normalizeName } from '../../domain/presetName.js';
import { useStores } from '../../hooks/useStores.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import TextField from '../ui/TextField.js';

/**
 * Asks for a preset's name; `draft` is the result of `useNameDraft`. The field has no `maxLength`,
 * which counts UTF-16 units and silently truncates pasted text.
 */
export default function PresetNameSheet({ title, submitLabel, draft, error, hint, onSubmit }) {
  const { closeDialog } = useStores().presetActions.getState();
  const length = getNameLength(normalizeName(draft.text));
  return (
    <Sheet
      title={title}
      onClose={draft.dismissSheet}
      footer={
        <>
          <Button label="Cancel" isLarge onPress={closeDialog} />
          <Button label={submitLabel} variant="primary" isLarge onPress={onSubmit} />
        </>
      }
    >
      <TextField
        label="Name"
        placeholder="Name this sound"
        value={draft.text}
        onChangeText={draft.setText}
        error={error}
        hint={hint}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        trailing={
          <AppText variant="value" tone={length > MAX_NAME_LENGTH ? 'danger' : 'muted'}>
            {`${length}/${MAX_NAME_LENGTH}`}
          </AppText>
        }
      />
    </Sheet>
  );
}
