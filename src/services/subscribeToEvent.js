/** Adds `listener` to a native module and returns the unsubscribe function. */
export function subscribeToEvent(nativeModule, eventName, listener) {
  const subscription = nativeModule.addListener(eventName, listener);
  return () => subscription.remove();
}
