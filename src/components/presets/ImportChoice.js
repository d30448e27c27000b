import SegmentedControl from '../ui/SegmentedControl.js';

/** `subject` completes the screen reader's labels. A null `isReplacing` selects neither option. */
export default function ImportChoice({ subject, isReplacing, onChange }) {
  return (
    <SegmentedControl
      label={`Conflict choice for ${subject}`}
      options={[
        { value: false, label: 'Keep both', accessibilityLabel: `Keep both: ${subject}` },
        { value: true, label: 'Replace', accessibilityLabel: `Replace: ${subject}` },
      ]}
      value={isReplacing}
      onChange={onChange}
    />
  );
}
