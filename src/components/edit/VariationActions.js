import Dices from 'lucide-react-native/icons/dices';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';

/** Vary and Compare. */
export default function VariationActions() {
  const { randomizePatch, toggleCompare } = useStores().patch.getState();
  const canCompare = useAppStore('patch', (state) => state.canCompare);
  const isComparing = useAppStore('patch', (state) => state.isComparing);
  const playTick = useHaptics();

  function handleVary() {
    randomizePatch();
    playTick();
  }

  return (
    <View style={styles.actions}>
      <Button
        label="Vary"
        icon={Dices}
        accessibilityHint="Makes a small random change that you can undo"
        onPress={handleVary}
      />
      <Button
        role="switch"
        label="Compare"
        accessibilityHint="Plays the saved sound and keeps your edit"
        isSelected={isComparing}
        isDisabled={!canCompare}
        onPress={toggleCompare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginLeft: 'auto', gap: SPACING.sm },
});
