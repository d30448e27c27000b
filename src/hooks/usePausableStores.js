import { useMemo } from 'react';
import { createPausableStores } from '../stores/pausableStores.js';
import { useStores } from './useStores.js';

/** Returns `stores` to provide to views that can be hidden, and `setPaused` to stop their renders. */
export function usePausableStores() {
  const stores = useStores();
  return useMemo(() => createPausableStores(stores), [stores]);
}
