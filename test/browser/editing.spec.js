import { getPeakDb } from '../support/signalAnalysis.js';
import { getSpectralCentroidHz, getSpectrum } from '../support/spectrumAnalysis.js';
import { readAudioOutput } from './support/audioOutput.js';
import { loadInit } from './support/loadInit.js';
import { expect, getButton, openApp, openTab, test } from './support/previewTest.js';
import { getPoint } from './support/touchscreen.js';

const LONG_PRESS_DURATION_MS = 1000;

const getKnob = (page, name) => page.getByRole('slider', { name, exact: true });

const expectValue = (page, name, text) =>
  expect(getKnob(page, name)).toHaveAttribute('aria-valuetext', text);

const offsetPoint = ({ x, y }, offsetX, offsetY) => ({ x: x + offsetX, y: y + offsetY });

/** Moves a finger in steps, as a real one moves, from `start` by `offsetY` points. */
async function slideFinger(touchscreen, fingerId, start, offsetY) {
  for (const fraction of [0.1, 0.4, 0.7, 1]) {
    await touchscreen.move(fingerId, offsetPoint(start, 0, fraction * offsetY));
  }
}

/** Stops the page's timers, so that a slow machine cannot turn a drag into a long press. */
async function pauseTimers(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60000);
}

/** Returns the spectral centroid of the output, or NaN while it is silent. */
async function readBrightnessHz(page) {
  const { samples, sampleRate } = await readAudioOutput(page);
  return getPeakDb(samples) > -80 ? getSpectralCentroidHz(getSpectrum(samples, sampleRate)) : NaN;
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await loadInit(page);
  await openTab(page, 'Edit');
  await openTab(page, 'Filter');
});

test('a drag follows the 200-point and 60-point rules and opens no prompt', async ({
  page,
  touchscreen,
}) => {
  const start = await getPoint(getKnob(page, 'Resonance'));
  await pauseTimers(page);
  const [fingerId] = await touchscreen.press(start);

  await slideFinger(touchscreen, fingerId, start, -100);
  await expectValue(page, 'Resonance', '50%');
  await touchscreen.move(fingerId, offsetPoint(start, 60, -100));
  await expectValue(page, 'Resonance', '50.0%');
  await touchscreen.move(fingerId, offsetPoint(start, 60, -200));
  await expectValue(page, 'Resonance', '55.0%');

  await page.clock.runFor(LONG_PRESS_DURATION_MS);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('two knobs turn while a key sounds, and the sound darkens', async ({ page, touchscreen }) => {
  await touchscreen.press(await getPoint(getButton(page, 'C4'), { y: 0.85 }));
  await expect.poll(() => readBrightnessHz(page)).toBeGreaterThan(2000);
  const cutoffPoint = await getPoint(getKnob(page, 'Cutoff'));
  const resonancePoint = await getPoint(getKnob(page, 'Resonance'));
  await pauseTimers(page);
  const [cutoffFingerId, resonanceFingerId] = await touchscreen.press(cutoffPoint, resonancePoint);

  await slideFinger(touchscreen, cutoffFingerId, cutoffPoint, 100);
  await slideFinger(touchscreen, resonanceFingerId, resonancePoint, -40);

  await expectValue(page, 'Cutoff', '632 Hz');
  await expectValue(page, 'Resonance', '20%');
  await expect.poll(() => readBrightnessHz(page)).toBeLessThan(1000);
});

test('a dragged envelope handle survives a relaunch as an unsaved edit', async ({
  page,
  touchscreen,
}) => {
  await openTab(page, 'Envelopes');
  const graph = page.getByRole('img', { name: 'Amp envelope graph' });
  const start = await getPoint(graph, { x: 0.25, y: 0.15 });
  const [fingerId] = await touchscreen.press(start);
  await slideFinger(touchscreen, fingerId, start, (await graph.boundingBox()).height);
  await touchscreen.release(fingerId);
  await expectValue(page, 'Amp sustain', '0%');
  await page.waitForFunction(() => JSON.parse(localStorage.getItem('currentPatch'))?.editedPatch);

  await openApp(page);

  await expect(getButton(page, 'Current preset: Init, unsaved changes')).toBeVisible();
});
