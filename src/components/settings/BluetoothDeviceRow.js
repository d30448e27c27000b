import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import { useAppStore } from '../../hooks/useAppStore.js';
import Button from '../ui/Button.js';
import SettingsRow from './SettingsRow.js';

const UNPAIRED_STATES = {
  idle: { subtitle: 'Nearby', action: 'Pair' },
  connecting: { subtitle: 'Connecting…', action: 'Pair', isBusy: true },
  connectFailed: {
    subtitle: 'Couldn’t connect. Check that it’s in pairing mode.',
    subtitleTone: 'danger',
    action: 'Retry',
  },
};

const CONNECTED_STATES = {
  idle: { subtitle: 'Connected', subtitleTone: 'signal', action: 'Disconnect' },
  disconnecting: { subtitle: 'Disconnecting…', action: 'Disconnect', isBusy: true },
  disconnectFailed: {
    subtitle: 'Couldn’t disconnect. Try again.',
    subtitleTone: 'danger',
    action: 'Disconnect',
  },
};

export default function BluetoothDeviceRow({ device: { id, name, isConnected } }) {
  const requestStatus = useAppStore('bluetooth', (state) => state.requestStatusById[id]);
  const toggleConnection = useAppStore('bluetooth', (state) =>
    isConnected ? state.disconnectDevice : state.connectDevice
  );
  const states = isConnected ? CONNECTED_STATES : UNPAIRED_STATES;
  const { action, ...rowProps } = states[requestStatus] ?? states.idle;

  return (
    <SettingsRow
      icon={isConnected ? BluetoothConnected : KeyboardMusic}
      tone={isConnected ? 'signal' : 'muted'}
      title={name}
      {...rowProps}
    >
      <Button
        label={action}
        accessibilityLabel={`${action} ${name}`}
        isDisabled={rowProps.isBusy}
        onPress={() => toggleConnection(id)}
      />
    </SettingsRow>
  );
}
