import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { THAI_TUNING_OFFSETS_CENTS } from '../../constants/tunings.js';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';

const ROUNDED_THAI_OFFSETS_CENTS = THAI_TUNING_OFFSETS_CENTS.map((cents) =>
  Number(cents.toFixed(1))
);
const ZERO_OFFSETS_CENTS = THAI_TUNING_OFFSETS_CENTS.map(() => 0);

/** Starting points for a custom tuning. Each replaces all twelve offsets and offers Undo. */
export default function CustomTuningActions() {
  const { notice, performance } = useStores();

  function setOffsets(offsetsCents) {
    offsetsCents.forEach((cents, pitchClass) =>
      performance.getState().setParameter(`tuning.offsetsCents.${pitchClass}`, cents)
    );
  }

  function replaceOffsets(offsetsCents, message) {
    const previousOffsetsCents = performance.getState().tuning.offsetsCents;
    setOffsets(offsetsCents);
    if (previousOffsetsCents.some((cents) => cents !== 0)) {
      const onAction = () => setOffsets(previousOffsetsCents);
      notice.getState().showNotice({ message, actionLabel: 'Undo', onAction });
    }
  }

  return (
    <View style={styles.actions}>
      <Button
        label="Start from Thai"
        onPress={() => replaceOffsets(ROUNDED_THAI_OFFSETS_CENTS, 'Custom tuning replaced')}
      />
      <Button
        label="Reset notes"
        onPress={() => replaceOffsets(ZERO_OFFSETS_CENTS, 'Custom tuning reset')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
