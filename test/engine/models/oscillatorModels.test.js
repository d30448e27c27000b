import { MODELS_BY_NAME } from '../../../src/constants/models.js';
import { matchCloseValues } from '../../support/matchCloseValues.js';
import {
  getNoteSpectrum,
  renderNote,
  sliceLeft,
  TEST_NOTE_HZ,
} from '../../support/noteRendering.js';
import {
  getDcOffset,
  getIntervalCents,
  getNoteFrequencyHz,
  getPeak,
} from '../../support/signalAnalysis.js';
import {
  findComponents,
  findStrongestComponent,
  findStrongestUnexpectedComponent,
  getHarmonicFrequencies,
  getHarmonicLevelDb,
  getLevelDb,
  getSpectralCentroidHz,
  getSpectralFlatness,
} from '../../support/spectrumAnalysis.js';

const getHarmonicsDb = (spectrum, harmonicNumbers) =>
  harmonicNumbers.map((number) => getHarmonicLevelDb(spectrum, TEST_NOTE_HZ, number));

/** Returns the strongest level outside the harmonic series at `ratios` of the test note. */
function getLevelOutsideSeriesDb(spectrum, ratios) {
  const expectedHz = ratios.flatMap((ratio) => getHarmonicFrequencies(ratio * TEST_NOTE_HZ));
  return findStrongestUnexpectedComponent(spectrum, expectedHz).levelDb;
}

describe('Analog', () => {
  test.each([
    ['triangle', 0, [-19.1, -28, -33.8]],
    ['saw', 0.5, [-9.5, -14, -16.9]],
    ['square', 1, [-9.5, -14, -16.9]],
  ])('has the odd harmonics of a %s at Shape %f', (_, edit1, expectedDb) => {
    expect(getHarmonicsDb(getNoteSpectrum({ edit1 }), [3, 5, 7])).toEqual(
      matchCloseValues(expectedDb, 0.5)
    );
  });

  test.each([0, 1])('lacks harmonics 4 and 8 at Shape %i and a pulse width of 25%%', (edit1) => {
    const spectrum = getNoteSpectrum({ edit1, edit2: 0.25 / 0.45 });

    expect(Math.max(...getHarmonicsDb(spectrum, [4, 8]))).toBeLessThan(-80);
    expect(getHarmonicLevelDb(spectrum, TEST_NOTE_HZ, 2)).toBeGreaterThan(-10);
  });

  test('notches the saw at harmonic 10 with Pulse at its maximum', () => {
    expect(getHarmonicLevelDb(getNoteSpectrum({ edit2: 1 }), TEST_NOTE_HZ, 10)).toBeLessThan(-80);
  });

  test('stays within its level when fast modulation turns the pulse edge back', () => {
    const lfo = { lfoTarget: 'Edit2', lfoDepth: 1, lfoRateHz: 50 };

    const { left } = renderNote({ edit1: 1, edit2: 0.5, ...lfo }, { note: 24 });

    expect(getPeak(left)).toBeLessThan(0.3);
  });
});

describe('Dual', () => {
  test('plays exactly two harmonic series at an interval of seven semitones', () => {
    const spectrum = getNoteSpectrum({ model: 'Dual', edit1: 7 / 24 });
    const fifth = 2 ** (7 / 12);

    expect(getLevelOutsideSeriesDb(spectrum, [1, fifth])).toBeLessThan(-90);
    expect(getHarmonicsDb(spectrum, [1, fifth])).toEqual(matchCloseValues([0, 0], 0.5));
  });

  test('detunes its saws by 30 cents around the note', () => {
    const spectrum = getNoteSpectrum({ model: 'Dual', edit1: 0, edit2: 1 }, { note: 93 });

    const components = findComponents(spectrum, { maxHz: 2500, rangeDb: 20 });
    const offsetsCents = components.map(({ frequencyHz }) => getIntervalCents(frequencyHz, 1760));
    expect(offsetsCents).toEqual(matchCloseValues([-15, 15], 0.5));
  });
});

describe('Sync', () => {
  const RATIO_4_25 = { model: 'Sync', edit1: Math.log(4.25) / Math.log(8) };

  test('emphasizes harmonic 4 at a ratio of 4.25 and keeps its pitch', () => {
    const spectrum = getNoteSpectrum(RATIO_4_25);

    expect(findStrongestComponent(spectrum).frequencyHz).toBeCloseTo(4 * TEST_NOTE_HZ, 0);
    expect(getLevelOutsideSeriesDb(spectrum, [1])).toBeLessThan(-90);
  });

  test('lets the filter envelope raise the ratio', () => {
    const spectrum = getNoteSpectrum({ ...RATIO_4_25, edit2: 0.4, 'filterEnv.sustain': 1 });

    expect(findStrongestComponent(spectrum).frequencyHz).toBeGreaterThan(7.5 * TEST_NOTE_HZ);
  });

  test('has no DC offset between whole ratios', () => {
    const audio = renderNote({ model: 'Sync', edit1: 0.2 });

    expect(Math.abs(getDcOffset(sliceLeft(audio, 0.1)))).toBeLessThan(1e-4);
  });
});

describe('Unison', () => {
  function countPeaksAtHarmonic4(edit2) {
    const spectrum = getNoteSpectrum(
      { model: 'Unison', edit1: 1, edit2 },
      { durationSeconds: 2.5 }
    );
    return findComponents(spectrum, { minHz: 800, maxHz: 960, rangeDb: 20 }).length;
  }

  test('shows seven peaks around harmonic 4 with both knobs at their maximum', () => {
    expect(countPeaksAtHarmonic4(1)).toBe(7);
  });

  test('is one saw without Blend', () => {
    expect(countPeaksAtHarmonic4(0)).toBe(1);
  });
});

describe('Chord', () => {
  const { stepNames } = MODELS_BY_NAME.Chord.edit1;
  const SEMITONES_BY_NAME = {
    Fifth: [0, 7, 12, 19],
    Major: [0, 4, 7, 12],
    Minor: [0, 3, 7, 12],
    'Sus 2': [0, 2, 7, 12],
    'Sus 4': [0, 5, 7, 12],
    Sixth: [0, 4, 7, 9],
    'Maj 7': [0, 4, 7, 11],
    'Min 7': [0, 3, 7, 10],
    'Dom 7': [0, 4, 7, 10],
    'Dim 7': [0, 3, 6, 9],
    'Add 9': [0, 4, 7, 14],
    'Min 9': [0, 3, 10, 14],
  };

  function expectChord(name, edit2, semitones) {
    const edit1 = stepNames.indexOf(name) / (stepNames.length - 1);
    const spectrum = getNoteSpectrum({ model: 'Chord', edit1, edit2 });
    const ratios = semitones.map((offset) => 2 ** (offset / 12));

    expect(getLevelOutsideSeriesDb(spectrum, ratios)).toBeLessThan(-90);
    expect(Math.min(...getHarmonicsDb(spectrum, ratios))).toBeGreaterThan(-12);
  }

  test.each(stepNames)('plays the notes of %s', (name) => {
    expectChord(name, 0, SEMITONES_BY_NAME[name]);
  });

  test('spreads the same chord over three octaves at the widest voicing', () => {
    expectChord('Min 7', 1, [-12, 7, 15, 22]);
  });
});

describe('Formant', () => {
  /** Returns how far, in harmonics of `note`, the envelope's peak near `expectedHz` lies from it. */
  function getPeakErrorHarmonics(parameters, note, expectedHz) {
    const spectrum = getNoteSpectrum({ model: 'Formant', edit2: 0.5, ...parameters }, { note });
    const band = { minHz: expectedHz * 0.85, maxHz: expectedHz * 1.3 };
    const { frequencyHz } = findStrongestComponent(spectrum, band);
    return Math.abs(frequencyHz - expectedHz) / getNoteFrequencyHz(note);
  }

  describe.each([36, 45])('on note %i', (note) => {
    test.each([
      ['A', 0, 730],
      ['A', 0, 1090],
      ['I', 0.5, 280],
      ['I', 0.5, 2290],
    ])('vowel %s (%f) has a peak at %i Hz', (_, edit1, expectedHz) => {
      expect(getPeakErrorHarmonics({ edit1 }, note, expectedHz)).toBeLessThan(0.8);
    });
  });

  test('lowers the formants by seven semitones at the largest Size', () => {
    const expectedHz = 730 * 2 ** (-7 / 12);

    expect(getPeakErrorHarmonics({ edit1: 0, edit2: 1 }, 24, expectedHz)).toBeLessThan(0.8);
  });
});

describe('Metal', () => {
  test('plays the odd harmonics of two squares at the lowest Density', () => {
    const spectrum = getNoteSpectrum({ model: 'Metal', edit1: 0 });
    const oddHarmonicsHz = [1, 1.481].flatMap((ratio) =>
      getHarmonicFrequencies(ratio * TEST_NOTE_HZ).filter((_, index) => index % 2 === 0)
    );

    expect(findStrongestUnexpectedComponent(spectrum, oddHarmonicsHz).levelDb).toBeLessThan(-90);
    expect(getLevelDb(spectrum, 3 * 1.481 * TEST_NOTE_HZ)).toBeGreaterThan(-40);
  });

  test('becomes a wash of noise at the highest Density', () => {
    const spectrum = getNoteSpectrum({ model: 'Metal', edit1: 1, edit2: 0.8 }, { note: 73 });

    expect(getSpectralFlatness(spectrum, { minHz: 4000, maxHz: 9000 })).toBeGreaterThan(0.2);
  });

  test('moves its band from the middle range to the top with Tone', () => {
    const [lowHz, highHz] = [0, 1].map((edit2) =>
      getSpectralCentroidHz(getNoteSpectrum({ model: 'Metal', edit2 }, { note: 73 }))
    );

    expect(lowHz).toBeLessThan(1500);
    expect(highHz).toBeGreaterThan(8000);
  });
});
