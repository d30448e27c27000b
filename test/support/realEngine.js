import { createOfflineRenderer } from '../../scripts/offline/offlineRenderer.js';
import { POLL_INTERVAL_MS } from '../../src/stores/enginePoller.js';

/**
 * Returns the WebAssembly engine, for use with fake timers. `advanceFrames` renders audio and then
 * advances the timers, one display frame at a time.
 */
export function createRealEngine() {
  const { engine, render } = createOfflineRenderer();

  function advanceFrames(frameCount = 1) {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      render(POLL_INTERVAL_MS / 1000);
      jest.advanceTimersByTime(POLL_INTERVAL_MS);
    }
  }

  return { engine, render, advanceFrames };
}
