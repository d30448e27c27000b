import { PixelRatio } from 'react-native';
import { MAX_PROSE_FONT_SCALE } from '../../constants/theme.js';

const PADDING_HEIGHT = 12;
const TEXT_HEIGHT = 40;

/** Returns the height of a two-line list row at the system's text size. */
export function getListRowHeight() {
  const fontScale = Math.min(MAX_PROSE_FONT_SCALE, Math.max(1, PixelRatio.getFontScale()));
  return Math.round(PADDING_HEIGHT + TEXT_HEIGHT * fontScale);
}
