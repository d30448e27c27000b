import { clampNumber } from './parameterValue.js';

export const OCTAVE_NOTE_COUNT = 12;
export const KEYBOARD_SIZES = [37, 88];

const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
const MIDI_RANGE = { firstNote: 0, lastNote: 127 };
const PIANO_RANGE = { firstNote: 21, lastNote: 108 };
const THREE_OCTAVE_SPAN = 3 * OCTAVE_NOTE_COUNT;

export function isBlackKey(note) {
  return BLACK_PITCH_CLASSES.includes(note % OCTAVE_NOTE_COUNT);
}

export function getNotes({ firstNote, lastNote }) {
  return Array.from({ length: lastNote - firstNote + 1 }, (_, index) => firstNote + index);
}

export function getWhiteNotes(range) {
  return getNotes(range).filter((note) => !isBlackKey(note));
}

const PIANO_WHITE_NOTES = getWhiteNotes(PIANO_RANGE);

/** Returns every note that a keyboard of `size` keys can be moved to. */
export function getFullRange(size) {
  return size === 88 ? PIANO_RANGE : MIDI_RANGE;
}

/** Returns the low note nearest to `note` from which 37 keys stay within MIDI's range. */
export function clampLowNote(note) {
  return clampNumber(note, MIDI_RANGE.firstNote, MIDI_RANGE.lastNote - THREE_OCTAVE_SPAN);
}

/**
 * Returns the notes on screen when the keyboard is asked to start at `anchorNote`. With 88 keys that
 * is a window of up to `whiteKeyCapacity` white keys.
 */
export function getVisibleRange({ size, anchorNote, whiteKeyCapacity }) {
  if (size !== 88) {
    const firstNote = clampLowNote(anchorNote);
    return { firstNote, lastNote: firstNote + THREE_OCTAVE_SPAN };
  }
  const whiteKeyCount = Math.min(whiteKeyCapacity, PIANO_WHITE_NOTES.length);
  const anchorIndex = PIANO_WHITE_NOTES.filter((note) => note <= anchorNote).length - 1;
  const firstIndex = clampNumber(anchorIndex, 0, PIANO_WHITE_NOTES.length - whiteKeyCount);
  return {
    firstNote: PIANO_WHITE_NOTES[firstIndex],
    lastNote: PIANO_WHITE_NOTES[firstIndex + whiteKeyCount - 1],
  };
}

/** Returns the white key from which a range of `noteSpan` semitones is centred on `centerNote`. */
export function getCenteredAnchorNote(centerNote, noteSpan) {
  const note = Math.max(0, Math.round(centerNote - noteSpan / 2));
  return isBlackKey(note) ? note - 1 : note;
}

/** `direction` is -1 for down and 1 for up. */
export function canShiftRange(keyboard, direction) {
  const edge = direction < 0 ? 'firstNote' : 'lastNote';
  return getVisibleRange(keyboard)[edge] !== getFullRange(keyboard.size)[edge];
}

/**
 * Returns the anchor that moves the visible range by an octave, or as far as it can go. The anchor
 * may lie past a limit, so that the rows start on the same pitch class again on the way back.
 */
export function getShiftedAnchorNote(keyboard, direction) {
  if (!canShiftRange(keyboard, direction)) {
    return keyboard.anchorNote;
  }
  const { firstNote } = getVisibleRange(keyboard);
  let { anchorNote } = keyboard;
  do {
    anchorNote += direction * OCTAVE_NOTE_COUNT;
  } while (getVisibleRange({ ...keyboard, anchorNote }).firstNote === firstNote);
  return anchorNote;
}

/** Splits `range` into `rowCount` rows, lowest first: by octaves for 37 keys, evenly for 88. */
export function splitIntoRows(range, size, rowCount) {
  const whiteNotes = getWhiteNotes(range);
  const firstNotes = Array.from({ length: rowCount }, (_, rowIndex) =>
    size === 88
      ? whiteNotes[Math.floor((rowIndex * whiteNotes.length) / rowCount)]
      : range.firstNote + rowIndex * OCTAVE_NOTE_COUNT
  );
  return firstNotes.map((firstNote, rowIndex) => ({
    firstNote,
    lastNote: rowIndex === rowCount - 1 ? range.lastNote : firstNotes[rowIndex + 1] - 1,
  }));
}

/** Returns the part of `range` for a single narrow row: a tenth from its second octave. */
export function getNarrowRange(range) {
  const firstNote = range.firstNote + OCTAVE_NOTE_COUNT;
  return { firstNote, lastNote: Math.min(firstNote + 16, range.lastNote) };
}
