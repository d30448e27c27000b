import { getNoteFrequencyHz, getPeakDb } from '../support/signalAnalysis.js';
import { findComponents, getSpectrum } from '../support/spectrumAnalysis.js';
import { readAudioOutput } from './support/audioOutput.js';
import { loadInit } from './support/loadInit.js';
import { expect, getButton, openApp, test } from './support/previewTest.js';
import { getPoint } from './support/touchscreen.js';

const SILENCE_DB = -80;

// Between B3 and B4, so that a saw played in that octave shows only its fundamental.
const FOURTH_OCTAVE_BAND = { minHz: 250, maxHz: 490, rangeDb: 20 };

async function readSoundingNotes(page) {
  const { samples, sampleRate } = await readAudioOutput(page);
  if (getPeakDb(samples) < SILENCE_DB) {
    return [];
  }
  return findComponents(getSpectrum(samples, sampleRate), FOURTH_OCTAVE_BAND).map(
    ({ frequencyHz }) => Number((12 * Math.log2(frequencyHz / getNoteFrequencyHz(0))).toFixed(1))
  );
}

const expectSoundingNotes = (page, notes) =>
  expect.poll(() => readSoundingNotes(page)).toEqual(notes);

const getKeyPoint = (page, noteName) => getPoint(getButton(page, noteName), { y: 0.85 });

async function tapWithAnotherFinger(touchscreen, locator) {
  await touchscreen.release(...(await touchscreen.press(await getPoint(locator))));
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await loadInit(page);
});

test('three keys pressed at once sound their three pitches until they are lifted', async ({
  page,
  touchscreen,
}) => {
  const points = await Promise.all(['D4', 'F♯4', 'A4'].map((name) => getKeyPoint(page, name)));

  const fingerIds = await touchscreen.press(...points);
  await expectSoundingNotes(page, [62, 66, 69]);

  await touchscreen.release(...fingerIds);
  await expectSoundingNotes(page, []);
});

test('a sliding finger plays the next key', async ({ page, touchscreen }) => {
  const points = await Promise.all(['C4', 'E4'].map((name) => getKeyPoint(page, name)));
  const [, fingerId] = await touchscreen.press(...points);

  await touchscreen.move(fingerId, await getKeyPoint(page, 'F4'));

  await expectSoundingNotes(page, [60, 65]);
});

test('a held note survives a change of screen made by another finger', async ({
  page,
  touchscreen,
}) => {
  const settingsTab = page.getByRole('tab', { name: 'Settings' });
  const [fingerId] = await touchscreen.press(await getKeyPoint(page, 'A4'));

  await tapWithAnotherFinger(touchscreen, settingsTab);
  await expect(settingsTab).toHaveAttribute('aria-selected', 'true');
  await expectSoundingNotes(page, [69]);

  await touchscreen.release(fingerId);
  await expectSoundingNotes(page, []);
});

test('keys play while another finger turns a knob', async ({ page, touchscreen }) => {
  const knob = page.getByRole('slider', { name: 'Cutoff' });
  const knobPoint = await getPoint(knob);
  const [knobFingerId] = await touchscreen.press(knobPoint);
  await touchscreen.move(knobFingerId, { ...knobPoint, y: knobPoint.y + 20 });

  await touchscreen.press(await getKeyPoint(page, 'A4'));
  await touchscreen.move(knobFingerId, { ...knobPoint, y: knobPoint.y + 50 });

  await expect(knob).toHaveAttribute('aria-valuetext', /^3\.56 kHz/);
  await expectSoundingNotes(page, [69]);
});

test('the bend strip raises a held note by two semitones', async ({ page, touchscreen }) => {
  await touchscreen.press(await getKeyPoint(page, 'E4'));
  const strip = page.getByRole('slider', { name: 'Pitch bend' });
  const [fingerId] = await touchscreen.press(await getPoint(strip, { y: 0.7 }));

  await touchscreen.move(fingerId, await getPoint(strip, { y: 0.1 }));

  await expectSoundingNotes(page, [66]);
});

test('Hold keeps a note until the meter is tapped', async ({ page, touchscreen }) => {
  await page.getByRole('switch', { name: 'Hold' }).click();

  await touchscreen.release(...(await touchscreen.press(await getKeyPoint(page, 'G4'))));
  await expectSoundingNotes(page, [67]);

  await getButton(page, 'Level meter').click();
  await expectSoundingNotes(page, []);
});

test('a computer key plays its note', async ({ page }) => {
  await page.keyboard.down('KeyH');

  await expectSoundingNotes(page, [69]);
});

test('a computer key is silent while a text field has the focus', async ({ page }) => {
  await getButton(page, 'Tempo').tap();
  await page.keyboard.down('KeyH');
  await expect(page.getByLabel('Value')).toHaveValue(/h/);

  await getButton(page, 'Cancel').tap();
  await page.keyboard.down('KeyA');

  await expectSoundingNotes(page, [60]);
});
