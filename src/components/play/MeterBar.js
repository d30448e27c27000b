import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme.js';

const BAR_WIDTH = 6;

/** One channel of `reading`, the shared value from `useMeterReading`. */
export default function MeterBar({ reading, channel }) {
  const { border, danger, signal } = useTheme().colors;
  const levelStyle = useAnimatedStyle(() => ({
    backgroundColor: reading.get().isClipping ? danger : signal,
    transform: [{ scaleY: reading.get()[channel] }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: border }]}>
      <Animated.View testID={`meter-${channel}`} style={[styles.level, levelStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, overflow: 'hidden' },
  level: { flex: 1, transformOrigin: 'bottom' },
});
