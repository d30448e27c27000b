import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { EMPTY_USER_GROUP_TEXT } from '../../domain/presetBrowser.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import PresetCell from './PresetCell.js';

/** Draws one row that `getListRows` returned. */
export default function PresetListRow({ row, columnCount, height }) {
  const { colors } = useTheme();
  if (row.type === 'heading') {
    return (
      <View style={[styles.textRow, { height }]}>
        <AppText variant="label" accessibilityRole="header">
          {row.group}
        </AppText>
        <View style={[styles.rule, { backgroundColor: colors.border }]} />
        <AppText variant="value" tone="muted">
          {row.presetCount}
        </AppText>
      </View>
    );
  }
  if (row.type === 'emptyUser') {
    return (
      <View style={[styles.textRow, { height }]}>
        <AppText tone="muted">{EMPTY_USER_GROUP_TEXT}</AppText>
      </View>
    );
  }
  return (
    <View style={[styles.cells, { height }]}>
      {row.presets.map((preset, columnIndex) => (
        <PresetCell key={columnIndex} preset={preset} width={`${100 / columnCount}%`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  textRow: {
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  rule: { flex: 1, height: StyleSheet.hairlineWidth },
  cells: { flexDirection: 'row' },
});
