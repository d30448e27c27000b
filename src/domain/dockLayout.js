import { MIN_TOUCH_SIZE } from '../constants/theme.js';
import { EDGE_MARGIN_RATIO } from './keyGeometry.js';
import { clampNumber } from './parameterValue.js';

const MIN_WHITE_KEY_WIDTH = 28;
export const STRIP_GAP = 6;
// A strip's touch target includes half of the gap on each side.
const PHONE_STRIP_WIDTH = MIN_TOUCH_SIZE - STRIP_GAP;

// The height that the header, tabs and fixed controls take from Play's display and keys.
const PORTRAIT_CONTROLS_HEIGHT = 320;
const LANDSCAPE_CONTROLS_HEIGHT = 116;

// A narrower performance bar has no room for both the tempo and a usable range strip.
const BAR_WITH_TEMPO_MIN_WIDTH = 720;

export function isTempoInHeader({ isWide, width }) {
  return isWide && width < BAR_WITH_TEMPO_MIN_WIDTH;
}

function getPlayKeysHeight({ width, height, isWide, isTablet, isShort }) {
  if (isTablet) {
    return Math.min(0.36 * height, 0.32 * width, 320);
  }
  return isWide
    ? (height - LANDSCAPE_CONTROLS_HEIGHT) * (isShort ? 0.55 : 0.6)
    : Math.min((height - PORTRAIT_CONTROLS_HEIGHT) * 0.74, 420);
}

function getCompactKeysHeight({ height, isWide, isTablet, isShort }, routeName) {
  if (isTablet) {
    return clampNumber(0.23 * height, 130, 220);
  }
  if (isWide) {
    return clampNumber(0.4 * height - 66, 56, 110);
  }
  const hasTallKeys = routeName === 'Edit' && !isShort;
  return clampNumber((hasTallKeys ? 0.16 : 0.12) * height, 72, 140);
}

/** Returns the parts and sizes of the keyboard below the screen `routeName`. */
export function getDockLayout(layout, routeName) {
  const { isWide, isTablet, width, gutter } = layout;
  const isPlay = routeName === 'Play';
  const hasControls = isPlay || isTablet;
  const stripWidth = isTablet ? MIN_TOUCH_SIZE : PHONE_STRIP_WIDTH;
  const fullWidth = width - 2 * gutter;
  // In portrait the two strips share one column.
  const playKeysWidth = fullWidth - (isWide ? 2 : 1) * (stripWidth + STRIP_GAP);
  const playRowCount = isWide ? 1 : 3;
  // A portrait row of the 88 keys may end on a black key, which takes part of a white key's width.
  const rowCapacity = Math.floor(
    playKeysWidth / MIN_WHITE_KEY_WIDTH - (isWide ? 0 : EDGE_MARGIN_RATIO)
  );

  return {
    isHidden: routeName === 'Settings',
    hasControls,
    isNarrow: !isWide && !isPlay,
    rowCount: isPlay ? playRowCount : 1,
    stripWidth,
    stripGap: STRIP_GAP,
    keysWidth: hasControls ? playKeysWidth : fullWidth,
    keysHeight: Math.round(
      isPlay ? getPlayKeysHeight(layout) : getCompactKeysHeight(layout, routeName)
    ),
    whiteKeyCapacity: playRowCount * Math.max(1, rowCapacity),
  };
}
