import { COMPUTER_KEYBOARD_SOURCE_ID, TOUCH_SOURCE_ID } from '../constants/noteSources.js';
import { getComputerKeyNote, OCTAVE_DIRECTIONS_BY_CODE } from '../domain/computerKeys.js';
import { getVisibleRange } from '../domain/keyboardRange.js';

export const DEFAULT_VELOCITY = 100;
export const SHORT_NOTE_DURATION_MS = 500;

const PITCH_BEND_STATUS = 0xe0;
const CONTROL_CHANGE_STATUS = 0xb0;
const MODULATION_WHEEL_CC = 1;
const PITCH_BEND_CENTER = 8192;
const PITCH_BEND_MAX = 16383;

/** The part of the keyboard store that plays: notes, bend and modulation. */
export function createNoteInputSlice(engine, set, get) {
  // A press is one finger or computer key. It keeps its note even if the range moves meanwhile.
  const pressesById = new Map();

  function publishPressedNotes() {
    set({ pressedNotes: new Set([...pressesById.values()].map(({ note }) => note)) });
  }

  /** The engine counts a source once per note, so only its last press releases the note. */
  function releaseUnlessHeld({ note, sourceId }) {
    const isHeld = [...pressesById.values()].some(
      (press) => press.note === note && press.sourceId === sourceId
    );
    if (!isHeld) {
      engine.noteOff(note, sourceId);
    }
  }

  /** A press that already holds a note moves to `note`; the overlap makes a single voice glide. */
  function startPress(pressId, note, velocity, sourceId = TOUCH_SOURCE_ID) {
    engine.noteOn(note, velocity, sourceId);
    const previousPress = pressesById.get(pressId);
    pressesById.set(pressId, { note, sourceId });
    if (previousPress) {
      releaseUnlessHeld(previousPress);
    }
    publishPressedNotes();
  }

  function endPress(pressId) {
    const press = pressesById.get(pressId);
    if (press) {
      pressesById.delete(pressId);
      releaseUnlessHeld(press);
      publishPressedNotes();
    }
  }

  function endSourcePresses(sourceId) {
    [...pressesById]
      .filter(([, press]) => press.sourceId === sourceId)
      .forEach(([pressId]) => endPress(pressId));
  }

  function handleComputerKeyDown(code) {
    const note = getComputerKeyNote(code, getVisibleRange(get()).firstNote);
    if (note !== null) {
      startPress(code, note, DEFAULT_VELOCITY, COMPUTER_KEYBOARD_SOURCE_ID);
    } else if (code in OCTAVE_DIRECTIONS_BY_CODE) {
      get().shiftOctave(OCTAVE_DIRECTIONS_BY_CODE[code]);
    }
  }

  return {
    pressedNotes: new Set(),
    /** Notes that MIDI, latch or the arpeggiator hold. */
    engineNotes: new Set(),
    bend: 0,
    modulation: 0,

    startPress,
    endPress,
    endSourcePresses,

    /** For a screen reader, which reports that a key was activated but not for how long. */
    playShortNote(note) {
      const pressId = Symbol('short note');
      startPress(pressId, note, DEFAULT_VELOCITY);
      setTimeout(() => endPress(pressId), SHORT_NOTE_DURATION_MS);
    },

    handleComputerKey({ type, code }) {
      if (type === 'keyDown') {
        handleComputerKeyDown(code);
      } else if (type === 'keyUp') {
        endPress(code);
      } else {
        endSourcePresses(COMPUTER_KEYBOARD_SOURCE_ID);
      }
    },

    /** `bend` is in -1..1. */
    setBend(bend) {
      const value = Math.min(PITCH_BEND_MAX, Math.round((1 + bend) * PITCH_BEND_CENTER));
      engine.sendMidi([PITCH_BEND_STATUS, value & 0x7f, value >> 7], TOUCH_SOURCE_ID);
      set({ bend });
    },

    /** `modulation` is in 0..1. */
    setModulation(modulation) {
      const value = Math.round(modulation * 127);
      engine.sendMidi([CONTROL_CHANGE_STATUS, MODULATION_WHEEL_CC, value], TOUCH_SOURCE_ID);
      set({ modulation });
    },

    /** Stops the notes of every source, and returns both strips to rest. */
    releaseAllNotes() {
      engine.releaseAllNotes();
      pressesById.clear();
      set({ pressedNotes: new Set(), engineNotes: new Set() });
      get().setBend(0);
      get().setModulation(0);
    },
  };
}
