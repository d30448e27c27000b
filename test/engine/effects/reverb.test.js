import { getLeftSpectrum, SAMPLE_RATE, sliceLeft } from '../../support/noteRendering.js';
import {
  getCorrelation,
  getDecayTimeSeconds,
  getEnvelope,
  getOnsetSeconds,
  getRms,
  toDecibels,
} from '../../support/signalAnalysis.js';
import {
  getAverageSpectrum,
  getBandLevelDb,
  getSpectralFlatness,
} from '../../support/spectrumAnalysis.js';
import { TONE_BURST, IMPULSE, renderEffect } from './effectRendering.js';

// The share of Gaussian noise that lies beyond one standard deviation.
const GAUSSIAN_OUTLIER_SHARE = 0.3173;

function renderImpulseResponse(params, durationSeconds = 1) {
  return renderEffect(IMPULSE, 'Reverb', { preDelayMs: 0, ...params }, { durationSeconds });
}

function getFirstReflectionSeconds(params) {
  return getOnsetSeconds(renderImpulseResponse(params, 0.3).left, SAMPLE_RATE);
}

/** Abel and Huang's normalized echo density: near 0 for separate echoes, 1 for a diffuse tail. */
function getEchoDensity(samples) {
  const rms = getRms(samples);
  const outlierCount = samples.filter((sample) => Math.abs(sample) > rms).length;
  return outlierCount / samples.length / GAUSSIAN_OUTLIER_SHARE;
}

test.each([
  [0.6, 0, 48000],
  [2.2, 0.6, 44100],
  [2.2, 1, 96000],
  [6, 0.6, 48000],
])('decays by 60 dB in %f s at size %f and %i Hz', (decayTimeSeconds, roomSize, sampleRate) => {
  const options = { note: 69, sampleRate, durationSeconds: 0.8 * decayTimeSeconds + 0.2 };

  const { left } = renderEffect(TONE_BURST, 'Reverb', { decayTimeSeconds, roomSize }, options);

  expect(getDecayTimeSeconds(left, sampleRate) / decayTimeSeconds).toBeCloseTo(1, 0.7);
});

test.each([2000, 5000])('decays twice as fast at a damping frequency of %i Hz', (frequencyHz) => {
  const audio = renderImpulseResponse({ decayTimeSeconds: 4, dampingCutoffHz: frequencyHz }, 1.6);
  const band = { minHz: 0.9 * frequencyHz, maxHz: 1.1 * frequencyHz };
  const getLevelAt = (time) =>
    getBandLevelDb(getAverageSpectrum(sliceLeft(audio, time, time + 0.3), SAMPLE_RATE), band);

  const lossDbPerSecond = getLevelAt(0.3) - getLevelAt(1.3);

  expect(lossDbPerSecond / (60 / 4)).toBeCloseTo(2, 0.3);
});

test('waits for the pre-delay', () => {
  expect(
    getFirstReflectionSeconds({ preDelayMs: 120 }) - getFirstReflectionSeconds({ preDelayMs: 0 })
  ).toBeCloseTo(0.12, 3);
});

test('returns its first reflection later in a larger room', () => {
  expect(
    1000 * (getFirstReflectionSeconds({ roomSize: 1 }) - getFirstReflectionSeconds({ roomSize: 0 }))
  ).toBeCloseTo(12.5, -0.3);
});

describe.each([0, 0.6, 1])('at size %f', (roomSize) => {
  const params = { roomSize, decayTimeSeconds: 6, dampingCutoffHz: 16000 };

  test('is as dense as noise from 30 ms on', () => {
    const audio = renderImpulseResponse(params);

    const densities = [0.03, 0.05, 0.07, 0.1, 0.2].map((time) =>
      getEchoDensity(sliceLeft(audio, time, time + 0.02))
    );

    expect(Math.min(...densities)).toBeGreaterThan(0.85);
  });

  test('decays without gaps or flutter', () => {
    const tail = sliceLeft(renderImpulseResponse(params), 0.04);

    const levelsDb = Array.from(getEnvelope(tail, SAMPLE_RATE, 0.02), toDecibels);

    const stepsDb = levelsDb.slice(1).map((levelDb, index) => Math.abs(levelDb - levelsDb[index]));
    expect(Math.max(...stepsDb)).toBeLessThan(3);
  });

  test('has no ringing modes in its tail', () => {
    const spectrum = getLeftSpectrum(renderImpulseResponse(params, 2), 1);

    // Narrow bands leave out the slopes of the impulse's own spectrum.
    const flatnesses = Array.from({ length: 10 }, (_, index) =>
      getSpectralFlatness(spectrum, { minHz: 1000 + 200 * index, maxHz: 1200 + 200 * index })
    );

    // Noise gives 0.56.
    expect(flatnesses.reduce((sum, flatness) => sum + flatness) / 10).toBeGreaterThan(0.47);
  });

  test('has uncorrelated sides', () => {
    const { left, right } = renderImpulseResponse(params);

    expect(Math.abs(getCorrelation(left, right))).toBeLessThan(0.1);
  });
});
