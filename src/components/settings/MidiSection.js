import Cable from 'lucide-react-native/icons/cable';
import Hash from 'lucide-react-native/icons/hash';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';
import MidiIndicator from '../MidiIndicator.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

function describeInputs(devices, host) {
  if (host) {
    return { title: 'MIDI from the host', subtitle: 'Connect controllers in your host app.' };
  }
  if (devices.length === 0) {
    return {
      title: 'No MIDI device',
      subtitle: 'Plug in a USB keyboard, or pair one by Bluetooth.',
    };
  }
  return {
    title: devices.length === 1 ? devices[0].name : `${devices.length} devices`,
    subtitle: devices.length === 1 ? 'Ready to play' : devices.map(({ name }) => name).join(' · '),
  };
}

export default function MidiSection({ onOpenSheet }) {
  const { host } = useServices();
  const devices = useAppStore('midi', (state) => state.devices);
  const channel = useAppStore('performance', (state) => state.midiChannel);
  return (
    <SettingsSection title="MIDI">
      <SettingsRow icon={Cable} tone="modulation" {...describeInputs(devices, host)}>
        <MidiIndicator />
      </SettingsRow>
      <SettingsRow
        icon={Hash}
        tone="modulation"
        title="MIDI channel"
        value={channel === 0 ? 'All' : String(channel)}
        onPress={() => onOpenSheet('midiChannel')}
      />
    </SettingsSection>
  );
}
