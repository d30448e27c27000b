import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { DEFAULT_SETTINGS } from '../../../src/domain/settingsSchema.js';
import { createSettingsStore } from '../../../src/stores/settingsStore.js';
import { createNoticeSpy } from './createTestLibrary.js';

async function launchSettings(storage) {
  const settings = createSettingsStore({ storage }, createNoticeSpy());
  await settings.getState().initialize();
  return settings.getState;
}

function createStorageWithSettings(settings) {
  return createMemoryStorage({ settings: JSON.stringify(settings) });
}

test('a fresh install follows the system theme, with 37 keys at 120 BPM', async () => {
  const getState = await launchSettings(createMemoryStorage());

  expect(getState()).toMatchObject({ theme: null, keyboardSize: 37, tempo: 120 });
});

test('a flushed change survives a relaunch', async () => {
  const storage = createMemoryStorage();
  const getState = await launchSettings(storage);

  getState().updateSettings({ theme: 'Night' });
  await getState().flush();

  expect((await launchSettings(storage))().theme).toBe('Night');
});

test('an invalid field takes its default and leaves the others', async () => {
  const storage = createStorageWithSettings({
    theme: 'Night',
    tempo: 900,
    arpeggiator: { mode: 'Sideways', octaveCount: 3 },
    tuning: 'Thai',
  });

  const getState = await launchSettings(storage);

  expect(getState()).toMatchObject({
    ...DEFAULT_SETTINGS,
    theme: 'Night',
    arpeggiator: { mode: 'Up', octaveCount: 3 },
  });
});

test('changes made after a failed read merge with the stored settings', async () => {
  const storage = createStorageWithSettings({ theme: 'Night', favoritePresetIds: ['first'] });
  storage.failReads();
  const getState = await launchSettings(storage);
  getState().updateSettings({ tempo: 90 });
  getState().toggleFavorite('second');
  storage.restore();

  await getState().flush();

  expect((await launchSettings(storage))()).toMatchObject({
    theme: 'Night',
    tempo: 90,
    favoritePresetIds: ['first', 'second'],
  });
});

test('toggling a favourite again removes it', async () => {
  const getState = await launchSettings(createStorageWithSettings({ favoritePresetIds: ['id'] }));

  getState().toggleFavorite('id');
  await getState().flush();

  expect(getState().favoritePresetIds).toEqual([]);
});
