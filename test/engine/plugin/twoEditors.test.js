import { createSimulatedEntitlements } from '../../../dev/simulatedEntitlements.js';
import { FACTORY_PRESETS } from '../../../src/domain/factoryPresets.js';
import { createTestExtension } from '../../support/testHost.js';
import { openInstance, savePreset, waitForLibraryChange } from './openEditor.js';

jest.useFakeTimers();

const FIRST_USER_NUMBER = 99;

let extension;
let first;
let second;

beforeEach(async () => {
  extension = createTestExtension();
  first = await openInstance(extension);
  second = await openInstance(extension);
  first.getPatchState().setParameter('cutoff', 500);
  second.getPatchState().setParameter('cutoff', 5000);
});

const getCutoff = ({ services }) => services.engine.getParameterValues().cutoff;

const getSavedSounds = ({ stores }) =>
  stores.library.getState().userPresets.map(({ name, patch }) => [name, patch.cutoff]);

describe('when two editors each save a sound at once', () => {
  const EXPECTED_SOUNDS = [
    ['Bright', 5000],
    ['Dark', 500],
  ];

  beforeEach(() => Promise.all([savePreset(first, 'Dark'), savePreset(second, 'Bright')]));

  test('both sounds persist', async () => {
    expect(getSavedSounds(await openInstance(extension))).toEqual(EXPECTED_SOUNDS);
  });

  test('each editor lists both', () => {
    expect([first, second].map(getSavedSounds)).toEqual([EXPECTED_SOUNDS, EXPECTED_SOUNDS]);
  });

  test('the host menu lists both', () => {
    expect(first.audioUnit.getMenuTitles().slice(FIRST_USER_NUMBER)).toEqual([
      'User: Bright',
      'User: Dark',
    ]);
  });

  test('neither patch changes the other', () => {
    expect([first, second].map(getCutoff)).toEqual([500, 5000]);
  });
});

describe('when both editors have one sound loaded', () => {
  let preset;

  beforeEach(async () => {
    preset = await savePreset(first, 'Shared');
    second.getPatchState().loadPreset(preset);
  });

  test('overwriting it in one leaves the other playing as before, and marks that unsaved', async () => {
    first.getPatchState().setParameter('cutoff', 90);

    await savePreset(first, 'Shared');

    expect(getCutoff(second)).toBe(500);
    expect(second.getPatchState().isModified).toBe(true);
  });

  test('renaming it in one renames it in the other', async () => {
    await waitForLibraryChange(first.stores.library.getState().renamePreset(preset.id, 'Renamed'));

    expect(second.getPatchState().preset.name).toBe('Renamed');
    expect(second.audioUnit.getCurrentPreset().title).toBe('User: Renamed');
  });

  test('renaming it leaves the preset that the host has selected for a hidden editor', async () => {
    second.setVisible(false);
    jest.advanceTimersByTime(1000);
    second.audioUnit.selectPreset(0);

    await waitForLibraryChange(first.stores.library.getState().renamePreset(preset.id, 'Renamed'));

    expect(second.audioUnit.getCurrentPreset().title).toBe('Init');
  });
});

test('a favourite from one editor is kept when the other adds one', async () => {
  const presetIds = FACTORY_PRESETS.slice(0, 2).map(({ id }) => id);

  for (const [index, { stores }] of [first, second].entries()) {
    stores.settings.getState().toggleFavorite(presetIds[index]);
    await jest.advanceTimersByTimeAsync(1000);
  }

  const { stores } = await openInstance(extension);
  expect(stores.settings.getState().favoritePresetIds).toEqual(presetIds);
});

test('a save that was waiting for the purchase continues when the app unlocks', async () => {
  const entitlements = createSimulatedEntitlements({ mode: 'locked' });
  const { stores } = await openInstance(createTestExtension({ entitlements }));
  stores.presetActions.getState().openSaveDialog();
  const dialogWhileLocked = stores.presetActions.getState().dialog;

  entitlements.setMode('unlocked');

  expect([dialogWhileLocked, stores.presetActions.getState().dialog]).toEqual([
    null,
    { type: 'save' },
  ]);
});
