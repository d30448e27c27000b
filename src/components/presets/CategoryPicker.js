import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/theme.js';
import { ALL_CATEGORY, PICKER_CATEGORIES } from '../../domain/presetBrowser.js';
import { useLayout } from '../../hooks/useLayout.js';
import Card from '../ui/Card.js';
import CategoryButton from './CategoryButton.js';

/** A row of chips above the list or, on a tablet, a sidebar beside it. */
function CategoryPicker({ presetsByCategory, selectedCategory, sidebarColumnCount, onSelect }) {
  const { isTablet, isWide, gutter } = useLayout();
  // In portrait the chips run to the screen's edges, where a partly visible one shows that they scroll.
  const edgeInset = isWide ? 0 : gutter;
  const scrollViewRef = useRef(null);

  // A search selects the first category, which may be scrolled out of view.
  useEffect(() => {
    if (selectedCategory === ALL_CATEGORY) {
      scrollViewRef.current.scrollTo({ x: 0, y: 0, animated: false });
    }
  }, [selectedCategory]);

  const scrollView = (
    <ScrollView
      ref={scrollViewRef}
      accessibilityRole="radiogroup"
      accessibilityLabel="Group"
      horizontal={!isTablet}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={!isTablet && [styles.chips, { marginHorizontal: -edgeInset }]}
      contentContainerStyle={
        isTablet ? styles.sidebarContent : [styles.chipsContent, { paddingHorizontal: edgeInset }]
      }
    >
      {PICKER_CATEGORIES.map((category) => (
        <CategoryButton
          key={category}
          category={category}
          presetCount={presetsByCategory.get(category).length}
          isSelected={category === selectedCategory}
          isChip={!isTablet}
          rowWidth={`${100 / sidebarColumnCount}%`}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
  return isTablet ? <Card style={styles.sidebar}>{scrollView}</Card> : scrollView;
}

export default memo(CategoryPicker);

const styles = StyleSheet.create({
  sidebar: { flex: 1, overflow: 'hidden' },
  sidebarContent: {
    padding: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    alignContent: 'stretch',
  },
  // The padding keeps each chip's extended touch target inside the scroll view.
  chips: { flexGrow: 0, marginVertical: -SPACING.xs },
  chipsContent: { paddingVertical: SPACING.xs, alignItems: 'center', gap: SPACING.sm },
});
