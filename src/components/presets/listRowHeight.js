import { PixelRatio } from 'react-native';

const PADDING_HEIGHT = 12;
const TEXT_HEIGHT = 40;
// The largest scale that AppText applies to body text.
const MAX_FONT_SCALE = 1.6;

/** Returns the height of a two-line list row at the system's text size. */
export function getListRowHeight() {
  const fontScale = Math.min(MAX_FONT_SCALE, Math.max(1, PixelRatio.getFontScale()));
  return Math.round(PADDING_HEIGHT + TEXT_HEIGHT * fontScale);
}
