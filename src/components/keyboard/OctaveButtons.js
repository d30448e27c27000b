import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { canShiftRange } from '../../domain/keyboardRange.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';

export default function OctaveButtons() {
  const { shiftOctave } = useStores().keyboard.getState();
  const canShiftDown = useAppStore('keyboard', (state) => canShiftRange(state, -1));
  const canShiftUp = useAppStore('keyboard', (state) => canShiftRange(state, 1));
  const playTick = useHaptics();

  function handleShift(direction) {
    shiftOctave(direction);
    playTick();
  }

  return (
    <View style={styles.row}>
      <Button
        label="OCT"
        accessibilityLabel="Octave down"
        trailingIcon={Minus}
        isDisabled={!canShiftDown}
        onPress={() => handleShift(-1)}
        style={styles.button}
      />
      <Button
        label="OCT"
        accessibilityLabel="Octave up"
        trailingIcon={Plus}
        isDisabled={!canShiftUp}
        onPress={() => handleShift(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { paddingLeft: 10, paddingRight: SPACING.sm, gap: SPACING.xs },
});
