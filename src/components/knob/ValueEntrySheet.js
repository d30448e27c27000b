import { hasNamedValues } from '../../domain/parameterText.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import NamedValueSheet from './NamedValueSheet.js';
import TypedValueSheet from './TypedValueSheet.js';

/** Asks for an exact value of `parameter`, calls `onSubmit` with it, then calls `onClose`. */
export default function ValueEntrySheet({ onSubmit, ...sheetProps }) {
  const currentValue = useParameterValue(sheetProps.parameter.path);
  const EntrySheet = hasNamedValues(sheetProps.parameter) ? NamedValueSheet : TypedValueSheet;

  function handleSubmit(value) {
    onSubmit(value);
    sheetProps.onClose();
  }

  return <EntrySheet {...sheetProps} value={currentValue} onSubmit={handleSubmit} />;
}
