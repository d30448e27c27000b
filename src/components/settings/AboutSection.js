import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { APP_VERSION } from '../../constants/appInfo.js';
import AppText from '../ui/AppText.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

export default function AboutSection({ onOpenSheet }) {
  return (
    <SettingsSection title="About">
      <SettingsRow icon={AudioWaveform} title="Siang" subtitle="เสียง, Thai for “sound”">
        <AppText variant="value" tone="muted">{`Version ${APP_VERSION}`}</AppText>
      </SettingsRow>
      <SettingsRow
        icon={ShieldCheck}
        tone="muted"
        title="Privacy"
        subtitle="No account, no ads, no data collection."
        onPress={() => onOpenSheet('privacy')}
      />
      <SettingsRow
        icon={ScrollText}
        tone="muted"
        title="Open-source licences"
        onPress={() => onOpenSheet('licenses')}
      />
    </SettingsSection>
  );
}
