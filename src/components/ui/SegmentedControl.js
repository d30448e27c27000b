import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const TRACK_INSET = 3;
const SEGMENT_HEIGHT = CONTROL_HEIGHT - 2 * TRACK_INSET;
const VERTICAL_HIT_SLOP = (MIN_TOUCH_SIZE - SEGMENT_HEIGHT) / 2;
const SEGMENT_HIT_SLOP = { top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP };

/**
 * `options` are `{ value, label, icon?, accessibilityLabel? }`; an option without `label` shows only
 * its icon. `role` is `radio` for a choice and `tab` for navigation.
 */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isStretched = false,
  isDisabled = false,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      accessibilityRole={role === 'tab' ? 'tablist' : 'radiogroup'}
      accessibilityLabel={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            label={option.accessibilityLabel ?? option.label}
            isSelected={isSelected}
            isDisabled={isDisabled}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isStretched && styles.stretchedSegment,
              isSelected && { backgroundColor: colors.selected },
            ]}
          >
            {Icon && <Icon size={16} color={colors[tone]} />}
            {option.label !== undefined && (
              <AppText variant="button" tone={tone} numberOfLines={1} style={styles.label}>
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_INSET - 1,
    borderWidth: 1,
    borderRadius: RADII.control + 1,
  },
  segment: {
    minHeight: SEGMENT_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADII.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  stretchedSegment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
