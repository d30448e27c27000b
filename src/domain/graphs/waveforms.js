/** Each waveform maps a phase in cycles to a value in -1..1. */

export const getFraction = (phase) => phase - Math.floor(phase);

export const getSine = (phase) => Math.sin(2 * Math.PI * phase);

export const getTriangle = (phase) => 1 - 4 * Math.abs(getFraction(phase + 0.25) - 0.5);

export const getSaw = (phase) => 2 * getFraction(phase) - 1;

export const getSquare = (phase) => (getFraction(phase) < 0.5 ? 1 : -1);

// A fixed sequence illustrates the random shapes, so that a graph does not change between renders.
const RANDOM_LEVELS = [0.35, -0.7, 0.95, -0.2, 0.6, -0.95, 0.1, -0.5, 0.8, -0.85, 0.45];

export const getSampleAndHold = (phase) => RANDOM_LEVELS[Math.floor(phase) % RANDOM_LEVELS.length];

export function getDrift(phase) {
  const fraction = getFraction(phase);
  const progress = fraction * fraction * (3 - 2 * fraction);
  return getSampleAndHold(phase) * (1 - progress) + getSampleAndHold(phase + 1) * progress;
}

export const LFO_WAVEFORMS = {
  Sine: getSine,
  Triangle: getTriangle,
  Saw: getSaw,
  Square: getSquare,
  'S&H': getSampleAndHold,
  Drift: getDrift,
};
