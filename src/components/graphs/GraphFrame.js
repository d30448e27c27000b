import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADII, SPACING } from '../../constants/theme.js';
import { useMeasuredSize } from '../../hooks/useMeasuredSize.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';

const QUARTERS = [0.25, 0.5, 0.75];
const CENTER = [0.5];

function getGridPath({ width, height }, columnLines, rowLines) {
  return [
    ...columnLines.map((fraction) => `M${fraction * width} 0V${height}`),
    ...rowLines.map((fraction) => `M0 ${fraction * height}H${width}`),
  ].join('');
}

/**
 * A display with a grid. `children` is a function from the measured `{ width, height }` to SVG
 * elements. `columnLines` and `rowLines` are fractions of that size, from the top left.
 * `renderOverlay` receives the same size and returns views that cover the display.
 */
export default function GraphFrame({
  title,
  detail,
  columnLines = QUARTERS,
  rowLines = CENTER,
  style,
  renderOverlay,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const [size, handleLayout] = useMeasuredSize();
  const frameColors = { backgroundColor: colors.display, borderColor: colors.border };

  return (
    <View style={[styles.frame, frameColors, style]} {...viewProps}>
      <View style={styles.canvas} onLayout={handleLayout} testID="graph-canvas">
        {size && (
          <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
            <Path
              d={getGridPath(size, columnLines, rowLines)}
              stroke={colors.border}
              opacity={0.6}
            />
            {children(size)}
          </Svg>
        )}
      </View>
      <View style={styles.captions}>
        <AppText variant="label" tone="muted" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="value" tone="muted" numberOfLines={1} style={styles.detail}>
          {detail}
        </AppText>
      </View>
      {size && renderOverlay?.(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  canvas: { flex: 1, pointerEvents: 'none' },
  captions: {
    position: 'absolute',
    top: 6,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  title: { flexShrink: 1 },
  detail: { fontSize: 11 },
});
