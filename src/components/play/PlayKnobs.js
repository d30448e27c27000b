import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import ParameterKnob from '../knob/ParameterKnob.js';
import Card from '../ui/Card.js';

const MAIN_ROW = [
  { path: 'edit1', tone: 'accent' },
  { path: 'edit2', tone: 'accent' },
  { path: 'cutoff', tone: 'signal' },
  { path: 'output', tone: 'text' },
];

const SECOND_ROW = [
  { path: 'ampEnv.attack', tone: 'accent' },
  { path: 'ampEnv.release', tone: 'accent' },
  { path: 'resonance', tone: 'signal' },
  { path: 'drive', tone: 'accent' },
];

/** The knobs that a performer reaches for. `knobSize` is their diameter. */
export default function PlayKnobs({ knobSize, hasSecondRow, style }) {
  const rows = hasSecondRow ? [MAIN_ROW, SECOND_ROW] : [MAIN_ROW];
  return (
    <Card style={[styles.card, style]}>
      {rows.map((knobs) => (
        <View key={knobs[0].path} style={styles.row}>
          {knobs.map((knob) => (
            <ParameterKnob key={knob.path} {...knob} size={knobSize} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, justifyContent: 'space-evenly' },
  row: { flexDirection: 'row' },
});
