import {
  createNoteEvents,
  createOfflineRenderer,
} from '../../../scripts/offline/offlineRenderer.js';
import { CLICK_STEP_RATIO, getStepRatio } from '../../support/clickAnalysis.js';
import {
  createMidiEvent,
  createParameterEvent,
  getLeftSpectrum,
  getPitchAt,
  renderEvents,
  SINE_PARAMETERS,
  sliceLeft,
} from '../../support/noteRendering.js';
import {
  getLargestDifference,
  getNoteFrequencyHz,
  getPeak,
  getRms,
} from '../../support/signalAnalysis.js';
import { getLevelDb } from '../../support/spectrumAnalysis.js';

const PEDAL_DOWN = createMidiEvent(0, [0xb0, 64, 127]);
const TRIANGLE = { edit1: 0 };
const SOUNDING_LEVEL_DB = -35;

function createRange(first, count) {
  return Array.from({ length: count }, (_, index) => first + index);
}

function pressNote(note, startSeconds, durationSeconds) {
  return createNoteEvents(note, { startSeconds, durationSeconds });
}

/** Returns those of `notes` whose fundamental sounds from `startSeconds` to the end. */
function findSoundingNotes(audio, notes, startSeconds) {
  const spectrum = getLeftSpectrum(audio, startSeconds);
  return notes.filter((note) => getLevelDb(spectrum, getNoteFrequencyHz(note)) > SOUNDING_LEVEL_DB);
}

describe('polyphony', () => {
  test('acceptance check 4: a 17th key stops the oldest voice and sounds', () => {
    const notes = createRange(72, 17);
    const events = notes.flatMap((note, index) => pressNote(note, index * 0.01));

    const audio = renderEvents({ ...TRIANGLE, output: -12 }, events);

    expect(findSoundingNotes(audio, notes, 0.2)).toEqual(notes.slice(1));
  });

  test('steals a released voice before an older held one', () => {
    const events = [...pressNote(60, 0), ...pressNote(64, 0.01, 0.05), ...pressNote(67, 0.1)];

    const audio = renderEvents({ ...TRIANGLE, voices: 2, 'ampEnv.release': 20000 }, events);

    expect(findSoundingNotes(audio, [60, 64, 67], 0.2)).toEqual([60, 67]);
  });

  test('steals a voice that only the pedal holds before an older held one', () => {
    const events = [
      PEDAL_DOWN,
      ...pressNote(60, 0),
      ...pressNote(64, 0.01, 0.05),
      ...pressNote(67, 0.1),
    ];

    const audio = renderEvents({ ...TRIANGLE, voices: 2 }, events);

    expect(findSoundingNotes(audio, [60, 64, 67], 0.2)).toEqual([60, 67]);
  });

  test('starts each of 40 notes tapped under the pedal, with at most 16 active', () => {
    const { engine, render } = createOfflineRenderer({ parameters: { ...TRIANGLE, output: -12 } });
    render(0.01, [PEDAL_DOWN]);
    const notes = createRange(40, 40);

    const taps = notes.map((note) => {
      const audio = render(note < 60 ? 0.8 : 0.3, pressNote(note, 0, 0.01));
      return { audio, note, voiceCount: engine.getMeter().voiceCount };
    });

    expect(taps.flatMap(({ audio, note }) => findSoundingNotes(audio, [note], 0.01))).toEqual(
      notes
    );
    expect(Math.max(...taps.map(({ voiceCount }) => voiceCount))).toBe(16);
  });

  test('stays finite and keeps the last 16 notes when 100 start on one frame', () => {
    const notes = createRange(0, 100);
    const events = notes.flatMap((note) => pressNote(note, 0));

    const audio = renderEvents({ ...TRIANGLE, output: -12 }, events);

    expect(findSoundingNotes(audio, notes.slice(80), 0.1)).toEqual(notes.slice(84));
  });

  test('keeps the newest notes when the voice count falls', () => {
    const events = [60, 64, 67].flatMap((note, index) => pressNote(note, index * 0.01));

    const audio = renderEvents(TRIANGLE, [...events, createParameterEvent(0.1, 'voices', 2)]);

    expect(findSoundingNotes(audio, [60, 64, 67], 0.2)).toEqual([64, 67]);
  });

  test('does not pile up a sustained note that is repeated under the pedal', () => {
    const taps = createRange(0, 5).flatMap((index) => pressNote(60, index * 0.05, 0.02));

    const { engine } = renderEvents({}, [PEDAL_DOWN, ...taps]);

    expect(engine.getMeter().voiceCount).toBe(1);
  });

  test('lets a struck note ring on when it is struck again under the pedal', () => {
    const events = [PEDAL_DOWN, ...pressNote(60, 0, 0.02), ...pressNote(60, 0.1, 0.02)];

    const { engine } = renderEvents({ model: 'Modal' }, events);

    expect(engine.getMeter().voiceCount).toBe(2);
  });

  test('continues a roll under the pedal with one voice when the model changes', () => {
    const roll = [0, 0.1, 0.2].flatMap((startSeconds) => pressNote(60, startSeconds, 0.02));
    const events = [PEDAL_DOWN, ...roll, createParameterEvent(0.3, 'model', 'Analog')];

    const { engine } = renderEvents({ model: 'Modal' }, events);

    expect(engine.getMeter().voiceCount).toBe(1);
  });
});

describe('a stolen voice', () => {
  const STEAL_SECONDS = 0.2;
  const parameters = { ...SINE_PARAMETERS, voices: 2 };
  const laterNotes = [...pressNote(52, 0.01), ...pressNote(55, STEAL_SECONDS)];

  test('is silent 5 ms after the new note', () => {
    const withStolenNote = renderEvents(parameters, [...pressNote(48, 0), ...laterNotes]);
    const withoutIt = renderEvents(parameters, laterNotes);

    const [actual, expected] = [withStolenNote, withoutIt].map((audio) =>
      sliceLeft(audio, STEAL_SECONDS + 0.005 + audio.latencyFrameCount / audio.sampleRate)
    );
    expect(getLargestDifference(actual, expected)).toBeLessThan(1e-5);
  });

  test.each([0, 0.002, 0.004, 0.006])('fades without a click when stolen %f s later', (delay) => {
    const events = [
      ...pressNote(48, 0),
      ...pressNote(52, 0.01),
      ...pressNote(55, STEAL_SECONDS + delay),
    ];

    const audio = renderEvents(parameters, events);

    expect(getStepRatio(audio, STEAL_SECONDS + delay)).toBeLessThan(CLICK_STEP_RATIO);
  });
});

describe('one voice', () => {
  const MONO = { ...TRIANGLE, voices: 1 };

  test('plays the last key that was pressed', () => {
    const audio = renderEvents(MONO, [...pressNote(72, 0), ...pressNote(64, 0.1)]);

    expect(getPitchAt(audio, 0.2)).toBeCloseTo(64, 1);
  });

  test('returns to the latest key that is still down', () => {
    const audio = renderEvents(MONO, [
      ...pressNote(72, 0),
      ...pressNote(64, 0.1),
      ...pressNote(67, 0.2, 0.1),
    ]);

    expect(getPitchAt(audio, 0.4)).toBeCloseTo(64, 1);
  });

  test('stays on the last of two notes tapped under the pedal', () => {
    const audio = renderEvents(MONO, [
      PEDAL_DOWN,
      ...pressNote(60, 0, 0.05),
      ...pressNote(64, 0.1, 0.05),
    ]);

    expect(getPitchAt(audio, 0.5)).toBeCloseTo(64, 1);
  });

  describe('with an envelope that decays to a quarter', () => {
    const parameters = { ...MONO, 'ampEnv.decay': 100, 'ampEnv.sustain': 0.25 };
    const getLevelRatio = (audio) =>
      getPeak(sliceLeft(audio, 0.3, 0.32)) / getPeak(sliceLeft(audio, 0.2, 0.22));

    test('does not retrigger on a legato note', () => {
      const audio = renderEvents(parameters, [...pressNote(72, 0), ...pressNote(74, 0.3)]);

      expect(getLevelRatio(audio)).toBeCloseTo(1, 1);
    });

    test('retriggers on a detached note', () => {
      const audio = renderEvents(parameters, [...pressNote(72, 0, 0.29), ...pressNote(74, 0.3)]);

      expect(getLevelRatio(audio)).toBeGreaterThan(3);
    });
  });

  test('retriggers a legato note once the envelope has decayed to silence', () => {
    const parameters = { ...MONO, 'ampEnv.decay': 100, 'ampEnv.sustain': 0 };

    const audio = renderEvents(parameters, [...pressNote(72, 0), ...pressNote(74, 0.3)]);

    expect(getRms(sliceLeft(audio, 0.3, 0.32))).toBeGreaterThan(0.03);
  });

  test('ends when the last key is released', () => {
    const { engine } = renderEvents(MONO, [...pressNote(72, 0, 0.3), ...pressNote(64, 0.1, 0.1)]);

    expect(engine.getMeter().voiceCount).toBe(0);
  });
});
