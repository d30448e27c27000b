import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore.js';
import Button from '../ui/Button.js';
import SettingsRow from './SettingsRow.js';

const UNAVAILABLE_TEXTS = {
  denied: {
    title: 'Allow Bluetooth in system settings',
    subtitle: 'Siang uses it only to find MIDI keyboards.',
  },
  off: { title: 'Bluetooth is switched off', subtitle: 'Switch it on to pair a MIDI keyboard.' },
  unsupported: {
    title: 'Bluetooth MIDI isn’t available',
    subtitle: 'This device doesn’t support it. Use a USB cable instead.',
  },
};

const SCAN_TEXTS = {
  idle: { title: 'Find a keyboard', subtitle: 'Put it in pairing mode first.' },
  scanning: { title: 'Scanning…', subtitle: 'Looking for keyboards nearby.' },
  noneFound: { title: 'No keyboards found', subtitle: 'Check that yours is in pairing mode.' },
  finished: { title: 'Find another', subtitle: 'Put it in pairing mode first.' },
  failed: { title: 'Couldn’t scan', subtitle: 'Switch Bluetooth off and on, then try again.' },
};

/** Starts and stops a scan, or says why Bluetooth cannot be used. */
export default function BluetoothStatusRow() {
  const { status, scanStatus, devices, startScan, stopScan, openSystemSettings } = useAppStore(
    'bluetooth',
    (state) => state
  );

  if (status !== 'ready') {
    const actions = status !== 'unsupported' && (
      <>
        <Button label="Open settings" onPress={openSystemSettings} style={styles.action} />
        <Button label="Try again" onPress={startScan} style={styles.action} />
      </>
    );
    return (
      <SettingsRow
        icon={BluetoothOff}
        tone={status === 'denied' ? 'danger' : 'muted'}
        footer={actions}
        {...UNAVAILABLE_TEXTS[status]}
      />
    );
  }

  const isScanning = scanStatus === 'scanning';
  const hasFoundNone = scanStatus === 'finished' && devices.length === 0;
  return (
    <SettingsRow
      icon={Bluetooth}
      tone={scanStatus === 'failed' ? 'danger' : 'modulation'}
      isBusy={isScanning}
      {...SCAN_TEXTS[hasFoundNone ? 'noneFound' : scanStatus]}
    >
      {isScanning ? (
        <Button label="Stop" accessibilityLabel="Stop scanning" onPress={stopScan} />
      ) : (
        <Button label="Scan" onPress={startScan} />
      )}
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
