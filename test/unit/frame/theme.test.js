import { getTheme, KEY_COLORS, THEME_NAMES, THEMES } from '../../../src/constants/theme.js';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TOKENS = ['text', 'muted', 'accent', 'signal', 'modulation', 'danger'];
const BACKGROUND_TOKENS = ['background', 'surface', 'raised', 'display', 'selected'];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(THEME_NAMES)('every text colour of %s is legible on every background', (themeName) => {
  const { colors } = THEMES[themeName];
  const pairs = [
    ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
    ['onAccent', 'accent'],
  ];

  const illegiblePairs = pairs.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST
  );

  expect(illegiblePairs).toEqual([]);
});

test.each(['white', 'litWhite'])('a note name is legible on the front of a %s key', (keyName) => {
  const frontColor = KEY_COLORS[keyName].at(-1);

  expect(getContrast(KEY_COLORS.label, frontColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  [null, 'dark', 'Night'],
  [null, 'light', 'Paper'],
  ['Paper', 'dark', 'Paper'],
])('the setting %s on a %s system gives %s', (themeName, colorScheme, expectedName) => {
  expect(getTheme(themeName, colorScheme).name).toBe(expectedName);
});
