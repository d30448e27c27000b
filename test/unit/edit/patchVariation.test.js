import * as fc from 'fast-check';
import { PATCH_PARAMETERS } from '../../../src/constants/parameters.js';
import { toNormalizedValue } from '../../../src/domain/parameterValue.js';
import { createPatch, getPatchValue, INIT_PATCH } from '../../../src/domain/patch.js';
import { createPatchVariation, MAX_VARIATION } from '../../../src/domain/patchVariation.js';
import { PATCH_SCHEMA } from '../../../src/domain/presetSchema.js';
import { patchArbitrary } from '../../support/presetArbitraries.js';
import { createSeededRandom } from '../../support/seededRandom.js';

const SEED = 20270110;

/** Calls `check(patch, variation)` for a seeded sample of patches. */
function checkVariations(check) {
  const getRandom = createSeededRandom(SEED).getFraction;
  fc.assert(
    fc.property(patchArbitrary, (patch) => check(patch, createPatchVariation(patch, getRandom))),
    { seed: SEED, numRuns: 60 }
  );
}

function getChangedParameters(patch, variation) {
  return PATCH_PARAMETERS.filter(
    ({ path }) => getPatchValue(patch, path) !== getPatchValue(variation, path)
  );
}

test('a variation is a valid patch that differs from the original', () => {
  checkVariations((patch, variation) => {
    expect(PATCH_SCHEMA.parse(variation)).toEqual(variation);
    expect(variation).not.toEqual(patch);
  });
});

test('a variation moves every knob by at most a small part of its travel', () => {
  checkVariations((patch, variation) => {
    for (const parameter of getChangedParameters(patch, variation)) {
      const [before, after] = [patch, variation].map((values) =>
        toNormalizedValue(parameter, getPatchValue(values, parameter.path))
      );
      expect(Math.abs(after - before)).toBeLessThan(MAX_VARIATION + 0.001);
    }
  });
});

test('a variation changes no level, pitch or stepped value', () => {
  const fixedPathPattern = /^(output|subLevel|pitchEnv|lfoDepth|ampEnv\.sustain)|\.mix$|Db$/;
  checkVariations((patch, variation) => {
    const forbiddenChanges = getChangedParameters(patch, variation).filter(
      ({ path, kind }) => kind !== 'number' || fixedPathPattern.test(path)
    );
    expect(forbiddenChanges).toEqual([]);
  });
});

test.each([
  ['Chord', 'edit1'],
  ['Dual', 'edit1'],
  ['VPM', 'edit2'],
  ['Ring/Cross', 'edit1'],
])('a variation of %s keeps the pitches that %s selects', (model, path) => {
  const patch = createPatch({ model, [path]: 0.5 });

  expect(createPatchVariation(patch, () => 0.9)[path]).toBe(0.5);
});

test('a variation leaves glide, drive and an instant attack at zero', () => {
  const variation = createPatchVariation(createPatch({ ampEnv: { attack: 0 } }), () => 0.9);

  expect(variation).toMatchObject({ glide: 0, drive: 0, ampEnv: { attack: 0 } });
});

test('a variation moves a high pass cutoff, which also sets the level, less than a low pass one', () => {
  const getVariedCutoff = (filterType) =>
    createPatchVariation(createPatch({ filterType, cutoff: 1000 }), () => 0.9).cutoff;

  expect(getVariedCutoff('HP')).toBeGreaterThan(1000);
  expect(getVariedCutoff('HP')).toBeLessThan(getVariedCutoff('LP'));
});

test('a variation keeps the time of an echo', () => {
  const patch = createPatch({ fx: [{ type: 'Delay', params: { delayTimeMs: 300 } }] });

  expect(createPatchVariation(patch, () => 0.9).fx[0].params.delayTimeMs).toBe(300);
});

test('repeated variations neither close the filter nor make it ring', () => {
  const getRandom = createSeededRandom(SEED).getFraction;
  let patch = { ...INIT_PATCH, resonance: 0.5 };

  for (let variationCount = 0; variationCount < 500; variationCount += 1) {
    patch = createPatchVariation(patch, getRandom);
    expect(patch.cutoff).toBeGreaterThan(150);
    expect(patch.resonance).toBeLessThanOrEqual(0.6);
  }
});
