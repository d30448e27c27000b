import { createNoteEvents } from '../../../scripts/offline/offlineRenderer.js';
import { INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { CLICK_STEP_RATIO, getStepRatio } from '../../support/clickAnalysis.js';
import {
  createEvent,
  createParameterEvent,
  renderNote,
  SINE_PARAMETERS,
  sliceLeft,
} from '../../support/noteRendering.js';
import { getLargestDifference, getPeak } from '../../support/signalAnalysis.js';

// A quarter of a cycle of the test note apart, so that one change falls far from a zero crossing.
const CHANGE_TIMES_SECONDS = [0.2, 0.2013];

function getWorstStepRatio(parameters, createChange) {
  const ratios = CHANGE_TIMES_SECONDS.map((timeSeconds) => {
    const options = { note: 48, durationSeconds: 0.4, events: [createChange(timeSeconds)] };
    return getStepRatio(renderNote({ ...SINE_PARAMETERS, ...parameters }, options), timeSeconds);
  });
  return Math.max(...ratios);
}

describe('under a held note', () => {
  const SLOW_TREMOLO = { lfoTarget: 'Amp', lfoDepth: 1, lfoRateHz: 3 };

  test.each([
    ['subLevel', 1, {}],
    ['subLevel', 0, { subLevel: 1 }],
    ['width', 1, {}],
    ['width', 1, { model: 'Dual' }],
    ['width', 0, { model: 'Dual', width: 1 }],
    ['drive', 1, {}],
    ['drive', 0, { drive: 1 }],
    ['cutoff', 20000, { cutoff: 60 }],
    ['cutoff', 20, { cutoff: 20000 }],
    ['resonance', 0, { resonance: 1 }],
    ['filterEnvAmt', -1, {}],
    ['filterVelAmt', 1, {}],
    ['filterType', 'HP', {}],
    ['filterType', 'BP', {}],
    ['filterType', 'LP', { filterType: 'Notch', cutoff: 180 }],
    ['filterMorph', 1, { filterType: 'Morph', filterMorph: 0 }],
    ['ampEnv.sustain', 0, { 'ampEnv.decay': 10 }],
    ['ampEnv.attack', 0, { 'ampEnv.attack': 5000 }],
    ['ampEnv.decay', 0, { 'ampEnv.decay': 20000, 'ampEnv.sustain': 0 }],
    ['lfoDepth', 0, SLOW_TREMOLO],
    ['lfoShape', 'Square', SLOW_TREMOLO],
    ['lfoTarget', 'Cutoff', SLOW_TREMOLO],
    ['lfoSync', true, SLOW_TREMOLO],
  ])('setting %s to %s makes no click, from %j', (path, value, parameters) => {
    const createChange = (timeSeconds) => createParameterEvent(timeSeconds, path, value);

    expect(getWorstStepRatio(parameters, createChange)).toBeLessThan(CLICK_STEP_RATIO);
  });

  test('a release of 0 ms makes no click', () => {
    const createChange = (timeSeconds) => createEvent(timeSeconds, (engine) => engine.noteOff(48));

    expect(getWorstStepRatio({ 'ampEnv.release': 0 }, createChange)).toBeLessThan(CLICK_STEP_RATIO);
  });

  test('loading a patch makes no click', () => {
    const patch = { ...INIT_PRESET.patch, edit1: 0, filterType: 'BP', cutoff: 90, subLevel: 1 };
    const createChange = (time) => createEvent(time, (engine) => engine.loadPatch(patch));

    expect(getWorstStepRatio({}, createChange)).toBeLessThan(CLICK_STEP_RATIO);
  });

  test('a model change on every block ends on the last model, with the note still sounding', () => {
    const models = ['Dual', 'Metal', 'Dual', 'Chord', 'Sync', 'Analog'];
    const events = models.map((model, index) =>
      createParameterEvent(0.1 + index * 0.001, 'model', model)
    );

    const audio = renderNote({ edit1: 0 }, { events });

    const expectedPeak = getPeak(sliceLeft(renderNote({ edit1: 0 }), 0.3));
    expect(getPeak(sliceLeft(audio, 0.3))).toBeCloseTo(expectedPeak, 3);
  });
});

test('the first note after silence starts with the new values, not on its way to them', () => {
  const events = [
    ...createNoteEvents(60, { durationSeconds: 0.01 }),
    createParameterEvent(0.3, 'cutoff', 300),
    ...createNoteEvents(48, { startSeconds: 0.3 }),
  ];
  const options = { note: 48, heldSeconds: 0.01, events };

  const audio = renderNote({}, options);

  const expected = renderNote({ cutoff: 300 }, options);
  expect(getLargestDifference(sliceLeft(audio, 0.3), sliceLeft(expected, 0.3))).toBeLessThan(1e-6);
});
