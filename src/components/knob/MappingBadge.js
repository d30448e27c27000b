import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';

const BADGE_SIZE = 11;
const DOT_SIZE = 7;

/** The mark in the gap of a mapped knob's arc: a dot, or an hourglass during soft takeover. */
export default function MappingBadge({ tone, isWaiting }) {
  const color = useTheme().colors[tone];
  return (
    <View style={styles.badge}>
      {isWaiting ? (
        <Hourglass size={BADGE_SIZE} color={color} strokeWidth={3} />
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -2,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
