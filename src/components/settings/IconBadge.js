import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { withOpacity } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

const BADGE_SIZE = 30;

/** An icon, or a spinner while `isBusy`, on a tint of the theme colour `tone`. */
export default function IconBadge({ icon: Icon, tone, isBusy = false }) {
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: withOpacity(color, 0.13) }]}>
      {isBusy ? <ActivityIndicator size="small" color={color} /> : <Icon size={17} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
