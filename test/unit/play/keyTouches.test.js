import { getKeyRows } from '../../../src/domain/keyGeometry.js';
import { createKeyTouchTracker } from '../../../src/domain/keyTouches.js';

// Eight white keys of 100 points each.
const createOctaveRows = (firstNote) =>
  getKeyRows([{ firstNote, lastNote: firstNote + 12 }], 800, 100);
const createTouch = (x, y = 90) => [{ id: 1, x, y }];

function createTracker() {
  const startedNotes = [];
  const endPress = jest.fn();
  const tracker = createKeyTouchTracker({
    startPress: (touchId, note) => startedNotes.push(note),
    endPress,
  });
  tracker.setRows(createOctaveRows(60));
  return { tracker, startedNotes, endPress };
}

test('plays each key that a finger slides over once', () => {
  const { tracker, startedNotes } = createTracker();

  [10, 60, 110, 160, 210].forEach((x) => tracker.trackTouches(createTouch(x)));

  expect(startedNotes).toEqual([60, 62, 64]);
});

test('keeps the note of a finger that slides off the keyboard', () => {
  const { tracker, endPress } = createTracker();

  tracker.trackTouches(createTouch(10));
  tracker.trackTouches(createTouch(10, -40));

  expect(endPress).not.toHaveBeenCalled();
});

test('plays no new note when the keys move under a trembling finger', () => {
  const { tracker, startedNotes } = createTracker();
  tracker.trackTouches(createTouch(10));

  tracker.setRows(createOctaveRows(72));
  [11, 12].forEach((x) => tracker.trackTouches(createTouch(x)));

  expect(startedNotes).toEqual([60]);
});

test('continues a glissando on the keys that have moved', () => {
  const { tracker, startedNotes } = createTracker();
  tracker.trackTouches(createTouch(10));

  tracker.setRows(createOctaveRows(72));
  [11, 110].forEach((x) => tracker.trackTouches(createTouch(x)));

  expect(startedNotes).toEqual([60, 74]);
});

test('plays the same key again when the system reuses a touch id', () => {
  const { tracker, startedNotes } = createTracker();

  tracker.trackTouches(createTouch(10));
  tracker.endTouches(createTouch(10));
  tracker.trackTouches(createTouch(10));

  expect(startedNotes).toEqual([60, 60]);
});
