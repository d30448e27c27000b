import { memo, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDockLayout } from '../../domain/dockLayout.js';
import { getNarrowRange, splitIntoRows } from '../../domain/keyboardRange.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStores } from '../../hooks/useStores.js';
import { useVisibleRange } from '../../hooks/useVisibleRange.js';
import AudioStatusBanner from '../frame/AudioStatusBanner.js';
import PerformanceBar from '../play/PerformanceBar.js';
import ExpressionStrips from './ExpressionStrips.js';
import Keyboard from './Keyboard.js';

/**
 * The app's one keyboard, sized for the screen `routeName`. It collapses instead of unmounting,
 * so that a held note survives every change of screen.
 */
function KeyboardDock({ routeName }) {
  const layout = useLayout();
  const dock = getDockLayout(layout, routeName);
  const { isNarrow, rowCount, whiteKeyCapacity } = dock;
  const range = useVisibleRange();
  const size = useAppStore('keyboard', (state) => state.size);
  const areKeysVisible = useAppStore('keyboard', (state) => state.areKeysVisible);
  const isCollapsed = dock.isHidden || (!areKeysVisible && !dock.hasControls);
  const { setWhiteKeyCapacity } = useStores().keyboard.getState();

  useLayoutEffect(
    () => setWhiteKeyCapacity(whiteKeyCapacity),
    [setWhiteKeyCapacity, whiteKeyCapacity]
  );

  const ranges = useMemo(
    () => (isNarrow ? [getNarrowRange(range)] : splitIntoRows(range, size, rowCount)),
    [isNarrow, range, size, rowCount]
  );

  return (
    <View
      collapsable={false}
      aria-hidden={isCollapsed}
      style={[
        { paddingHorizontal: layout.gutter, paddingBottom: layout.gap },
        isCollapsed && styles.collapsed,
      ]}
    >
      {/* Collapsing the bar costs less than mounting it again on each return to Play. */}
      <View
        collapsable={false}
        aria-hidden={!dock.hasControls}
        style={!dock.hasControls && styles.collapsed}
      >
        <PerformanceBar />
      </View>
      <View
        style={[
          styles.keysRow,
          { marginTop: dock.hasControls ? layout.gap : 0, gap: dock.stripGap },
          !areKeysVisible && styles.removed,
        ]}
      >
        {dock.hasControls && (
          <ExpressionStrips width={dock.stripWidth} height={dock.keysHeight} gap={dock.stripGap} />
        )}
        <Keyboard ranges={ranges} width={dock.keysWidth} height={dock.keysHeight} />
        <AudioStatusBanner />
      </View>
    </View>
  );
}

export default memo(KeyboardDock);

const styles = StyleSheet.create({
  collapsed: { height: 0, paddingBottom: 0, overflow: 'hidden' },
  removed: { display: 'none' },
  keysRow: { flexDirection: 'row' },
});
