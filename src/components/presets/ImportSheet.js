import Check from 'lucide-react-native/icons/check';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatCount } from '../../domain/formatCount.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import ImportSummarySheet from './ImportSummarySheet.js';
import SheetMessage from './SheetMessage.js';

const FAILURE_TITLES = {
  invalid: 'Can’t import this file',
  newerVersion: 'Update Siang to import this',
  tooLarge: 'This file is too large',
  unreadable: 'Can’t open this file',
};

function getContent({ status, fileName, reason, message, presets, isStored }) {
  if (status === 'reading') {
    return { title: `Import “${fileName}”`, tone: 'accent', message: 'Reading the file…' };
  }
  if (status === 'failed') {
    const icon = reason === 'newerVersion' ? CircleArrowUp : FileX;
    return { title: FAILURE_TITLES[reason], icon, tone: 'danger', message };
  }
  const subject = presets.length === 1 ? `“${presets[0].name}” is` : 'They are';
  if (!isStored) {
    return {
      title: `Couldn’t store ${formatCount(presets.length, 'preset')}`,
      icon: TriangleAlert,
      tone: 'danger',
      message: `${subject} in User until Siang closes. Keep “${fileName}”, and free some space on this device.`,
    };
  }
  return {
    title: `Imported ${formatCount(presets.length, 'preset')}`,
    icon: Check,
    tone: 'signal',
    message: `${subject} now in your User group.`,
  };
}

/** Shows every status of the presetActions store's `currentImport`. */
export default function ImportSheet({ currentImport }) {
  const stores = useStores();
  const { closeImport } = stores.presetActions.getState();
  const hasNextFile = useAppStore('presetActions', (state) => state.queuedFileCount > 0);
  const { status, presets } = currentImport;
  if (status === 'summary') {
    return <ImportSummarySheet currentImport={currentImport} />;
  }

  function loadFirstPreset() {
    stores.patch.getState().loadPreset(presets[0]);
    closeImport();
  }

  const { title, icon, tone, message } = getContent(currentImport);
  const closeLabel = { reading: 'Cancel', failed: 'OK', done: 'Done' }[status];
  return (
    <Sheet
      title={title}
      onClose={closeImport}
      footer={
        <>
          {status === 'done' && (
            <Button
              label={presets.length === 1 ? 'Load it' : 'Load the first'}
              isLarge
              onPress={loadFirstPreset}
            />
          )}
          <Button
            label={hasNextFile && status !== 'reading' ? 'Next file' : closeLabel}
            variant={status === 'reading' ? 'default' : 'primary'}
            isLarge
            onPress={closeImport}
          />
        </>
      }
    >
      <SheetMessage icon={icon} tone={tone}>
        {message}
      </SheetMessage>
    </Sheet>
  );
}
