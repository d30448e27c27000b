import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { describeImportEntry } from '../../domain/libraryMessages.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import ImportChoice from './ImportChoice.js';

/** Draws one entry of an import plan. */
export default function ImportEntryRow({ entry, height, isFirst }) {
  const { colors } = useTheme();
  const { setImportChoice } = useStores().presetActions.getState();
  const { preset, conflict, localPreset, index, isReplacing } = entry;
  return (
    <View style={[styles.row, !isFirst && styles.divider, { height, borderColor: colors.border }]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {preset.name}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {describeImportEntry(entry)}
        </AppText>
      </View>
      {localPreset ? (
        <ImportChoice
          subject={preset.name}
          isReplacing={isReplacing}
          onChange={(choice) => setImportChoice([index], choice)}
        />
      ) : (
        <AppText variant="caption" tone={conflict ? 'accent' : 'signal'} style={styles.status}>
          {conflict ? 'Renamed' : 'New'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  divider: { borderTopWidth: 1 },
  text: { flex: 1 },
  status: { paddingRight: SPACING.xs },
});
