import Piano from 'lucide-react-native/icons/piano';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
import IconButton from '../ui/IconButton.js';

export default function KeysVisibilityButton() {
  const areKeysVisible = useAppStore('keyboard', (state) => state.areKeysVisible);
  const { toggleKeysVisibility } = useStores().keyboard.getState();
  return (
    <IconButton
      icon={Piano}
      iconSize={18}
      role="switch"
      label="Show keyboard"
      isFilled
      isSelected={areKeysVisible}
      onPress={toggleKeysVisibility}
    />
  );
}
