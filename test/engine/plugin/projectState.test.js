/** The editor's stores over the real host layer: who owns the state of a host's project. */
import { FACTORY_PRESETS, INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { getParameter } from '../../../src/domain/parameterValue.js';
import { runStoreAction } from '../../../src/stores/createStores.js';
import { createTestAudioUnit, createTestExtension } from '../../support/testHost.js';
import { openEditor, openInstance, savePreset, waitForLibraryChange } from './openEditor.js';

jest.useFakeTimers();

const CUTOFF = getParameter('cutoff');
const PRESET = FACTORY_PRESETS[4];
const PRESET_NUMBER = 5;
const MAPPING = { paramPath: 'resonance', channel: 1, cc: 74 };

const PERFORMANCE_VALUES = {
  isLatchEnabled: true,
  'arpeggiator.isEnabled': true,
  'arpeggiator.mode': 'Roll',
  'tuning.system': 'Custom',
  'tuning.offsetsCents.4': -14,
};

function learnMapping({ stores, audioUnit }) {
  stores.midi.getState().startLearn(MAPPING.paramPath);
  audioUnit.advanceFrame({ events: [{ bytes: [0xb0, MAPPING.cc, 64] }] });
}

/** Resolves to an editor in which every kind of project state differs from its default. */
async function openEditedInstance(extension) {
  const editor = await openInstance(extension);
  editor.getPatchState().loadPreset(PRESET);
  editor.getPatchState().setParameter('cutoff', 777);
  for (const [path, value] of Object.entries(PERFORMANCE_VALUES)) {
    editor.stores.performance.getState().setParameter(path, value);
  }
  learnMapping(editor);
  return editor;
}

describe('opening an editor', () => {
  test('shows Init in a new instance', async () => {
    const { getPatchState } = await openInstance();

    expect(getPatchState()).toMatchObject({ preset: INIT_PRESET, isModified: false });
  });

  test('changes nothing in the audio unit, whatever the shared storage holds', async () => {
    const extension = createTestExtension();
    const { storage } = extension.services;
    await storage.setItem('settings', JSON.stringify({ tempo: 61, midiChannel: 3 }));
    await storage.setItem('midiMappings', JSON.stringify([{ ...MAPPING, id: 'a', cc: 20 }]));
    await storage.setItem(
      'currentPatch',
      JSON.stringify({ presetId: INIT_PRESET.id, userPreset: null, editedPatch: null })
    );
    const stateText = (await openEditedInstance()).audioUnit.getState();
    const audioUnit = createTestAudioUnit(extension, stateText);

    await openEditor(audioUnit);
    audioUnit.advanceFrame();

    expect(audioUnit.getState()).toBe(stateText);
    expect(audioUnit.pollChanges()).toEqual({ changeBits: 0, parameterEvents: [] });
  });

  test('leaves nothing to undo', async () => {
    const stateText = (await openEditedInstance()).audioUnit.getState();

    const { getPatchState } = await openInstance(createTestExtension(), stateText);

    expect(getPatchState().canUndo).toBe(false);
  });
});

describe.each([
  ['before the editor opens', (stateText) => openInstance(createTestExtension(), stateText)],
  [
    'while the editor is open',
    async (stateText) => {
      const editor = await openInstance();
      editor.audioUnit.setState(stateText);
      editor.audioUnit.advanceFrame();
      return editor;
    },
  ],
])('a project restored %s', (_, restoreProject) => {
  let original;
  let restored;

  beforeEach(async () => {
    original = await openEditedInstance();
    restored = await restoreProject(original.audioUnit.getState());
  });

  test('shows its preset with the unsaved edit', () => {
    expect(restored.getPatchState()).toMatchObject({
      preset: PRESET,
      patch: original.getPatchState().patch,
      isModified: true,
    });
  });

  test('has its Hold, arpeggiator and tuning', () => {
    expect(restored.stores.performance.getState()).toMatchObject({
      isLatchEnabled: true,
      arpeggiator: { isEnabled: true, mode: 'Roll' },
      tuning: { system: 'Custom', offsetsCents: [0, 0, 0, 0, -14, 0, 0, 0, 0, 0, 0, 0] },
    });
  });

  test('lists its MIDI mappings', () => {
    expect(restored.stores.midi.getState().mappings).toMatchObject([MAPPING]);
  });

  test('keeps its cutoff when the host then selects the preset that it names', () => {
    restored.audioUnit.selectPreset(PRESET_NUMBER, PRESET.name);
    restored.audioUnit.advanceFrame();

    expect(restored.audioUnit.getParameter(CUTOFF.address)).toBe(777);
    expect(restored.getPatchState().patch.cutoff).toBe(777);
  });
});

test('an editor writes no project state to the shared storage', async () => {
  const extension = createTestExtension();
  await openEditedInstance(extension);

  await jest.advanceTimersByTimeAsync(5000);

  expect([...extension.services.storage.items.keys()]).toEqual(['entitlement']);
});

test('a project whose sound was deleted opens with its name and values, as unsaved', async () => {
  const extension = createTestExtension();
  const editor = await openEditedInstance(extension);
  const { id, patch } = await savePreset(editor, 'My Pad');
  const stateText = editor.audioUnit.getState();
  await waitForLibraryChange(editor.stores.library.getState().deletePreset(id));

  const { getPatchState } = await openInstance(extension, stateText);

  expect(getPatchState()).toMatchObject({ preset: { name: 'My Pad' }, patch, isModified: true });
});

describe('the current preset', () => {
  test('shows as unedited after the host selects it, for every factory preset', async () => {
    const { audioUnit, getPatchState } = await openInstance();

    FACTORY_PRESETS.forEach((preset, index) => {
      audioUnit.selectPreset(index + 1);
      audioUnit.advanceFrame();

      expect(getPatchState()).toMatchObject({ preset, patch: preset.patch, isModified: false });
    });
  });

  test('gives back the edit that a selection in the host replaced, on Undo', async () => {
    const { audioUnit, getPatchState } = await openInstance();
    getPatchState().setParameter('cutoff', 777);
    audioUnit.selectPreset(PRESET_NUMBER);
    audioUnit.advanceFrame();

    getPatchState().undo();

    expect(audioUnit.getParameter(CUTOFF.address)).toBe(777);
    expect(audioUnit.getCurrentPreset().title).toBe('Init');
  });

  test('is reported to the host when the editor loads it', async () => {
    const { audioUnit, getPatchState } = await openInstance();

    getPatchState().loadPreset(PRESET);

    expect(audioUnit.getCurrentPreset()).toEqual({ number: PRESET_NUMBER, title: PRESET.name });
  });
});

describe('a hidden editor', () => {
  test('does not poll the engine', async () => {
    const { audioUnit, services, setVisible } = await openInstance();
    setVisible(false);
    jest.advanceTimersByTime(1000);
    const pollChanges = jest.spyOn(services.engine, 'pollChanges');

    audioUnit.advanceFrame();

    expect(pollChanges).not.toHaveBeenCalled();
  });

  test('catches up with the host when it is shown', async () => {
    const { audioUnit, getPatchState, setVisible } = await openInstance();
    setVisible(false);
    jest.advanceTimersByTime(1000);
    audioUnit.selectPreset(PRESET_NUMBER);

    setVisible(true);
    audioUnit.advanceFrame();

    expect(getPatchState().preset).toBe(PRESET);
  });
});

describe.each([
  ['hiding', ({ setVisible }) => setVisible(false)],
  ['unmounting', ({ stores }) => runStoreAction(stores, 'dispose')],
])('%s an editor', (_, leaveEditor) => {
  test('ends Compare, so that the project holds the edit', async () => {
    const editor = await openInstance();
    editor.getPatchState().setParameter('cutoff', 777);
    editor.getPatchState().toggleCompare();

    await leaveEditor(editor);

    expect(editor.audioUnit.getParameter(CUTOFF.address)).toBe(777);
  });

  test('ends MIDI Learn, so that mapped controllers work', async () => {
    const editor = await openInstance();
    learnMapping(editor);
    editor.stores.midi.getState().startLearn('cutoff');

    await leaveEditor(editor);
    editor.audioUnit.advanceFrame({ events: [{ bytes: [0xb0, MAPPING.cc, 127] }] });

    expect(editor.audioUnit.getParameter(getParameter(MAPPING.paramPath).address)).toBe(1);
  });
});
