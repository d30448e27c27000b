import { StyleSheet, Text } from 'react-native';
import { FONTS, MAX_PROSE_FONT_SCALE } from '../../constants/theme.js';
import { useAllowsFontScaling } from '../../hooks/useAllowsFontScaling.js';
import { useTheme } from '../../hooks/useTheme.js';

// Controls have fixed positions on the instrument, so their text grows less than prose does.
const CONTROL_VARIANTS = ['title', 'button', 'label', 'value', 'valueLarge'];
const MAX_CONTROL_FONT_SCALE = 1.2;
const MUTED_VARIANTS = ['caption', 'label'];

/** `variant` names a style below; `tone` names a theme colour. */
export default function AppText({ variant = 'body', tone, style, ...textProps }) {
  const { colors } = useTheme();
  const allowsFontScaling = useAllowsFontScaling();
  const color = colors[tone ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'text')];
  return (
    <Text
      allowFontScaling={allowsFontScaling}
      maxFontSizeMultiplier={
        CONTROL_VARIANTS.includes(variant) ? MAX_CONTROL_FONT_SCALE : MAX_PROSE_FONT_SCALE
      }
      style={[styles[variant], { color }, style]}
      {...textProps}
    />
  );
}

// IBM Plex Sans Thai reserves room below the baseline for vowel marks, so its letters sit high.
const OPTICAL_CENTERING = { top: 1, position: 'relative', includeFontPadding: false };

const styles = StyleSheet.create({
  title: { ...OPTICAL_CENTERING, fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 34 },
  heading: { ...OPTICAL_CENTERING, fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 26 },
  body: { ...OPTICAL_CENTERING, fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { ...OPTICAL_CENTERING, fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  button: { ...OPTICAL_CENTERING, fontFamily: FONTS.medium, fontSize: 13, lineHeight: 20 },
  caption: { ...OPTICAL_CENTERING, fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  label: {
    ...OPTICAL_CENTERING,
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  value: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16, includeFontPadding: false },
  valueLarge: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 20, includeFontPadding: false },
});
