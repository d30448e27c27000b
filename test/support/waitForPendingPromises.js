/** Resolves after every promise chain that needs no timer has finished. It needs real timers. */
export function waitForPendingPromises() {
  return new Promise(setImmediate);
}
