import { useAppStore } from '../../hooks/useAppStore.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import SettingsRow from './SettingsRow.js';

/** A row that switches the boolean setting `settingKey`. */
export default function SettingToggleRow({ settingKey, icon, title }) {
  const isEnabled = useAppStore('settings', (state) => state[settingKey]);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <SettingsRow icon={icon} title={title}>
      <SegmentedControl
        label={title}
        options={[
          { value: false, label: 'Off', accessibilityLabel: `${title} off` },
          { value: true, label: 'On', accessibilityLabel: `${title} on` },
        ]}
        value={isEnabled}
        onChange={(value) => updateSettings({ [settingKey]: value })}
      />
    </SettingsRow>
  );
}
