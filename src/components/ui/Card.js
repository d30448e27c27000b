import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

/** A bordered surface. It has no padding, so that rows can reach its edges. */
export default function Card({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
});
