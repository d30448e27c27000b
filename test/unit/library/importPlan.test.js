import { INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { planImport } from '../../../src/domain/importPlan.js';
import { describeImportOutcome, summarizeImport } from '../../../src/domain/libraryMessages.js';
import {
  BUILD_TIMESTAMP,
  buildId,
  buildPreset,
  buildPresets,
  getNames,
} from '../../support/presetBuilders.js';
import { createStorageWithPresets, createTestLibrary } from './createTestLibrary.js';

const LOCAL_PAD = buildPreset(1, 'My Pad', { patch: { cutoff: 100 } });
const INCOMING_PAD = buildPreset(2, 'my pad', { patch: { cutoff: 200 } });
const RENAMED_PAD = buildPreset(1, 'Stage Pad', { patch: { cutoff: 300 } });

/** Imports into a library that holds LOCAL_PAD, and returns the resulting user presets. */
async function importPresets(incomingPresets, replacingIndexes = []) {
  const { getState } = await createTestLibrary(createStorageWithPresets([LOCAL_PAD]));
  await getState().importPresets(incomingPresets, new Set(replacingIndexes));
  return getState().userPresets;
}

test('a new preset keeps its id and name', async () => {
  const presets = await importPresets([buildPreset(2, 'Tide')]);

  expect(presets).toMatchObject([LOCAL_PAD, { id: buildId(2), name: 'Tide' }]);
});

test('Keep both adds " 2" and takes a new id', async () => {
  const presets = await importPresets([INCOMING_PAD]);

  expect(presets).toMatchObject([LOCAL_PAD, { name: 'my pad 2', patch: INCOMING_PAD.patch }]);
  expect(presets[1].id).not.toBe(INCOMING_PAD.id);
});

test('Replace keeps the local id', async () => {
  const presets = await importPresets([INCOMING_PAD], [0]);

  expect(presets).toMatchObject([{ id: LOCAL_PAD.id, patch: INCOMING_PAD.patch }]);
});

test('a suffix never takes the name of another incoming preset', async () => {
  const presets = await importPresets([INCOMING_PAD, buildPreset(3, 'My Pad 2')]);

  expect(presets[1]).toMatchObject({ id: buildId(3), name: 'My Pad 2' });
  expect(presets[2].name).toBe('my pad 3');
});

test('a known id under another name is added beside the local preset by default', async () => {
  const presets = await importPresets([RENAMED_PAD]);

  expect(presets).toMatchObject([LOCAL_PAD, { name: 'Stage Pad', patch: RENAMED_PAD.patch }]);
});

test('a known id under another name can replace the local preset', async () => {
  const presets = await importPresets([RENAMED_PAD], [0]);

  expect(presets).toMatchObject([{ id: LOCAL_PAD.id, name: 'Stage Pad' }]);
});

test('two incoming presets never replace the same local preset', async () => {
  const presets = await importPresets([RENAMED_PAD, INCOMING_PAD, INCOMING_PAD], [0, 1, 2]);

  expect(getNames(presets)).toEqual(['my pad', 'my pad 2', 'Stage Pad']);
});

test('presets that share a name inside a pack are all kept', async () => {
  const presets = await importPresets([buildPreset(2, 'Tide'), buildPreset(3, 'TIDE')]);

  expect(getNames(presets)).toEqual(['My Pad', 'Tide', 'TIDE 2']);
});

test('presets that share an id inside a pack are all kept', async () => {
  const presets = await importPresets([buildPreset(2, 'Ebb'), buildPreset(2, 'Tide')]);

  expect(getNames(presets)).toEqual(['Ebb', 'My Pad', 'Tide']);
});

test('a factory name gets a suffix and cannot be replaced', async () => {
  const presets = await importPresets([buildPreset(2, 'Khlui')], [0]);

  expect(getNames(presets)).toEqual(['Khlui 2', 'My Pad']);
});

test('a factory id is exchanged for a new one', async () => {
  const presets = await importPresets([buildPreset(2, 'Tide', { id: INIT_PRESET.id })]);

  expect(presets[1].id).not.toBe(INIT_PRESET.id);
});

test('a preset with the maximum timestamp gets the current time, so that an edit can be newer', async () => {
  const lastPreset = buildPreset(2, 'Tide', { updatedAt: '9999-12-31T23:59:59.999Z' });

  const [, importedPreset] = await importPresets([lastPreset]);

  expect(importedPreset.updatedAt).toBe(BUILD_TIMESTAMP);
});

describe('the summary', () => {
  const incomingPresets = [buildPreset(3, 'Ebb'), buildPreset(4, 'Tide'), INCOMING_PAD];

  test('counts presets and name conflicts', () => {
    const plan = planImport(incomingPresets, [LOCAL_PAD], new Set());

    expect(summarizeImport(plan)).toBe('3 presets, 1 name conflict');
  });

  test.each([
    [[], '“my pad” will be added as “my pad 2”.'],
    [[2], 'Your “My Pad” will be replaced.'],
  ])('states the outcome when the replacing indexes are %p', (indexes, expectedText) => {
    const plan = planImport(incomingPresets, [LOCAL_PAD], new Set(indexes));

    expect(describeImportOutcome(plan)).toBe(expectedText);
  });

  test('says how many sounds to delete when the library has no room', () => {
    const plan = planImport(buildPresets(3, 2000), buildPresets(999), new Set());

    expect(describeImportOutcome(plan)).toBe(
      'Siang holds 1,000 saved sounds. Delete 2 sounds to make room for this file.'
    );
  });
});
