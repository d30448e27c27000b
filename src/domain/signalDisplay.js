import { clampNumber } from './parameterValue.js';

const METER_FLOOR_DB = -48;

/** Below this linear peak (−66 dBFS) a signal is drawn as silence. */
export const SILENCE_PEAK = 0.0005;

// A peak fills this much of the scope's half-height, unless that needs more than the maximum gain.
const SCOPE_FILL_RATIO = 0.62;
// In a low scope a peak stops this many points from the edge, below the captions, unless that
// would more than halve the waveform.
const SCOPE_CAPTION_HEIGHT = 22;
const MAX_SCOPE_GAIN = 8;
const SCOPE_GAIN_RISE_PER_FRAME = 1.02;

/** Returns the filled fraction (0..1) of a meter bar for a linear `peak`, on a decibel scale. */
export function getMeterFraction(peak) {
  return clampNumber(1 - (20 * Math.log10(peak)) / METER_FLOOR_DB, 0, 1);
}

/** Returns the scope's next gain. It falls at once and rises slowly, so a decay stays visible. */
export function getScopeGain(previousGain, peak) {
  return Math.min(
    previousGain * SCOPE_GAIN_RISE_PER_FRAME,
    SCOPE_FILL_RATIO / peak,
    MAX_SCOPE_GAIN
  );
}

/** Returns the SVG path of `samples` (−1..1) across `width` and `height`; no samples give a line. */
export function getScopePath(samples, width, height) {
  'worklet';
  const centerY = height / 2;
  if (samples.length < 2) {
    return `M0 ${centerY}H${width}`;
  }
  const scaleBelowCaptions = (centerY - SCOPE_CAPTION_HEIGHT) / SCOPE_FILL_RATIO;
  const scaleY = Math.min(centerY, Math.max(scaleBelowCaptions, centerY / 2));
  const stepX = width / (samples.length - 1);
  let path = '';
  for (let index = 0; index < samples.length; index += 1) {
    const x = Math.round(index * stepX * 10) / 10;
    const y = Math.round((centerY - samples[index] * scaleY) * 10) / 10;
    path += `${index === 0 ? 'M' : 'L'}${x} ${y}`;
  }
  return path;
}
