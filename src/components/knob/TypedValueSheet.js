import { useState } from 'react';
import { Platform } from 'react-native';
import { formatParameterValue, parseParameterText } from '../../domain/parameterText.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import TextField from '../ui/TextField.js';

// Each has digits, a decimal separator and a minus sign.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export default function TypedValueSheet({ parameter, value, onSubmit, onClose }) {
  // Null until the user types, so that confirming the rounded text leaves the exact value unchanged.
  const [typedText, setTypedText] = useState(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const formatValue = (number) => formatParameterValue(parameter, number);
  const typedValue = typedText === null ? value : parseParameterText(parameter, typedText);
  const rangeText = `${formatValue(parameter.min)} to ${formatValue(parameter.max)}`;
  const hasPreview = typedText !== null && typedValue !== null;

  function handleSubmit() {
    setHasSubmitted(true);
    if (typedValue !== null) {
      onSubmit(typedValue);
    }
  }

  return (
    <Sheet
      title={parameter.name}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onPress={onClose} isLarge />
          <Button label="Set" variant="primary" onPress={handleSubmit} isLarge />
        </>
      }
    >
      <TextField
        label="Value"
        isLabelHidden
        value={typedText ?? formatValue(value)}
        onChangeText={setTypedText}
        onSubmitEditing={handleSubmit}
        hint={hasPreview ? `Sets ${formatValue(typedValue)}` : rangeText}
        error={hasSubmitted && typedValue === null ? `Enter a value from ${rangeText}.` : null}
        keyboardType={parameter.unit === 'note' ? 'default' : KEYBOARD_TYPE}
        returnKeyType="done"
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
