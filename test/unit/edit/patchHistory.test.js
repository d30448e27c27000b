import { MAX_UNDO_STEP_COUNT } from '../../../src/domain/editHistory.js';
import { FACTORY_PRESETS, INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { createEffectSlot, INIT_PATCH } from '../../../src/domain/patch.js';
import { CONTROLLER_STEP_TIMEOUT_MS } from '../../../src/stores/patchStore.js';
import { launchWithInit, saveEdit } from './createTestPatchStore.js';

const [OTHER_PRESET] = FACTORY_PRESETS;

function performGesture(getState, path, values) {
  getState().beginGesture(path);
  values.forEach((value) => getState().setParameter(path, value));
  getState().endGesture(path);
}

function emitCutoff(engine, value) {
  engine.emitChanges({ parameterChanges: [{ path: 'cutoff', value }] });
}

describe('editing', () => {
  test('the engine receives a change before the state does', async () => {
    const { getState, engine } = await launchWithInit();
    engine.setParam.mockImplementation(() => getState().patch.cutoff);

    getState().setParameter('cutoff', 800);

    expect(engine.setParam).toHaveBeenLastCalledWith('cutoff', 800);
    expect(engine.setParam).toHaveLastReturnedWith(INIT_PATCH.cutoff);
  });

  test('the patch is modified until the value returns to the saved one', async () => {
    const { getState } = await launchWithInit();

    getState().setParameter('cutoff', 800);
    expect(getState().isModified).toBe(true);

    getState().resetParameter('cutoff');
    expect(getState().isModified).toBe(false);
  });

  test('selecting an effect gives it its default mix and parameters', async () => {
    const { getState } = await launchWithInit();
    getState().selectEffect(1, 'Delay');
    getState().setParameter('fx.1.Delay.feedbackGain', 0.9);
    getState().selectEffect(1, 'Repeat');

    getState().selectEffect(1, 'Delay');

    expect(getState().patch.fx[1]).toEqual(createEffectSlot('Delay'));
  });

  test('a change from the engine is mirrored and not sent back', async () => {
    const { getState, engine } = await launchWithInit();
    engine.setParam.mockClear();

    emitCutoff(engine, 800);

    expect(getState()).toMatchObject({ patch: { cutoff: 800 }, isModified: true });
    expect(engine.setParam).not.toHaveBeenCalled();
  });
});

describe('undo and redo', () => {
  test('one gesture is one step', async () => {
    const { getState } = await launchWithInit();
    performGesture(getState, 'cutoff', [9000, 4000]);
    performGesture(getState, 'cutoff', [2000, 800]);

    getState().undo();

    expect(getState().patch.cutoff).toBe(4000);
  });

  test('two overlapping gestures are one step', async () => {
    const { getState } = await launchWithInit();
    getState().beginGesture('cutoff');
    getState().setParameter('cutoff', 4000);
    performGesture(getState, 'resonance', [0.2, 0.4]);
    getState().setParameter('cutoff', 800);
    getState().endGesture('cutoff');

    getState().undo();

    expect(getState()).toMatchObject({ patch: INIT_PATCH, canUndo: false });
  });

  test('a gesture that returns to its starting value is no step', async () => {
    const { getState } = await launchWithInit();

    performGesture(getState, 'resonance', [0.3, 0]);

    expect(getState().canUndo).toBe(false);
  });

  test('redo restores what undo removed', async () => {
    const { getState } = await launchWithInit();
    getState().setParameter('cutoff', 800);
    getState().undo();

    getState().redo();

    expect(getState()).toMatchObject({ patch: { cutoff: 800 }, canUndo: true, canRedo: false });
  });

  test('a new change discards the redo steps', async () => {
    const { getState } = await launchWithInit();
    getState().setParameter('cutoff', 800);
    getState().undo();

    getState().setParameter('drive', 0.5);

    expect(getState().canRedo).toBe(false);
  });

  test('undoing a load restores the previous preset with its edit', async () => {
    const { getState } = await launchWithInit();
    getState().setParameter('cutoff', 800);
    getState().loadPreset(OTHER_PRESET);

    getState().undo();

    expect(getState()).toMatchObject({
      preset: INIT_PRESET,
      patch: { cutoff: 800 },
      isModified: true,
    });
  });

  test('loading the unedited preset again is no step', async () => {
    const { getState } = await launchWithInit();

    getState().loadPreset(INIT_PRESET);

    expect(getState().canUndo).toBe(false);
  });

  test('undo after a save keeps the saved preset loaded', async () => {
    const { getState, stores } = await launchWithInit();
    getState().setParameter('cutoff', 800);
    await saveEdit(stores, 'My Pad');

    getState().undo();

    expect(getState()).toMatchObject({
      preset: { name: 'My Pad' },
      patch: INIT_PATCH,
      isModified: true,
    });
  });

  test('controller changes are one step until they pause', async () => {
    let timeMs = 0;
    const { getState, engine } = await launchWithInit({ getCurrentTimeMs: () => timeMs });
    for (const cutoff of [9000, 6000, 4000]) {
      timeMs += CONTROLLER_STEP_TIMEOUT_MS;
      emitCutoff(engine, cutoff);
    }
    timeMs += CONTROLLER_STEP_TIMEOUT_MS + 1;
    emitCutoff(engine, 800);

    getState().undo();
    expect(getState().patch.cutoff).toBe(4000);

    getState().undo();
    expect(getState().patch).toEqual(INIT_PATCH);
  });

  test('a variation is one step', async () => {
    const { getState } = await launchWithInit();
    getState().randomizePatch(() => 0.9);
    expect(getState().isModified).toBe(true);

    getState().undo();

    expect(getState().patch).toEqual(INIT_PATCH);
  });

  test('the history drops its oldest step at the limit', async () => {
    const { getState } = await launchWithInit();
    for (let stepNumber = 1; stepNumber <= MAX_UNDO_STEP_COUNT + 1; stepNumber += 1) {
      getState().setParameter('glide', stepNumber);
    }

    while (getState().canUndo) {
      getState().undo();
    }

    expect(getState().patch.glide).toBe(1);
  });

  test('an unsaved edit outlasts more preset loads than the history holds', async () => {
    const { getState, stores } = await launchWithInit();
    getState().setParameter('cutoff', 800);
    for (let loadCount = 0; loadCount <= MAX_UNDO_STEP_COUNT; loadCount += 1) {
      stores.presetActions.getState().loadAdjacentPreset(1);
    }

    while (getState().canUndo) {
      getState().undo();
    }

    expect(getState()).toMatchObject({ preset: INIT_PRESET, patch: { cutoff: 800 } });
  });
});

describe('Compare', () => {
  async function launchComparing() {
    const context = await launchWithInit();
    context.getState().setParameter('resonance', 0.5);
    context.getState().toggleCompare();
    return context;
  }

  test('plays the saved patch, then the edit again', async () => {
    const { getState, engine } = await launchComparing();
    expect(engine.loadPatch).toHaveBeenLastCalledWith(INIT_PATCH);

    getState().toggleCompare();

    expect(engine.loadPatch).toHaveBeenLastCalledWith({ ...INIT_PATCH, resonance: 0.5 });
  });

  test('does not start without an edit', async () => {
    const { getState } = await launchWithInit();

    getState().toggleCompare();

    expect(getState().isComparing).toBe(false);
  });

  test.each([
    ['a gesture', ({ getState }) => performGesture(getState, 'cutoff', [800])],
    ['a typed value', ({ getState }) => getState().setParameter('cutoff', 800)],
    ['a controller', ({ engine }) => emitCutoff(engine, 800)],
  ])('ends when %s changes the edit', async (_, changeCutoff) => {
    const context = await launchComparing();

    changeCutoff(context);

    expect(context.getState()).toMatchObject({
      isComparing: false,
      patch: { resonance: 0.5, cutoff: 800 },
    });
  });

  test('keeps the edit in the history when a preset is loaded', async () => {
    const { getState } = await launchComparing();
    getState().loadPreset(OTHER_PRESET);

    getState().undo();

    expect(getState()).toMatchObject({ isComparing: false, patch: { resonance: 0.5 } });
  });

  test('saves the edit and not the saved patch', async () => {
    const { stores } = await launchComparing();

    const preset = await saveEdit(stores, 'My Pad');

    expect(preset.patch.resonance).toBe(0.5);
  });
});
