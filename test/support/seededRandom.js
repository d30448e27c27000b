/** Returns random choices that are the same for the same `seed` (the Mulberry32 generator). */
export function createSeededRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  const getInteger = (limit) => Math.floor(getFraction() * limit);

  return {
    getFraction,
    /** Returns an integer in 0..limit - 1. */
    getInteger,
    hasOccurred: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],
  };
}
