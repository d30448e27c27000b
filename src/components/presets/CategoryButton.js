import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { formatCount } from '../../domain/formatCount.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

/** A category with its preset count, as a chip or as a sidebar row of `rowWidth`. */
function CategoryButton({ category, presetCount, isSelected, isChip = false, rowWidth, onSelect }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={`${category}, ${formatCount(presetCount, 'sound')}`}
      isSelected={isSelected}
      onPress={() => onSelect(category)}
      {...(!isChip && { hitSlop: 0 })}
      style={[
        styles.button,
        isChip
          ? styles.chip
          : [styles.sidebarRow, { width: rowWidth, borderColor: colors.surface }],
        { backgroundColor: isSelected ? colors.selected : colors.raised },
      ]}
    >
      <AppText
        variant="button"
        tone={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.name}
      >
        {category}
      </AppText>
      <AppText variant="value" tone={isSelected ? 'accent' : 'muted'}>
        {presetCount}
      </AppText>
    </Touchable>
  );
}

export default memo(CategoryButton);

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  name: { flexShrink: 1 },
  chip: { height: CONTROL_HEIGHT },
  // The border, in the sidebar's colour, separates rows whose touch targets adjoin.
  sidebarRow: { minHeight: MIN_TOUCH_SIZE, borderWidth: 3, borderRadius: RADII.control + 3 },
});
