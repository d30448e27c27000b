import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { formatCount } from '../../domain/formatCount.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

/** A category with its preset count, as a filled chip or as a sidebar row. */
function CategoryButton({ category, presetCount, isSelected, isChip = false, onSelect }) {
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
        isChip ? [styles.chip, { backgroundColor: colors.raised }] : styles.sidebarRow,
        isSelected && { backgroundColor: colors.selected },
      ]}
    >
      <AppText variant="button" tone={isSelected ? 'accent' : 'text'} numberOfLines={1}>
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
  chip: { height: CONTROL_HEIGHT },
  sidebarRow: { height: MIN_TOUCH_SIZE },
});
