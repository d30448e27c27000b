import { StyleSheet } from 'react-native';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useStores } from '../../hooks/useStores.js';
import Touchable from '../ui/Touchable.js';
import MeterBar from './MeterBar.js';

const HIT_SLOP = { left: 21, right: 8 };

/** The stereo level. Tapping it stops every note. */
export default function LevelMeter({ reading }) {
  const { keyboard, notice } = useStores();
  const playTick = useHaptics();

  function handlePress() {
    keyboard.getState().releaseAllNotes();
    playTick();
    notice.getState().showNotice({ message: 'All notes stopped' });
  }

  return (
    <Touchable
      label="Level meter"
      accessibilityHint="Stops all notes"
      hitSlop={HIT_SLOP}
      onPress={handlePress}
      style={styles.meter}
    >
      <MeterBar reading={reading} channel="left" />
      <MeterBar reading={reading} channel="right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
});
