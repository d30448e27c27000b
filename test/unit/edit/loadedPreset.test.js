import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { FIRST_LAUNCH_PRESET } from '../../../src/domain/currentPatch.js';
import { INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { launchStores, launchWithInit, saveEdit } from './createTestPatchStore.js';

const LATER_TIMESTAMP = '2999-01-01T00:00:00.000Z';

async function launchWithUserPreset() {
  const context = await launchWithInit();
  context.getState().setParameter('cutoff', 800);
  const preset = await saveEdit(context.stores, 'My Pad');
  return { ...context, preset, library: context.stores.library.getState() };
}

function syncCutoff({ library, preset }, cutoff) {
  const syncedPreset = {
    ...preset,
    updatedAt: LATER_TIMESTAMP,
    patch: { ...preset.patch, cutoff },
  };
  return library.applySyncChanges({ presets: [syncedPreset] });
}

async function relaunchStores({ stores, services }) {
  await stores.patch.getState().flush();
  return launchStores({ storage: services.storage });
}

describe('the loaded preset', () => {
  test('follows a rename', async () => {
    const { getState, library, preset } = await launchWithUserPreset();

    await library.renamePreset(preset.id, 'Warm Pad');

    expect(getState()).toMatchObject({ preset: { name: 'Warm Pad' }, isModified: false });
  });

  test('has its new name when undo returns to it', async () => {
    const { getState, library, preset } = await launchWithUserPreset();
    getState().loadPreset(INIT_PRESET);
    await library.renamePreset(preset.id, 'Warm Pad');

    getState().undo();

    expect(getState().preset.name).toBe('Warm Pad');
  });

  test('keeps sounding as an unsaved patch while it is deleted', async () => {
    const { getState, library, preset } = await launchWithUserPreset();

    await library.deletePreset(preset.id);
    expect(getState()).toMatchObject({ patch: { cutoff: 800 }, isModified: true });

    await library.restorePreset(preset);
    expect(getState().isModified).toBe(false);
  });

  test('takes new values from sync when it has no edit', async () => {
    const context = await launchWithUserPreset();

    await syncCutoff(context, 300);

    expect(context.getState()).toMatchObject({ patch: { cutoff: 300 }, isModified: false });
    expect(context.engine.loadPatch).toHaveBeenLastCalledWith(context.getState().patch);
  });

  test('keeps its edit when sync changes it', async () => {
    const context = await launchWithUserPreset();
    context.getState().setParameter('drive', 0.5);

    await syncCutoff(context, 300);

    expect(context.getState()).toMatchObject({
      patch: { cutoff: 800, drive: 0.5 },
      preset: { patch: { cutoff: 300 } },
      isModified: true,
    });
  });
});

describe('a launch', () => {
  test('loads the first-launch preset into the engine when nothing is stored', async () => {
    const { getState, engine } = await launchStores();

    expect(getState()).toMatchObject({ preset: FIRST_LAUNCH_PRESET, canUndo: false });
    expect(engine.loadPatch).toHaveBeenLastCalledWith(FIRST_LAUNCH_PRESET.patch);
  });

  test('restores the unsaved edit of a factory preset', async () => {
    const context = await launchWithInit();
    context.getState().setParameter('cutoff', 800);

    const { getState, engine } = await relaunchStores(context);

    expect(getState()).toMatchObject({ preset: INIT_PRESET, isModified: true });
    expect(engine.loadPatch).toHaveBeenLastCalledWith({ ...INIT_PRESET.patch, cutoff: 800 });
  });

  test('restores the edit that was hidden by Compare', async () => {
    const context = await launchWithInit();
    context.getState().setParameter('cutoff', 800);
    context.getState().toggleCompare();

    const { getState } = await relaunchStores(context);

    expect(getState()).toMatchObject({ patch: { cutoff: 800 }, isComparing: false });
  });

  test('restores a user preset', async () => {
    const context = await launchWithUserPreset();

    const { getState } = await relaunchStores(context);

    expect(getState()).toMatchObject({ preset: context.preset, isModified: false });
  });

  test('opens the newer library version of an unedited user preset', async () => {
    const context = await launchWithUserPreset();
    await context.getState().dispose();
    await syncCutoff(context, 300);

    const { getState } = await relaunchStores(context);

    expect(getState()).toMatchObject({ patch: { cutoff: 300 }, isModified: false });
  });

  test('restores a deleted preset as an unsaved patch', async () => {
    const context = await launchWithUserPreset();
    await context.library.deletePreset(context.preset.id);

    const { getState } = await relaunchStores(context);

    expect(getState()).toMatchObject({ preset: { name: 'My Pad' }, isModified: true });
  });

  test('ignores a stored patch that has a value out of range', async () => {
    const editedPatch = { ...INIT_PRESET.patch, output: 400 };
    const currentPatch = JSON.stringify({
      presetId: INIT_PRESET.id,
      userPreset: null,
      editedPatch,
    });

    const { getState } = await launchStores({ storage: createMemoryStorage({ currentPatch }) });

    expect(getState().patch).toEqual(FIRST_LAUNCH_PRESET.patch);
  });
});

describe('after a launch that could not read the unsaved edit', () => {
  async function launchWithFailedRead() {
    const context = await launchWithInit();
    context.getState().setParameter('cutoff', 800);
    context.services.storage.failReads('currentPatch');
    const nextContext = await relaunchStores(context);
    context.services.storage.restore();
    return nextContext;
  }

  test('a return to the foreground restores it', async () => {
    const { getState } = await launchWithFailedRead();

    await getState().handleForeground();

    expect(getState().patch.cutoff).toBe(800);
  });

  test('it becomes the oldest undo step if the user has moved on', async () => {
    const { getState } = await launchWithFailedRead();
    getState().setParameter('drive', 0.5);

    await getState().handleForeground();
    getState().undo();
    getState().undo();

    expect(getState()).toMatchObject({ preset: INIT_PRESET, patch: { cutoff: 800 } });
  });
});

test('a run of changes is written to storage once', async () => {
  const { getState, services } = await launchWithInit();
  const setItem = jest.spyOn(services.storage, 'setItem');

  [9000, 4000, 800].forEach((cutoff) => getState().setParameter('cutoff', cutoff));
  await getState().flush();

  expect(setItem).toHaveBeenCalledTimes(1);
});
