export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { control: 10, card: 14, sheet: 24 };

/** The drawn height of a button; `hitSlop` extends its touch target to `MIN_TOUCH_SIZE`. */
export const CONTROL_HEIGHT = 36;

export const MIN_TOUCH_SIZE = 44;

/** The largest scale that the system's text size applies to body text. */
export const MAX_PROSE_FONT_SCALE = 1.6;

/** PostScript names of the fonts that the native build embeds. */
export const FONTS = {
  regular: 'IBMPlexSansThai-Regular',
  medium: 'IBMPlexSansThai-Medium',
  semibold: 'IBMPlexSansThai-SemiBold',
  mono: 'IBMPlexMono-Medium',
};

export const THEMES = {
  Paper: {
    name: 'Paper',
    isDark: false,
    colors: {
      background: '#F1ECE0',
      surface: '#FBF8F1',
      raised: '#E9E2D2',
      display: '#FFFDF8',
      border: '#D8CFBB',
      text: '#1E2433',
      muted: '#5C6475',
      accent: '#9A5200',
      signal: '#0A7066',
      modulation: '#6441C7',
      danger: '#B42318',
      onAccent: '#FFFDF8',
      selected: '#F5E2C0',
      scrim: '#2B211099',
      knobTop: '#FFFFFF',
      knobBottom: '#E4DCC8',
      keyBed: '#BFB49A',
    },
  },
  Night: {
    name: 'Night',
    isDark: true,
    colors: {
      background: '#0A0E17',
      surface: '#121A29',
      raised: '#1C2739',
      display: '#060910',
      border: '#26334A',
      text: '#F1F5F9',
      muted: '#94A3B8',
      accent: '#FBBF24',
      signal: '#2DD4BF',
      modulation: '#A78BFA',
      danger: '#F87171',
      onAccent: '#1A1304',
      selected: '#333128',
      scrim: '#000000B3',
      knobTop: '#2C3A52',
      knobBottom: '#151E2E',
      keyBed: '#060910',
    },
  },
};

/** Gradients from a key's back to its front. Keys are ivory and ebony in both themes. */
export const KEY_COLORS = {
  white: ['#DDD9CB', '#FBFAF3', '#FFFEFA'],
  litWhite: ['#E3A81A', '#F3C64B', '#FFE08A'],
  black: ['#090C13', '#171F2E', '#2A354A'],
  litBlack: ['#8A5D07', '#C99213', '#FBBF24'],
  blackFront: '#0B0F17',
  litBlackFront: '#B57F0C',
  label: '#4B566B',
};

export const THEME_NAMES = Object.keys(THEMES);

/** Returns the theme `themeName`, or the one for the system's `colorScheme` when it is null. */
export function getTheme(themeName, colorScheme) {
  return THEMES[themeName ?? (colorScheme === 'dark' ? 'Night' : 'Paper')];
}

/** Returns the `#RRGGBB` value of `color` with `opacity` (0..1) as its alpha channel. */
export function withOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
