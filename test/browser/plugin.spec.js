import { getPeakDb } from '../support/signalAnalysis.js';
import { readAudioOutput } from './support/audioOutput.js';
import { expect, getButton, openTab, test } from './support/previewTest.js';

test.use({ viewport: { width: 1320, height: 800 } });

const getTracks = (page) =>
  ['Track 1', 'Track 2'].map((name) => page.getByRole('region', { name }));
const getCutoffKnob = (track) => track.getByRole('slider', { name: 'Cutoff', exact: true });

async function typeCutoff(track, text) {
  await getButton(track, 'Enter Cutoff').click();
  await track.getByLabel('Value', { exact: true }).fill(text);
  await getButton(track, 'Set').click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?host');
  await expect(getButton(page, 'Current preset: Init')).toHaveCount(2);
});

test("playback sounds at the host's tempo", async ({ page }) => {
  await getButton(page, 'Playback').click();

  await expect
    .poll(async () => getPeakDb((await readAudioOutput(page)).samples))
    .toBeGreaterThan(-40);
  await expect(page.getByLabel('Tempo 104.0, set by the host')).toHaveCount(2);
});

test('automation turns a knob in one editor only', async ({ page }) => {
  const [firstTrack, secondTrack] = getTracks(page);
  await firstTrack.getByLabel('Automation').selectOption('cutoff');

  await getButton(page, 'Playback').click();

  await expect(getCutoffKnob(firstTrack)).not.toHaveAttribute('aria-valuetext', '20.0 kHz');
  await expect(getCutoffKnob(secondTrack)).toHaveAttribute('aria-valuetext', '20.0 kHz');
});

test('a sound saved in one editor is recalled in the other', async ({ page }) => {
  const [firstTrack, secondTrack] = getTracks(page);
  await typeCutoff(firstTrack, '777');
  await openTab(firstTrack, 'Presets');
  await getButton(firstTrack, 'Save current').click();
  await firstTrack.getByLabel('Name', { exact: true }).fill('My Pad');
  await getButton(firstTrack.getByRole('dialog'), 'Save').click();

  await secondTrack.getByLabel('Host preset').selectOption({ label: 'User: My Pad' });

  await expect(getButton(secondTrack, 'Current preset: My Pad')).toBeVisible();
  await expect(getCutoffKnob(secondTrack)).toHaveAttribute('aria-valuetext', '777 Hz');
});

test('a project reopens with the saved values of each track', async ({ page }) => {
  const [firstTrack, secondTrack] = getTracks(page);
  await typeCutoff(secondTrack, '777');
  await expect(secondTrack.getByText('Cutoff 777 (release)')).toBeVisible();
  await secondTrack.getByRole('switch', { name: 'Hold' }).click();
  await getButton(page, 'Save project').click();
  await typeCutoff(secondTrack, '90');

  await getButton(page, 'Reopen project').click();

  await expect(getCutoffKnob(secondTrack)).toHaveAttribute('aria-valuetext', '777 Hz');
  await expect(secondTrack.getByRole('switch', { name: 'Hold' })).toBeChecked();
  await expect(firstTrack.getByRole('switch', { name: 'Hold' })).not.toBeChecked();
});
