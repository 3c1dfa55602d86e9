import { BalooBhaijaan2_700Bold } from '@expo-google-fonts/baloo-bhaijaan-2/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Platform, type TextStyle } from 'react-native';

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

const BALOO_LINE = 1.72;

/** iOS cuts a short line's tall letters off, so there the line is whole and the margins give way. */
function displayFace(fontSize: number, lineHeight: number): TextStyle {
  if (Platform.OS !== 'ios') return face(fonts.display, fontSize, lineHeight);
  const whole = Math.ceil(fontSize * BALOO_LINE);
  return { ...face(fonts.display, fontSize, whole), marginVertical: (lineHeight - whole) / 2 };
}

/** Line heights leave room for Arabic's tall letters and marks. */
export const typeScale = {
  wordmark: displayFace(56, 88),
  hero: displayFace(36, 48),
  display: displayFace(28, 44),
  figure: displayFace(24, 34),
  headline: displayFace(20, 32),
  section: displayFace(17, 28),
  title: face(fonts.strong, 16, 24),
  body: face(fonts.regular, 15, 24),
  label: face(fonts.strong, 14, 22),
  note: face(fonts.regular, 13, 20),
  noteStrong: face(fonts.strong, 13, 20),
  caption: face(fonts.regular, 11, 18),
  captionStrong: face(fonts.strong, 11, 18),
};

export type TypeVariant = keyof typeof typeScale;
