import { FONTS } from '../src/constants/theme.js';

const SANS_DIRECTORY = './node_modules/@expo-google-fonts/ibm-plex-sans-thai';
const MONO_DIRECTORY = './node_modules/@expo-google-fonts/ibm-plex-mono';

/** Font files by family name. iOS knows an embedded font only by its PostScript name. */
export const FONT_PATHS = {
  [FONTS.regular]: `${SANS_DIRECTORY}/400Regular/IBMPlexSansThai_400Regular.ttf`,
  [FONTS.medium]: `${SANS_DIRECTORY}/500Medium/IBMPlexSansThai_500Medium.ttf`,
  [FONTS.semibold]: `${SANS_DIRECTORY}/600SemiBold/IBMPlexSansThai_600SemiBold.ttf`,
  [FONTS.mono]: `${MONO_DIRECTORY}/500Medium/IBMPlexMono_500Medium.ttf`,
};

const DEFAULT_TEXT_WEIGHT = 400;

/** The options of the expo-font plugin. On Android, each file becomes a family of one font. */
export const FONT_OPTIONS = {
  ios: { fonts: Object.values(FONT_PATHS) },
  android: {
    fonts: Object.entries(FONT_PATHS).map(([fontFamily, path]) => ({
      fontFamily,
      fontDefinitions: [{ path, weight: DEFAULT_TEXT_WEIGHT }],
    })),
  },
};
