import { readFile } from 'node:fs/promises';
import { expect, getButton, openTab, test } from './support/previewTest.js';
import { getPoint } from './support/touchscreen.js';

const PHONE_SIZE = { width: 390, height: 844 };
const PANEL_WIDTH = 300;
const NIGHT_BACKGROUND = 'rgb(10, 14, 23)';

test.use({ viewport: { ...PHONE_SIZE, width: PHONE_SIZE.width + PANEL_WIDTH } });

/** Opens the app at phone size, with the panel that controls the stand-ins beside it. */
async function openAppWithPanel(page, query = '') {
  await page.goto(`/?panel${query}`);
  await expect(page.getByRole('complementary', { name: 'Stand-ins' })).toBeVisible();
}

/** Device B saves "From B" and "From B 2", and the app syncs them. */
async function openSyncedApp(page) {
  await openAppWithPanel(page);
  await getButton(page, 'Add a sound on B').click({ clickCount: 2, delay: 100 });
  await openTab(page, 'Settings');
  await getButton(page, 'Choose sync folder').click();
  await expect(page.getByText('Last synced just now')).toBeVisible();
  await openTab(page, 'Presets');
  await page.getByRole('radio', { name: 'User, 2 sounds' }).click();
}

async function deletePreset(page, name) {
  await getButton(page, `Options for ${name}`).click();
  await getButton(page, 'Delete').click();
}

async function expectSoundsOnDeviceB(page, names) {
  await expect(async () => {
    await getButton(page, 'Sync B').click();
    const items = page.getByRole('list', { name: 'Sounds on B' }).locator('span');
    expect(await items.allInnerTexts()).toEqual(names);
  }).toPass();
}

function readStoredPatches(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('presets')).map(({ patch }) => patch));
}

test('acceptance check 9: long-pressing cutoff and moving CC 74 maps and lists it', async ({
  page,
  touchscreen,
}) => {
  await openAppWithPanel(page);
  await page.getByLabel('Plugged in').check();
  const cutoffKnob = page.getByRole('slider', { name: 'Cutoff' });

  const [fingerId] = await touchscreen.press(await getPoint(cutoffKnob));
  await expect(page.getByText('Move a knob or fader')).toBeVisible();
  await touchscreen.release(fingerId);
  await page.getByLabel('Send CC 74').fill('64');
  await getButton(page, 'Done').click();
  await page.getByLabel('Send CC 74').fill('0');

  await expect(cutoffKnob).toHaveAttribute('aria-valuetext', '20.0 Hz');
  await openTab(page, 'Settings');
  await expect(page.getByText('CH 1 · CC 74')).toBeVisible();
});

test('acceptance check 10: a preset deleted in the app is gone on device B', async ({ page }) => {
  await openSyncedApp(page);

  await deletePreset(page, 'From B');

  await expectSoundsOnDeviceB(page, ['From B 2']);
});

test('acceptance check 10: a preset deleted on device B is gone from the app', async ({ page }) => {
  await openSyncedApp(page);

  await getButton(page, 'Delete From B on B').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Sync now').click();
  await openTab(page, 'Presets');

  await expect(page.getByRole('radio', { name: 'User, 1 sound' })).toBeVisible();
  await expect(getButton(page, 'From B')).toBeHidden();
});

test('acceptance check 7: with sync on, an imported pack restores both deleted presets', async ({
  page,
}) => {
  await openSyncedApp(page);
  const originalPatches = await readStoredPatches(page);
  const download = page.waitForEvent('download');
  await getButton(page, 'Export all').click();
  const buffer = await readFile(await (await download).path());
  await deletePreset(page, 'From B');
  await deletePreset(page, 'From B 2');
  await expectSoundsOnDeviceB(page, []);

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  await (await fileChooser).setFiles({ name: 'pack.stpzmx', buffer, mimeType: 'text/plain' });
  await getButton(page, 'Import 2 presets').click();

  await expectSoundsOnDeviceB(page, ['From B', 'From B 2']);
  expect(await readStoredPatches(page)).toEqual(originalPatches);
});

test('acceptance check 11: the Night theme persists across a relaunch', async ({ page }) => {
  await openAppWithPanel(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.waitForFunction(() => localStorage.getItem('settings')?.includes('Night'));

  await page.reload();

  await expect(page.getByTestId('app-frame')).toHaveCSS('background-color', NIGHT_BACKGROUND);
});

test('a locked app continues to the Save dialog after the purchase', async ({ page }) => {
  await openAppWithPanel(page, '&store=locked');
  await openTab(page, 'Presets');

  await getButton(page, 'Save current').click();
  await getButton(page, 'Unlock for $9.99').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});
