import {
  COMPUTER_KEYBOARD_SOURCE_ID,
  FIRST_MIDI_SOURCE_ID,
  TOUCH_SOURCE_ID,
} from '../../../src/constants/noteSources.js';
import { createPlayer, midi } from './enginePlayer.js';

const FIRST_DEVICE = FIRST_MIDI_SOURCE_ID;
const SECOND_DEVICE = FIRST_MIDI_SOURCE_ID + 1;

let player;
let engine;

beforeEach(() => {
  player = createPlayer();
  engine = player.engine;
});

describe('sustain pedal', () => {
  test('holds a note after its key is lifted', () => {
    player.sendMessages(midi.pedalDown(), midi.noteOn(60), midi.noteOff(60));

    expect(player.measureSoundingNotes()).toEqual([60]);
  });

  test('leaves no active voice once it is lifted', () => {
    player.sendMessages(midi.pedalDown(), midi.noteOn(60), midi.noteOff(60), midi.pedalUp());
    player.render(0.1);

    expect(engine.getMeter().voiceCount).toBe(0);
  });

  test('does not release a key that was pressed again', () => {
    player.sendMessages(midi.pedalDown(), midi.noteOn(60), midi.noteOff(60), midi.noteOn(60));
    player.sendMessages(midi.pedalUp());
    expect(player.measureSoundingNotes()).toEqual([60]);

    player.sendMessages(midi.noteOff(60));
    expect(player.measureSoundingNotes()).toEqual([]);
  });

  test('does not hold notes of another channel', () => {
    player.sendMessages(midi.pedalDown(2), midi.noteOn(60, 1), midi.noteOff(60, 1));

    expect(player.measureSoundingNotes()).toEqual([]);
  });

  test('does not hold notes of another device', () => {
    engine.sendMidi(midi.pedalDown(), SECOND_DEVICE);
    player.sendMessages(midi.noteOn(60), midi.noteOff(60));

    expect(player.measureSoundingNotes()).toEqual([]);
  });
});

describe('sources', () => {
  test('keep a shared key sounding until both release it', () => {
    engine.noteOn(60, 100, TOUCH_SOURCE_ID);
    engine.noteOn(60, 100, COMPUTER_KEYBOARD_SOURCE_ID);

    engine.noteOff(60, TOUCH_SOURCE_ID);
    expect(player.measureSoundingNotes()).toEqual([60]);

    engine.noteOff(60, COMPUTER_KEYBOARD_SOURCE_ID);
    expect(player.measureSoundingNotes()).toEqual([]);
  });

  test('need one note-off after repeated note-ons', () => {
    player.sendMessages(midi.noteOn(60), midi.noteOn(60), midi.noteOff(60));

    expect(player.measureSoundingNotes()).toEqual([]);
  });

  test('lose only their own keys and pedal notes on a disconnect', () => {
    const holdNotes = (sourceId, pedalNote, keyNote) =>
      engine.sendMidi(
        [
          midi.pedalDown(),
          midi.noteOn(pedalNote),
          midi.noteOff(pedalNote),
          midi.noteOn(keyNote),
        ].flat(),
        sourceId
      );
    holdNotes(FIRST_DEVICE, 60, 64);
    holdNotes(SECOND_DEVICE, 67, 72);

    engine.releaseSource(FIRST_DEVICE);

    expect(player.measureSoundingNotes()).toEqual([67, 72]);
  });

  test('take their pitch bend with them on a disconnect', () => {
    engine.noteOn(69, 100);
    engine.sendMidi(midi.fullBendUp(), FIRST_DEVICE);

    engine.releaseSource(FIRST_DEVICE);

    expect(player.measureSoundingNotes()).toEqual([69]);
  });

  test('leave the pitch bend of another source alone on a disconnect', () => {
    engine.noteOn(69, 100);
    engine.sendMidi(midi.fullBendUp(), FIRST_DEVICE);

    engine.releaseSource(SECOND_DEVICE);

    expect(player.measureSoundingNotes()).toEqual([71]);
  });

  test.each([
    ['note', [128, 100, TOUCH_SOURCE_ID]],
    ['negative note', [-1, 100, TOUCH_SOURCE_ID]],
    ['source', [60, 100, 16]],
  ])('ignore an out-of-range %s', (_, noteOnArguments) => {
    engine.noteOn(...noteOnArguments);
    player.render(0.01);

    expect(engine.getMeter().voiceCount).toBe(0);
  });
});

describe('a full queue', () => {
  function overflowQueue() {
    engine.sendMidi(Array(2000).fill(midi.controlChange(20, 0)).flat());
  }

  test('leaves no stuck note when it drops a note-off', () => {
    engine.noteOn(60, 100);
    overflowQueue();
    engine.noteOff(60);

    expect(player.measureSoundingNotes()).toEqual([]);
  });

  test('accepts notes again after a render', () => {
    overflowQueue();
    player.render(0.01);

    engine.noteOn(64, 100);

    expect(player.measureSoundingNotes()).toEqual([64]);
  });

  test('does not drop a panic', () => {
    engine.setParam('isLatchEnabled', true);
    player.tapKeys(60);
    overflowQueue();

    engine.releaseAllNotes();

    expect(player.measureSoundingNotes()).toEqual([]);
  });
});

describe('held notes report', () => {
  test('lists MIDI keys but not on-screen keys', () => {
    engine.noteOn(60, 100);
    player.sendMessages(midi.noteOn(64));

    expect(player.pollChanges().heldNotes).toEqual([64]);
  });

  test('drops a MIDI key that only the pedal holds', () => {
    player.sendMessages(midi.pedalDown(), midi.noteOn(64));
    player.pollChanges();

    player.sendMessages(midi.noteOff(64));

    expect(player.pollChanges().heldNotes).toEqual([]);
  });
});
