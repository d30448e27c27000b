import { getNotes, getWhiteNotes, isBlackKey } from './keyboardRange.js';
import { clampNumber } from './parameterValue.js';

const KEY_ROW_GAP = 5;

// Relative to a white key.
const BLACK_KEY_WIDTH_RATIO = 0.62;
const BLACK_KEY_HEIGHT_RATIO = 0.6;

/** The width that a black key adds at a row's edge: its outer half and a rim of ivory. */
export const EDGE_MARGIN_RATIO = 0.45;

const MIN_VELOCITY = 40;
const MAX_VELOCITY = 127;

/** A black key at an edge is drawn whole, and the white key beside it widens to lie under it. */
function getRowKeys(range, width, height) {
  const whiteNotes = getWhiteNotes(range);
  const [leadingRatio, trailingRatio] = [range.firstNote, range.lastNote].map((note) =>
    isBlackKey(note) ? EDGE_MARGIN_RATIO : 0
  );
  const whiteWidth = width / (leadingRatio + whiteNotes.length + trailingRatio);
  const blackWidth = whiteWidth * BLACK_KEY_WIDTH_RATIO;
  const getBoundaryX = (whiteIndex) => (leadingRatio + whiteIndex) * whiteWidth;

  const whiteKeys = whiteNotes.map((note, index) => {
    const left = index === 0 ? 0 : getBoundaryX(index);
    const right = index === whiteNotes.length - 1 ? width : getBoundaryX(index + 1);
    return { note, left, width: right - left, height };
  });
  const blackKeys = getNotes(range)
    .filter(isBlackKey)
    .map((note) => ({
      note,
      left: getBoundaryX(whiteNotes.indexOf(note - 1) + 1) - blackWidth / 2,
      width: blackWidth,
      height: height * BLACK_KEY_HEIGHT_RATIO,
    }));
  return [...whiteKeys, ...blackKeys];
}

/**
 * Returns the rows for `ranges` (lowest first, which is drawn at the bottom). Each row's `keys` are
 * in drawing order: white, then black.
 */
export function getKeyRows(ranges, width, height) {
  const rowHeight = (height - KEY_ROW_GAP * (ranges.length - 1)) / ranges.length;
  return ranges.map((range, index) => ({
    top: (ranges.length - 1 - index) * (rowHeight + KEY_ROW_GAP),
    height: rowHeight,
    keys: getRowKeys(range, width, rowHeight),
  }));
}

/** Returns the note at a point, or null. Velocity rises toward the front edge of the key. */
export function findTouchedKey(rows, { x, y }) {
  // A touch between two rows plays the upper one.
  const row = rows.find(({ top, height }) => y >= top && y < top + height + KEY_ROW_GAP);
  if (!row) {
    return null;
  }
  const rowY = Math.min(y - row.top, row.height);
  const key = row.keys.findLast(
    ({ left, width, height }) => x >= left && x <= left + width && rowY <= height
  );
  if (!key) {
    return null;
  }
  const depth = clampNumber(rowY / key.height, 0, 1);
  return {
    note: key.note,
    velocity: Math.round(MIN_VELOCITY + depth * (MAX_VELOCITY - MIN_VELOCITY)),
  };
}
