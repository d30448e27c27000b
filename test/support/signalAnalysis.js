/** Time-domain measurements of one channel of samples. */

const { abs, floor, log10, log2, max, round, sqrt } = Math;

const MIN_AMPLITUDE = 1e-15;

/** Converts an amplitude ratio to decibels; zero gives -300 dB. */
export function toDecibels(amplitude) {
  return 20 * log10(max(amplitude, MIN_AMPLITUDE));
}

export function getNoteFrequencyHz(note) {
  return 440 * 2 ** ((note - 69) / 12);
}

/** Returns the signed interval from `referenceHz` up to `frequencyHz`. */
export function getIntervalCents(frequencyHz, referenceHz) {
  return 1200 * log2(frequencyHz / referenceHz);
}

/** Returns a view of `samples` from `startSeconds` to `endSeconds`, by default to the end. */
export function sliceSeconds(samples, sampleRate, startSeconds, endSeconds) {
  const endIndex = endSeconds === undefined ? samples.length : round(endSeconds * sampleRate);
  return samples.subarray(round(startSeconds * sampleRate), endIndex);
}

export function getPeak(samples) {
  let peak = 0;
  for (let index = 0; index < samples.length; index += 1) {
    peak = max(peak, abs(samples[index]));
  }
  return peak;
}

export function getRms(samples) {
  let squareSum = 0;
  for (let index = 0; index < samples.length; index += 1) {
    squareSum += samples[index] * samples[index];
  }
  return sqrt(squareSum / samples.length);
}

export function getPeakDb(samples) {
  return toDecibels(getPeak(samples));
}

export function getRmsDb(samples) {
  return toDecibels(getRms(samples));
}

/** Returns the mean under a parabolic window, which rejects the partial cycles at both ends. */
export function getDcOffset(samples) {
  let weightedSum = 0;
  let weightSum = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const weight = (index + 1) * (samples.length - index);
    weightedSum += weight * samples[index];
    weightSum += weight;
  }
  return weightedSum / weightSum;
}

/** Returns the largest absolute difference between consecutive samples: the measure of a click. */
export function getLargestStep(samples) {
  return getLargestDifference(samples.subarray(1), samples.subarray(0, -1));
}

/** Returns the largest absolute difference between two signals of equal length. */
export function getLargestDifference(firstSamples, secondSamples) {
  let largestDifference = 0;
  for (let index = 0; index < firstSamples.length; index += 1) {
    largestDifference = max(largestDifference, abs(firstSamples[index] - secondSamples[index]));
  }
  return largestDifference;
}

/** Returns the normalized correlation of two signals of equal length, from -1 to 1. */
export function getCorrelation(firstSamples, secondSamples) {
  let productSum = 0;
  for (let index = 0; index < firstSamples.length; index += 1) {
    productSum += firstSamples[index] * secondSamples[index];
  }
  return productSum / (firstSamples.length * getRms(firstSamples) * getRms(secondSamples));
}

/** Returns the time of the first sample whose magnitude exceeds `threshold`, or null. */
export function getOnsetSeconds(samples, sampleRate, threshold = 1e-4) {
  const onsetIndex = samples.findIndex((sample) => abs(sample) > threshold);
  return onsetIndex < 0 ? null : onsetIndex / sampleRate;
}

/** Returns the RMS of each consecutive window of `windowSeconds`. */
export function getEnvelope(samples, sampleRate, windowSeconds = 0.01) {
  const windowLength = windowSeconds * sampleRate;
  return Float64Array.from({ length: floor(samples.length / windowLength) }, (_, index) =>
    getRms(samples.subarray(round(index * windowLength), round((index + 1) * windowLength)))
  );
}

/**
 * Returns the time to decay by 60 dB, extrapolated from -5 to -25 dB of the backward-integrated
 * energy (Schroeder's method). `samples` must continue until the level has fallen by about 40 dB.
 */
export function getDecayTimeSeconds(samples, sampleRate) {
  const totalEnergy = getRms(samples) ** 2 * samples.length;
  const findDecayIndex = (decayDb) => {
    const targetEnergy = totalEnergy * 10 ** (-decayDb / 10);
    let remainingEnergy = totalEnergy;
    return samples.findIndex((sample) => (remainingEnergy -= sample * sample) <= targetEnergy);
  };
  return (3 * (findDecayIndex(25) - findDecayIndex(5))) / sampleRate;
}
