import { MAX_NAME_LENGTH } from '../../constants/presetLimits.js';
import { getNameLength, normalizeName } from '../../domain/presetName.js';
import AppText from '../ui/AppText.js';
import TextField from '../ui/TextField.js';

/** It has no `maxLength`, which counts UTF-16 units and would cut pasted text without a word. */
export default function PresetNameField({ text, onSubmit, ...fieldProps }) {
  const length = getNameLength(normalizeName(text));
  return (
    <TextField
      label="Name"
      placeholder="Name this sound"
      value={text}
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
      {...fieldProps}
    />
  );
}
