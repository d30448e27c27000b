import {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Longer than a rest within a phrase, so that the view does not flash between notes.
const FADE_IN_DELAY_MS = 2000;

/**
 * Returns a style that hides a view while the meter's `reading` shows any sound. `onSoundingChange`
 * receives whether it does, on the JavaScript thread.
 */
export function useSilenceStyle(reading, onSoundingChange) {
  const opacity = useSharedValue(1);

  useAnimatedReaction(
    () => {
      const { left, right, voiceCount } = reading.get();
      return left + right + voiceCount === 0;
    },
    (isSilent, wasSilent) => {
      if (isSilent !== wasSilent) {
        // Reduce Motion skips the fade, but must keep the delay.
        const fade = withTiming(1, { reduceMotion: ReduceMotion.System });
        opacity.set(isSilent ? withDelay(FADE_IN_DELAY_MS, fade, ReduceMotion.Never) : 0);
        scheduleOnRN(onSoundingChange, !isSilent);
      }
    }
  );

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
