import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { RADII, SPACING, withOpacity } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAudiblePatch } from '../../hooks/useParameter.js';
import { useTheme } from '../../hooks/useTheme.js';
import { selectActiveTempo } from '../../stores/performanceStore.js';
import GraphCurve from '../graphs/GraphCurve.js';
import AppText from '../ui/AppText.js';

const PLOT_INSET_RATIO = 0.2;

/** One tile of the PatchOverview. `stage` is from getPatchStages, `layout` from getStageLayout. */
export default function PatchStage({ stage, layout }) {
  const { tileWidth, tileHeight, columnWidth, hasLabels, isLarge } = layout;
  const { colors } = useTheme();
  const values = useAudiblePatch(useShallow(stage.selectValues));
  const tempo = useAppStore('performance', selectActiveTempo);
  const { label, curves } = stage.createThumbnail(values, tempo);
  const color = colors[stage.tone];
  const inset = PLOT_INSET_RATIO * tileHeight;
  const area = { left: 0, top: inset, width: tileWidth, height: tileHeight - 2 * inset };
  const tileStyle = {
    width: tileWidth,
    height: tileHeight,
    borderRadius: isLarge ? RADII.card : 7,
    backgroundColor: colors.surface,
    borderColor: withOpacity(color, 0.5),
  };

  return (
    <View style={[styles.column, { width: columnWidth }]}>
      <View style={[styles.tile, tileStyle]}>
        <Svg width={tileWidth} height={tileHeight}>
          {curves.map((curve, index) => (
            <GraphCurve key={index} curve={curve} area={area} color={color} isThin={!isLarge} />
          ))}
        </Svg>
      </View>
      {hasLabels && (
        <AppText
          variant={isLarge ? 'label' : 'caption'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
          style={[styles.label, { top: tileHeight }, isLarge ? styles.large : styles.small]}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  tile: { borderWidth: 1, overflow: 'hidden' },
  label: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
  large: { marginTop: SPACING.sm },
  small: { marginTop: 2, fontSize: 10, lineHeight: 14 },
});
