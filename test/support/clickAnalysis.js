import { sliceLeft } from './noteRendering.js';
import { getLargestStep, getRms, toDecibels } from './signalAnalysis.js';

/** A change is a click when its largest step reaches this multiple of the steady sound's. */
export const CLICK_STEP_RATIO = 2;

const TRANSITION_SECONDS = 0.05;
const STEADY_SECONDS = 0.1;

/**
 * Returns the largest sample-to-sample step in the 50 ms after `changeSeconds`, relative to the
 * largest one in the 100 ms on either side of that span.
 */
export function getStepRatio(audio, changeSeconds) {
  const endSeconds = changeSeconds + TRANSITION_SECONDS;
  const getStep = (...span) => getLargestStep(sliceLeft(audio, ...span));
  const steadyStep = Math.max(
    getStep(changeSeconds - STEADY_SECONDS, changeSeconds),
    getStep(endSeconds, endSeconds + STEADY_SECONDS)
  );
  return getStep(changeSeconds - 0.001, endSeconds) / steadyStep;
}

const ENGINE_BLOCK_FRAME_COUNT = 32;
const { abs } = Math;

function getMedian(values) {
  return Float64Array.from(values).sort()[values.length >> 1];
}

/**
 * Measures zipper noise, in decibels relative to the signal's RMS. A value that changes once per
 * engine block leaves a step at the same offset in every block, which raises the median third
 * difference at that offset above the median at the others.
 */
export function getZipperLevelDb(samples) {
  const differencesByOffset = Array.from({ length: ENGINE_BLOCK_FRAME_COUNT }, () => []);
  for (let index = 3; index < samples.length; index += 1) {
    const outerChange = samples[index] - samples[index - 3];
    const innerChange = samples[index - 1] - samples[index - 2];
    const stepSize = abs(outerChange - 3 * innerChange) / 2;
    differencesByOffset[index % ENGINE_BLOCK_FRAME_COUNT].push(stepSize);
  }
  const medians = differencesByOffset.map(getMedian);
  // The margin covers the scatter of the medians in a noisy signal.
  return toDecibels((Math.max(...medians) - 1.3 * getMedian(medians)) / getRms(samples));
}
