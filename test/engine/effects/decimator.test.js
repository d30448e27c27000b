import { getLeftSpectrum, sliceLeft, TEST_NOTE_HZ } from '../../support/noteRendering.js';
import { getDcOffset, getLargestStep, getPeak } from '../../support/signalAnalysis.js';
import {
  findStrongestComponent,
  findStrongestUnexpectedComponent,
} from '../../support/spectrumAnalysis.js';
import { renderEffect, SINE } from './effectRendering.js';

/** A low sine crosses one level at a time, so its largest step is the quantization step. */
function renderQuantizedSine(bitDepth) {
  const audio = renderEffect(SINE, 'Decimator', { bitDepth, sampleRateHz: 7919 }, { note: 36 });
  return sliceLeft(audio, 0.1);
}

test.each([2500, 7000])('mirrors a sine around a sample rate of %i Hz', (sampleRateHz) => {
  const audio = renderEffect(SINE, 'Decimator', { sampleRateHz, bitDepth: 16 });

  const image = findStrongestUnexpectedComponent(getLeftSpectrum(audio), [TEST_NOTE_HZ]);

  expect(image.frequencyHz).toBeCloseTo(sampleRateHz - TEST_NOTE_HZ, 0);
});

test('adds no jitter tones below a rate that does not divide the output rate', () => {
  const audio = renderEffect(SINE, 'Decimator', { sampleRateHz: 7000, bitDepth: 16 });
  const spectrum = getLeftSpectrum(audio);

  const jitter = findStrongestUnexpectedComponent(spectrum, [TEST_NOTE_HZ], { maxHz: 3500 });

  expect(findStrongestComponent(spectrum).frequencyHz).toBeCloseTo(TEST_NOTE_HZ, 0);
  expect(jitter.levelDb).toBeLessThan(-65);
});

test('halves the quantization step with each added bit', () => {
  const [coarse, fine] = [3, 4].map((bitDepth) => getLargestStep(renderQuantizedSine(bitDepth)));

  expect(coarse / fine).toBeCloseTo(2, 1);
});

test('keeps one note audible at two bits, one step either side of zero', () => {
  const samples = renderQuantizedSine(2);

  expect(getPeak(samples) / getLargestStep(samples)).toBeCloseTo(1, 0.5);
});

test('leaves no DC offset on a narrow pulse', () => {
  const audio = renderEffect({ edit1: 1, edit2: 0.9 }, 'Decimator', { bitDepth: 3 });

  expect(Math.abs(getDcOffset(sliceLeft(audio, 0.2)))).toBeLessThan(1e-4);
});

test('is silent after the release at two bits', () => {
  const audio = renderEffect(SINE, 'Decimator', { bitDepth: 2 }, { heldSeconds: 0.1 });

  expect(getPeak(sliceLeft(audio, 0.5))).toBe(0);
});
