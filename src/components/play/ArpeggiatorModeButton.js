import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

// An example of each mode, as the rank of each step's pitch in a four-note chord.
const EXAMPLE_STEPS = {
  Up: [0, 1, 2, 3, 0, 1, 2, 3],
  Down: [3, 2, 1, 0, 3, 2, 1, 0],
  'Up-down': [0, 1, 2, 3, 2, 1, 0, 1],
  'As played': [1, 3, 0, 2, 1, 3, 0, 2],
  Random: [2, 0, 3, 1, 1, 3, 0, 2],
  Roll: [0, 3, 0, 3, 0, 3, 0, 3],
};
const STEP_SIZE = 6;

function getStepsPath(steps) {
  return steps
    .map((rank, index) => `M${index * STEP_SIZE + 2} ${(3.5 - rank) * STEP_SIZE}h2`)
    .join('');
}

export default function ArpeggiatorModeButton({ mode, isSelected, onPress, style }) {
  const { colors } = useTheme();
  const steps = EXAMPLE_STEPS[mode];
  return (
    <Touchable
      role="radio"
      label={mode}
      isSelected={isSelected}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: isSelected ? colors.selected : colors.raised },
        style,
      ]}
    >
      <Svg width={steps.length * STEP_SIZE} height={4 * STEP_SIZE}>
        <Path
          d={getStepsPath(steps)}
          stroke={isSelected ? colors.accent : colors.muted}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
      <AppText variant="button" tone={isSelected ? 'accent' : 'text'} numberOfLines={1}>
        {mode}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: RADII.control,
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
