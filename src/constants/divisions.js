/** Note lengths from longest to shortest, as the number that fit in one whole note. */
export const DIVISION_DENOMINATORS = {
  '1/1': 1,
  '1/2': 2,
  '1/2T': 3,
  '1/4': 4,
  '1/4T': 6,
  '1/8': 8,
  '1/8T': 12,
  '1/16': 16,
  '1/16T': 24,
  '1/32': 32,
  '1/32T': 48,
};

export const DIVISIONS = Object.keys(DIVISION_DENOMINATORS);
