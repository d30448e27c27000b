import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import SheetMessage from './SheetMessage.js';

export default function SaveFailedSheet({ preset }) {
  const { closeDialog, exportPreset, retrySave } = useStores().presetActions.getState();
  return (
    <Sheet
      title={`Couldn’t store “${preset.name}”`}
      onClose={closeDialog}
      footer={
        <>
          <Button label="Export it" isLarge onPress={() => exportPreset(preset)} />
          <Button label="Try again" variant="primary" isLarge onPress={() => retrySave(preset)} />
        </>
      }
    >
      <SheetMessage icon={TriangleAlert} tone="danger">
        It stays in User until Siang closes. Free some space on this device and try again, or export
        it to keep a copy.
      </SheetMessage>
    </Sheet>
  );
}
