import { getLeftSpectrum, sliceLeft, TEST_NOTE_HZ } from '../../support/noteRendering.js';
import { getDcOffset, getNoteFrequencyHz } from '../../support/signalAnalysis.js';
import {
  findStrongestUnexpectedComponent,
  getHarmonicFrequencies,
  getHarmonicLevelDb,
  getLevelDb,
} from '../../support/spectrumAnalysis.js';
import { getSpanLevelDb, renderChain, renderEffect, SAW, SINE } from './effectRendering.js';

const OPEN_TONE = { biasAmount: 0, lowpassCutoffHz: 16000 };

function getDistortedSpectrum(source, params, options) {
  return getLeftSpectrum(renderEffect(source, 'Distortion', { ...OPEN_TONE, ...params }, options));
}

function getHarmonicDb(params, harmonicNumber) {
  return getHarmonicLevelDb(getDistortedSpectrum(SINE, params), TEST_NOTE_HZ, harmonicNumber);
}

test('turns a sine from nearly pure into nearly a square as the gain rises', () => {
  expect(getHarmonicDb({ inputGainDb: 0 }, 3)).toBeLessThan(-45);
  expect(getHarmonicDb({ inputGainDb: 40 }, 3)).toBeCloseTo(-9.8, 0);
});

test('keeps a saw within 4 dB of its level over the whole gain range', () => {
  const dryDb = getSpanLevelDb(renderChain(SAW, []), 0.1);

  for (const inputGainDb of [0, 20, 40]) {
    const audio = renderEffect(SAW, 'Distortion', { inputGainDb });
    expect(Math.abs(getSpanLevelDb(audio, 0.1) - dryDb)).toBeLessThan(4);
  }
});

test('adds even harmonics only with bias', () => {
  expect(getHarmonicDb({ biasAmount: 0 }, 2)).toBeLessThan(-100);
  expect(getHarmonicDb({ biasAmount: 0.7 }, 2)).toBeGreaterThan(-15);
});

test('leaves no DC offset at full bias', () => {
  const audio = renderEffect(SINE, 'Distortion', { biasAmount: 1 });

  expect(Math.abs(getDcOffset(sliceLeft(audio, 0.3)))).toBeLessThan(1e-4);
});

test('loses 3 dB at the tone frequency', () => {
  const harmonicHz = 9 * TEST_NOTE_HZ;
  const getToneDb = (lowpassCutoffHz) =>
    getLevelDb(getDistortedSpectrum(SINE, { lowpassCutoffHz }), harmonicHz);

  expect(getToneDb(harmonicHz) - getToneDb(16000)).toBeCloseTo(-3, 1);
});

test('cuts no notch into a saw at half mix', () => {
  const dry = getLeftSpectrum(renderChain(SAW, []));
  const mixed = getDistortedSpectrum(SAW, { mix: 0.5, inputGainDb: 0 });

  const changesDb = getHarmonicFrequencies(TEST_NOTE_HZ, 10000).map(
    (frequencyHz) => getLevelDb(mixed, frequencyHz) - getLevelDb(dry, frequencyHz)
  );

  expect(Math.min(...changesDb)).toBeGreaterThan(-2);
});

test.each([
  [18, -115],
  [40, -90],
])('at a gain of %i dB, aliases below %i dB on note 84', (inputGainDb, limitDb) => {
  const spectrum = getDistortedSpectrum(SINE, { inputGainDb }, { note: 84 });

  const harmonicsHz = getHarmonicFrequencies(getNoteFrequencyHz(84));
  expect(findStrongestUnexpectedComponent(spectrum, harmonicsHz).levelDb).toBeLessThan(limitDb);
});
