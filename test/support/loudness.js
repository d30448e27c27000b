/** Momentary loudness as defined by ITU-R BS.1770, for stereo audio at 48 kHz. */
import { getRms } from './signalAnalysis.js';

const SAMPLE_RATE = 48000;
const WINDOW_FRAME_COUNT = 0.4 * SAMPLE_RATE;
const HOP_FRAME_COUNT = 0.1 * SAMPLE_RATE;

// The K-weighting filters, each as [b0, b1, b2, a1, a2].
const HIGH_SHELF = [
  1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585,
];
const HIGH_PASS = [1, -2, 1, -1.99004745483398, 0.99007225036621];

function applyBiquad(samples, [b0, b1, b2, a1, a2]) {
  const output = new Float32Array(samples.length);
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const value = b0 * samples[index] + firstState;
    firstState = b1 * samples[index] - a1 * value + secondState;
    secondState = b2 * samples[index] - a2 * value;
    output[index] = value;
  }
  return output;
}

/** Returns the loudness of the loudest 400 ms, in LUFS. */
export function getMaxMomentaryLoudness({ left, right }) {
  const channels = [left, right].map((samples) =>
    applyBiquad(applyBiquad(samples, HIGH_SHELF), HIGH_PASS)
  );
  let maxPower = 0;
  for (let start = 0; start + WINDOW_FRAME_COUNT <= left.length; start += HOP_FRAME_COUNT) {
    const [leftRms, rightRms] = channels.map((samples) =>
      getRms(samples.subarray(start, start + WINDOW_FRAME_COUNT))
    );
    maxPower = Math.max(maxPower, leftRms ** 2 + rightRms ** 2);
  }
  return -0.691 + 10 * Math.log10(maxPower);
}
