import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme.js';
import { PITCH_CLASS_NAMES, THAI_TUNING_OFFSETS_CENTS } from '../../constants/tunings.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useTheme } from '../../hooks/useTheme.js';
import TuningKey from './TuningKey.js';

const MIN_RANGE_CENTS = 50;

const FIXED_OFFSETS_CENTS = {
  Standard: PITCH_CLASS_NAMES.map(() => 0),
  'Thai 7-tone': THAI_TUNING_OFFSETS_CENTS,
};

/** Plots each note's offset from equal temperament, on twelve playable keys. */
export default function TuningChart({ showsOffsets }) {
  const { colors } = useTheme();
  const offsetsCents = useAppStore(
    'performance',
    ({ tuning }) => FIXED_OFFSETS_CENTS[tuning.system] ?? tuning.offsetsCents
  );
  const rangeCents = Math.max(MIN_RANGE_CENTS, ...offsetsCents.map(Math.abs));
  return (
    <View style={[styles.chart, { backgroundColor: colors.display, borderColor: colors.border }]}>
      {offsetsCents.map((offsetCents, pitchClass) => (
        <TuningKey
          key={pitchClass}
          pitchClass={pitchClass}
          offsetCents={offsetCents}
          rangeCents={rangeCents}
          showsOffset={showsOffsets}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flex: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
