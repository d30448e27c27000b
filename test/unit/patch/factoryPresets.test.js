import { EFFECT_TYPES } from '../../../src/constants/effects.js';
import { MODEL_NAMES } from '../../../src/constants/models.js';
import { PRESET_GROUPS } from '../../../src/constants/presets/index.js';
import { FACTORY_PRESETS, INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { PATCH_SCHEMA } from '../../../src/domain/presetSchema.js';
import releasedIds from '../../fixtures/factoryPresetIds.json';

function collectDistinctValues(getValues) {
  return new Set(FACTORY_PRESETS.flatMap(getValues));
}

test('has 98 presets in ten groups', () => {
  expect([FACTORY_PRESETS.length, PRESET_GROUPS.length]).toEqual([98, 10]);
});

test.each(['id', 'name', 'description'])('gives each preset its own %s', (field) => {
  expect(collectDistinctValues((preset) => preset[field]).size).toBe(98);
});

test('holds only patches that the preset file schema accepts unchanged', () => {
  const patches = FACTORY_PRESETS.map(({ patch }) => patch);

  expect(patches.map((patch) => PATCH_SCHEMA.parse(patch))).toEqual(patches);
});

test('uses every model', () => {
  expect(collectDistinctValues(({ patch }) => patch.model)).toEqual(new Set(MODEL_NAMES));
});

test('uses every effect', () => {
  expect(collectDistinctValues(({ patch }) => patch.fx.map(({ type }) => type))).toEqual(
    new Set(EFFECT_TYPES)
  );
});

test('names the nine Thai instruments in Thai script', () => {
  const thaiNames = FACTORY_PRESETS.filter(({ group }) => group === 'Thai').map(
    ({ thaiName }) => thaiName
  );

  expect(thaiNames).toEqual(Array(9).fill(expect.stringMatching(/^\p{Script=Thai}+$/u)));
});

test('keeps the id of every preset, since favourites store them', () => {
  const entries = [INIT_PRESET, ...FACTORY_PRESETS].map(({ name, id }) => [name, id]);

  expect(Object.fromEntries(entries)).toMatchObject(releasedIds);
});
