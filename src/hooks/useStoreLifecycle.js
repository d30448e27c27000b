import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { initializeStores, runStoreAction } from '../stores/createStores.js';
import { useServices } from './useServices.js';

/** An extension has no app state; its editor is in the foreground while the host shows it. */
function subscribeToForeground(host, listener) {
  if (host) {
    return host.subscribeToVisibility(listener);
  }
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** Starts `stores`, tells them about foreground changes, and returns whether they have started. */
export function useStoreLifecycle(stores) {
  const { host } = useServices();
  const [startup, setStartup] = useState({ isReady: false, error: null });

  useEffect(() => {
    const initialization = initializeStores(stores).then(
      () => setStartup({ isReady: true, error: null }),
      (error) => setStartup({ isReady: false, error })
    );
    const unsubscribe = subscribeToForeground(host, (isInForeground) => {
      initialization.then(() =>
        runStoreAction(stores, isInForeground ? 'handleForeground' : 'flush')
      );
    });
    return () => {
      unsubscribe();
      initialization.then(() => {
        runStoreAction(stores, 'flush');
        runStoreAction(stores, 'dispose');
      });
    };
  }, [host, stores]);

  if (startup.error) {
    throw startup.error;
  }
  return startup.isReady;
}
