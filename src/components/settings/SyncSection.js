import Cloud from 'lucide-react-native/icons/cloud';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';
import Button from '../ui/Button.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';
import SyncDirectoryRows from './SyncDirectoryRows.js';

export default function SyncSection() {
  const { host } = useServices();
  const hasDirectory = useAppStore('settings', (state) => state.syncFolderUri !== null);
  const chooseDirectory = useAppStore('sync', (state) => state.chooseDirectory);

  return (
    <SettingsSection title="Sync">
      {hasDirectory && !host ? (
        <SyncDirectoryRows />
      ) : (
        <SettingsRow
          icon={Cloud}
          tone="signal"
          title="Sync your sounds"
          subtitle={
            host
              ? 'Open the Siang app to choose a cloud folder and sync.'
              : 'Use one cloud folder on every device.'
          }
        >
          {!host && (
            <Button
              label="Choose"
              accessibilityLabel="Choose sync folder"
              onPress={chooseDirectory}
            />
          )}
        </SettingsRow>
      )}
    </SettingsSection>
  );
}
