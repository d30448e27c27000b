import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';
import BluetoothDeviceRow from './BluetoothDeviceRow.js';
import BluetoothStatusRow from './BluetoothStatusRow.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

export default function BluetoothSection() {
  const { host } = useServices();
  const devices = useAppStore('bluetooth', (state) => state.devices);
  const isReady = useAppStore('bluetooth', (state) => state.status === 'ready');

  return (
    <SettingsSection title="Bluetooth MIDI">
      {host ? (
        <SettingsRow
          icon={Bluetooth}
          tone="modulation"
          title="Pair a keyboard"
          subtitle="Open the Siang app to pair a Bluetooth keyboard."
        />
      ) : (
        <BluetoothStatusRow />
      )}
      {isReady && devices.map((device) => <BluetoothDeviceRow key={device.id} device={device} />)}
    </SettingsSection>
  );
}
