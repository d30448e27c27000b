export const TUNING_SYSTEMS = ['Standard', 'Thai 7-tone', 'Custom'];

export const PITCH_CLASS_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];

/**
 * Offsets from equal temperament, C to B. The white keys are seven equal steps of 1200 / 7 cents
 * with D unchanged, and each black key lies halfway between its neighbours.
 */
export const THAI_TUNING_OFFSETS_CENTS = [2, 1, 0, -1, -2, 3, 2, 1, 0, -1, -2, -3].map(
  (sevenths) => (sevenths * 100) / 7
);
