import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CategoryPicker from '../components/presets/CategoryPicker.js';
import LibraryBanner from '../components/presets/LibraryBanner.js';
import PresetList from '../components/presets/PresetList.js';
import PresetListEmptyState from '../components/presets/PresetListEmptyState.js';
import PresetSearchField from '../components/presets/PresetSearchField.js';
import PresetToolbar from '../components/presets/PresetToolbar.js';
import ScreenHeader from '../components/ScreenHeader.js';
import Card from '../components/ui/Card.js';
import { clampNumber } from '../domain/parameterValue.js';
import { ALL_CATEGORY, getPresetsByCategory } from '../domain/presetBrowser.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useLayout } from '../hooks/useLayout.js';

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

export default function PresetsScreen() {
  const layout = useLayout();
  const { isWide, isTablet, gap } = layout;
  const sidebar = getSidebar(layout);
  const userPresets = useAppStore('library', (state) => state.userPresets);
  const favoritePresetIds = useAppStore('settings', (state) => state.favoritePresetIds);
  const [category, setCategory] = useState(ALL_CATEGORY);
  const [searchText, setSearchText] = useState('');
  // Typing stays responsive while the list catches up.
  const query = useDeferredValue(searchText.trim());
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
    <View style={[styles.fill, { gap }]}>
      <ScreenHeader title="Presets" actions={<PresetToolbar />} />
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
        <Card style={styles.listCard}>
          <LibraryBanner />
          {presetsByCategory.get(category).length === 0 ? (
            <PresetListEmptyState
              category={category}
              query={query}
              totalMatchCount={presetsByCategory.get(ALL_CATEGORY).length}
              onShowAll={() => setCategory(ALL_CATEGORY)}
              onClearSearch={() => setSearchText('')}
            />
          ) : (
            <PresetList
              key={category}
              presetsByCategory={presetsByCategory}
              category={category}
              query={query}
              columnCount={getColumnCount(layout)}
            />
          )}
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  inlineSearch: { width: 216 },
  listCard: { flex: 1, overflow: 'hidden' },
});
