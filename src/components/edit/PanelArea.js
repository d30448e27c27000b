import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMeasuredSize } from '../../hooks/useMeasuredSize.js';
import { PanelSizeContext } from '../../hooks/usePanelLayout.js';
import CompareBadge from './CompareBadge.js';

// Until the first layout, a panel is taken to have this share of the root view's height.
const ESTIMATED_HEIGHT_RATIO = 0.48;

/** Measures the room for `children`, the panels' navigator, and gives each panel its size. */
export default function PanelArea({ children }) {
  const { width, height, gap, gutter } = useLayout();
  const [areaSize, handleLayout] = useMeasuredSize();
  const panelSize = useMemo(
    () =>
      areaSize
        ? { width: areaSize.width, height: areaSize.height - CONTROL_HEIGHT - gap }
        : { width: width - 2 * gutter, height: height * ESTIMATED_HEIGHT_RATIO },
    [areaSize, width, height, gap, gutter]
  );

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <PanelSizeContext value={panelSize}>{children}</PanelSizeContext>
      <CompareBadge height={panelSize.height} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
