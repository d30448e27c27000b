import { FACTORY_PRESETS, INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { createTestStores } from '../../support/createTestStores.js';
import { createRealEngine } from '../../support/realEngine.js';

const KEYS = { id: 'keys', name: 'Keys' };
const PADS = { id: 'pads', name: 'Pads' };
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const RELEASE_FRAME_COUNT = 40;

beforeEach(() => jest.useFakeTimers());

/** Returns the app's stores on the real engine, with Init loaded and two devices connected. */
async function launchApp() {
  const { engine, advanceFrames } = createRealEngine();
  const { services, stores } = await createTestStores({ engine });
  const { midiDevices } = services;
  [KEYS, PADS].forEach(midiDevices.connectDevice);
  stores.patch.getState().loadPreset(INIT_PRESET);
  advanceFrames();

  function sendBytes(device, ...bytes) {
    midiDevices.sendBytes(device.id, bytes);
    advanceFrames();
  }

  return {
    engine,
    stores,
    midiDevices,
    advanceFrames,
    sendBytes,
    getCutoff: () => stores.patch.getState().patch.cutoff,
    getLitNotes: () => [...stores.keyboard.getState().engineNotes],
    learnCutoff(ccValue) {
      stores.midi.getState().startLearn('cutoff');
      sendBytes(KEYS, CONTROL_CHANGE, 74, ccValue);
      stores.midi.getState().cancelLearn();
      advanceFrames();
    },
  };
}

describe('a learned knob', () => {
  test('moves with the first message and follows the next', async () => {
    const app = await launchApp();

    app.learnCutoff(0);
    const firstCutoff = app.getCutoff();
    app.sendBytes(KEYS, CONTROL_CHANGE, 74, 127);

    expect([firstCutoff, app.getCutoff()]).toEqual([20, 20000]);
  });

  test('shows that it waits for the controller after a preset load', async () => {
    const app = await launchApp();
    app.learnCutoff(10);

    app.stores.patch.getState().loadPreset(INIT_PRESET);
    app.advanceFrames();
    app.sendBytes(KEYS, CONTROL_CHANGE, 74, 11);

    expect(app.getCutoff()).toBe(20000);
    expect(app.stores.midi.getState().softTakeoverPaths).toEqual(['cutoff']);
  });

  test('stays still once its mapping is deleted', async () => {
    const app = await launchApp();
    app.learnCutoff(0);

    await app.stores.midi.getState().clearMappings();
    app.advanceFrames();
    app.sendBytes(KEYS, CONTROL_CHANGE, 74, 127);

    expect(app.getCutoff()).toBe(20);
  });
});

test.each([0, 32, 64, 120, 127])('MIDI Learn keeps waiting after CC %i', async (cc) => {
  const app = await launchApp();
  app.stores.midi.getState().startLearn('cutoff');

  app.sendBytes(KEYS, CONTROL_CHANGE, cc, 0);

  expect(app.stores.midi.getState().learn.status).toBe('waiting');
});

test("a disconnect releases that device's notes and pedal, and nothing else", async () => {
  const app = await launchApp();
  app.sendBytes(KEYS, CONTROL_CHANGE, 64, 127, NOTE_ON, 48, 100, 48, 0, 52, 100, 60, 100);
  app.sendBytes(PADS, NOTE_ON, 60, 100, 67, 100);

  app.midiDevices.disconnectDevice(KEYS.id);
  app.advanceFrames(RELEASE_FRAME_COUNT);

  expect(app.getLitNotes()).toEqual([60, 67]);
  expect(app.engine.getMeter().voiceCount).toBe(2);
});

test('the key lights go out after the last device disconnects', async () => {
  const app = await launchApp();
  app.sendBytes(KEYS, NOTE_ON, 60, 100);

  [KEYS, PADS].forEach(({ id }) => app.midiDevices.disconnectDevice(id));
  app.advanceFrames(2);

  expect(app.getLitNotes()).toEqual([]);
});

test('only the selected channel plays', async () => {
  const app = await launchApp();
  app.stores.performance.getState().setParameter('midiChannel', 2);
  app.advanceFrames();

  app.sendBytes(KEYS, NOTE_ON, 60, 100, NOTE_ON + 1, 64, 100);

  expect(app.getLitNotes()).toEqual([64]);
});

test('program change 1 loads the first factory preset', async () => {
  const app = await launchApp();

  app.sendBytes(KEYS, PROGRAM_CHANGE, 1);

  expect(app.stores.patch.getState().preset.id).toBe(FACTORY_PRESETS[0].id);
});

describe('a flood of 3,000 CC messages a second', () => {
  const FRAME_COUNT = 60;
  const MESSAGES_PER_FRAME = 50;

  /** `onFrame(frameIndex)` runs in the middle of each frame's messages. */
  function sendFlood(app, onFrame) {
    for (let index = 0; index < FRAME_COUNT * MESSAGES_PER_FRAME; index += 1) {
      app.midiDevices.sendBytes(KEYS.id, [CONTROL_CHANGE, 74, index % 128]);
      if (index % MESSAGES_PER_FRAME === MESSAGES_PER_FRAME / 2) {
        onFrame?.(Math.floor(index / MESSAGES_PER_FRAME));
      } else if (index % MESSAGES_PER_FRAME === MESSAGES_PER_FRAME - 1) {
        app.advanceFrames();
      }
    }
  }

  test('loses no note', async () => {
    const app = await launchApp();
    app.learnCutoff(0);
    const notes = Array.from({ length: FRAME_COUNT }, (_, frameIndex) => 30 + frameIndex);

    sendFlood(app, (frameIndex) =>
      app.midiDevices.sendBytes(KEYS.id, [NOTE_ON, notes[frameIndex], 100])
    );

    expect(app.getLitNotes()).toEqual(notes);
  });

  test('updates no store more than once a frame', async () => {
    const app = await launchApp();
    app.learnCutoff(0);
    const listeners = Object.values(app.stores).map((store) => {
      const listener = jest.fn();
      store.subscribe(listener);
      return listener;
    });

    sendFlood(app);

    expect(Math.max(...listeners.map(({ mock }) => mock.calls.length))).toBe(FRAME_COUNT);
  });
});
