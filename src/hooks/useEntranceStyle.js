import { useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ENTRANCE_TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

/** Fades a view in from `offsetY` points lower. Reanimated skips the timing under Reduce Motion. */
export function useEntranceStyle(offsetY) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, ENTRANCE_TIMING));
  }, [progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
}
