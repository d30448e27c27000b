import { matchCloseValues } from '../../support/matchCloseValues.js';
import { getLeftSpectrum } from '../../support/noteRendering.js';
import { getLargestDifference, getPeak } from '../../support/signalAnalysis.js';
import { getLevelDb } from '../../support/spectrumAnalysis.js';
import {
  TONE_BURST,
  findRiseTimesMs,
  getSpanLevelDb,
  renderEffect,
  SAW,
  SINE,
  swapChannels,
} from './effectRendering.js';

const PLAIN_DELAY = {
  isTempoSynced: 0,
  delayTimeMs: 100,
  feedbackGain: 0.5,
  lowpassCutoffHz: 16000,
  crossfeedAmount: 0,
};

function renderToneBurst(params, options) {
  return renderEffect(TONE_BURST, 'Delay', { ...PLAIN_DELAY, ...params }, { note: 81, ...options });
}

function getEchoLevelDb(audio, echoNumber) {
  return getSpanLevelDb(audio, 0.1 * echoNumber, 0.1 * echoNumber + 0.05);
}

test.each([44100, 96000])('echoes at multiples of the delay time at %i Hz', (sampleRate) => {
  const audio = renderToneBurst({ delayTimeMs: 170 }, { sampleRate });

  expect(findRiseTimesMs(audio)).toEqual(matchCloseValues([170, 340, 510], 1.1));
});

test.each([
  [120, 8, 250],
  [120, 12, 166.7],
  [90, 16, 166.7],
])('synced to %i BPM, a 1/%i note echoes after %f ms', (tempo, divisionDenominator, expectedMs) => {
  const params = { isTempoSynced: 1, divisionDenominator, feedbackGain: 0 };

  const audio = renderToneBurst(params, { parameters: { tempo } });

  expect(findRiseTimesMs(audio)).toEqual(matchCloseValues([expectedMs], 1.1));
});

test('holds a half note at 20 BPM', () => {
  const params = { isTempoSynced: 1, divisionDenominator: 2 };

  const audio = renderToneBurst(params, { parameters: { tempo: 20 }, durationSeconds: 6.1 });

  expect(findRiseTimesMs(audio)).toEqual([6000]);
});

test('ignores the tempo when it is not synced', () => {
  const [slow, fast] = [60, 180].map((tempo) => renderToneBurst({}, { parameters: { tempo } }));

  expect(getPeak(slow.left)).toBeGreaterThan(0.05);
  expect(getLargestDifference(slow.left, fast.left)).toBe(0);
});

test.each([0.25, 0.8])('scales each echo by a feedback of %f', (feedbackGain) => {
  const audio = renderToneBurst({ feedbackGain });

  const stepDb = getEchoLevelDb(audio, 3) - getEchoLevelDb(audio, 2);

  expect(stepDb).toBeCloseTo(20 * Math.log10(feedbackGain), 1);
});

test('loses 3 dB at the tone frequency on each pass', () => {
  const getSecondEchoDb = (lowpassCutoffHz) => {
    const params = { ...PLAIN_DELAY, delayTimeMs: 200, lowpassCutoffHz };
    const audio = renderEffect(SAW, 'Delay', params, { heldSeconds: 0.15, note: 69 });
    return getLevelDb(getLeftSpectrum(audio, 0.42, 0.54), 1760);
  };

  expect(getSecondEchoDb(1760) - getSecondEchoDb(16000)).toBeCloseTo(-6, 0);
});

test('keeps the echoes centered without crossfeed', () => {
  const { left, right } = renderToneBurst({});

  expect(getLargestDifference(left, right)).toBe(0);
});

test('alternates the echoes between left and right at full crossfeed', () => {
  const audio = renderToneBurst({ crossfeedAmount: 1 });

  expect(findRiseTimesMs(audio)).toEqual([100, 300, 500]);
  expect(findRiseTimesMs(swapChannels(audio))).toEqual([200, 400]);
});

test('stays below full scale when a held note reinforces its own echoes', () => {
  const params = { ...PLAIN_DELAY, delayTimeMs: 25, feedbackGain: 0.95 };

  const audio = renderEffect(SINE, 'Delay', params, {
    note: 69,
    velocity: 127,
    durationSeconds: 3,
  });

  expect(audio.engine.getMeter().isClipping).toBe(false);
  expect(getPeak(audio.left)).toBeGreaterThan(0.4);
});
