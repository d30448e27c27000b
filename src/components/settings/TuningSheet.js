import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import ParameterKnob from '../knob/ParameterKnob.js';
import AppText from '../ui/AppText.js';
import Sheet from '../ui/Sheet.js';
import CustomTuningActions from './CustomTuningActions.js';
import TuningChart from './TuningChart.js';
import TuningSystemControl from './TuningSystemControl.js';

const PITCH_CLASS_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];

const DESCRIPTIONS = {
  Standard: 'Twelve equal steps to the octave. Hold a note on the chart to hear it.',
  'Thai 7-tone':
    'Seven equal steps on the white keys, as on a ranat. The chart shows cents from standard.',
};

// The sheet's title, padding and margins.
const SHEET_CHROME_HEIGHT = 96;
const MAX_WIDE_BODY_HEIGHT = 380;
const MAX_PORTRAIT_BODY_HEIGHT = 470;
const MIN_HEIGHT_FOR_CHART_AND_KNOBS = 240;

/** The body keeps one height for every tuning, so that the controls stay where they are. */
export default function TuningSheet({ onClose }) {
  const { isWide, isTablet, height } = useLayout();
  const system = useAppStore('performance', (state) => state.tuning.system);
  const isCustom = system === 'Custom';
  const bodyHeight = Math.min(
    height - SHEET_CHROME_HEIGHT,
    isWide ? MAX_WIDE_BODY_HEIGHT : MAX_PORTRAIT_BODY_HEIGHT
  );
  const isLandscapePhone = isWide && !isTablet;
  const knobSize = isTablet ? 52 : isLandscapePhone ? 34 : 42;

  return (
    <Sheet title="Tuning" isScrollable={false} maxWidth={660} onClose={onClose}>
      <View style={[styles.body, isWide && styles.row, { height: bodyHeight }]}>
        <View style={[styles.notes, isLandscapePhone && styles.compactNotes]}>
          <TuningSystemControl />
          {(!isCustom || bodyHeight >= MIN_HEIGHT_FOR_CHART_AND_KNOBS) && (
            <TuningChart showsOffsets={!isCustom} />
          )}
          {isCustom &&
            PITCH_CLASS_ROWS.map((pitchClasses) => (
              <View key={pitchClasses[0]} style={styles.row}>
                {pitchClasses.map((pitchClass) => (
                  <ParameterKnob
                    key={pitchClass}
                    isNarrow
                    path={`tuning.offsetsCents.${pitchClass}`}
                    size={knobSize}
                  />
                ))}
              </View>
            ))}
        </View>
        <View style={isWide ? styles.sideColumn : styles.bottomRow}>
          <View style={[styles.row, !isWide && styles.referenceKnob]}>
            <ParameterKnob path="tuning.referenceHz" tone="signal" size={isTablet ? 64 : 48} />
          </View>
          <View style={!isWide && styles.details}>
            {isCustom ? (
              <CustomTuningActions />
            ) : (
              <AppText variant="caption">{DESCRIPTIONS[system]}</AppText>
            )}
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  notes: { flex: 1, gap: SPACING.md },
  compactNotes: { gap: SPACING.sm },
  sideColumn: { width: 136, justifyContent: 'space-between' },
  bottomRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  referenceKnob: { width: 104 },
  details: { flex: 1 },
});
