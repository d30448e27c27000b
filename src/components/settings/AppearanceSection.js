import Palette from 'lucide-react-native/icons/palette';
import Piano from 'lucide-react-native/icons/piano';
import { THEME_NAMES } from '../../constants/theme.js';
import { KEYBOARD_SIZES } from '../../domain/keyboardRange.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useTheme } from '../../hooks/useTheme.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

const THEME_OPTIONS = THEME_NAMES.map((name) => ({ value: name, label: name }));
const KEYBOARD_SIZE_OPTIONS = KEYBOARD_SIZES.map((size) => ({
  value: size,
  label: `${size} keys`,
}));

export default function AppearanceSection() {
  const themeName = useTheme().name;
  const keyboardSize = useAppStore('settings', (state) => state.keyboardSize);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <SettingsSection title="Appearance">
      <SettingsRow icon={Palette} title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themeName}
          onChange={(theme) => updateSettings({ theme })}
        />
      </SettingsRow>
      <SettingsRow icon={Piano} title="Keyboard size">
        <SegmentedControl
          label="Default keyboard size"
          options={KEYBOARD_SIZE_OPTIONS}
          value={keyboardSize}
          onChange={(size) => updateSettings({ keyboardSize: size })}
        />
      </SettingsRow>
    </SettingsSection>
  );
}
