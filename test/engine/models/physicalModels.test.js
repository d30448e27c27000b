import { createNoteEvents } from '../../../scripts/offline/offlineRenderer.js';
import { CLICK_STEP_RATIO, getStepRatio } from '../../support/clickAnalysis.js';
import {
  createMidiEvent,
  getLeftSpectrum,
  getNoteSpectrum,
  renderEvents,
  renderNote,
  SAMPLE_RATE,
  sliceLeft,
  TEST_NOTE,
  TEST_NOTE_HZ,
} from '../../support/noteRendering.js';
import { getDecayTimeSeconds, getNoteFrequencyHz, getRmsDb } from '../../support/signalAnalysis.js';
import {
  findStrongestComponent,
  getAverageSpectrum,
  getHarmonicLevelDb,
  getLevelDb,
  getPitchErrorCents,
  getSpectralCentroidHz,
  getSpectralFlatness,
} from '../../support/spectrumAnalysis.js';

/** Returns how many decibels the component at `frequencyHz` loses from 0.2 s to 0.7 s. */
function getLevelDropDb(audio, frequencyHz) {
  const getLevelFrom = (seconds) =>
    getLevelDb(getLeftSpectrum(audio, seconds, seconds + 0.2), frequencyHz);
  return getLevelFrom(0.1) - getLevelFrom(0.6);
}

function getCentroidHz(parameters) {
  return getSpectralCentroidHz(getLeftSpectrum(renderNote(parameters), 0, 0.1));
}

describe('Comb', () => {
  const PICKED = { model: 'Comb', edit1: 0.35, edit2: 0.7 };

  test('damps harmonic 8 of a fingered string twice as fast as the fundamental', () => {
    const audio = renderNote({ ...PICKED, edit1: 0 }, { durationSeconds: 0.8 });

    expect(
      getLevelDropDb(audio, 8 * TEST_NOTE_HZ) / getLevelDropDb(audio, TEST_NOTE_HZ)
    ).toBeCloseTo(2, 1);
  });

  test('lacks harmonic 7, since the string is excited at a seventh of its length', () => {
    expect(getHarmonicLevelDb(getNoteSpectrum(PICKED), TEST_NOTE_HZ, 7)).toBeLessThan(-60);
  });

  test('rings on without a click while its pitch is bent', () => {
    const events = [createMidiEvent(0.3, [0xe0, 0x7f, 0x7f])];

    const audio = renderNote(PICKED, { events });

    expect(getStepRatio(audio, 0.3)).toBeLessThan(CLICK_STEP_RATIO);
    expect(
      getPitchErrorCents(getLeftSpectrum(audio, 0.4), getNoteFrequencyHz(TEST_NOTE + 2))
    ).toBeCloseTo(0, 0);
  });

  test('decays by 60 dB in 12 seconds at full Decay', () => {
    const audio = renderNote({ ...PICKED, edit2: 1 }, { durationSeconds: 0.8 });

    expect(getLevelDropDb(audio, TEST_NOTE_HZ)).toBeCloseTo((60 * 0.5) / 12, 0);
  });

  test('is brighter with a pick than with a finger', () => {
    expect(getCentroidHz(PICKED)).toBeGreaterThan(1.3 * getCentroidHz({ ...PICKED, edit1: 0 }));
  });
});

describe('Modal', () => {
  const WOODEN_BAR = { model: 'Modal', edit1: 0.25, edit2: 0.9 };

  test.each([2.756, 5.404])('has the free bar mode at %f times the fundamental', (ratio) => {
    const spectrum = getLeftSpectrum(renderNote(WOODEN_BAR), 0, 0.2);
    const band = { minHz: 0.8 * ratio * TEST_NOTE_HZ, maxHz: 1.2 * ratio * TEST_NOTE_HZ };

    const { frequencyHz } = findStrongestComponent(spectrum, band);

    expect(Math.abs(frequencyHz / (ratio * TEST_NOTE_HZ) - 1)).toBeLessThan(0.005);
  });

  test('rings longer in metal than in wood', () => {
    const getDecaySeconds = (edit1) =>
      getDecayTimeSeconds(
        renderNote({ ...WOODEN_BAR, edit1 }, { durationSeconds: 8 }).left,
        SAMPLE_RATE
      );

    expect(getDecaySeconds(0.5)).toBeGreaterThan(5 * getDecaySeconds(0.25));
  });

  test('is brighter with a hard mallet than with a soft one', () => {
    expect(getCentroidHz(WOODEN_BAR)).toBeGreaterThan(
      1.3 * getCentroidHz({ ...WOODEN_BAR, edit2: 0 })
    );
  });

  test('keeps ringing when its note is struck again softly', () => {
    const metalBar = { ...WOODEN_BAR, edit1: 0.5, 'ampEnv.release': 20000 };
    const audio = renderEvents(metalBar, [
      ...createNoteEvents(TEST_NOTE, { durationSeconds: 0.2 }),
      ...createNoteEvents(TEST_NOTE, { startSeconds: 0.3, velocity: 1 }),
    ]);

    expect(getRmsDb(sliceLeft(audio, 0.32, 0.42))).toBeGreaterThan(
      getRmsDb(sliceLeft(audio, 0.2, 0.3)) - 3
    );
  });
});

describe('Bowed', () => {
  const SOFT_BOW = { model: 'Bowed', edit1: 0, edit2: 1 };

  test('lacks harmonic 6 when bowed at a sixth of the string', () => {
    const spectrum = getNoteSpectrum(SOFT_BOW);
    const [fifthDb, sixthDb] = [5, 6].map((harmonic) =>
      getHarmonicLevelDb(spectrum, TEST_NOTE_HZ, harmonic)
    );

    expect(sixthDb).toBeLessThan(fifthDb - 20);
  });

  test('keeps the resonance of its body at one frequency on different notes', () => {
    const getBoostDb = (note, harmonic) =>
      getHarmonicLevelDb(
        getNoteSpectrum({ ...SOFT_BOW, edit1: 1 }, { note }),
        getNoteFrequencyHz(note),
        harmonic
      );

    // Harmonic 4 of note 65 is at the 1,400 Hz resonance; that of note 41 is below all four.
    expect(getBoostDb(65, 4)).toBeGreaterThan(getBoostDb(41, 4) + 6);
  });

  test.each([0, 0.5, 1])('sustains every note from 36 to 96 with Bow at %f', (edit1) => {
    const notes = Array.from({ length: 61 }, (_, index) => 36 + index);

    const fadingNotes = notes.filter((note) => {
      const audio = renderNote({ ...SOFT_BOW, edit1 }, { note, durationSeconds: 1 });
      return (
        getRmsDb(sliceLeft(audio, 0.8, 1)) <
        Math.max(-35, getRmsDb(sliceLeft(audio, 0.05, 0.25)) - 2)
      );
    });

    expect(fadingNotes).toEqual([]);
  });
});

describe('Noise', () => {
  function getNoiseSpectrum(edit1, edit2) {
    return getAverageSpectrum(renderNote({ model: 'Noise', edit1, edit2 }).left, SAMPLE_RATE);
  }

  test('is broadband without Focus', () => {
    expect(getSpectralFlatness(getNoiseSpectrum(0.5, 0))).toBeGreaterThan(0.5);
  });

  test('is a tone at full Focus', () => {
    expect(getSpectralFlatness(getNoiseSpectrum(0.5, 1))).toBeLessThan(0.01);
  });

  test('darkens as Color falls', () => {
    expect(getSpectralCentroidHz(getNoiseSpectrum(0, 0))).toBeLessThan(
      0.5 * getSpectralCentroidHz(getNoiseSpectrum(0.5, 0))
    );
  });
});
