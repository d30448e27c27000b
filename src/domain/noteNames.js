import { PITCH_CLASS_NAMES } from '../constants/tunings.js';

/** Returns the name of a MIDI note. Note 60 is C4. */
export function getNoteName(note) {
  return `${PITCH_CLASS_NAMES[note % 12]}${Math.floor(note / 12) - 1}`;
}
