import { expect, getButton, openTab } from './previewTest.js';

/** Loads Init through the Presets screen, and returns to Play. */
export async function loadInit(page) {
  await openTab(page, 'Presets');
  await page.getByPlaceholder(/^Search/).fill('Init');
  await page.getByText('A plain saw to start from').click();
  await openTab(page, 'Play');
  await expect(getButton(page, 'Current preset: Init')).toBeVisible();
}
