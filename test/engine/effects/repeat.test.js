import { createNoteEvents } from '../../../scripts/offline/offlineRenderer.js';
import { matchCloseValues } from '../../support/matchCloseValues.js';
import { createParameterEvent, getPitchAt } from '../../support/noteRendering.js';
import {
  TONE_BURST,
  findRiseTimesMs,
  getSpanLevelDb,
  renderEffect,
  SINE,
} from './effectRendering.js';

// At the default tempo of 120 BPM and the default division of 1/16.
const SLICE_SECONDS = 0.125;

function renderToneBurst(params, options) {
  return renderEffect(TONE_BURST, 'Repeat', params, { note: 81, durationSeconds: 1.1, ...options });
}

test.each([
  [120, 16, [0, 125, 250, 375]],
  [120, 12, [0, 166.7, 333.3, 500]],
  [100, 8, [0, 300, 600, 900]],
])('at %i BPM, repeats a slice every 1/%i note', (tempo, divisionDenominator, expectedMs) => {
  const audio = renderToneBurst({ divisionDenominator }, { parameters: { tempo } });

  expect(findRiseTimesMs(audio)).toEqual(matchCloseValues(expectedMs, 1.1));
});

test.each([1, 7])('plays the slice and then %i repeats', (repeatCount) => {
  expect(findRiseTimesMs(renderToneBurst({ repeatCount }))).toHaveLength(repeatCount + 1);
});

test('mutes the end of every slice that the gate leaves out', () => {
  const audio = renderEffect(SINE, 'Repeat', { gateRatio: 0.4 });

  for (const start of [0, SLICE_SECONDS, 2 * SLICE_SECONDS]) {
    expect(getSpanLevelDb(audio, start + 0.04, start + 0.046)).toBeGreaterThan(-25);
    expect(getSpanLevelDb(audio, start + 0.052, start + SLICE_SECONDS)).toBeLessThan(-120);
  }
});

test('lowers each repeat by the fade', () => {
  const audio = renderEffect(SINE, 'Repeat', { attenuationDb: 5 });

  const [liveDb, ...repeatsDb] = [0, 1, 2, 3].map((index) =>
    getSpanLevelDb(audio, index * SLICE_SECONDS + 0.02, index * SLICE_SECONDS + 0.1)
  );

  expect(repeatsDb.map((levelDb) => levelDb - liveDb)).toEqual(
    matchCloseValues([-5, -10, -15], 0.1)
  );
});

test('records a new slice at the start of each cycle', () => {
  const events = createNoteEvents(72, { startSeconds: 0.2 });

  const audio = renderEffect(
    { ...SINE, voices: 1 },
    'Repeat',
    {},
    { note: 60, events, durationSeconds: 0.8 }
  );

  expect([0.44, 0.56, 0.69].map((time) => getPitchAt(audio, time))).toEqual(
    matchCloseValues([60, 72, 72], 0.1)
  );
});

test('passes a note that starts in the middle of a cycle whose first slice was silent', () => {
  // The first note is over at once, but stays held, so the beat grid keeps running.
  const events = createNoteEvents(84, { startSeconds: 0.76 });

  const audio = renderToneBurst({}, { events });

  expect(findRiseTimesMs(audio).slice(4)).toEqual(matchCloseValues([760, 885], 1.1));
});

test('follows a tempo change under a held note', () => {
  const events = [createParameterEvent(0.25, 'tempo', 60)];

  const audio = renderEffect(
    SINE,
    'Repeat',
    { gateRatio: 0.5 },
    { note: 81, events, durationSeconds: 0.9 }
  );

  expect(findRiseTimesMs(audio)).toEqual(matchCloseValues([0, 125, 250, 500, 750], 1.1));
});
