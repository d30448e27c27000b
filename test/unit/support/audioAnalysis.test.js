import {
  getDcOffset,
  getDecayTimeSeconds,
  getLargestStep,
  getRms,
} from '../../support/signalAnalysis.js';
import {
  findComponents,
  findStrongestUnexpectedComponent,
  getHarmonicFrequencies,
  getLevelDb,
  getPitchErrorCents,
  getSpectralCentroidHz,
  getSpectralFlatness,
  getSpectrum,
} from '../../support/spectrumAnalysis.js';

const SAMPLE_RATE = 48000;

/** Returns 0.25 s of the sum of sines, each given as `[frequencyHz, amplitude]`. */
function createSines(...components) {
  return Float64Array.from({ length: SAMPLE_RATE / 4 }, (_, index) =>
    components.reduce(
      (sum, [frequencyHz, amplitude]) =>
        sum + amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
      0
    )
  );
}

function analyzeSines(...components) {
  return getSpectrum(createSines(...components), SAMPLE_RATE);
}

test('reads the level of a sine between two bins', () => {
  expect(getLevelDb(analyzeSines([1000.7, 0.1]), 1000.7)).toBeCloseTo(-20, 2);
});

test('reads the pitch of a low note within 0.05 cents', () => {
  const spectrum = analyzeSines([65.4 * 2 ** (2 / 1200), 1], [130.8, 1]);

  expect(getPitchErrorCents(spectrum, 65.4)).toBeCloseTo(2, 1);
});

test('finds an unexpected component 140 dB below the harmonics', () => {
  const spectrum = analyzeSines([1046.5, 1], [2093, 0.5], [1500, 1e-7]);

  const component = findStrongestUnexpectedComponent(spectrum, getHarmonicFrequencies(1046.5));

  expect(component.frequencyHz).toBeCloseTo(1500, 0);
  expect(component.levelDb).toBeCloseTo(-140, 0);
});

test('lists only the components within the requested range', () => {
  const components = findComponents(analyzeSines([300, 1], [700, 0.1], [900, 1e-4]));

  expect(components.map(({ frequencyHz }) => Math.round(frequencyHz))).toEqual([300, 700]);
});

test('places the centroid midway between two equal sines', () => {
  expect(getSpectralCentroidHz(analyzeSines([1000, 1], [3000, 1]))).toBeCloseTo(2000, 0);
});

test('gives an impulse a spectral flatness of one', () => {
  const impulse = new Float64Array(1024).fill(1, 512, 513);

  expect(getSpectralFlatness(getSpectrum(impulse, SAMPLE_RATE))).toBeCloseTo(1);
});

test('reads the decay time of an exponentially decaying sine', () => {
  const samples = createSines([2000, 1]).map(
    (sample, index) => sample * 0.001 ** (index / (0.2 * SAMPLE_RATE))
  );

  expect(getDecayTimeSeconds(samples, SAMPLE_RATE)).toBeCloseTo(0.2, 2);
});

test('reads the RMS of a sine', () => {
  expect(getRms(createSines([1000, 1]))).toBeCloseTo(Math.SQRT1_2, 4);
});

test('reads a DC offset under a partial cycle of a low note', () => {
  expect(getDcOffset(createSines([66, 0.5]).map((sample) => sample + 0.01))).toBeCloseTo(0.01, 2);
});

test('finds the largest step between consecutive samples', () => {
  expect(getLargestStep(Float64Array.of(0, 0.25, -0.5, 0))).toBe(0.75);
});
