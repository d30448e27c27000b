const SECONDS_PER_MINUTE = 60;
const BEATS_PER_WHOLE_NOTE = 4;

/** Returns the rate of notes that fit `denominator` times in a whole note, at `tempo` BPM. */
export function getSyncedRateHz(tempo, denominator) {
  return (tempo / SECONDS_PER_MINUTE) * (denominator / BEATS_PER_WHOLE_NOTE);
}
