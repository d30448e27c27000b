export const POLL_INTERVAL_MS = 16;

// The audio thread releases notes a little after their cause, such as a disconnect.
export const STOP_DELAY_MS = 250;

/** Calls `engine.pollChanges()` once a frame while enabled, and for STOP_DELAY_MS afterwards. */
export function createEnginePoller(engine) {
  let pollTimer = null;
  let stopTimer = null;

  function stopPolling() {
    clearInterval(pollTimer);
    clearTimeout(stopTimer);
    pollTimer = null;
    stopTimer = null;
  }

  function setEnabled(isEnabled) {
    if (isEnabled) {
      clearTimeout(stopTimer);
      stopTimer = null;
      pollTimer ??= setInterval(() => engine.pollChanges(), POLL_INTERVAL_MS);
    } else if (pollTimer !== null) {
      stopTimer ??= setTimeout(stopPolling, STOP_DELAY_MS);
    }
  }

  return { setEnabled, dispose: stopPolling };
}
