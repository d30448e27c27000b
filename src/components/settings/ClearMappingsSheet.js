import Trash from 'lucide-react-native/icons/trash-2';
import { formatCount } from '../../domain/formatCount.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import SheetMessage from '../presets/SheetMessage.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';

export default function ClearMappingsSheet({ onClose }) {
  const mappingCount = useAppStore('midi', (state) => state.mappings.length);
  const clearMappings = useAppStore('midi', (state) => state.clearMappings);

  function handleConfirm() {
    onClose();
    clearMappings();
  }

  return (
    <Sheet
      title="Clear all mappings?"
      onClose={onClose}
      footer={
        <>
          <Button isLarge label="Cancel" onPress={onClose} />
          <Button
            isLarge
            variant="danger"
            label={`Clear ${formatCount(mappingCount, 'mapping')}`}
            onPress={handleConfirm}
          />
        </>
      }
    >
      <SheetMessage icon={Trash} tone="danger">
        Your controller will stop moving these knobs. Your sounds don’t change.
      </SheetMessage>
    </Sheet>
  );
}
