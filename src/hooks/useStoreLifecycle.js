import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { initializeStores, runStoreAction } from '../stores/createStores.js';

/** Starts `stores`, tells them about foreground changes, and returns whether they have started. */
export function useStoreLifecycle(stores) {
  const [startup, setStartup] = useState({ isReady: false, error: null });

  useEffect(() => {
    const initialization = initializeStores(stores).then(
      () => setStartup({ isReady: true, error: null }),
      (error) => setStartup({ isReady: false, error })
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      initialization.then(() =>
        runStoreAction(stores, appState === 'active' ? 'handleForeground' : 'flush')
      );
    });
    return () => {
      subscription.remove();
      initialization.then(() => {
        runStoreAction(stores, 'flush');
        runStoreAction(stores, 'dispose');
      });
    };
  }, [stores]);

  if (startup.error) {
    throw startup.error;
  }
  return startup.isReady;
}
