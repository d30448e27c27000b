import { useCallback } from 'react';
import { useServices } from './useServices.js';
import { useStores } from './useStores.js';

/** Returns a stable function that plays a light tick, unless haptics are switched off. */
export function useHaptics() {
  const { haptics } = useServices();
  const { settings } = useStores();
  return useCallback(() => {
    if (settings.getState().isHapticsEnabled) {
      haptics.playTick();
    }
  }, [haptics, settings]);
}
