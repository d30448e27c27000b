import {
  COMPUTER_KEYBOARD_SOURCE_ID,
  TOUCH_SOURCE_ID,
} from '../../../src/constants/noteSources.js';
import { INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { SHORT_NOTE_DURATION_MS } from '../../../src/stores/noteInputSlice.js';
import { createTestStores } from '../../support/createTestStores.js';

/** Init opens the keyboard at note 48. */
async function createKeyboard() {
  const { stores, services, engine } = await createTestStores();
  stores.patch.getState().loadPreset(INIT_PRESET);
  return {
    stores,
    engine,
    keyboard: stores.keyboard,
    actions: stores.keyboard.getState(),
    sendKey: (type, code) => services.computerKeyboard.emit({ type, code }),
  };
}

afterEach(() => jest.useRealTimers());

describe('presses', () => {
  test('reach the engine before any subscriber is notified', async () => {
    const { keyboard, actions, engine } = await createKeyboard();
    const events = [];
    engine.noteOn.mockImplementation(() => events.push('noteOn'));
    keyboard.subscribe(() => events.push('notification'));

    actions.startPress(1, 60, 100);

    expect(events).toEqual(['noteOn', 'notification']);
  });

  test('release a key held by two fingers only when the second one lifts', async () => {
    const { actions, engine } = await createKeyboard();
    actions.startPress(1, 60, 100);
    actions.startPress(2, 60, 100);

    actions.endPress(1);
    expect(engine.noteOff).not.toHaveBeenCalled();

    actions.endPress(2);
    expect(engine.noteOff.mock.calls).toEqual([[60, TOUCH_SOURCE_ID]]);
  });

  test('overlap during a slide, so that one voice plays legato', async () => {
    const { actions, engine } = await createKeyboard();
    actions.startPress(1, 60, 100);

    actions.startPress(1, 62, 100);

    expect(engine.noteOn.mock.invocationCallOrder[1]).toBeLessThan(
      engine.noteOff.mock.invocationCallOrder[0]
    );
  });

  test('from a screen reader end by themselves', async () => {
    const { actions, engine } = await createKeyboard();
    jest.useFakeTimers();

    actions.playShortNote(60);
    jest.advanceTimersByTime(SHORT_NOTE_DURATION_MS);

    expect(engine.noteOff).toHaveBeenCalledWith(60, TOUCH_SOURCE_ID);
  });

  test('end when the root is disposed of', async () => {
    const { actions, engine } = await createKeyboard();
    actions.startPress(1, 60, 100);

    actions.dispose();

    expect(engine.noteOff).toHaveBeenCalledWith(60, TOUCH_SOURCE_ID);
  });
});

describe('computer keys', () => {
  test('play a chromatic octave from middle C', async () => {
    const { sendKey, engine } = await createKeyboard();

    [...'AWSEDFTGYHUJK'].forEach((letter) => sendKey('keyDown', `Key${letter}`));

    expect(engine.noteOn.mock.calls.map(([note]) => note)).toEqual([
      60, 61, 62, 63, 64, 65, 66, 67, 68, 69, 70, 71, 72,
    ]);
  });

  test.each([
    ['KeyZ', 48],
    ['KeyX', 72],
  ])('move an octave with %s', async (code, expectedNote) => {
    const { sendKey, engine } = await createKeyboard();

    sendKey('keyDown', code);
    sendKey('keyDown', 'KeyA');

    expect(engine.noteOn).toHaveBeenCalledWith(expectedNote, 100, COMPUTER_KEYBOARD_SOURCE_ID);
  });

  test('release the original note after an octave change', async () => {
    const { sendKey, engine } = await createKeyboard();
    sendKey('keyDown', 'KeyA');

    sendKey('keyDown', 'KeyX');
    sendKey('keyUp', 'KeyA');

    expect(engine.noteOff.mock.calls).toEqual([[60, COMPUTER_KEYBOARD_SOURCE_ID]]);
  });

  test('release only their own notes when the focus is lost', async () => {
    const { sendKey, actions, engine } = await createKeyboard();
    actions.startPress(1, 60, 100);
    sendKey('keyDown', 'KeyA');

    sendKey('focusLost');

    expect(engine.noteOff.mock.calls).toEqual([[60, COMPUTER_KEYBOARD_SOURCE_ID]]);
  });

  test('ignore a key that has no note', async () => {
    const { sendKey, engine } = await createKeyboard();

    sendKey('keyDown', 'KeyQ');

    expect(engine.noteOn).not.toHaveBeenCalled();
  });
});

describe('strips', () => {
  test.each([
    [-1, [0xe0, 0x00, 0x00]],
    [0, [0xe0, 0x00, 0x40]],
    [1, [0xe0, 0x7f, 0x7f]],
  ])('send a bend of %d as %j', async (bend, expectedBytes) => {
    const { actions, engine } = await createKeyboard();

    actions.setBend(bend);

    expect(engine.sendMidi).toHaveBeenCalledWith(expectedBytes, TOUCH_SOURCE_ID);
  });

  test('send modulation as CC 1', async () => {
    const { actions, engine } = await createKeyboard();

    actions.setModulation(1);

    expect(engine.sendMidi).toHaveBeenCalledWith([0xb0, 1, 127], TOUCH_SOURCE_ID);
  });
});

describe('the range', () => {
  test('returns to the low note of a preset that is loaded again', async () => {
    const { stores, keyboard, actions } = await createKeyboard();
    actions.shiftOctave(1);

    stores.patch.getState().loadPreset(INIT_PRESET);

    expect(keyboard.getState().lowNote).toBe(48);
  });

  test('stays where it is while the sound is edited', async () => {
    const { stores, keyboard, actions } = await createKeyboard();
    actions.shiftOctave(1);

    stores.patch.getState().setParameter('cutoff', 500);

    expect(keyboard.getState().lowNote).toBe(60);
  });

  test('takes a new default size from the settings', async () => {
    const { stores, keyboard } = await createKeyboard();

    stores.settings.getState().updateSettings({ keyboardSize: 88 });

    expect(keyboard.getState().size).toBe(88);
  });
});
