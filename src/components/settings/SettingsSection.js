import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

/** A titled card of SettingsRows. */
export default function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="label" accessibilityRole="header" style={styles.title}>
        {title}
      </AppText>
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { paddingHorizontal: SPACING.md },
  card: { overflow: 'hidden' },
  // Every row draws a divider above itself; this hides the first one.
  rows: { marginTop: -1 },
});
