import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/theme.js';
import { formatCount } from '../../domain/formatCount.js';
import { planImport } from '../../domain/importPlan.js';
import { describeImportOutcome, summarizeImport } from '../../domain/libraryMessages.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Sheet from '../ui/Sheet.js';
import ImportChoice from './ImportChoice.js';
import ImportEntryRow from './ImportEntryRow.js';
import { getListRowHeight } from './listRowHeight.js';

const MAX_VISIBLE_ROW_COUNT = 6.5;

/** Returns true or false if all `entries` have that `isReplacing`, otherwise null. */
function getCommonChoice(entries) {
  const [{ isReplacing }] = entries;
  return entries.every((entry) => entry.isReplacing === isReplacing) ? isReplacing : null;
}

export default function ImportSummarySheet({ currentImport }) {
  const { fileName, presets, replacingIndexes, presetsBeforeCommit } = currentImport;
  const { colors } = useTheme();
  const { isWide, isTablet } = useLayout();
  const { closeImport, confirmImport, setImportChoice } = useStores().presetActions.getState();
  const currentPresets = useAppStore('library', (state) => state.userPresets);
  // During the write, the library already holds the imported presets.
  const userPresets = presetsBeforeCommit ?? currentPresets;
  const plan = useMemo(
    () => planImport(presets, userPresets, replacingIndexes),
    [presets, userPresets, replacingIndexes]
  );

  const choiceEntries = plan.entries.filter(({ localPreset }) => localPreset);
  const listedEntries = [...choiceEntries, ...plan.entries.filter((entry) => !entry.localPreset)];
  const rowHeight = getListRowHeight();
  const isOverLimit = plan.excessCount > 0;
  const outcome = describeImportOutcome(plan);
  const hasRoomForOutcome = isTablet || !isWide;

  return (
    <Sheet
      title={`Import “${fileName}”`}
      onClose={closeImport}
      isScrollable={false}
      maxWidth={560}
      footer={
        <>
          <Button label="Cancel" isLarge onPress={closeImport} />
          <Button
            label={`Import ${formatCount(presets.length, 'preset')}`}
            variant="primary"
            isLarge
            isBusy={Boolean(presetsBeforeCommit)}
            isDisabled={isOverLimit}
            onPress={confirmImport}
          />
        </>
      }
    >
      <View style={[styles.summary, isWide && styles.wideSummary]}>
        <AppText tone="muted" style={styles.summaryText}>
          {summarizeImport(plan)}
        </AppText>
        {choiceEntries.length > 1 && (
          <View style={styles.applyToAll}>
            <AppText variant="label">Apply to all</AppText>
            <ImportChoice
              subject="all"
              isReplacing={getCommonChoice(choiceEntries)}
              onChange={(isReplacing) =>
                setImportChoice(
                  choiceEntries.map(({ index }) => index),
                  isReplacing
                )
              }
            />
          </View>
        )}
      </View>
      <Card style={[styles.listCard, { backgroundColor: colors.display }]}>
        <FlatList
          accessibilityLabel="Presets in this file"
          data={listedEntries}
          keyExtractor={({ index }) => String(index)}
          renderItem={({ item: entry, index }) => (
            <ImportEntryRow entry={entry} height={rowHeight} isFirst={index === 0} />
          )}
          getItemLayout={(_, index) => ({ index, offset: index * rowHeight, length: rowHeight })}
          initialNumToRender={Math.ceil(MAX_VISIBLE_ROW_COUNT)}
          windowSize={2}
          style={{ maxHeight: MAX_VISIBLE_ROW_COUNT * rowHeight }}
        />
      </Card>
      {outcome && (isOverLimit || hasRoomForOutcome) && (
        <AppText
          variant="caption"
          tone={isOverLimit ? 'danger' : 'muted'}
          accessibilityLiveRegion="polite"
        >
          {outcome}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  wideSummary: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flexShrink: 1 },
  applyToAll: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  listCard: { flexShrink: 1, overflow: 'hidden' },
});
