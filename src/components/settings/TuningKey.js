import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PITCH_CLASS_NAMES } from '../../constants/tunings.js';
import { withOpacity } from '../../constants/theme.js';
import { formatParameterValue } from '../../domain/parameterText.js';
import { getParameter } from '../../domain/parameterValue.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useTheme } from '../../hooks/useTheme.js';
import { DEFAULT_VELOCITY } from '../../stores/noteInputSlice.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

const MIDDLE_C_NOTE = 60;
const DOT_SIZE = 8;

/** One note of the tuning chart, which sounds while held. `rangeCents` is the offset at the top. */
export default function TuningKey({ pitchClass, offsetCents, rangeCents, showsOffset }) {
  const { colors } = useTheme();
  const startPress = useAppStore('keyboard', (state) => state.startPress);
  const endPress = useAppStore('keyboard', (state) => state.endPress);
  const note = MIDDLE_C_NOTE + pitchClass;
  const isPressed = useAppStore('keyboard', (state) => state.pressedNotes.has(note));
  const pressId = `tuning-${pitchClass}`;
  useEffect(() => () => endPress(pressId), [endPress, pressId]);

  const noteName = PITCH_CLASS_NAMES[pitchClass];
  const parameter = getParameter(`tuning.offsetsCents.${pitchClass}`);
  const [offsetText] = formatParameterValue(parameter, offsetCents).split(' ');
  const dotPercent = 50 - (50 * offsetCents) / rangeCents;
  const stemStyle = {
    top: `${Math.min(50, dotPercent)}%`,
    height: `${Math.abs(50 - dotPercent)}%`,
    backgroundColor: withOpacity(colors.accent, 0.55),
  };

  return (
    <Touchable
      label={`Play ${noteName}, ${offsetText} cents`}
      hitSlop={0}
      onPressIn={() => startPress(pressId, note, DEFAULT_VELOCITY)}
      onPressOut={() => endPress(pressId)}
      style={[
        styles.key,
        noteName.includes('♯') && { backgroundColor: withOpacity(colors.border, 0.3) },
        isPressed && { backgroundColor: colors.selected },
      ]}
    >
      {showsOffset && (
        <AppText variant="value" maxFontSizeMultiplier={1} style={styles.text}>
          {offsetText}
        </AppText>
      )}
      <View style={styles.plot}>
        <View style={[styles.axis, { backgroundColor: colors.border }]} />
        <View style={[styles.stem, stemStyle]} />
        <View style={[styles.dot, { top: `${dotPercent}%`, backgroundColor: colors.accent }]} />
      </View>
      <AppText variant="value" tone={isPressed ? 'accent' : 'muted'} style={styles.text}>
        {noteName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, paddingTop: 10, paddingBottom: 4, gap: 6 },
  plot: { flex: 1, alignItems: 'center' },
  axis: { position: 'absolute', top: '50%', left: 0, right: 0, height: 1 },
  stem: { position: 'absolute', width: 2 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
  },
  text: { fontSize: 11, textAlign: 'center' },
});
