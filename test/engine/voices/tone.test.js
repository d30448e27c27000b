import { createNoteEvents } from '../../../scripts/offline/offlineRenderer.js';
import {
  getNoteSpectrum,
  renderEvents,
  renderNote,
  sliceLeft,
  TEST_NOTE_HZ,
} from '../../support/noteRendering.js';
import {
  getCorrelation,
  getDcOffset,
  getLargestDifference,
  getRms,
  getRmsDb,
} from '../../support/signalAnalysis.js';
import {
  getHarmonicLevelDb,
  getLevelDb,
  getPitchErrorCents,
} from '../../support/spectrumAnalysis.js';

describe.each(['Analog', 'Dual', 'Unison', 'Chord'])('width on %s', (model) => {
  function renderChord(width) {
    const events = [48, 53, 58, 63].flatMap((note) => createNoteEvents(note));
    const parameters = { model, edit1: 0.3, edit2: 0.8, width, output: -6 };
    return renderEvents(parameters, events, { durationSeconds: 1 });
  }
  const getPower = ({ left, right }) => getRms(left) ** 2 + getRms(right) ** 2;

  test('gives identical channels at zero', () => {
    const { left, right } = renderChord(0);

    expect(getLargestDifference(left, right)).toBe(0);
  });

  test('separates the channels more as it rises', () => {
    const [half, full] = [0.5, 1]
      .map(renderChord)
      .map(({ left, right }) => getCorrelation(left, right));

    expect(half).toBeLessThan(0.95);
    expect(full).toBeLessThan(half - 0.2);
  });

  test('keeps the total power', () => {
    expect(getPower(renderChord(1)) / getPower(renderChord(0))).toBeCloseTo(1, 0.5);
  });
});

describe('drive', () => {
  test('turns a triangle toward a square', () => {
    const spectrum = getNoteSpectrum({ edit1: 0, drive: 1 });

    expect(getHarmonicLevelDb(spectrum, TEST_NOTE_HZ, 3)).toBeGreaterThan(-11);
  });

  test.each([0.1, 0.5, 1])('at %f keeps the level of a saw within 1.5 dB', (drive) => {
    const differenceDb = getRmsDb(renderNote({ drive }).left) - getRmsDb(renderNote({}).left);

    expect(Math.abs(differenceDb)).toBeLessThan(1.5);
  });

  test('comes before the filter, which removes its harmonics', () => {
    const spectrum = getNoteSpectrum({ edit1: 0, drive: 1, cutoff: 220 });

    expect(getHarmonicLevelDb(spectrum, TEST_NOTE_HZ, 9)).toBeLessThan(-50);
  });

  test('leaves no DC offset on a narrow pulse', () => {
    const audio = renderNote({ edit1: 1, edit2: 0.8, drive: 1 });

    expect(Math.abs(getDcOffset(sliceLeft(audio, 0.3)))).toBeLessThan(1e-4);
  });
});

describe('the sub-oscillator', () => {
  const SUB_HZ = TEST_NOTE_HZ / 2;
  const getSubLevelDb = (parameters) => getLevelDb(getNoteSpectrum(parameters), SUB_HZ);

  test('is one octave down and follows pitch modulation', () => {
    const spectrum = getNoteSpectrum({ subLevel: 1, pitchEnvAmt: -5, 'pitchEnv.sustain': 1 });

    expect(getPitchErrorCents(spectrum, SUB_HZ * 2 ** (-5 / 12))).toBeCloseTo(0, 0);
  });

  test('is 6 dB quieter at half of its level', () => {
    expect(getSubLevelDb({ subLevel: 0.5 }) - getSubLevelDb({ subLevel: 1 })).toBeCloseTo(-6, 1);
  });

  test('bypasses the filter', () => {
    const filteredDb = getSubLevelDb({ subLevel: 1, filterType: 'HP', cutoff: 5000 });

    expect(filteredDb).toBeCloseTo(getSubLevelDb({ subLevel: 1 }), 1);
  });

  test('stays in the center at full width', () => {
    expect(getSubLevelDb({ subLevel: 1, width: 1 })).toBeCloseTo(getSubLevelDb({ subLevel: 1 }), 1);
  });
});
