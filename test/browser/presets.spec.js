import { readFile } from 'node:fs/promises';
import { PRESET_GROUPS } from '../../src/constants/presets/index.js';
import { FACTORY_PRESETS } from '../../src/domain/factoryPresets.js';
import { getNoteName } from '../../src/domain/noteNames.js';
import { serializePresetFile } from '../../src/domain/presetFile.js';
import { buildPreset } from '../support/presetBuilders.js';
import { expect, getButton, openApp, openTab, test } from './support/previewTest.js';

const PAD = buildPreset(1, 'My Pad', { patch: { cutoff: 777, fx: [{ type: 'Reverb' }] } });
const LEAD = buildPreset(2, 'My Lead', { patch: { model: 'Sync', glide: 80 } });

function getCategory(page, category) {
  return page.getByRole('radio', { name: new RegExp(`^${category}, `) });
}

function readStoredPresets(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('presets')));
}

async function openPresets(page, userPresets) {
  if (userPresets) {
    const text = JSON.stringify(userPresets);
    await page.addInitScript((value) => localStorage.setItem('presets', value), text);
  }
  await openApp(page);
  await openTab(page, 'Presets');
}

async function saveAs(page, name) {
  await getButton(page, 'Save current').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
}

async function importFile(page, name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('acceptance check 1: lists 98 factory presets in 10 groups, Init and an empty User', async ({
  page,
}) => {
  await openPresets(page);

  let factoryPresetCount = 0;
  for (const group of PRESET_GROUPS) {
    factoryPresetCount += Number((await getCategory(page, group).innerText()).match(/\d+$/));
  }
  expect([PRESET_GROUPS.length, factoryPresetCount]).toEqual([10, 98]);
  await expect(getCategory(page, 'Init')).toHaveAccessibleName('Init, 1 sound');
  await getCategory(page, 'User').click();
  await expect(page.getByText('No saved sounds yet — tap Save')).toBeInViewport();
});

test('acceptance check 2: an edit of Init saved as "My Pad" is in User after a relaunch', async ({
  page,
}) => {
  await openPresets(page);
  await getCategory(page, 'Init').click();
  await getButton(page, 'Init').click();
  await openTab(page, 'Play');
  await getButton(page, 'Enter Cutoff').click();
  await page.getByRole('textbox', { name: 'Value' }).fill('777');
  await getButton(page, 'Set').click();
  await openTab(page, 'Presets');

  await saveAs(page, 'My Pad');
  await expect(page.getByText('Saved “My Pad”')).toBeVisible();

  await openPresets(page);
  await getCategory(page, 'User').click();
  await expect(getButton(page, 'My Pad')).toBeVisible();
  expect(await readStoredPresets(page)).toMatchObject([{ patch: { cutoff: 777 } }]);
});

test('acceptance check 3: saving as "my pad" prompts, and Cancel leaves one preset', async ({
  page,
}) => {
  await openPresets(page, [PAD]);

  await saveAs(page, 'my pad');
  await expect(page.getByText('Overwrite “My Pad”?')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('my pad');
  expect(await readStoredPresets(page)).toEqual([PAD]);
});

test('acceptance check 7: an exported pack restores two deleted presets', async ({ page }) => {
  await openPresets(page, [LEAD, PAD]);
  await getCategory(page, 'User').click();
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Export all').click();
  const download = await pendingDownload;
  for (const { name } of [LEAD, PAD]) {
    await getButton(page, `Options for ${name}`).click();
    await getButton(page, 'Delete').click();
  }
  await expect.poll(() => readStoredPresets(page)).toEqual([]);

  await importFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await getButton(page, 'Import 2 presets').click();

  await expect(page.getByText('Imported 2 presets')).toBeVisible();
  expect(await readStoredPresets(page)).toEqual(
    [LEAD, PAD].map((preset) => ({ ...preset, updatedAt: expect.any(String) }))
  );
});

test('acceptance check 8: invalid JSON shows an error that names the file', async ({ page }) => {
  await openPresets(page, [PAD]);

  await importFile(page, 'Pads.stpzmx', Buffer.from('{not json'));

  await expect(page.getByRole('alert')).toHaveText(
    '“Pads.stpzmx” isn’t a preset file. Nothing was imported.'
  );
  expect(await readStoredPresets(page)).toEqual([PAD]);
});

test('acceptance check 12: Khlui opens the keyboard at its stored low note', async ({ page }) => {
  const { keyboardLowNote } = FACTORY_PRESETS.find(({ name }) => name === 'Khlui').patch;
  await openPresets(page);
  await getCategory(page, 'Thai').click();

  await getButton(page, 'Khlui').click();
  await openTab(page, 'Play');

  await expect(getButton(page, getNoteName(keyboardLowNote))).toBeVisible();
  await expect(getButton(page, getNoteName(keyboardLowNote - 1))).toBeHidden();
});

test('a file handed over while on Play opens the import summary', async ({ page }) => {
  await openApp(page);
  const dataTransfer = await page.evaluateHandle(
    (text) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([text], 'My Pad.json'));
      return transfer;
    },
    serializePresetFile([PAD])
  );

  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await expect(page.getByRole('dialog', { name: 'Import “My Pad.json”' })).toBeVisible();
});

test('the list follows a preset loaded on another screen', async ({ page }) => {
  await openPresets(page);
  await page.getByRole('textbox', { name: 'Search sounds' }).fill('init');
  await getButton(page, 'Init').click();
  await getButton(page, 'Clear search').click();
  await openTab(page, 'Play');

  await getButton(page, 'Previous preset').click();
  await openTab(page, 'Presets');

  await expect(getButton(page, FACTORY_PRESETS.at(-1).name)).toBeInViewport();
});
