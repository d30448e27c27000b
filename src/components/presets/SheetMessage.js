import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, withOpacity } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';

const BADGE_SIZE = 44;

/** A sentence beside an icon in the theme colour `tone`; without `icon` it shows a spinner. */
export default function SheetMessage({ icon: Icon, tone, children }) {
  const color = useTheme().colors[tone];
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: withOpacity(color, 0.14) }]}>
        {Icon ? <Icon size={22} color={color} /> : <ActivityIndicator color={color} />}
      </View>
      <AppText
        accessibilityRole={tone === 'danger' ? 'alert' : undefined}
        accessibilityLiveRegion="polite"
        style={styles.text}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.xs, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
