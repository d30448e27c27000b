import { test as baseTest, expect } from '@playwright/test';
import { installOutputProbe } from './audioOutput.js';
import { createTouchscreen } from './touchscreen.js';

export { expect };

/** Playwright's `test`, failing on any page or console error, with a multi-touch `touchscreen`. */
export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.location().url.endsWith('favicon.ico')) {
        errorMessages.push(message.text());
      }
    });
    // On a development server, Fast Refresh would remount the app under a held finger.
    await page.routeWebSocket(/.*/, () => {});
    await page.addInitScript(installOutputProbe);
    await provide(page);
    expect(errorMessages).toEqual([]);
  },
  touchscreen: async ({ page }, provide) => provide(await createTouchscreen(page)),
});

export async function openApp(page) {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Play' })).toBeVisible();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}
