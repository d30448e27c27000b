import { matchCloseValues } from '../../support/matchCloseValues.js';
import {
  createEvent,
  getLeftSpectrum,
  getPitchAt,
  renderNote,
  sliceLeft,
  TEST_NOTE_HZ,
} from '../../support/noteRendering.js';
import { getPeak } from '../../support/signalAnalysis.js';
import { getHarmonicLevelDb, getSpectralCentroidHz } from '../../support/spectrumAnalysis.js';

const NOTE = 84;
const FULL_DEPTH_SEMITONES = 12;

/** Returns a function of time that reads the LFO's value, in -1..1, from the pitch it modulates. */
function traceLfo(parameters, options) {
  const audio = renderNote(
    { edit1: 0, lfoDepth: 1, lfoRateHz: 2, ...parameters },
    { note: NOTE, durationSeconds: 2, ...options }
  );
  return (timeSeconds) => (getPitchAt(audio, timeSeconds) - NOTE) / FULL_DEPTH_SEMITONES;
}

describe('shapes', () => {
  test.each([
    ['Sine', [0.71, 0.71, -0.71, -0.71]],
    ['Triangle', [0.5, 0.5, -0.5, -0.5]],
    ['Saw', [-0.75, -0.25, 0.25, 0.75]],
    ['Square', [1, 1, -1, -1]],
  ])('%s passes through %j in one cycle', (lfoShape, expectedValues) => {
    const getValue = traceLfo({ lfoShape });

    expect([1, 3, 5, 7].map((eighth) => getValue(eighth / 16))).toEqual(
      matchCloseValues(expectedValues, 0.05)
    );
  });

  const CYCLE_STARTS = [0.5, 1, 1.5];

  test('S&H holds a different value in each cycle', () => {
    const getValue = traceLfo({ lfoShape: 'S&H' });

    const earlyValues = CYCLE_STARTS.map((start) => getValue(start + 0.05));
    expect(CYCLE_STARTS.map((start) => getValue(start + 0.45))).toEqual(
      matchCloseValues(earlyValues, 0.05)
    );
    expect(new Set(earlyValues.map((value) => value.toFixed(2))).size).toBe(CYCLE_STARTS.length);
  });

  test('Drift wanders without a jump', () => {
    const getValue = traceLfo({ lfoShape: 'Drift' });

    const values = Array.from({ length: 190 }, (_, index) => getValue(0.05 + index * 0.01));
    const steps = values.slice(1).map((value, index) => Math.abs(value - values[index]));
    expect(Math.max(...values) - Math.min(...values)).toBeGreaterThan(0.3);
    expect(Math.max(...steps)).toBeLessThan(0.07);
  });
});

describe('rate', () => {
  test('stays at 2 Hz when unsynced, while the tempo goes from 60 to 180', () => {
    const events = [createEvent(1, (engine) => engine.setTempo(180))];

    const getValue = traceLfo({ tempo: 60 }, { events });

    expect([0.125, 0.625, 1.125, 1.625].map(getValue)).toEqual(
      matchCloseValues([1, 1, 1, 1], 0.05)
    );
  });

  test.each([
    ['1/1', 120, 0.5],
    ['1/4', 120, 2],
    ['1/4', 90, 1.5],
    ['1/8T', 120, 6],
    ['1/32', 120, 16],
  ])('synced to %s at %i BPM is %f Hz', (lfoDivision, tempo, rateHz) => {
    const getValue = traceLfo({ lfoSync: true, lfoDivision, tempo }, { durationSeconds: 4 });

    const values = [0.25, 0.75, 1.25, 1.75].map((cycle) => getValue(cycle / rateHz));
    expect(values.map((value) => Math.round(value * 4) / 4)).toEqual([1, -1, 1, -1]);
  });
});

describe('targets', () => {
  // The LFO is at +1 until 0.5 s, and at -1 from then on.
  function renderSquareLfo(lfoTarget, parameters) {
    const lfo = { lfoShape: 'Square', lfoRateHz: 1, lfoDepth: 1, lfoTarget };
    return renderNote({ ...lfo, ...parameters }, { durationSeconds: 1 });
  }
  const getHighSpectrum = (audio) => getLeftSpectrum(audio, 0.1, 0.45);
  const getLowSpectrum = (audio) => getLeftSpectrum(audio, 0.6, 0.95);

  test('Pitch at depth 0.2 is a vibrato of 10 cents', () => {
    const audio = renderSquareLfo('Pitch', { edit1: 0, lfoDepth: 0.2 });

    expect(getPitchAt(audio, 0.25)).toBeCloseTo(57.096, 2);
  });

  test('Cutoff at half depth raises the cutoff by two octaves', () => {
    const audio = renderSquareLfo('Cutoff', { cutoff: 1000, lfoDepth: 0.5 });

    const expectedSpectrum = getHighSpectrum(renderNote({ cutoff: 4000 }));
    expect(getSpectralCentroidHz(getHighSpectrum(audio))).toBeCloseTo(
      getSpectralCentroidHz(expectedSpectrum),
      -1
    );
  });

  test('Amp at depth 0.75 lowers the level to a quarter', () => {
    const audio = renderSquareLfo('Amp', { edit1: 0, lfoDepth: 0.75 });

    const ratio = getPeak(sliceLeft(audio, 0.6, 0.9)) / getPeak(sliceLeft(audio, 0.1, 0.4));
    expect(ratio).toBeCloseTo(0.25, 2);
  });

  test('Edit1 at full depth takes Analog from its saw to its square and its triangle', () => {
    const audio = renderSquareLfo('Edit1', { edit1: 0.5 });

    expect(getHarmonicLevelDb(getHighSpectrum(audio), TEST_NOTE_HZ, 3)).toBeCloseTo(-9.5, 0);
    expect(getHarmonicLevelDb(getLowSpectrum(audio), TEST_NOTE_HZ, 3)).toBeCloseTo(-19.1, 0);
  });

  test('Edit2 takes the pulse of Analog from narrow to square', () => {
    const audio = renderSquareLfo('Edit2', { edit1: 1, edit2: 0.5 });

    expect(getHarmonicLevelDb(getHighSpectrum(audio), TEST_NOTE_HZ, 2)).toBeGreaterThan(-1);
    expect(getHarmonicLevelDb(getLowSpectrum(audio), TEST_NOTE_HZ, 2)).toBeLessThan(-60);
  });
});
