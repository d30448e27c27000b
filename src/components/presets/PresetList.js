import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/theme.js';
import { clampNumber } from '../../domain/parameterValue.js';
import { getListRows } from '../../domain/presetBrowser.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import { getListRowHeight } from './listRowHeight.js';
import PresetListRow from './PresetListRow.js';

const HEADING_HEIGHT = 32;
// The share of the root's height that the list can take, beside the header and the keyboard.
const MAX_LIST_HEIGHT_RATIO = 0.65;
const LIST_PADDING = SPACING.xs;

/** Keys by position let a search update the mounted rows, which costs less than mounting new ones. */
function getPositionKey(_, index) {
  return String(index);
}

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

/** Returns the scroll offset that centres a hidden row, or that just uncovers a clipped one. */
function getRevealingOffset(rowLayout, viewport) {
  const minOffset = rowLayout.offset + rowLayout.length + LIST_PADDING - viewport.height;
  const maxOffset = rowLayout.offset - LIST_PADDING;
  const nearestOffset = clampNumber(viewport.offset, minOffset, maxOffset);
  const isHidden = Math.abs(nearestOffset - viewport.offset) > rowLayout.length;
  return Math.max(0, isHidden ? (minOffset + maxOffset) / 2 : nearestOffset);
}

/** The virtualized list. It keeps the loaded preset in view, and starts a search at the top. */
export default function PresetList({ presetsByCategory, category, query, columnCount }) {
  const navigation = useNavigation();
  const { height } = useLayout();
  const loadedPreset = useAppStore('patch', (state) => state.preset);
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
    presets?.some(({ id }) => id === loadedPreset.id)
  );

  function revealLoadedRow() {
    const viewport = viewportRef.current;
    const rowLayout = rowLayouts[loadedRowIndex];
    if (!rowLayout || viewport.height === 0) {
      return;
    }
    const offset = getRevealingOffset(rowLayout, viewport);
    if (offset !== viewport.offset) {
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
  useEffect(() => followLoadedPreset(), [loadedPreset, columnCount]);
  useEffect(() => navigation.addListener('focus', () => followLoadedPreset()), [navigation]);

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
      keyExtractor={getPositionKey}
      renderItem={renderRow}
      getItemLayout={(_, index) => rowLayouts[index]}
      initialNumToRender={Math.ceil((height * MAX_LIST_HEIGHT_RATIO) / rowHeight)}
      windowSize={2}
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
