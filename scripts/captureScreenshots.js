// Writes the README's screenshots to docs/images/ from a running `npm run dev`.
import { chromium } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { THEMES } from '../src/constants/theme.js';
import { findChromium } from '../test/browser/support/findChromium.js';
import { getButton, openTab } from '../test/browser/support/previewTest.js';

const PREVIEW_URL = process.env.SIANG_PREVIEW_URL ?? 'http://localhost:8081';
const OUTPUT_DIRECTORY = 'docs/images';
const PHONE_PORTRAIT = { width: 390, height: 780 };
const PHONE_GAP = 20;
// Long enough for a pad's attack to finish.
const CHORD_DURATION_MS = 1500;

const SINGLE_SCREENS = {
  play: {
    viewport: { width: 844, height: 390 },
    deviceScaleFactor: 2,
    themeName: 'Night',
    presetName: 'Khaen',
    keyCodes: ['KeyA', 'KeyG', 'KeyK'],
    tabNames: ['Play'],
  },
  edit: {
    viewport: { width: 1180, height: 820 },
    deviceScaleFactor: 1.5,
    themeName: 'Night',
    presetName: 'Solar Sail',
    keyCodes: ['KeyA', 'KeyE', 'KeyG', 'KeyU'],
    tabNames: ['Edit', 'Source'],
  },
};

const PHONE_SCREENS = [
  { themeName: 'Paper', presetName: 'So Duang', keyCodes: ['KeyS'], tabNames: ['Play'] },
  { themeName: 'Night', presetName: 'Sour Worm', keyCodes: ['KeyA'], tabNames: ['Edit', 'Filter'] },
  { themeName: 'Paper', presetName: 'Amber Field', keyCodes: ['KeyF'], tabNames: ['Edit', 'FX'] },
  { themeName: 'Night', presetName: 'Khim', keyCodes: ['KeyG'], tabNames: ['Presets'] },
].map((screen) => ({ ...screen, viewport: PHONE_PORTRAIT, deviceScaleFactor: 1 }));

async function loadPreset(page, presetName) {
  await openTab(page, 'Presets');
  await page.getByPlaceholder(/^Search/).fill(presetName);
  await getButton(page, presetName).click();
  await getButton(page, 'Clear search').click();
  await openTab(page, 'Play');
}

/** Returns a PNG of the last of `tabNames` while the computer keys `keyCodes` play the preset. */
async function captureScreen(browser, { themeName, presetName, keyCodes, tabNames, ...device }) {
  const colorScheme = THEMES[themeName].isDark ? 'dark' : 'light';
  const page = await browser.newPage({ ...device, colorScheme });
  await page.goto(PREVIEW_URL);
  await loadPreset(page, presetName);
  for (const tabName of tabNames) {
    await openTab(page, tabName);
  }
  // A key press would draw the focus ring on the last tab.
  await page.evaluate(() => document.activeElement.blur());
  for (const keyCode of keyCodes) {
    await page.keyboard.down(keyCode);
  }
  await page.waitForTimeout(CHORD_DURATION_MS);
  return page.screenshot().finally(() => page.close());
}

/** Returns a PNG of `images` side by side, with rounded corners on a transparent ground. */
async function composeRow(browser, images) {
  const width = images.length * (PHONE_PORTRAIT.width + PHONE_GAP) - PHONE_GAP;
  const page = await browser.newPage({ viewport: { ...PHONE_PORTRAIT, width } });
  const imageTags = images.map(
    (image) =>
      `<img style="border-radius:18px" src="data:image/png;base64,${image.toString('base64')}">`
  );
  await page.setContent(
    `<body style="margin:0;display:flex;gap:${PHONE_GAP}px">${imageTags.join('')}</body>`
  );
  return page.screenshot({ omitBackground: true });
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, screen] of Object.entries(SINGLE_SCREENS)) {
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.png`, await captureScreen(browser, screen));
  }
  const phoneImages = [];
  for (const screen of PHONE_SCREENS) {
    phoneImages.push(await captureScreen(browser, screen));
  }
  await writeFile(`${OUTPUT_DIRECTORY}/phones.png`, await composeRow(browser, phoneImages));
} finally {
  await browser.close();
}
