import { expect, getButton, openApp, test } from './support/previewTest.js';

/** Runs in the page: records every opacity that a dialog is given. */
function recordDialogOpacities() {
  window.dialogOpacities = new Set();
  const observer = new MutationObserver(() => {
    const dialog = document.querySelector('[role="dialog"]');
    if (dialog) {
      window.dialogOpacities.add(Number(dialog.style.opacity));
    }
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
}

test('a sheet appears without a fade under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await page.evaluate(recordDialogOpacities);

  await getButton(page, 'Arpeggiator settings').click();
  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');

  const opacities = await page.evaluate(() => [...window.dialogOpacities]);
  expect(opacities.filter((opacity) => opacity > 0)).toEqual([1]);
});
