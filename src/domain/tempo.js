import { clampNumber, getParameter } from './parameterValue.js';

export const TEMPO_PARAMETER = getParameter('tempo');
export const TEMPO_STEP_BPM = 0.1;

const AVERAGED_TAP_COUNT = 4;
const TAP_TIMEOUT_MS = 2000;
const MILLISECONDS_PER_MINUTE = 60000;

/** Returns `tempo` clamped to its range and rounded to 0.1 BPM. */
export function normalizeTempo(tempo) {
  return Math.round(clampNumber(tempo, TEMPO_PARAMETER.min, TEMPO_PARAMETER.max) * 10) / 10;
}

/** Returns the taps to average after one at `timeMs`. A timeout or a clock change starts again. */
export function addTapTime(tapTimesMs, timeMs) {
  const intervalMs = timeMs - tapTimesMs.at(-1);
  const isSameSeries = intervalMs > 0 && intervalMs <= TAP_TIMEOUT_MS;
  return isSameSeries ? [...tapTimesMs, timeMs].slice(-AVERAGED_TAP_COUNT) : [timeMs];
}

/** Returns the mean tempo of `tapTimesMs`, or null for a single tap. */
export function getTappedTempo(tapTimesMs) {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) {
    return null;
  }
  const meanIntervalMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / intervalCount;
  return normalizeTempo(MILLISECONDS_PER_MINUTE / meanIntervalMs);
}
