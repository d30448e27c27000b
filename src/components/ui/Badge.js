import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';

/** A short status in an outlined pill. `tone` names a theme colour. */
export default function Badge({ label, tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.display, borderColor: colors[tone] }]}>
      <AppText variant="button" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderWidth: 1, borderRadius: 10 },
  label: { fontSize: 11, lineHeight: 16 },
});
