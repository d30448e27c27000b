import { FILTER_TYPES } from '../../../src/constants/parameters.js';
import {
  createMidiEvent,
  getLeftSpectrum,
  getNoteSpectrum,
  renderNote,
  sliceLeft,
} from '../../support/noteRendering.js';
import {
  getLargestDifference,
  getNoteFrequencyHz,
  getRmsDb,
} from '../../support/signalAnalysis.js';
import { getLevelDb, getSpectralCentroidHz } from '../../support/spectrumAnalysis.js';

// Key tracking leaves the cutoff unchanged on this note.
const CENTER_NOTE = 60;
const CENTER_NOTE_HZ = getNoteFrequencyHz(CENTER_NOTE);
const CUTOFF_HARMONIC = 4;
const CUTOFF_HZ = CUTOFF_HARMONIC * CENTER_NOTE_HZ;

/** Returns the filter's gain at each harmonic of a saw, relative to the open low pass. */
function getGainsDb(parameters, harmonicNumbers, options) {
  const noteOptions = { note: CENTER_NOTE, ...options };
  const spectrum = getNoteSpectrum({ cutoff: CUTOFF_HZ, ...parameters }, noteOptions);
  const openSpectrum = getNoteSpectrum({}, noteOptions);
  return harmonicNumbers.map((harmonicNumber) => {
    const frequencyHz = harmonicNumber * getNoteFrequencyHz(noteOptions.note);
    return getLevelDb(spectrum, frequencyHz) - getLevelDb(openSpectrum, frequencyHz);
  });
}

/** A low pass without resonance is 3 dB down at its cutoff. */
function expectCutoffAtHarmonic(harmonicNumber, parameters, options) {
  expect(getGainsDb(parameters, [harmonicNumber], options)[0]).toBeCloseTo(-3, 0);
}

describe('types', () => {
  test.each([
    ['LP', [0, -3, -24.5]],
    ['HP', [-24.1, -3, 0]],
    ['BP', [-9, 0, -9.2]],
  ])('%s has gains of %j dB two octaves below, at and above the cutoff', (filterType, gainsDb) => {
    expect(getGainsDb({ filterType }, [1, 4, 16])).toEqual(
      gainsDb.map((gainDb) => expect.closeTo(gainDb, 0))
    );
  });

  test('Notch removes only the harmonic at the cutoff', () => {
    const [belowDb, atDb, aboveDb] = getGainsDb({ filterType: 'Notch' }, [1, 4, 16]);

    expect(atDb).toBeLessThan(-60);
    expect(Math.min(belowDb, aboveDb)).toBeGreaterThan(-1);
  });

  test.each([
    [0, 'LP'],
    [0.5, 'BP'],
    [1, 'HP'],
  ])('Morph at %f equals %s', (filterMorph, filterType) => {
    const filter = { cutoff: CUTOFF_HZ, resonance: 0.4 };

    const morphed = renderNote({ ...filter, filterType: 'Morph', filterMorph });

    const expected = renderNote({ ...filter, filterType });
    expect(getLargestDifference(morphed.left, expected.left)).toBeLessThan(1e-6);
  });

  test('full resonance raises the cutoff 27 dB above the pass band', () => {
    const [passBandDb, peakDb] = getGainsDb({ resonance: 1 }, [1, CUTOFF_HARMONIC]);

    expect(peakDb - passBandDb).toBeCloseTo(26.5, 0);
  });

  describe.each([16000, 44100])('at %i Hz with every control at its maximum', (sampleRate) => {
    test.each(FILTER_TYPES)('%s stays finite and audible', (filterType) => {
      const extremes = { filterType, cutoff: 20000, resonance: 1, filterEnvAmt: 1 };

      const audio = renderNote(extremes, { note: 84, sampleRate });

      expect(getRmsDb(sliceLeft(audio, 0.5))).toBeGreaterThan(-70);
    });
  });
});

describe('the cutoff', () => {
  test('rises one octave over two octaves of keys', () => {
    expectCutoffAtHarmonic(2, {}, { note: CENTER_NOTE + 24 });
  });

  test('of an open low pass does not fall on low keys', () => {
    const note = 24;
    const spectrum = getNoteSpectrum({}, { note, durationSeconds: 1 });
    const getHarmonicDb = (number) => getLevelDb(spectrum, number * getNoteFrequencyHz(note));

    expect(getHarmonicDb(300) - getHarmonicDb(3)).toBeCloseTo(-40, 0);
  });

  test.each([
    [0.25, 16],
    [-0.125, 2],
  ])('moves with an envelope amount of %f to harmonic %i', (filterEnvAmt, harmonicNumber) => {
    expectCutoffAtHarmonic(harmonicNumber, { filterEnvAmt, 'filterEnv.sustain': 1 });
  });

  test('falls as the envelope decays', () => {
    const audio = renderNote({ cutoff: 300, filterEnvAmt: 0.6, 'filterEnv.sustain': 0 });

    const [early, late] = [0, 0.5].map((start) =>
      getSpectralCentroidHz(getLeftSpectrum(audio, start, start + 0.1))
    );
    expect(early).toBeGreaterThan(2 * late);
  });

  test('falls two octaves at half velocity with the full velocity amount', () => {
    expectCutoffAtHarmonic(1, { filterVelAmt: 1 }, { velocity: 64 });
  });

  test('rises two octaves under full channel pressure', () => {
    expectCutoffAtHarmonic(16, {}, { events: [createMidiEvent(0, [0xd0, 127])] });
  });
});
