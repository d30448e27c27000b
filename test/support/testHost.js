import { randomUUID } from 'node:crypto';
import { connectEditor } from '../../dev/host/connectEditor.js';
import { createSimulatedExtension } from '../../dev/host/simulatedExtension.js';
import { createWasmHost } from '../../dev/public/wasmHost.js';
import { createSimulatedEntitlements } from '../../dev/simulatedEntitlements.js';
import { instantiateEngine } from '../../scripts/offline/offlineRenderer.js';
import { POLL_INTERVAL_MS } from '../../src/stores/enginePoller.js';
import { createFakeFiles } from './fakeFiles.js';

const SAMPLE_RATE = 48000;
const FRAME_COUNT = 128;

/** Returns an extension process, whose audio units share its storage and App Group. */
export function createTestExtension(serviceOverrides) {
  return createSimulatedExtension({
    entitlements: createSimulatedEntitlements(),
    files: createFakeFiles(),
    haptics: { playTick() {} },
    createId: () => randomUUID(),
    getCurrentTimeMs: () => Date.now(),
    ...serviceOverrides,
  });
}

/** Returns the real host layer as an instance in `extension`, restored from `stateText` if given. */
export function createTestAudioUnit(extension, stateText) {
  const audioUnit = createWasmHost(instantiateEngine());
  extension.subscribeToMenu(audioUnit.setMenu);
  audioUnit.prepare(SAMPLE_RATE);
  if (stateText) {
    audioUnit.setState(stateText);
  }
  audioUnit.pollChanges();

  return {
    ...audioUnit,
    connectEditor: () => connectEditor(audioUnit, extension),

    /** Renders one buffer, then advances the fake timers to the editor's next poll. */
    advanceFrame(renderOptions) {
      audioUnit.render(new Float32Array(FRAME_COUNT), new Float32Array(FRAME_COUNT), renderOptions);
      jest.advanceTimersByTime(POLL_INTERVAL_MS);
    },
  };
}
