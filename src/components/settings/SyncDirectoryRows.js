import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/formatCount.js';
import { describeLastSync, describeSkippedPresets } from '../../domain/syncStatusText.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import Button from '../ui/Button.js';
import SettingsRow from './SettingsRow.js';

const TIME_UPDATE_INTERVAL_MS = 30000;

const FAILURE_DESCRIPTIONS = {
  directory: 'Siang can’t reach the folder. Your sounds are kept on this device.',
  storage: 'Siang can’t use this device’s storage right now. Nothing has been erased.',
};

function getStatusRowProps({ failure, isRunning, isComplete }) {
  if (failure) {
    const subtitle = FAILURE_DESCRIPTIONS[failure];
    return { icon: CloudOff, tone: 'danger', title: 'Sync paused', subtitle };
  }
  if (isRunning) {
    return { tone: 'signal', title: 'Syncing…', subtitle: 'You can keep playing.' };
  }
  if (!isComplete) {
    const subtitle = 'Your cloud drive is still downloading some sounds.';
    return { icon: CloudDownload, tone: 'signal', title: 'Waiting for files', subtitle };
  }
  const subtitle = 'Changes sync when you save or open Siang.';
  return { icon: CloudCheck, tone: 'signal', title: 'Up to date', subtitle };
}

/** The chosen cloud directory and how its last run went. */
export default function SyncDirectoryRows() {
  const sync = useAppStore('sync', (state) => state);
  const directoryName = useAppStore('settings', (state) => state.syncFolderName);
  const lastSyncAt = useAppStore('settings', (state) => state.lastSyncAt);
  const currentTimeMs = useCurrentTime(TIME_UPDATE_INTERVAL_MS);

  return (
    <>
      <SettingsRow
        icon={Folder}
        tone="signal"
        title={directoryName ?? 'Sync folder'}
        subtitle={describeLastSync(lastSyncAt, currentTimeMs)}
      >
        <Button
          label="Change"
          accessibilityLabel="Change sync folder"
          onPress={sync.chooseDirectory}
        />
      </SettingsRow>
      {sync.skippedCount > 0 && (
        <SettingsRow
          icon={CircleAlert}
          title="Your library is full"
          subtitle={`${describeSkippedPresets(sync.skippedCount)} Delete some to make room.`}
        />
      )}
      {sync.newerFileCount > 0 && (
        <SettingsRow
          icon={CircleAlert}
          title="Made by a newer version"
          subtitle={`Update Siang to sync ${formatCount(sync.newerFileCount, 'more file')}.`}
        />
      )}
      <SettingsRow
        {...getStatusRowProps(sync)}
        isBusy={sync.isRunning}
        footer={
          <>
            <Button
              label="Sync now"
              isDisabled={sync.isRunning}
              onPress={sync.syncNow}
              style={styles.action}
            />
            <Button label="Stop syncing" onPress={sync.stopSyncing} style={styles.action} />
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
