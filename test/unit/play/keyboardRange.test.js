import * as fc from 'fast-check';
import {
  canShiftRange,
  getNotes,
  getShiftedAnchorNote,
  getVisibleRange,
  getWhiteNotes,
  splitIntoRows,
} from '../../../src/domain/keyboardRange.js';
import { findTouchedKey, getKeyRows } from '../../../src/domain/keyGeometry.js';

const WIDTH = 320;
const HEIGHT = 300;

const keyboardArbitrary = fc.record({
  size: fc.constantFrom(37, 88),
  anchorNote: fc.integer({ min: 0, max: 127 }),
  whiteKeyCapacity: fc.integer({ min: 15, max: 60 }),
});

function shiftOctaves(keyboard, directions) {
  return directions.reduce(
    (shifted, direction) => ({ ...shifted, anchorNote: getShiftedAnchorNote(shifted, direction) }),
    keyboard
  );
}

function getPortraitRows(keyboard) {
  return getKeyRows(splitIntoRows(getVisibleRange(keyboard), keyboard.size, 3), WIDTH, HEIGHT);
}

describe('the visible range', () => {
  test.each([
    [48, { firstNote: 48, lastNote: 84 }],
    [54, { firstNote: 54, lastNote: 90 }],
    [120, { firstNote: 91, lastNote: 127 }],
  ])('of 37 keys from note %d is %j', (anchorNote, expectedRange) => {
    expect(getVisibleRange({ size: 37, anchorNote })).toEqual(expectedRange);
  });

  test('of 88 keys opens at the low note with as many white keys as fit', () => {
    const range = getVisibleRange({ size: 88, anchorNote: 48, whiteKeyCapacity: 25 });

    expect(range.firstNote).toBe(48);
    expect(getWhiteNotes(range)).toHaveLength(25);
  });

  test('of 88 keys is the whole piano when it fits', () => {
    const range = getVisibleRange({ size: 88, anchorNote: 48, whiteKeyCapacity: 60 });

    expect(range).toEqual({ firstNote: 21, lastNote: 108 });
  });
});

describe('octave shifts', () => {
  test.each([
    [37, -1, 'firstNote', 0],
    [37, 1, 'lastNote', 127],
    [88, -1, 'firstNote', 21],
    [88, 1, 'lastNote', 108],
  ])('of %d keys by %d stop with %s at %d', (size, direction, edge, expectedNote) => {
    const start = { size, anchorNote: 53, whiteKeyCapacity: 22 };

    const keyboard = shiftOctaves(start, Array(12).fill(direction));

    expect(getVisibleRange(keyboard)[edge]).toBe(expectedNote);
    expect(canShiftRange(keyboard, direction)).toBe(false);
  });

  test('return to a C after reaching the upper limit', () => {
    const keyboard = shiftOctaves({ size: 37, anchorNote: 84 }, [1, 1, -1]);

    expect(getVisibleRange(keyboard).firstNote).toBe(84);
  });

  test('always move the range unless it is at its limit', () => {
    fc.assert(
      fc.property(keyboardArbitrary, fc.constantFrom(-1, 1), (keyboard, direction) => {
        const distance =
          getVisibleRange(shiftOctaves(keyboard, [direction])).firstNote -
          getVisibleRange(keyboard).firstNote;

        expect(Math.sign(distance)).toBe(canShiftRange(keyboard, direction) ? direction : 0);
      })
    );
  });
});

describe('key geometry', () => {
  test('gives each portrait row twelve semitones from any low note', () => {
    expect(splitIntoRows({ firstNote: 54, lastNote: 90 }, 37, 3)).toEqual([
      { firstNote: 54, lastNote: 65 },
      { firstNote: 66, lastNote: 77 },
      { firstNote: 78, lastNote: 90 },
    ]);
  });

  test('draws every visible note once and whole', () => {
    fc.assert(
      fc.property(keyboardArbitrary, (keyboard) => {
        const keys = getPortraitRows(keyboard).flatMap((row) => row.keys);

        const wholeKeys = keys.filter(
          ({ left, width }) => left > -1e-6 && left + width < WIDTH + 1e-6
        );

        expect(wholeKeys.map(({ note }) => note).sort((a, b) => a - b)).toEqual(
          getNotes(getVisibleRange(keyboard))
        );
      })
    );
  });

  test('finds each key at the front of its face', () => {
    fc.assert(
      fc.property(keyboardArbitrary, (keyboard) => {
        const rows = getPortraitRows(keyboard);
        const fronts = rows.flatMap(({ top, keys }) =>
          keys.map(({ note, left, width, height }) => ({
            note,
            x: left + width / 2,
            y: top + height - 1,
          }))
        );

        const foundNotes = fronts.map((point) => findTouchedKey(rows, point).note);

        expect(foundNotes).toEqual(fronts.map(({ note }) => note));
      })
    );
  });

  test('raises the velocity from the back of a key to its front', () => {
    const rows = getKeyRows([{ firstNote: 60, lastNote: 72 }], WIDTH, 100);

    const velocities = [0, 50, 100].map((y) => findTouchedKey(rows, { x: 5, y }).velocity);

    expect(velocities).toEqual([40, 84, 127]);
  });

  test.each([
    { x: -1, y: 50 },
    { x: 5, y: -1 },
    { x: WIDTH + 1, y: 50 },
  ])('finds no key at %j', (point) => {
    const rows = getKeyRows([{ firstNote: 60, lastNote: 72 }], WIDTH, 100);

    expect(findTouchedKey(rows, point)).toBeNull();
  });
});
