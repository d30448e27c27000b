import { getMeterFraction, getScopeGain, getScopePath } from '../../../src/domain/signalDisplay.js';

test.each([
  [0, 0],
  [10 ** (-24 / 20), 0.5],
  [1, 1],
  [4, 1],
])('fills the meter for a peak of %d to %d', (peak, expectedFraction) => {
  expect(getMeterFraction(peak)).toBeCloseTo(expectedFraction);
});

test('lowers the scope gain at once to keep a louder peak inside the display', () => {
  expect(getScopeGain(8, 1)).toBeLessThan(1);
});

test('raises the scope gain gradually as a note decays', () => {
  const gain = getScopeGain(1, 0.01);

  expect(gain).toBeGreaterThan(1);
  expect(gain).toBeLessThan(1.1);
});

test('draws positive samples above the centre', () => {
  expect(getScopePath([0, 1, -0.5], 100, 200)).toBe('M0 100L50 0L100 150');
});

test('keeps a peak below the captions of a low scope', () => {
  const peak = getScopeGain(Infinity, 1);

  expect(getScopePath([peak, -peak], 100, 80)).toBe('M0 22L100 58');
});

test('draws silence as the centre line', () => {
  expect(getScopePath([], 100, 40)).toBe('M0 20H100');
});
