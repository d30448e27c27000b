import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/theme.js';
import { getListRows } from '../../domain/presetBrowser.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import { getListRowHeight } from './listRowHeight.js';
import PresetListRow from './PresetListRow.js';

const HEADING_HEIGHT = 32;
const LIST_PADDING = SPACING.xs;

function getRowLayouts(rows, rowHeight) {
  let nextOffset = LIST_PADDING;
  return rows.map(({ type }, index) => {
    const layout = {
      index,
      offset: nextOffset,
      length: type === 'heading' ? HEADING_HEIGHT : rowHeight,
    };
    nextOffset += layout.length;
    return layout;
  });
}

/** The virtualized list. It keeps the loaded preset in view, and starts a search at the top. */
export default function PresetList({ presetsByCategory, category, query, columnCount, isVisible }) {
  const { height } = useLayout();
  const loadedPresetId = useAppStore('patch', (state) => state.preset.id);
  const listRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const rowHeight = getListRowHeight();
  const isSearching = query !== '';

  const rows = useMemo(
    () => getListRows(presetsByCategory, { category, isSearching, columnCount }),
    [presetsByCategory, category, isSearching, columnCount]
  );
  const rowLayouts = useMemo(() => getRowLayouts(rows, rowHeight), [rows, rowHeight]);
  const loadedRowIndex = rows.findIndex(({ presets }) =>
    presets?.some(({ id }) => id === loadedPresetId)
  );

  function revealLoadedRow() {
    const viewport = viewportRef.current;
    const rowLayout = rowLayouts[loadedRowIndex];
    if (!rowLayout || viewport.height === 0) {
      return;
    }
    const top = rowLayout.offset - viewport.offset;
    if (top + rowLayout.length <= 0 || top >= viewport.height) {
      const offset = Math.max(0, rowLayout.offset - (viewport.height - rowLayout.length) / 2);
      listRef.current.scrollToOffset({ offset, animated: false });
    }
  }

  const resetScrollPosition = useEffectEvent(() => {
    if (isSearching) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    } else {
      revealLoadedRow();
    }
  });
  const followLoadedPreset = useEffectEvent(revealLoadedRow);
  useEffect(() => resetScrollPosition(), [query]);
  useEffect(() => followLoadedPreset(), [loadedPresetId, columnCount, isVisible]);

  const renderRow = useCallback(
    ({ item: row }) => (
      <PresetListRow
        row={row}
        columnCount={columnCount}
        height={row.type === 'heading' ? HEADING_HEIGHT : rowHeight}
      />
    ),
    [columnCount, rowHeight]
  );

  return (
    <FlatList
      ref={listRef}
      accessibilityLabel="Sounds"
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_, index) => rowLayouts[index]}
      initialNumToRender={Math.ceil(height / rowHeight / 1.5)}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealLoadedRow();
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: LIST_PADDING },
});
