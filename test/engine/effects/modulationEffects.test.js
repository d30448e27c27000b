import { matchCloseValues } from '../../support/matchCloseValues.js';
import { getLeftSpectrum } from '../../support/noteRendering.js';
import {
  getCorrelation,
  getEnvelope,
  getLargestDifference,
  getOnsetSeconds,
  toDecibels,
} from '../../support/signalAnalysis.js';
import {
  findComponents,
  getHarmonicFrequencies,
  getLevelDb,
} from '../../support/spectrumAnalysis.js';
import {
  TONE_BURST,
  findRiseTimesMs,
  getSpanLevelDb,
  renderChain,
  renderEffect,
  SAW,
  SINE,
} from './effectRendering.js';

// Five cycles of note 83 (988 Hz) nearly fill an envelope window of 5 ms.
const HIGH_NOTE = 83;
const HIGH_NOTE_HZ = 987.77;

function getIntervals(values) {
  return values.slice(1).map((value, index) => value - values[index]);
}

function getSteadyEnvelope(samples, sampleRate) {
  return getEnvelope(samples.subarray(sampleRate / 10), sampleRate, 5 / HIGH_NOTE_HZ);
}

describe('Chorus', () => {
  function getSidebandsHz(params) {
    const audio = renderEffect(SINE, 'Chorus', params, { note: HIGH_NOTE, durationSeconds: 2.6 });
    const components = findComponents(getLeftSpectrum(audio), { rangeDb: 30 });
    return components.map(({ frequencyHz }) => frequencyHz - HIGH_NOTE_HZ);
  }

  test.each([4, 7])('spaces its sidebands by a rate of %i Hz', (rateHz) => {
    const sidebandsHz = getSidebandsHz({ rateHz, depthMs: 0.05 });

    expect(sidebandsHz).toEqual(matchCloseValues([-rateHz, 0, rateHz], 0.05));
  });

  test.each([2, 5])('bends the pitch as far as a depth of %i ms implies', (depthMs) => {
    const rateHz = 8;
    const deviationHz = HIGH_NOTE_HZ * 2 * Math.PI * rateHz * (depthMs / 1000);

    const highestHz = getSidebandsHz({ rateHz, depthMs }).at(-1);

    expect(highestHz / deviationHz).toBeGreaterThan(1);
    expect(highestHz / deviationHz).toBeLessThan(1.4);
  });

  test.each([8, 27])('delays its first copy by %i ms', (delayTimeMs) => {
    const getOnsetMs = ({ left, sampleRate }) => 1000 * getOnsetSeconds(left, sampleRate);

    const audio = renderEffect(TONE_BURST, 'Chorus', { delayTimeMs, depthMs: 0 });

    expect(getOnsetMs(audio) - getOnsetMs(renderChain(TONE_BURST, []))).toBeCloseTo(delayTimeMs, 1);
  });

  test('widens a centered saw', () => {
    const { left, right } = renderEffect(SAW, 'Chorus', {}, { durationSeconds: 1.7 });

    expect(getCorrelation(left, right)).toBeLessThan(0.5);
  });
});

describe('Phaser', () => {
  const LOW_NOTE_HZ = 55;
  const STILL = { mix: 0.5, depthOctaves: 0, feedbackGain: 0 };

  /** Returns the gain at each harmonic of a low saw. */
  function getResponse(params) {
    const options = { note: 33 };
    const dry = getLeftSpectrum(renderChain(SAW, [], options));
    const wet = getLeftSpectrum(renderEffect(SAW, 'Phaser', { ...STILL, ...params }, options));
    return getHarmonicFrequencies(LOW_NOTE_HZ, 8000).map((frequencyHz) => ({
      frequencyHz,
      gainDb: getLevelDb(wet, frequencyHz) - getLevelDb(dry, frequencyHz),
    }));
  }

  function renderSweep(params) {
    const sweep = { ...STILL, depthOctaves: 1, centerFrequencyHz: HIGH_NOTE_HZ, ...params };
    return renderEffect(SINE, 'Phaser', sweep, { note: HIGH_NOTE, durationSeconds: 1.1 });
  }

  const findNotchEndsMs = (audio) => findRiseTimesMs(audio, 0.4, 2).slice(1);

  test.each([825, 1650])('cuts three notches around a center of %i Hz', (centerFrequencyHz) => {
    const response = getResponse({ centerFrequencyHz });

    const notches = response.filter(
      ({ gainDb }, index) =>
        gainDb < response[index - 1]?.gainDb && gainDb < response[index + 1]?.gainDb
    );

    const octaves = notches.map(({ frequencyHz }) => Math.log2(frequencyHz / centerFrequencyHz));
    expect(octaves).toEqual(matchCloseValues([-1.9, 0, 1.9], 0.1));
    expect(notches[1].gainDb).toBeLessThan(-40);
  });

  test.each([2, 5])('sweeps a notch across its center twice per cycle of %i Hz', (rateHz) => {
    const timesMs = findNotchEndsMs(renderSweep({ rateHz }));

    expect(timesMs[2] - timesMs[0]).toBeCloseTo(1000 / rateHz, -0.8);
  });

  test('reaches a sine an octave above the center only with a depth of two octaves', () => {
    const getLowestLevelDb = (depthOctaves) => {
      const params = { rateHz: 1, depthOctaves, centerFrequencyHz: HIGH_NOTE_HZ / 2 };
      const { left, sampleRate } = renderSweep(params);
      return toDecibels(Math.min(...getSteadyEnvelope(left, sampleRate)));
    };

    expect(getLowestLevelDb(2) - getLowestLevelDb(1.6)).toBeLessThan(-20);
  });

  test('raises resonant peaks with feedback', () => {
    const getPeakGainDb = (feedbackGain) =>
      Math.max(...getResponse({ feedbackGain }).map(({ gainDb }) => gainDb));

    expect(getPeakGainDb(0.8) - getPeakGainDb(0)).toBeGreaterThan(5);
  });

  test('sweeps the two channels apart', () => {
    const { left, right } = renderSweep({ rateHz: 2 });

    expect(getLargestDifference(left, right)).toBeGreaterThan(0.05);
  });
});

describe('Tremolo', () => {
  const SQUARE = { modulationDepth: 1, waveShape: 1 };

  function renderTremolo(params, options) {
    const renderOptions = { note: HIGH_NOTE, durationSeconds: 1.1, ...options };
    return renderEffect(SINE, 'Tremolo', params, renderOptions);
  }

  function getEnvelopes(params) {
    const { left, right, sampleRate } = renderTremolo({ rateHz: 2, ...params });
    return [left, right].map((samples) => getSteadyEnvelope(samples, sampleRate));
  }

  test.each([60, 180])('pulses at its own rate at %i BPM when it is not synced', (tempo) => {
    const audio = renderTremolo({ ...SQUARE, rateHz: 4 }, { parameters: { tempo } });

    expect(getIntervals(findRiseTimesMs(audio, 0.5))).toEqual(
      matchCloseValues([250, 250, 250, 250], 3)
    );
  });

  test.each([
    [120, 4, [0, 500, 1000]],
    [100, 6, [0, 400, 800]],
  ])('synced to %i BPM, opens on every 1/%i note', (tempo, divisionDenominator, expectedMs) => {
    const params = { ...SQUARE, isTempoSynced: 1, divisionDenominator };

    const audio = renderTremolo(params, { parameters: { tempo } });

    expect(findRiseTimesMs(audio, 0.4)).toEqual(matchCloseValues(expectedMs, 2.1));
  });

  test.each([0.3, 0.8])('dips by a depth of %f', (modulationDepth) => {
    const [envelope] = getEnvelopes({ modulationDepth });

    expect(Math.min(...envelope) / Math.max(...envelope)).toBeCloseTo(1 - modulationDepth, 2);
  });

  test('spends less time between its extremes as the shape goes from sine to square', () => {
    const getTransitionShare = (waveShape) => {
      const [envelope] = getEnvelopes({ modulationDepth: 1, waveShape });
      const maxLevel = Math.max(...envelope);
      const isBetween = (level) => level > 0.1 * maxLevel && level < 0.9 * maxLevel;
      return envelope.filter(isBetween).length / envelope.length;
    };

    expect([0, 0.5, 1].map(getTransitionShare)).toEqual(matchCloseValues([0.59, 0.2, 0.05], 0.03));
  });

  test.each([
    [0, 1],
    [90, 0],
    [180, -1],
  ])('at a stereo phase of %i degrees, correlates the sides by %i', (degrees, expected) => {
    const [left, right] = getEnvelopes({ stereoPhaseDegrees: degrees }).map((envelope) => {
      const mean = envelope.reduce((sum, level) => sum + level) / envelope.length;
      return envelope.map((level) => level - mean);
    });

    expect(getCorrelation(left, right)).toBeCloseTo(expected, 1);
  });

  test.each([0, 1])('keeps the mean power at full depth and shape %i', (waveShape) => {
    const dry = renderChain(SINE, [], { note: HIGH_NOTE });

    const audio = renderTremolo({ modulationDepth: 1, waveShape });

    expect(getSpanLevelDb(audio, 0.1, 1.1)).toBeCloseTo(getSpanLevelDb(dry, 0.1), 1);
  });
});
