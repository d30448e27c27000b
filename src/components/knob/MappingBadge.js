import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';

const DIAMETER = 8;

/** The mark in the gap of a mapped knob's arc: filled, or hollow during soft takeover. */
export default function MappingBadge({ tone, isWaiting }) {
  const { colors } = useTheme();
  const color = colors[tone];
  return (
    <View
      style={[styles.badge, { borderColor: color }, !isWaiting && { backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 1.5,
  },
});
