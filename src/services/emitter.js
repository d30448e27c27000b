/** `subscribe(listener)` returns the unsubscribe function. */
export function createEmitter() {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hasListeners: () => listeners.size > 0,
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}
