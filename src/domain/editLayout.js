import { CONTROL_HEIGHT, SPACING } from '../constants/theme.js';
import { clampNumber } from './parameterValue.js';
import { splitIntoChunks } from './splitIntoChunks.js';

/** The height of a knob's label, and of its value. */
export const KNOB_TEXT_LINE_HEIGHT = 18;

const MAX_KNOBS_PER_ROW = 5;
const MIN_DIAL_SIZE = 36;
const MAX_DIAL_SIZE = 88;
const MAX_DIAL_CELL_RATIO = 0.76;
const NARROW_CELL_WIDTH = 72;

const SIDE_BY_SIDE_MIN_WIDTH = 500;
const SELECTOR_ABOVE_KNOBS_MIN_HEIGHT = 122;
const TWO_KNOB_ROWS_MIN_HEIGHT = 280;

/** Returns the flex direction in which a panel has room for three sections at once, or null. */
export function getSectionDirection({ width, height }) {
  if (width >= 900 && height >= 320) {
    return 'row';
  }
  return width >= 600 && height >= 480 ? 'column' : null;
}

/** Returns the size of one of `count` equal sections, `gap` apart in `direction`. */
export function divideSize(size, direction, count, gap) {
  const side = direction === 'row' ? 'width' : 'height';
  return { ...size, [side]: (size[side] - gap * (count - 1)) / count };
}

function getArrangement({ width, height }) {
  if (width < SIDE_BY_SIDE_MIN_WIDTH || height > 0.6 * width) {
    return 'stacked';
  }
  if (height < SELECTOR_ABOVE_KNOBS_MIN_HEIGHT) {
    return 'short';
  }
  return height < TWO_KNOB_ROWS_MIN_HEIGHT ? 'sideBySide' : 'tall';
}

function getMaxDialSize(arrangement, height) {
  const rowHeight = height - 2 * KNOB_TEXT_LINE_HEIGHT - 2 * SPACING.sm;
  return {
    stacked: height * 0.14,
    short: rowHeight,
    sideBySide: rowHeight - CONTROL_HEIGHT - SPACING.sm,
    tall: height * 0.22,
  }[arrangement];
}

/**
 * Returns how a selector, a graph and knobs share a section of this size. `arrangement` is
 * - 'stacked': the three from top to bottom;
 * - 'sideBySide': the graph beside a card with the selector and one row of knobs;
 * - 'tall': the same with two rows of large knobs;
 * - 'short': the selector above the graph, beside a card with one row of knobs.
 */
export function getSectionLayout({ width, height }) {
  const arrangement = getArrangement({ width, height });
  const cardWidth = {
    stacked: width,
    short: clampNumber(width * 0.52, 300, 480),
    sideBySide: clampNumber(width * 0.56, 340, 520),
    tall: clampNumber(width * 0.4, 400, 520),
  }[arrangement];
  const knobsPerRow = arrangement === 'tall' ? 3 : MAX_KNOBS_PER_ROW;
  const cellWidth = (cardWidth - 2 * SPACING.sm) / knobsPerRow;
  const dialSize = Math.min(cellWidth * MAX_DIAL_CELL_RATIO, getMaxDialSize(arrangement, height));
  return {
    arrangement,
    cardWidth,
    hasRoomForTwoRows: arrangement === 'stacked' || arrangement === 'tall',
    knobLayout: {
      knobsPerRow,
      dialSize: Math.floor(clampNumber(dialSize, MIN_DIAL_SIZE, MAX_DIAL_SIZE)),
      isNarrow: cellWidth < NARROW_CELL_WIDTH,
    },
  };
}

/** Splits `items` into the fewest rows of at most `maxRowLength`, as evenly as possible. */
export function splitIntoRows(items, maxRowLength) {
  const rowCount = Math.ceil(items.length / maxRowLength);
  return splitIntoChunks(items, Math.ceil(items.length / rowCount));
}
