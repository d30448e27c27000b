import { useEffect } from 'react';
import { useAppStore } from './useAppStore.js';
import { useServices } from './useServices.js';

/** Keeps the display on while the setting asks for it and the caller is mounted. */
export function useKeepAwakeSetting() {
  const { keepAwake } = useServices();
  const isEnabled = useAppStore('settings', (state) => state.isKeepAwakeEnabled);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isEnabled, keepAwake]);
}
