import { createNoteEvents } from '../../../scripts/offline/offlineRenderer.js';
import {
  createParameterEvent,
  renderEvents,
  renderNote,
  sliceLeft,
} from '../../support/noteRendering.js';
import { getPeak, getRms } from '../../support/signalAnalysis.js';

const ENVELOPE = {
  'ampEnv.attack': 200,
  'ampEnv.decay': 400,
  'ampEnv.sustain': 0.5,
  'ampEnv.release': 400,
};

/** Returns a function of time that reads the amp envelope, relative to a note at full level. */
function traceEnvelope(parameters, options) {
  const noteOptions = { note: 96, durationSeconds: 1.5, ...options };
  const audio = renderNote({ edit1: 0, ...parameters }, noteOptions);
  const fullAudio = renderNote(
    { edit1: 0, 'ampEnv.attack': 0 },
    { ...noteOptions, events: [], heldSeconds: undefined }
  );
  return (timeSeconds) => {
    const span = [timeSeconds - 0.001, timeSeconds + 0.001];
    return getRms(sliceLeft(audio, ...span)) / getRms(sliceLeft(fullAudio, ...span));
  };
}

describe('the amp envelope', () => {
  test.each([
    ['two thirds halfway through the attack', 0.1, 2 / 3],
    ['its peak at the end of the attack', 0.2, 1],
    ['0.54 halfway through the decay', 0.4, 0.54],
    ['the sustain level at the end of the decay', 0.6, 0.5],
    ['0.04 halfway through the release', 1, 0.04],
  ])('reaches %s', (_, timeSeconds, expectedLevel) => {
    const getLevel = traceEnvelope(ENVELOPE, { heldSeconds: 0.8 });

    expect(getLevel(timeSeconds)).toBeCloseTo(expectedLevel, 2);
  });

  test('is silent at the end of the release', () => {
    const audio = renderNote(ENVELOPE, { heldSeconds: 0.8, durationSeconds: 1.3 });

    expect(getPeak(sliceLeft(audio, 1.202))).toBe(0);
  });

  test('releases from its current level during the attack', () => {
    const getLevel = traceEnvelope(ENVELOPE, { heldSeconds: 0.1 });

    expect(getLevel(0.102)).toBeCloseTo(2 / 3, 1);
  });

  test('starts at its peak without an attack', () => {
    const getLevel = traceEnvelope({ ...ENVELOPE, 'ampEnv.attack': 0 });

    expect(getLevel(0.001)).toBeCloseTo(1, 1);
  });

  test('follows the sustain knob under a held note', () => {
    const events = [createParameterEvent(0.8, 'ampEnv.sustain', 0.9)];

    const getLevel = traceEnvelope(ENVELOPE, { events });

    expect(getLevel(1)).toBeCloseTo(0.9, 2);
  });

  test.each([0, 3])('plays and ends a note of no length, with an attack of %i ms', (attackMs) => {
    const { left, engine } = renderNote({ 'ampEnv.attack': attackMs }, { heldSeconds: 0 });

    expect(getPeak(left)).toBeGreaterThan(0.1);
    expect(engine.getMeter().voiceCount).toBe(0);
  });
});

describe('level', () => {
  test('follows velocity to the power of 1.5', () => {
    const [soft, loud] = [32, 127].map((velocity) => getRms(renderNote({}, { velocity }).left));

    expect(soft / loud).toBeCloseTo((32 / 127) ** 1.5, 3);
  });

  test.each([[[48, 52, 55, 60]], [[36, 48, 60, 72]], [[72, 76, 79, 83]]])(
    'Init does not clip on the chord %j at velocity 100',
    (notes) => {
      const events = notes.flatMap((note) => createNoteEvents(note));

      const { left } = renderEvents({}, events, { durationSeconds: 3 });

      expect(getPeak(left)).toBeLessThan(0.9);
    }
  );
});
