import { fireEvent, screen, within } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/memoryStorage.js';
import { PRESET_GROUPS } from '../../src/constants/presets/index.js';
import { FACTORY_PRESETS, INIT_PRESET } from '../../src/domain/factoryPresets.js';
import { getNoteName } from '../../src/domain/noteNames.js';
import { serializePresetFile } from '../../src/domain/presetFile.js';
import { createTextFile } from '../support/fakeFiles.js';
import { buildPreset, buildPresets, getNames } from '../support/presetBuilders.js';
import { openTab, pressControl, renderApp, TABLET } from '../support/renderApp.js';

jest.useFakeTimers();

const PAD = buildPreset(1, 'My Pad', { patch: { cutoff: 777, fx: [{ type: 'Reverb' }] } });
const LEAD = buildPreset(2, 'My Lead', { patch: { model: 'Sync', glide: 80 } });
const EMPTY_USER_TEXT = 'No saved sounds yet — tap Save';

function selectCategory(category) {
  return pressControl(new RegExp(`^${category}, `));
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function saveAs(name) {
  await pressControl('Save current');
  typeText('Name', name);
  await pressControl('Save');
}

async function runMenuAction(presetName, actionLabel) {
  await pressControl(`Options for ${presetName}`);
  await pressControl(actionLabel);
}

async function openPresets(userPresets = [], size) {
  const storage = createMemoryStorage({ presets: JSON.stringify(userPresets) });
  const app = await renderApp({ services: { storage }, size });
  openTab('Presets');
  return {
    ...app,
    getUserPresets: () => app.stores.library.getState().userPresets,
    async importFile(file) {
      app.services.files.setPickedFiles([file]);
      await pressControl('Import');
    },
  };
}

function createPackFile(presets) {
  return createTextFile('Tour pack.stpzmx', serializePresetFile(presets));
}

describe('browsing', () => {
  test('acceptance check 1: lists 98 factory presets in 10 groups, Init and an empty User', async () => {
    await renderApp();

    openTab('Presets');

    const groupCounts = PRESET_GROUPS.map((group) => {
      const chip = screen.getByLabelText(new RegExp(`^${group}, `));
      return Number(within(chip).getByText(/^\d+$/).props.children);
    });
    expect(groupCounts).toHaveLength(10);
    expect(groupCounts.reduce((sum, count) => sum + count)).toBe(98);
    expect(screen.getByLabelText('Init, 1 sound')).toBeOnTheScreen();
    expect(screen.getByText(EMPTY_USER_TEXT)).toBeOnTheScreen();
  });

  test('acceptance check 12: Khlui opens the keyboard at its stored low note', async () => {
    const { patch } = FACTORY_PRESETS.find(({ name }) => name === 'Khlui');
    const { engine } = await openPresets();
    await selectCategory('Thai');

    await pressControl('Khlui');
    openTab('Play');

    expect(engine.loadPatch).toHaveBeenLastCalledWith(patch);
    expect(screen.getByLabelText(getNoteName(patch.keyboardLowNote))).toBeOnTheScreen();
    expect(screen.queryByLabelText(getNoteName(patch.keyboardLowNote - 1))).toBeNull();
  });

  test('a search covers every group, whichever one was selected', async () => {
    await openPresets();
    await selectCategory('Bass');

    typeText('Search sounds', 'ขลุ่ย');

    expect(screen.getByLabelText('Khlui')).toBeOnTheScreen();
    expect(screen.getByLabelText('All, 1 sound')).toBeOnTheScreen();
  });

  test('a search without results says so', async () => {
    await openPresets();

    typeText('Search sounds', 'zzz');

    expect(screen.getByText('No sounds match “zzz”')).toBeOnTheScreen();
  });

  test('a starred sound appears in Favourites', async () => {
    await openPresets([PAD]);
    await pressControl('Favourite My Pad');

    await selectCategory('Favourites');

    expect(screen.getByLabelText('My Pad')).toBeOnTheScreen();
    expect(screen.getByLabelText('Favourites, 1 sound')).toBeOnTheScreen();
  });

  test('a tablet mounts only a window of 1,000 user presets', async () => {
    await openPresets(buildPresets(1000), TABLET);

    expect(screen.getByLabelText('Sound 1')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Sound \d+$/).length).toBeLessThan(100);
  });
});

describe('saving', () => {
  test('acceptance check 2: an edit of Init saved as "My Pad" appears in User', async () => {
    const { getUserPresets } = await openPresets();
    await pressControl(INIT_PRESET.name);
    openTab('Play');
    await pressControl('Enter Cutoff');
    typeText('Value', '777');
    await pressControl('Set');
    openTab('Presets');

    await saveAs('My Pad');

    await selectCategory('User');
    expect(screen.getByLabelText('My Pad')).toBeSelected();
    expect(getUserPresets()[0].patch).toEqual({ ...INIT_PRESET.patch, cutoff: 777 });
  });

  test('acceptance check 3: saving as "my pad" prompts, and Cancel leaves one preset', async () => {
    const { getUserPresets } = await openPresets([PAD]);

    await saveAs('my pad');
    expect(screen.getByText('Overwrite “My Pad”?')).toBeOnTheScreen();
    await pressControl('Cancel');

    expect(getUserPresets()).toEqual([PAD]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('my pad');
  });

  test('Overwrite stores the current sound in the existing preset', async () => {
    const { stores, getUserPresets } = await openPresets([PAD]);
    await saveAs('My Pad');

    await pressControl('Overwrite');

    expect(getUserPresets()).toMatchObject([{ id: PAD.id, patch: stores.patch.getState().patch }]);
  });

  test('an empty name shows its error and saves nothing', async () => {
    const { getUserPresets } = await openPresets();

    await saveAs('   ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(getUserPresets()).toEqual([]);
  });

  test('a typed name is still there after the sheet was dismissed', async () => {
    await openPresets();
    await pressControl('Save current');
    typeText('Name', 'Half a na');
    await pressControl('Close');

    await pressControl('Save current');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a na');
  });

  test('a failed write shows an error, keeps the sound, and can be retried', async () => {
    const { services } = await openPresets();
    services.storage.failWrites('presets');

    await saveAs('My Pad');
    expect(screen.getByText('Couldn’t store “My Pad”')).toBeOnTheScreen();
    services.storage.restore();
    await pressControl('Try again');

    expect(getNames(JSON.parse(services.storage.items.get('presets')))).toEqual(['My Pad']);
  });

  test('an unreadable library says so until Retry reads it', async () => {
    const storage = createMemoryStorage({ presets: JSON.stringify([PAD]) });
    storage.failReads('presets');
    await renderApp({ services: { storage } });
    openTab('Presets');
    expect(screen.getByText(/^Your saved sounds couldn’t be read/)).toBeOnTheScreen();
    storage.restore();

    await pressControl('Retry');

    expect(screen.getByLabelText('My Pad')).toBeOnTheScreen();
  });
});

describe('the row menu', () => {
  test('Rename refuses a name in use and accepts a free one', async () => {
    const { getUserPresets } = await openPresets([PAD, LEAD]);
    await runMenuAction('My Pad', 'Rename');

    typeText('Name', 'my lead');
    expect(screen.getByText('You already have a sound with this name.')).toBeOnTheScreen();
    typeText('Name', 'Tide');
    await pressControl('Rename');

    expect(getNames(getUserPresets())).toEqual(['My Lead', 'Tide']);
  });

  test('Undo brings a deleted sound back', async () => {
    const { getUserPresets } = await openPresets([PAD]);
    await runMenuAction('My Pad', 'Delete');
    expect(getUserPresets()).toEqual([]);

    await pressControl('Undo');

    expect(getUserPresets()).toMatchObject([{ id: PAD.id, name: 'My Pad', patch: PAD.patch }]);
  });
});

describe('import and export', () => {
  test('acceptance check 7: an exported pack restores two deleted presets', async () => {
    const { services, getUserPresets, importFile } = await openPresets([PAD, LEAD]);
    await pressControl('Export all');
    await runMenuAction('My Pad', 'Delete');
    await runMenuAction('My Lead', 'Delete');
    expect(screen.getByText(EMPTY_USER_TEXT)).toBeOnTheScreen();

    await importFile(services.files.sharedFiles[0]);
    await pressControl('Import 2 presets');

    expect(screen.getByText('Imported 2 presets')).toBeOnTheScreen();
    expect(getUserPresets()).toEqual(
      [LEAD, PAD].map((preset) => ({ ...preset, updatedAt: expect.any(String) }))
    );
  });

  test('acceptance check 8: invalid JSON shows an error that names the file', async () => {
    const { getUserPresets, importFile } = await openPresets([PAD]);

    await importFile(createTextFile('Pads.stpzmx', '{not json'));

    expect(
      screen.getByText('“Pads.stpzmx” isn’t a preset file. Nothing was imported.')
    ).toBeOnTheScreen();
    expect(getUserPresets()).toEqual([PAD]);
  });

  test('one conflict can differ from the choice applied to all', async () => {
    const { getUserPresets, importFile } = await openPresets([PAD, LEAD]);
    await importFile(createPackFile([buildPreset(3, 'My Pad'), buildPreset(4, 'My Lead')]));
    expect(screen.getByText('2 presets, 2 name conflicts')).toBeOnTheScreen();

    await pressControl('Replace: all');
    await pressControl('Keep both: My Lead');
    await pressControl('Import 2 presets');

    expect(getUserPresets()).toMatchObject([
      LEAD,
      { name: 'My Lead 2' },
      { id: PAD.id, patch: INIT_PRESET.patch },
    ]);
  });

  test('Export all with no saved sound says so and shares nothing', async () => {
    const { services } = await openPresets();

    await pressControl('Export all');

    expect(screen.getByText('Nothing to export yet. Save a sound first.')).toBeOnTheScreen();
    expect(services.files.sharedFiles).toEqual([]);
  });
});
