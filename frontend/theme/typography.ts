import { BalooBhaijaan2_700Bold } from '@expo-google-fonts/baloo-bhaijaan-2/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import type { TextStyle } from 'react-native';

export const fonts = { display: 'BalooBold', regular: 'PlexRegular', strong: 'PlexSemiBold' };

export const fontFiles = {
  [fonts.display]: BalooBhaijaan2_700Bold,
  [fonts.regular]: IBMPlexSansArabic_400Regular,
  [fonts.strong]: IBMPlexSansArabic_600SemiBold,
};

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

/** Line heights leave room for Arabic's tall letters and marks. */
export const typeScale = {
  wordmark: face(fonts.display, 56, 88),
  hero: face(fonts.display, 36, 48),
  display: face(fonts.display, 28, 44),
  figure: face(fonts.display, 24, 34),
  headline: face(fonts.display, 20, 32),
  section: face(fonts.display, 17, 28),
  title: face(fonts.strong, 16, 24),
  body: face(fonts.regular, 15, 24),
  label: face(fonts.strong, 14, 22),
  note: face(fonts.regular, 13, 20),
  noteStrong: face(fonts.strong, 13, 20),
  caption: face(fonts.regular, 11, 18),
  captionStrong: face(fonts.strong, 11, 18),
};

export type TypeVariant = keyof typeof typeScale;
