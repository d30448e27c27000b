import Music from 'lucide-react-native/icons/music';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { StyleSheet } from 'react-native';
import { formatReferencePitch } from '../../domain/tuningLabel.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';
import Button from '../ui/Button.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';
import SettingToggleRow from './SettingToggleRow.js';
import TuningSystemControl from './TuningSystemControl.js';

export default function PlayingSection({ onOpenSheet }) {
  const { host } = useServices();
  const referenceHz = useAppStore('performance', (state) => state.tuning.referenceHz);
  return (
    <SettingsSection title="Playing">
      <SettingsRow
        icon={Music}
        title="Tuning"
        subtitle={`Reference pitch ${formatReferencePitch(referenceHz)}`}
        footer={<TuningSystemControl style={styles.tuningControl} />}
      >
        <Button
          label="Adjust"
          accessibilityLabel="Adjust tuning"
          onPress={() => onOpenSheet('tuning')}
        />
      </SettingsRow>
      <SettingToggleRow settingKey="isHapticsEnabled" icon={Vibrate} title="Haptics" />
      {!host && (
        <SettingToggleRow settingKey="isKeepAwakeEnabled" icon={Sun} title="Keep screen awake" />
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  tuningControl: { flex: 1 },
});
