/**
 * A graph is `{ title, detail, curves, ticks, guideY, handles }`, with coordinates in 0..1 and y
 * increasing upwards.
 * - A curve is `{ points, style, fillY }`. `style` is 'primary', 'secondary' or 'reference'. With
 *   `fillY`, the area between the curve and that height is shaded.
 * - A tick is `{ x, label }`, and `guideY` is the height of a horizontal grid line.
 * - A handle is `{ x, y, xAxis, yAxis }`. An axis is `{ path, span }`, where `span` is the fraction
 *   of the graph that the parameter's whole knob travel covers.
 */

// The axis extends past the 20 Hz to 20 kHz range, so that a handle at either end stays whole.
const MIN_FREQUENCY_HZ = 14;
const MAX_FREQUENCY_HZ = 28500;
const FREQUENCY_RATIO = MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ;

const MAX_TIME_TICK_COUNT = 5;
// A tick beyond this has no room for its label.
const MAX_TICK_X = 0.86;

export function toFrequencyX(frequencyHz) {
  return Math.log(frequencyHz / MIN_FREQUENCY_HZ) / Math.log(FREQUENCY_RATIO);
}

export function fromFrequencyX(x) {
  return MIN_FREQUENCY_HZ * FREQUENCY_RATIO ** x;
}

export const FREQUENCY_TICKS = [
  { x: toFrequencyX(100), label: '100' },
  { x: toFrequencyX(1000), label: '1k' },
  { x: toFrequencyX(10000), label: '10k' },
];

function formatTickTime(seconds) {
  const roundNumber = (number) => Number(number.toPrecision(3));
  return seconds < 1 ? `${roundNumber(seconds * 1000)} ms` : `${roundNumber(seconds)} s`;
}

/** Returns ticks at round times, for an axis that is `durationSeconds` long and starts at `startX`. */
export function getTimeTicks(durationSeconds, startX = 0) {
  const minStep = durationSeconds / MAX_TIME_TICK_COUNT;
  const powerOfTen = 10 ** Math.floor(Math.log10(minStep));
  const step = powerOfTen * [1, 2, 5, 10].find((factor) => factor * powerOfTen >= minStep);
  return Array.from({ length: MAX_TIME_TICK_COUNT }, (_, index) => (index + 1) * step)
    .map((seconds) => ({ x: startX + seconds / durationSeconds, label: formatTickTime(seconds) }))
    .filter(({ x }) => x <= MAX_TICK_X);
}

/**
 * Returns how many cycles of `rateHz` a graph shows. The time axis shortens more slowly than the
 * rate rises, so that every rate is legible and a faster one still looks faster.
 */
export function getVisibleCycleCount(rateHz, cycleCountAtOneHz) {
  return cycleCountAtOneHz * rateHz ** 0.25;
}

export function toDecibels(gain) {
  return 20 * Math.log10(Math.max(gain, 1e-6));
}

export function fromDecibels(decibels) {
  return 10 ** (decibels / 20);
}
