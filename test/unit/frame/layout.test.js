import * as fc from 'fast-check';
import { getDockLayout } from '../../../src/domain/dockLayout.js';
import { getVisibleRange, isBlackKey, splitIntoRows } from '../../../src/domain/keyboardRange.js';
import { getKeyRows } from '../../../src/domain/keyGeometry.js';
import { getFittingScale, getLayout } from '../../../src/domain/layout.js';

test.each([
  [360, 640, { isWide: false, isTablet: false }],
  [430, 932, { isWide: false, isTablet: false }],
  [667, 375, { isWide: true, isTablet: false }],
  [1024, 335, { isWide: true, isTablet: false }],
  [1024, 724, { isWide: true, isTablet: true }],
  [768, 980, { isWide: true, isTablet: true }],
])('classifies %d × %d as %j', (width, height, expectedClass) => {
  expect(getLayout({ width, height })).toMatchObject(expectedClass);
});

test.each([
  ['Play', 390, 844, { rowCount: 3, hasControls: true }],
  ['Edit', 390, 844, { rowCount: 1, hasControls: false, isNarrow: true }],
  ['Play', 844, 390, { rowCount: 1, hasControls: true }],
  ['Presets', 844, 390, { rowCount: 1, hasControls: false, isNarrow: false }],
  ['Edit', 1180, 820, { rowCount: 1, hasControls: true }],
  ['Settings', 1180, 820, { isHidden: true }],
])('lays out the keyboard below %s at %d × %d as %j', (routeName, width, height, expectedDock) => {
  expect(getDockLayout(getLayout({ width, height }), routeName)).toMatchObject(expectedDock);
});

test('keeps the white keys of the 88 at least 28 points wide at any size', () => {
  const sideArbitrary = fc.integer({ min: 300, max: 1400 });
  const noteArbitrary = fc.integer({ min: 0, max: 127 });
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, noteArbitrary, (width, height, anchorNote) => {
      const dock = getDockLayout(getLayout({ width, height }), 'Play');
      const { whiteKeyCapacity, rowCount, keysWidth, keysHeight } = dock;
      const range = getVisibleRange({ size: 88, anchorNote, whiteKeyCapacity });

      const whiteKeyWidths = getKeyRows(splitIntoRows(range, 88, rowCount), keysWidth, keysHeight)
        .flatMap(({ keys }) => keys)
        .filter(({ note }) => !isBlackKey(note))
        .map((key) => key.width);

      expect(Math.min(...whiteKeyWidths)).toBeGreaterThan(28 - 1e-6);
    })
  );
});

test.each([
  [1024, 335, 1],
  [600, 300, 1],
  [390, 700, 1],
  [480, 260, 0.8],
  [812, 210, 0.7],
  [360, 480, 0.75],
])("a host's view of %i×%i shows the editor at a scale of %f", (width, height, expectedScale) => {
  expect(getFittingScale({ width, height })).toBe(expectedScale);
});
