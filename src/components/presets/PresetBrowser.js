import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../../domain/parameterValue.js';
import { ALL_CATEGORY, getPresetsByCategory } from '../../domain/presetBrowser.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import CategoryPicker from './CategoryPicker.js';
import PresetResults from './PresetResults.js';
import PresetSearchField from './PresetSearchField.js';

const MIN_COLUMN_WIDTH = 300;
const MIN_TABLET_COLUMN_WIDTH = 380;
const MAX_COLUMN_COUNT = 3;

/** In landscape one column of categories would not fit above the keyboard. */
function getSidebar({ width, height }) {
  return width > height ? { width: 324, columnCount: 2 } : { width: 240, columnCount: 1 };
}

function getColumnCount(layout) {
  const { width, isTablet } = layout;
  const fittingCount = isTablet
    ? (width - getSidebar(layout).width) / MIN_TABLET_COLUMN_WIDTH
    : width / MIN_COLUMN_WIDTH;
  return clampNumber(Math.floor(fittingCount), 1, MAX_COLUMN_COUNT);
}

/** The search field and the categories, with the presets that they select. */
export default function PresetBrowser() {
  const layout = useLayout();
  const { isWide, isTablet, gap } = layout;
  const sidebar = getSidebar(layout);
  const userPresets = useAppStore('library', (state) => state.userPresets);
  const favoritePresetIds = useAppStore('settings', (state) => state.favoritePresetIds);
  const [category, setCategory] = useState(ALL_CATEGORY);
  const [searchText, setSearchText] = useState('');
  // Typing stays responsive while the list catches up.
  const query = useDeferredValue(searchText.trim());
  const listedCategory = useDeferredValue(category);
  const presetsByCategory = useMemo(
    () => getPresetsByCategory(userPresets, favoritePresetIds, query),
    [userPresets, favoritePresetIds, query]
  );

  function changeSearchText(text) {
    // A new search covers every sound; choosing a category afterwards narrows it.
    if (searchText === '') {
      setCategory(ALL_CATEGORY);
    }
    setSearchText(text);
  }

  return (
    <View style={[styles.fill, isTablet && styles.row, { gap }]}>
      <View style={[isTablet ? { width: sidebar.width } : isWide && styles.row, { gap }]}>
        <PresetSearchField
          text={searchText}
          onChangeText={changeSearchText}
          style={isWide && !isTablet && styles.inlineSearch}
        />
        <CategoryPicker
          presetsByCategory={presetsByCategory}
          selectedCategory={category}
          sidebarColumnCount={sidebar.columnCount}
          onSelect={setCategory}
        />
      </View>
      <PresetResults
        presetsByCategory={presetsByCategory}
        category={listedCategory}
        query={query}
        columnCount={getColumnCount(layout)}
        onSelectCategory={setCategory}
        onChangeSearchText={setSearchText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  inlineSearch: { width: 216 },
});
