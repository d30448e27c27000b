import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';
import IconBadge from './IconBadge.js';

/** `facts` are `{ icon, tone, title, text }`. */
export default function FactList({ facts }) {
  return facts.map(({ icon, tone, title, text }) => (
    <View key={title} style={styles.fact}>
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{text}</AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACING.md },
  badge: { paddingTop: 5 },
  text: { flex: 1 },
});
