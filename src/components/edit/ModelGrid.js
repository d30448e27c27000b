import { StyleSheet, View } from 'react-native';
import { MODELS } from '../../constants/models.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useParameterControl, useParameterValue } from '../../hooks/useParameter.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';
import ModelGlyph from './ModelGlyph.js';

const CELL_PADDING = 3;

/** Every model as a tile. With `isStacked`, a tile's name is below its glyph instead of beside it. */
export default function ModelGrid({ columnCount, isStacked = false, onSelect }) {
  const { colors } = useTheme();
  const selectedName = useParameterValue('model');
  const { setValue } = useParameterControl('model');
  const playTick = useHaptics();

  function selectModel(name) {
    setValue(name);
    playTick();
    onSelect?.();
  }

  return (
    <View role="radiogroup" aria-label="Model" style={styles.grid}>
      {MODELS.map(({ name, description }) => {
        const isSelected = name === selectedName;
        const tone = isSelected ? 'accent' : 'text';
        return (
          <View
            key={name}
            style={[styles.cell, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}
          >
            <Touchable
              role="radio"
              label={name}
              accessibilityHint={description}
              isSelected={isSelected}
              hitSlop={CELL_PADDING}
              onPress={() => selectModel(name)}
              style={[
                styles.tile,
                isStacked ? styles.stackedTile : styles.inlineTile,
                isSelected
                  ? { backgroundColor: colors.selected, borderColor: colors.accent }
                  : { backgroundColor: colors.raised, borderColor: colors.raised },
              ]}
            >
              <ModelGlyph modelName={name} color={colors[tone]} />
              <AppText variant="button" tone={tone} numberOfLines={1}>
                {name}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    margin: -CELL_PADDING,
  },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * CELL_PADDING,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  inlineTile: { flexDirection: 'row', paddingHorizontal: SPACING.sm, gap: SPACING.sm },
  stackedTile: { justifyContent: 'center', paddingTop: SPACING.sm, paddingBottom: 2 },
});
