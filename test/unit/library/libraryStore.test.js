import { createPatch, INIT_PATCH } from '../../../src/domain/patch.js';
import { buildId, buildPreset, buildPresets, getNames } from '../../support/presetBuilders.js';
import {
  createStorageWithPresets,
  createTestLibrary,
  getPresetsAfterRelaunch,
} from './createTestLibrary.js';

const PAD = buildPreset(1, 'My Pad');
const LEAD = buildPreset(2, 'My Lead');
const DARK_PATCH = createPatch({ cutoff: 300 });
const LATER_TIMESTAMP = '2028-01-01T00:00:00.000Z';

function createLibraryWith(presets, serviceOverrides) {
  return createTestLibrary(createStorageWithPresets(presets), serviceOverrides);
}

describe('changes', () => {
  test('a saved preset is in storage when the save resolves', async () => {
    const { getState, storage } = await createTestLibrary();

    await getState().savePreset(' My Pad ', DARK_PATCH);

    expect(await getPresetsAfterRelaunch(storage)).toMatchObject([
      { name: 'My Pad', group: 'User', isFactory: false, patch: DARK_PATCH },
    ]);
  });

  test('saving under an existing name in another case overwrites that preset', async () => {
    const { getState } = await createLibraryWith([PAD]);

    await getState().savePreset('my pad', DARK_PATCH);

    expect(getState().userPresets).toMatchObject([{ id: PAD.id, patch: DARK_PATCH }]);
  });

  test.each(['', 'Khlui', 'x'.repeat(41)])('saving as "%s" is refused', async (name) => {
    const { getState } = await createTestLibrary();

    expect(await getState().savePreset(name, INIT_PATCH)).toEqual({ refusal: 'invalidName' });
    expect(getState().userPresets).toEqual([]);
  });

  test('presets are sorted by name, with numbers in numeric order', async () => {
    const names = ['pad 10', 'Écho', 'Pad 2', 'bell'];
    const { getState } = await createLibraryWith(names.map((name, id) => buildPreset(id, name)));

    expect(getNames(getState().userPresets)).toEqual(['bell', 'Écho', 'Pad 2', 'pad 10']);
  });

  test('a rename to the name of another preset is refused', async () => {
    const { getState } = await createLibraryWith([PAD, LEAD]);

    expect(await getState().renamePreset(PAD.id, 'my lead')).toEqual({ refusal: 'nameInUse' });
  });

  test('a rename can change only the case', async () => {
    const { getState } = await createLibraryWith([PAD]);

    await getState().renamePreset(PAD.id, 'MY PAD');

    expect(getNames(getState().userPresets)).toEqual(['MY PAD']);
  });

  test('a duplicate has the same patch under the next free name', async () => {
    const { getState } = await createLibraryWith([PAD]);

    await getState().duplicatePreset(PAD.id);

    expect(getState().userPresets).toMatchObject([PAD, { name: 'My Pad 2', patch: PAD.patch }]);
  });

  test('a deletion stores a tombstone', async () => {
    const { getState, storage } = await createLibraryWith([PAD]);

    await getState().deletePreset(PAD.id);

    const relaunchedState = (await createTestLibrary(storage)).getState();
    expect(relaunchedState).toMatchObject({ userPresets: [], tombstones: [{ id: PAD.id }] });
  });

  test('a restored preset takes a suffix if its name has been reused', async () => {
    const { getState } = await createLibraryWith([PAD]);
    await getState().deletePreset(PAD.id);
    await getState().savePreset('My Pad', DARK_PATCH);

    await getState().restorePreset(PAD);

    expect(getState().userPresets).toMatchObject([
      { name: 'My Pad', patch: DARK_PATCH },
      { name: 'My Pad 2', id: PAD.id },
    ]);
  });
});

describe('with a clock that is behind', () => {
  const createLibrary = () => createLibraryWith([PAD], { getCurrentTimeMs: () => 0 });

  test.each([
    ['an overwrite', (state) => state.savePreset('My Pad', DARK_PATCH)],
    ['a rename', (state) => state.renamePreset(PAD.id, 'Tide')],
    ['a replacing import', (state) => state.importPresets([PAD], new Set([0]))],
  ])('%s is newer than the previous version', async (_, change) => {
    const { getState } = await createLibrary();

    await change(getState());

    expect(getState().userPresets[0].updatedAt > PAD.updatedAt).toBe(true);
  });

  test.each([
    ['an import', (state) => state.importPresets([PAD])],
    ['an undone deletion', (state) => state.restorePreset(PAD)],
  ])('%s is newer than the tombstone that it removes', async (_, change) => {
    const { getState } = await createLibrary();
    await getState().deletePreset(PAD.id);
    const [{ deletedAt }] = getState().tombstones;

    await change(getState());

    expect(getState().userPresets[0].updatedAt > deletedAt).toBe(true);
    expect(getState().tombstones).toEqual([]);
  });
});

describe('with 1,000 presets', () => {
  const presets = buildPresets(1000);

  test.each([
    ['a save', (state) => state.savePreset('One more', INIT_PATCH)],
    ['a duplicate', (state) => state.duplicatePreset(buildId(1))],
    ['an import', (state) => state.importPresets([presets[0], ...buildPresets(1, 2000)])],
  ])('%s that adds a preset is refused and changes nothing', async (_, change) => {
    const { getState } = await createLibraryWith(presets);
    const stateBefore = getState();

    expect(await change(getState())).toEqual({ refusal: 'libraryFull' });
    expect(getState()).toBe(stateBefore);
  });

  test('an overwrite still works', async () => {
    const { getState } = await createLibraryWith(presets);

    expect(await getState().savePreset('Sound 1', DARK_PATCH)).toMatchObject({ isStored: true });
  });

  test('a deletion can be undone after another sound has taken its room', async () => {
    const { getState } = await createLibraryWith(presets);
    await getState().deletePreset(presets[0].id);
    await getState().applySyncChanges({ presets: buildPresets(1, 2000) });

    await getState().restorePreset(presets[0]);

    expect(getNames(getState().userPresets)).toContain(presets[0].name);
  });
});

describe('applySyncChanges', () => {
  test('keeps a save made while the run was reading', async () => {
    const { getState } = await createLibraryWith([PAD]);
    await getState().savePreset('My Pad', DARK_PATCH);

    await getState().applySyncChanges({ presets: [PAD] });

    expect(getState().userPresets[0].patch).toEqual(DARK_PATCH);
  });

  test('renames the later-created of two presets with one name, and keeps updatedAt', async () => {
    const laterPad = buildPreset(3, 'my pad', { createdAt: LATER_TIMESTAMP });
    const { getState } = await createLibraryWith([laterPad]);

    await getState().applySyncChanges({ presets: [PAD] });

    expect(getState().userPresets).toEqual([PAD, { ...laterPad, name: 'my pad 2' }]);
  });

  test('adds a suffix to a factory name', async () => {
    const { getState } = await createTestLibrary();

    await getState().applySyncChanges({ presets: [buildPreset(3, 'Khlui')] });

    expect(getNames(getState().userPresets)).toEqual(['Khlui 2']);
  });

  test('writes nothing when nothing changed', async () => {
    const { getState, storage } = await createLibraryWith([PAD]);
    const setItem = jest.spyOn(storage, 'setItem');

    await getState().applySyncChanges({ presets: [{ ...PAD }] });

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('with a repository that another editor also writes to', () => {
  function createSharedRepository() {
    const presetsById = new Map();
    const listeners = new Set();
    return {
      loadLibrary: async () => ({
        library: { presets: [...presetsById.values()], tombstones: [] },
        isComplete: true,
        invalidCount: 0,
      }),
      async storeLibrary(_, changes) {
        changes.presets.forEach((preset) => presetsById.set(preset.id, preset));
        listeners.forEach((listener) => listener());
        return true;
      },
      subscribe: (listener) => listeners.add(listener),
    };
  }

  test('two simultaneous saves reach both editors', async () => {
    const presetRepository = createSharedRepository();
    const first = await createTestLibrary(undefined, { presetRepository });
    const second = await createTestLibrary(undefined, { presetRepository });

    await Promise.all([
      first.getState().savePreset('Ebb', INIT_PATCH),
      second.getState().savePreset('Tide', DARK_PATCH),
    ]);
    await Promise.all([first.getState().flush(), second.getState().flush()]);

    expect(getNames(first.getState().userPresets)).toEqual(['Ebb', 'Tide']);
    expect(getNames(second.getState().userPresets)).toEqual(['Ebb', 'Tide']);
  });
});
