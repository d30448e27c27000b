/**
 * Returns `stores`, a view of `sourceStores` whose subscribers are not notified while paused, and
 * `setPaused`. Resuming notifies each subscriber that missed a change, once and without arguments.
 */
export function createPausableStores(sourceStores) {
  const pendingListeners = new Set();
  let isPaused = false;

  function subscribeUnlessPaused(store, listener) {
    const unsubscribe = store.subscribe((...states) =>
      isPaused ? pendingListeners.add(listener) : listener(...states)
    );
    return () => {
      unsubscribe();
      pendingListeners.delete(listener);
    };
  }

  function setPaused(shouldPause) {
    isPaused = shouldPause;
    if (!isPaused) {
      const listeners = [...pendingListeners];
      pendingListeners.clear();
      listeners.forEach((listener) => listener());
    }
  }

  const entries = Object.entries(sourceStores).map(([name, store]) => [
    name,
    { ...store, subscribe: (listener) => subscribeUnlessPaused(store, listener) },
  ]);
  return { stores: Object.fromEntries(entries), setPaused };
}
