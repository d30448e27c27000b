import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useParameterValue } from '../../hooks/useParameter.js';
import AppText from '../ui/AppText.js';

const LINE_HEIGHT = 16;

/**
 * Shows "3 / 16". Every possible count is laid out in one column, which slides behind a one-line
 * window, so that the number changes without a React render.
 */
export default function VoiceCounter({ reading }) {
  const voiceLimit = useParameterValue('voices');
  const counts = Array.from({ length: voiceLimit + 1 }, (_, count) => count);
  // The levels in `reading` change on every frame; the style follows only the count.
  const voiceCount = useDerivedValue(() => reading.get().voiceCount);
  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -LINE_HEIGHT * Math.min(voiceCount.get(), voiceLimit) }],
  }));

  return (
    <View aria-hidden style={styles.window}>
      <Animated.View style={[styles.column, columnStyle]}>
        <AppText variant="value" tone="muted" allowFontScaling={false} style={styles.counts}>
          {counts.map((count) => `${count} / ${voiceLimit}`).join('\n')}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { width: 50, height: LINE_HEIGHT, overflow: 'hidden' },
  column: { position: 'absolute', left: 0, right: 0 },
  counts: { fontSize: 11, lineHeight: LINE_HEIGHT, textAlign: 'right' },
});
