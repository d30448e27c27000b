import { createNoteEvents } from '../../../scripts/offline/offlineRenderer.js';
import {
  createMidiEvent,
  getPitchAt,
  renderEvents,
  renderNote,
} from '../../support/noteRendering.js';

const TRIANGLE = { edit1: 0 };

describe('glide', () => {
  function renderGlide(parameters, toNote, firstNoteSeconds) {
    return renderEvents({ ...TRIANGLE, glide: 200, 'ampEnv.release': 5, ...parameters }, [
      ...createNoteEvents(72, { durationSeconds: firstNoteSeconds }),
      ...createNoteEvents(toNote, { startSeconds: 0.2 }),
    ]);
  }

  test.each([74, 96])('is halfway to note %i, in semitones, after half of its time', (toNote) => {
    const audio = renderGlide({ voices: 1 }, toNote);

    expect(getPitchAt(audio, 0.3)).toBeCloseTo((72 + toNote) / 2, 0);
  });

  test('arrives after its time', () => {
    const audio = renderGlide({ voices: 1 }, 96);

    expect(getPitchAt(audio, 0.41)).toBeCloseTo(96, 1);
  });

  test('does not join detached notes with one voice', () => {
    const audio = renderGlide({ voices: 1 }, 84, 0.1);

    expect(getPitchAt(audio, 0.22)).toBeCloseTo(84, 1);
  });

  test('starts from the previous note with several voices', () => {
    const audio = renderGlide({}, 84, 0.1);

    expect(getPitchAt(audio, 0.3)).toBeCloseTo(78, 0);
  });

  test.each([1, 16])(
    'starts from the tuned pitch of the previous note with %i voices',
    (voices) => {
      const tuning = { 'tuning.system': 'Custom', 'tuning.offsetsCents.0': -50 };

      const audio = renderGlide(
        { ...tuning, voices, glide: 2000 },
        73,
        voices > 1 ? 0.1 : undefined
      );

      expect(getPitchAt(audio, 0.3)).toBeCloseTo(71.575, 1);
    }
  );

  test('leaves the first note alone', () => {
    const audio = renderGlide({}, 84, 0.1);

    expect(getPitchAt(audio, 0.02)).toBeCloseTo(72, 1);
  });
});

describe('the pitch envelope', () => {
  test.each([-12, 24])('shifts the pitch by %i semitones at its peak', (pitchEnvAmt) => {
    const audio = renderNote({ ...TRIANGLE, pitchEnvAmt, 'pitchEnv.sustain': 1 }, { note: 72 });

    expect(getPitchAt(audio, 0.3)).toBeCloseTo(72 + pitchEnvAmt, 1);
  });

  test('returns to the note after its decay time', () => {
    const audio = renderNote({ ...TRIANGLE, pitchEnvAmt: 12, 'pitchEnv.decay': 200 }, { note: 72 });

    expect(getPitchAt(audio, 0.03)).toBeGreaterThan(77);
    expect(getPitchAt(audio, 0.21)).toBeCloseTo(72, 1);
  });
});

describe('controllers', () => {
  test('pitch bend moves a held note', () => {
    const audio = renderNote(TRIANGLE, { note: 72, events: [createMidiEvent(0.1, [0xe0, 0, 0])] });

    expect(getPitchAt(audio, 0.3)).toBeCloseTo(70, 1);
  });

  test('the mod wheel adds a vibrato of half a semitone at 5.5 Hz', () => {
    const audio = renderNote(TRIANGLE, { note: 72, events: [createMidiEvent(0, [0xb0, 1, 127])] });

    expect(getPitchAt(audio, 1.25 / 5.5)).toBeCloseTo(72.5, 1);
    expect(getPitchAt(audio, 1.75 / 5.5)).toBeCloseTo(71.5, 1);
  });

  test('a tuning offset moves its pitch class', () => {
    const tuning = { 'tuning.system': 'Custom', 'tuning.offsetsCents.2': 40 };

    const audio = renderNote({ ...TRIANGLE, ...tuning }, { note: 74 });

    expect(getPitchAt(audio, 0.3)).toBeCloseTo(74.4, 1);
  });
});
