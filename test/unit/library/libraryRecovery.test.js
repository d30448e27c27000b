import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { INIT_PATCH } from '../../../src/domain/patch.js';
import { buildPreset, getNames } from '../../support/presetBuilders.js';
import {
  createStorageWithPresets,
  createTestLibrary,
  getPresetsAfterRelaunch,
} from './createTestLibrary.js';

const STORED_PRESET = buildPreset(1, 'Old Pad', { createdAt: '2026-01-01T00:00:00.000Z' });
const ERROR_NOTICE = expect.objectContaining({ tone: 'error' });

async function getNamesAfterRelaunch(storage) {
  storage.restore();
  return getNames(await getPresetsAfterRelaunch(storage));
}

function launchWithUnreadableKey(key) {
  const storage = createStorageWithPresets([STORED_PRESET]);
  storage.failReads(key);
  return createTestLibrary(storage);
}

describe('after a failed read', () => {
  test('the library starts empty, says so, and is marked unreadable', async () => {
    const { getState, showNotice } = await launchWithUnreadableKey('presets');

    expect(getState()).toMatchObject({ userPresets: [], isReadable: false });
    expect(showNotice).toHaveBeenCalledWith(ERROR_NOTICE);
  });

  test('a save after one failed read loses no stored sound', async () => {
    const { getState, storage } = await launchWithUnreadableKey();
    storage.restore();

    await getState().savePreset('New Pad', INIT_PATCH);

    expect(await getNamesAfterRelaunch(storage)).toEqual(['New Pad', 'Old Pad']);
  });

  test('a save goes to pendingPresets and leaves the unread key unchanged', async () => {
    const { getState, storage } = await launchWithUnreadableKey('presets');
    const storedText = storage.items.get('presets');

    await getState().savePreset('New Pad', INIT_PATCH);

    expect(storage.items.get('presets')).toBe(storedText);
    expect(getNames(JSON.parse(storage.items.get('pendingPresets')))).toEqual(['New Pad']);
  });

  test('pending presets accumulate over launches that cannot read', async () => {
    const { getState, storage } = await launchWithUnreadableKey('presets');
    await getState().savePreset('First', INIT_PATCH);

    await (await createTestLibrary(storage)).getState().savePreset('Second', INIT_PATCH);

    expect(await getNamesAfterRelaunch(storage)).toEqual(['First', 'Old Pad', 'Second']);
  });

  test('the next successful read merges the pending presets and empties their key', async () => {
    const { getState, storage } = await launchWithUnreadableKey('presets');
    await getState().savePreset('New Pad', INIT_PATCH);
    storage.restore();

    await getState().handleForeground();

    expect(getState().isReadable).toBe(true);
    expect(getNames(JSON.parse(storage.items.get('presets')))).toEqual(['New Pad', 'Old Pad']);
    expect(storage.items.get('pendingPresets')).toBe('[]');
  });

  test('a pending preset does not overwrite a stored one with the same name', async () => {
    const { getState, storage } = await launchWithUnreadableKey('presets');

    await getState().savePreset('Old Pad', INIT_PATCH);

    expect(await getNamesAfterRelaunch(storage)).toEqual(['Old Pad', 'Old Pad 2']);
  });

  test('an imported backup does not overwrite the stored edit of its sound', async () => {
    const { getState, storage } = await launchWithUnreadableKey('presets');
    const backup = buildPreset(1, 'Old Pad', { patch: { cutoff: 300 } });

    await getState().importPresets([backup]);

    storage.restore();
    expect(await getPresetsAfterRelaunch(storage)).toMatchObject([
      STORED_PRESET,
      { name: 'Old Pad 2', patch: backup.patch },
    ]);
  });

  test('pending presets stay stored when the merged library cannot be written', async () => {
    const { getState, storage } = await launchWithUnreadableKey('presets');
    await getState().savePreset('New Pad', INIT_PATCH);
    storage.restore();
    storage.failWrites('presets');

    await createTestLibrary(storage);

    expect(await getNamesAfterRelaunch(storage)).toEqual(['New Pad', 'Old Pad']);
  });

  test('a deletion holds although the tombstones were unreadable', async () => {
    const { getState, storage } = await launchWithUnreadableKey('presetTombstones');

    await getState().deletePreset(STORED_PRESET.id);

    expect(await getNamesAfterRelaunch(storage)).toEqual([]);
  });

  test('nothing is written while no key can be read', async () => {
    const { getState, storage } = await launchWithUnreadableKey();
    const itemsBefore = new Map(storage.items);

    const { isStored } = await getState().savePreset('New Pad', INIT_PATCH);

    expect(isStored).toBe(false);
    expect(storage.items).toEqual(itemsBefore);
  });
});

describe('with damaged content', () => {
  const newerPreset = { ...buildPreset(2, 'From The Future'), formatVersion: 2 };

  test('text that does not parse is kept under another key', async () => {
    const { getState, storage } = await createTestLibrary(createMemoryStorage({ presets: '[{"i' }));

    await getState().savePreset('New Pad', INIT_PATCH);

    expect(storage.items.get('presets.unparsable.1')).toBe('[{"i');
    expect(await getNamesAfterRelaunch(storage)).toEqual(['New Pad']);
  });

  test('an invalid preset hides no other', async () => {
    const storage = createStorageWithPresets([null, newerPreset, STORED_PRESET]);

    const { getState } = await createTestLibrary(storage);

    expect(getState()).toMatchObject({ userPresets: [STORED_PRESET], invalidPresetCount: 2 });
  });

  test('an invalid preset is still in storage after a save', async () => {
    const { getState, storage } = await createTestLibrary(createStorageWithPresets([newerPreset]));

    await getState().savePreset('New Pad', INIT_PATCH);

    expect(JSON.parse(storage.items.get('presets'))).toContainEqual(newerPreset);
  });
});

describe('after a failed write', () => {
  async function saveWithFailingWrite() {
    const testLibrary = await createTestLibrary(createStorageWithPresets([STORED_PRESET]));
    testLibrary.storage.failWrites();
    await testLibrary.getState().savePreset('New Pad', INIT_PATCH);
    return testLibrary;
  }

  test('an error shows and the sound stays in memory', async () => {
    const { getState, showNotice } = await saveWithFailingWrite();

    expect(showNotice).toHaveBeenCalledWith(ERROR_NOTICE);
    expect(getState().hasUnstoredChanges).toBe(true);
    expect(getNames(getState().userPresets)).toEqual(['New Pad', 'Old Pad']);
  });

  test('the sound is written when the app leaves the foreground', async () => {
    const { getState, storage } = await saveWithFailingWrite();
    storage.restore();

    await getState().flush();

    expect(getState().hasUnstoredChanges).toBe(false);
    expect(await getNamesAfterRelaunch(storage)).toEqual(['New Pad', 'Old Pad']);
  });
});
