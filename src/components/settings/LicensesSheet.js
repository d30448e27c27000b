import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import licenses from '../../constants/licenses.json';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Sheet from '../ui/Sheet.js';
import Touchable from '../ui/Touchable.js';

const MAX_WIDTH = 560;

/** `npm run generate:licenses` writes the list. A row opens its licence on a second sheet. */
export default function LicensesSheet({ onClose }) {
  const { colors } = useTheme();
  const [selectedLibrary, setSelectedLibrary] = useState(null);

  const renderLibrary = ({ item: library }) => (
    <Touchable
      label={`${library.name}, ${library.license}`}
      hitSlop={0}
      onPress={() => setSelectedLibrary(library)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <AppText variant="button" numberOfLines={2} style={styles.name}>
        {library.name}
      </AppText>
      <AppText variant="value" tone="muted">
        {library.license}
      </AppText>
    </Touchable>
  );

  return (
    <>
      <Sheet
        title="Open-source licences"
        isScrollable={false}
        maxWidth={MAX_WIDTH}
        onClose={onClose}
      >
        <FlatList
          data={licenses.libraries}
          initialNumToRender={20}
          keyExtractor={({ name }) => name}
          renderItem={renderLibrary}
        />
      </Sheet>
      {selectedLibrary && (
        <Sheet
          title={selectedLibrary.name}
          maxWidth={MAX_WIDTH}
          onClose={() => setSelectedLibrary(null)}
        >
          <AppText selectable variant="caption" tone="text">
            {licenses.texts[selectedLibrary.textIndex]}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  name: { flex: 1 },
});
