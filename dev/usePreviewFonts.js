import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSansThai_400Regular } from '@expo-google-fonts/ibm-plex-sans-thai/400Regular';
import { IBMPlexSansThai_500Medium } from '@expo-google-fonts/ibm-plex-sans-thai/500Medium';
import { IBMPlexSansThai_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-thai/600SemiBold';
import { useFonts } from 'expo-font';
import { FONTS } from '../src/constants/theme.js';

const FONT_FILES = {
  [FONTS.regular]: IBMPlexSansThai_400Regular,
  [FONTS.medium]: IBMPlexSansThai_500Medium,
  [FONTS.semibold]: IBMPlexSansThai_600SemiBold,
  [FONTS.mono]: IBMPlexMono_500Medium,
};

/** Loads the fonts that a native build embeds, and returns whether loading has ended. */
export function usePreviewFonts() {
  const [areLoaded, error] = useFonts(FONT_FILES);
  return areLoaded || Boolean(error);
}
