import { clampLowNote, OCTAVE_NOTE_COUNT } from './keyboardRange.js';

// Physical positions, as on a US layout: the home row is white and the row above it is black.
const NOTE_KEY_CODES = [...'AWSEDFTGYHUJK'].map((letter) => `Key${letter}`);

export const OCTAVE_DIRECTIONS_BY_CODE = { KeyZ: -1, KeyX: 1 };

/**
 * Returns the note that the key `code` plays, or null. A plays the C nearest to one octave above
 * `firstNote`, the lowest note on screen.
 */
export function getComputerKeyNote(code, firstNote) {
  const semitoneOffset = NOTE_KEY_CODES.indexOf(code);
  const octaveIndex = Math.round(clampLowNote(firstNote) / OCTAVE_NOTE_COUNT) + 1;
  return semitoneOffset < 0 ? null : octaveIndex * OCTAVE_NOTE_COUNT + semitoneOffset;
}
