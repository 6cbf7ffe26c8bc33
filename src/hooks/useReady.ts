import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { useFonts } from 'expo-font';
import { usePreferences } from '../state/preferences';
import { FONT } from '../styles/typography';

const FONT_FILES = {
  [FONT.regular]: IBMPlexSansArabic_400Regular,
  [FONT.semibold]: IBMPlexSansArabic_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Whether the first frame can be drawn right. A font that fails to load leaves the system's in its place. */
export function useReady(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return usePreferences((preferences) => preferences.loaded) && (fontsLoaded || fontError !== null);
}
