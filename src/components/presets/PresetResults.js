import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ALL_CATEGORY } from '../../domain/presetBrowser.js';
import Card from '../ui/Card.js';
import LibraryBanner from './LibraryBanner.js';
import PresetList from './PresetList.js';
import PresetListEmptyState from './PresetListEmptyState.js';

/** The presets of one category that match the query, or what to do when there are none. */
function PresetResults({
  presetsByCategory,
  category,
  query,
  columnCount,
  onSelectCategory,
  onChangeSearchText,
}) {
  return (
    <Card style={styles.card}>
      <LibraryBanner />
      {presetsByCategory.get(category).length === 0 ? (
        <PresetListEmptyState
          category={category}
          query={query}
          totalMatchCount={presetsByCategory.get(ALL_CATEGORY).length}
          onShowAll={() => onSelectCategory(ALL_CATEGORY)}
          onClearSearch={() => onChangeSearchText('')}
        />
      ) : (
        <PresetList
          key={category}
          presetsByCategory={presetsByCategory}
          category={category}
          query={query}
          columnCount={columnCount}
        />
      )}
    </Card>
  );
}

export default memo(PresetResults);

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden' },
});
