import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../constants/theme.js';
import { getDockLayout } from './dockLayout.js';
import { clampNumber } from './parameterValue.js';

// A knob's label and value, and the card's padding around them.
const KNOB_CAPTIONS_HEIGHT = 36;
const CARD_PADDING_HEIGHT = 14;

/** The room that hidden keys leave goes to a second row of knobs. */
function getLandscapeKnobSize(layout, areKeysVisible) {
  const fixedHeight = SPACING.xs + MIN_TOUCH_SIZE + CONTROL_HEIGHT + 4 * layout.gap;
  const freeHeight = layout.height - fixedHeight;
  const rowHeight = areKeysVisible
    ? freeHeight - getDockLayout(layout, 'Play').keysHeight
    : Math.floor(freeHeight / 2);
  return clampNumber(rowHeight - KNOB_CAPTIONS_HEIGHT - CARD_PADDING_HEIGHT, 34, 64);
}

/** Returns where Play's knobs go: a card of `cardSize` below the display, or else beside it. */
export function getPlayLayout(layout, areKeysVisible = true) {
  const { width, height, isTablet, isWide, isShort } = layout;
  const isStacked = width <= height;
  if (isTablet) {
    const cardWidth = isStacked ? width : clampNumber(0.4 * width, 340, 520);
    return {
      isStacked,
      hasSecondRow: true,
      knobSize: Math.round(
        clampNumber((isStacked ? 0.075 : 0.1) * height, 60, Math.min(84, cardWidth / 4 - 16))
      ),
      cardSize: isStacked ? { height: 0.28 * height } : { width: cardWidth },
    };
  }
  const portraitKnobSize = isShort ? 46 : 56;
  return {
    isStacked,
    hasSecondRow: isWide && !areKeysVisible,
    knobSize: isWide ? getLandscapeKnobSize(layout, areKeysVisible) : portraitKnobSize,
    cardSize: isWide
      ? { width: clampNumber(0.42 * width, 300, 400) }
      : { height: portraitKnobSize + KNOB_CAPTIONS_HEIGHT + CARD_PADDING_HEIGHT },
  };
}
