/** Covers a seeded sample of notes and sample rates. `npm run test:pitch` covers all of them. */
import * as fc from 'fast-check';

import { MODEL_NAMES } from '../../../src/constants/models.js';
import { getLeftSpectrum, renderNote } from '../../support/noteRendering.js';
import { getNoteFrequencyHz } from '../../support/signalAnalysis.js';
import { getLevelDb, getPitchErrorCents } from '../../support/spectrumAnalysis.js';

const MAX_ERROR_CENTS = 3;
const MIN_FUNDAMENTAL_DB = -70;
const SAMPLE_RATES = [44100, 48000, 96000];
const LOWEST_NOTE = 36;
const HIGHEST_NOTE = 96;
const UNPITCHED_MODELS = ['Ring/Cross', 'Metal'];

/** The EDIT values that give a model one steady fundamental, where 0.5 and 0.5 would not. */
const EDITS_BY_MODEL = {
  Dual: { edit1: 0, edit2: 0 },
  Noise: { edit2: 1 },
  Unison: { edit1: 0 },
  Chord: { edit2: 0 },
  Comb: { edit1: 0.35 },
  Perc: { edit1: 0, edit2: 0 },
};

const ALL_CASES = SAMPLE_RATES.flatMap((sampleRate) =>
  Array.from({ length: HIGHEST_NOTE - LOWEST_NOTE + 1 }, (_, index) => ({
    note: LOWEST_NOTE + index,
    sampleRate,
  }))
);

function selectCases(seed) {
  if (process.env.SIANG_FULL_SWEEP) {
    return ALL_CASES;
  }
  return [
    { note: LOWEST_NOTE, sampleRate: 96000 },
    { note: HIGHEST_NOTE, sampleRate: 44100 },
    ...fc.sample(fc.constantFrom(...ALL_CASES), { seed, numRuns: 4 }),
  ];
}

function findMistunedCases(model, cases) {
  const parameters = { model, edit1: 0.5, edit2: 0.5, ...EDITS_BY_MODEL[model] };
  return cases
    .map((options) => {
      const spectrum = getLeftSpectrum(renderNote(parameters, options), 0.05);
      const expectedHz = getNoteFrequencyHz(options.note);
      const errorCents = getPitchErrorCents(spectrum, expectedHz);
      return { ...options, errorCents, levelDb: getLevelDb(spectrum, expectedHz) };
    })
    .filter(
      ({ errorCents, levelDb }) =>
        Math.abs(errorCents) > MAX_ERROR_CENTS || levelDb < MIN_FUNDAMENTAL_DB
    );
}

describe.each(MODEL_NAMES.filter((name) => !UNPITCHED_MODELS.includes(name)))('%s', (model) => {
  test('plays note 69 at 440 Hz at every sample rate', () => {
    const cases = SAMPLE_RATES.map((sampleRate) => ({ note: 69, sampleRate }));

    expect(findMistunedCases(model, cases)).toEqual([]);
  });

  test('is within 3 cents from note 36 to note 96', () => {
    expect(findMistunedCases(model, selectCases(MODEL_NAMES.indexOf(model)))).toEqual([]);
  });
});
