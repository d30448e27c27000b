import { KEYBOARD_SIZES } from '../../domain/keyboardRange.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
import SegmentedControl from '../ui/SegmentedControl.js';

const SIZE_OPTIONS = KEYBOARD_SIZES.map((size) => ({
  value: size,
  label: String(size),
  accessibilityLabel: `${size} keys`,
}));

export default function KeyboardSizeControl() {
  const size = useAppStore('keyboard', (state) => state.size);
  const { setSize } = useStores().keyboard.getState();
  return <SegmentedControl label="Keys" options={SIZE_OPTIONS} value={size} onChange={setSize} />;
}
