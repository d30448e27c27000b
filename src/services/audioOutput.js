import { subscribeToEvent } from './subscribeToEvent.js';

export const BACKGROUND_CHECK_INTERVAL_MS = 5000;

// About −80 dBFS.
const SILENCE_LEVEL = 1e-4;

/** Whether the instrument can be played from MIDI, or is still making sound. */
export function isInstrumentInUse(engine, midiDevices) {
  const { left, right, voiceCount } = engine.getMeter();
  const isSounding = voiceCount > 0 || Math.max(left, right) > SILENCE_LEVEL;
  return isSounding || midiDevices.getDevices().length > 0;
}

/**
 * Returns the `audioOutput` service. A running output keeps the device awake, so in the background
 * it stops as soon as `isNeededInBackground()` is false, and it restarts in the foreground.
 */
export function createAudioOutput(outputModule, { engine, appState, isNeededInBackground }) {
  let checkTimer;
  let isSuspended = false;

  function suspendUnlessNeeded() {
    if (isNeededInBackground()) {
      checkTimer = setTimeout(suspendUnlessNeeded, BACKGROUND_CHECK_INTERVAL_MS);
      return;
    }
    isSuspended = true;
    // Only releasing the audio session can fail, after the output has already stopped.
    outputModule.stop().catch(() => {});
  }

  // Otherwise latched notes would sound again by themselves when a phone call ends.
  outputModule.addListener('onStatusChange', ({ status }) => {
    if (status === 'interrupted') {
      engine.releaseAllNotes();
    }
  });

  appState.addEventListener('change', (state) => {
    clearTimeout(checkTimer);
    if (state === 'background') {
      suspendUnlessNeeded();
    } else if (state === 'active' && isSuspended) {
      isSuspended = false;
      // A failure reaches subscribers as the failed status.
      outputModule.start().catch(() => {});
    }
  });

  return {
    start: () => outputModule.start(),
    subscribe: (listener) => subscribeToEvent(outputModule, 'onStatusChange', listener),
  };
}
