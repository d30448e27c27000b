import { SPACING } from '../constants/theme.js';

export const BOTTOM_TABS_HEIGHT = 50;

// Below the 768 points of a tablet's short side, which loses its bars to the safe area.
const TABLET_MIN_SIDE = 600;
const SHORT_PORTRAIT_HEIGHT = 700;
const SHORT_LANDSCAPE_HEIGHT = 340;

const MIN_LAYOUT_SIZES = [
  { width: 600, height: 300 },
  { width: 360, height: 640 },
];

/** Classifies the root view's size, measured inside the safe area. */
export function getLayout({ width, height }) {
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isWide = isTablet || width > height;
  const isShort = height < (isWide ? SHORT_LANDSCAPE_HEIGHT : SHORT_PORTRAIT_HEIGHT);
  return {
    width,
    height,
    isTablet,
    isWide,
    isShort,
    gap: isTablet ? SPACING.md : SPACING.sm,
    gutter: isTablet ? SPACING.lg : SPACING.md,
  };
}

/** Returns the largest scale, up to 1, at which a view of this size holds a whole layout. */
export function getFittingScale({ width, height }) {
  const scales = MIN_LAYOUT_SIZES.map((size) => Math.min(width / size.width, height / size.height));
  return Math.min(1, Math.max(...scales));
}
