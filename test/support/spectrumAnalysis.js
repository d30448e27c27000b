/** Frequency-domain measurements of one channel of samples. A full-scale sine reads 0 dB. */
import FFT from 'fft.js';

import { getIntervalCents, toDecibels } from './signalAnalysis.js';

const { abs, ceil, cos, exp, floor, log, log2, max, min, round, sqrt, PI } = Math;

// The seven-term Blackman-Harris window: side lobes below -180 dB, main lobe of ±7 bins.
const WINDOW_COEFFICIENTS = [
  0.27105140069342, -0.43329793923448, 0.21812299954311, -0.06592544638803, 0.01081174209837,
  -0.00077658482522, 0.00001388721735,
];
const AUDIBLE_BAND = { minHz: 20, maxHz: 20000 };

function memoizeByKey(createValue) {
  const valuesByKey = new Map();
  return (key) => valuesByKey.get(key) ?? valuesByKey.set(key, createValue(key)).get(key);
}

const getTransform = memoizeByKey((size) => new FFT(size));

const getWindow = memoizeByKey((length) =>
  Float64Array.from({ length }, (_, index) =>
    WINDOW_COEFFICIENTS.reduce(
      (sum, coefficient, term) => sum + coefficient * cos((2 * PI * term * index) / length),
      0
    )
  )
);

/**
 * Returns the amplitude spectrum of all of `samples`. Components closer than `resolutionHz`
 * (7 / duration) overlap, so 0.25 s resolves 28 Hz.
 */
export function getSpectrum(samples, sampleRate) {
  const size = 2 ** ceil(log2(samples.length));
  const window = getWindow(samples.length);
  const input = new Float64Array(size);
  for (let index = 0; index < samples.length; index += 1) {
    input[index] = samples[index] * window[index];
  }
  const output = new Float64Array(2 * size);
  getTransform(size).realTransform(output, input);

  const scale = 2 / (WINDOW_COEFFICIENTS[0] * samples.length);
  const amplitudes = new Float64Array(size / 2);
  for (let bin = 0; bin < amplitudes.length; bin += 1) {
    amplitudes[bin] = scale * sqrt(output[2 * bin] ** 2 + output[2 * bin + 1] ** 2);
  }
  const resolutionHz = (WINDOW_COEFFICIENTS.length * sampleRate) / samples.length;
  return { amplitudes, binHz: sampleRate / size, resolutionHz };
}

/** Returns the RMS average of half-overlapping spectra, which steadies the spectrum of noise. */
export function getAverageSpectrum(samples, sampleRate, segmentLength = 2048) {
  const segmentCount = floor((2 * samples.length) / segmentLength) - 1;
  const spectra = Array.from({ length: segmentCount }, (_, index) => {
    const startIndex = (index * segmentLength) / 2;
    return getSpectrum(samples.subarray(startIndex, startIndex + segmentLength), sampleRate);
  });
  const amplitudes = spectra[0].amplitudes.map((_, bin) =>
    sqrt(spectra.reduce((sum, spectrum) => sum + spectrum.amplitudes[bin] ** 2, 0) / segmentCount)
  );
  return { ...spectra[0], amplitudes };
}

/** Returns the indices of the bins in `band` that have a neighbour on both sides. */
function getBins({ amplitudes, binHz }, band) {
  const { minHz, maxHz } = { ...AUDIBLE_BAND, ...band };
  const firstBin = max(1, round(minHz / binHz));
  const lastBin = min(amplitudes.length - 2, round(maxHz / binHz));
  return Array.from({ length: lastBin - firstBin + 1 }, (_, index) => firstBin + index);
}

function isLocalMaximum({ amplitudes }, bin) {
  return amplitudes[bin] > amplitudes[bin - 1] && amplitudes[bin] >= amplitudes[bin + 1];
}

/** The window's main lobe is nearly Gaussian, so a parabola in decibels locates its top. */
function interpolateComponent(spectrum, bin) {
  const [lowerDb, centerDb, upperDb] = [-1, 0, 1].map((offset) =>
    toDecibels(spectrum.amplitudes[bin + offset])
  );
  const curvature = lowerDb - 2 * centerDb + upperDb;
  const offset =
    isLocalMaximum(spectrum, bin) && curvature < 0 ? (lowerDb - upperDb) / (2 * curvature) : 0;
  return {
    frequencyHz: (bin + offset) * spectrum.binHz,
    levelDb: centerDb - ((lowerDb - upperDb) * offset) / 4,
  };
}

function findStrongestAmong(spectrum, bins) {
  const { amplitudes } = spectrum;
  const strongestBin = bins.reduce((best, bin) =>
    amplitudes[bin] > amplitudes[best] ? bin : best
  );
  return interpolateComponent(spectrum, strongestBin);
}

/** Returns `{ frequencyHz, levelDb }` of the strongest component in `{ minHz, maxHz }`. */
export function findStrongestComponent(spectrum, band) {
  return findStrongestAmong(spectrum, getBins(spectrum, band));
}

/** Returns every peak in the band within `rangeDb` of the strongest, from low to high frequency. */
export function findComponents(spectrum, { rangeDb = 60, ...band } = {}) {
  const thresholdDb = findStrongestComponent(spectrum, band).levelDb - rangeDb;
  return getBins(spectrum, band)
    .filter((bin) => isLocalMaximum(spectrum, bin))
    .map((bin) => interpolateComponent(spectrum, bin))
    .filter(({ levelDb }) => levelDb >= thresholdDb);
}

/** Returns the level of the component within one bin of `frequencyHz`. */
export function getLevelDb(spectrum, frequencyHz) {
  const band = { minHz: frequencyHz - spectrum.binHz, maxHz: frequencyHz + spectrum.binHz };
  return findStrongestComponent(spectrum, band).levelDb;
}

/** Returns the level of one harmonic relative to the spectrum's strongest component. */
export function getHarmonicLevelDb(spectrum, fundamentalHz, harmonicNumber) {
  const levelDb = getLevelDb(spectrum, harmonicNumber * fundamentalHz);
  return levelDb - findStrongestComponent(spectrum).levelDb;
}

/** Returns the signed distance from `expectedHz` to the strongest component within a whole tone. */
export function getPitchErrorCents(spectrum, expectedHz) {
  const searchRatio = 2 ** (2 / 12);
  const band = { minHz: expectedHz / searchRatio, maxHz: expectedHz * searchRatio };
  return getIntervalCents(findStrongestComponent(spectrum, band).frequencyHz, expectedHz);
}

/** Returns every multiple of `fundamentalHz` up to `maxHz`. */
export function getHarmonicFrequencies(fundamentalHz, maxHz = 24000) {
  const length = floor(maxHz / fundamentalHz);
  return Array.from({ length }, (_, index) => (index + 1) * fundamentalHz);
}

/**
 * Measures aliasing: returns `{ frequencyHz, levelDb }` of the strongest component in `band` that
 * is not one of `expectedFrequenciesHz` or DC, with its level relative to the strongest component.
 */
export function findStrongestUnexpectedComponent(spectrum, expectedFrequenciesHz, band) {
  const { amplitudes, binHz, resolutionHz } = spectrum;
  const isBinExpected = new Uint8Array(amplitudes.length);
  for (const frequencyHz of [0, ...expectedFrequenciesHz]) {
    const firstBin = max(0, floor((abs(frequencyHz) - resolutionHz) / binHz));
    isBinExpected.fill(1, firstBin, ceil((abs(frequencyHz) + resolutionHz) / binHz) + 1);
  }
  const unexpectedBins = getBins(spectrum, band).filter((bin) => !isBinExpected[bin]);
  const { frequencyHz, levelDb } = findStrongestAmong(spectrum, unexpectedBins);
  return { frequencyHz, levelDb: levelDb - findStrongestComponent(spectrum).levelDb };
}

function averageOverBand(spectrum, band, getValue) {
  const bins = getBins(spectrum, band);
  return bins.reduce((sum, bin) => sum + getValue(spectrum.amplitudes[bin], bin), 0) / bins.length;
}

/** Returns the RMS amplitude of the bins in `band`, for comparing bands of noise-like spectra. */
export function getBandLevelDb(spectrum, band) {
  return toDecibels(sqrt(averageOverBand(spectrum, band, (amplitude) => amplitude ** 2)));
}

/** Returns the amplitude-weighted mean frequency, a measure of brightness. */
export function getSpectralCentroidHz(spectrum, band) {
  const moment = averageOverBand(spectrum, band, (amplitude, bin) => amplitude * bin);
  return (spectrum.binHz * moment) / averageOverBand(spectrum, band, (amplitude) => amplitude);
}

/**
 * Returns the geometric over the arithmetic mean of power: near 0 for a tone. White noise gives
 * 0.56 from `getSpectrum` and nearly 1 from `getAverageSpectrum`.
 */
export function getSpectralFlatness(spectrum, band) {
  const meanLogPower = averageOverBand(spectrum, band, (amplitude) => log(amplitude ** 2));
  return exp(meanLogPower) / averageOverBand(spectrum, band, (amplitude) => amplitude ** 2);
}
