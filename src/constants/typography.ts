import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

export const fontSources = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
};

interface TextVariantMetrics {
  fontSize: number;
  lineHeight: number;
  weight: '400Regular' | '600SemiBold' | '700Bold';
  letterSpacing: number;
  /** The limit on the system's font scale. Large text needs less of it, as on the platforms. */
  maxScale: number;
}

// prettier-ignore
export const textVariants = {
  figure:        { fontSize: 36, lineHeight: 42, weight: '700Bold',     letterSpacing: -1,   maxScale: 1.2 },
  heading:       { fontSize: 28, lineHeight: 34, weight: '700Bold',     letterSpacing: -0.6, maxScale: 1.4 },
  subheading:    { fontSize: 22, lineHeight: 28, weight: '700Bold',     letterSpacing: -0.4, maxScale: 1.6 },
  title:         { fontSize: 17, lineHeight: 22, weight: '600SemiBold', letterSpacing: -0.2, maxScale: 2 },
  input:         { fontSize: 17, lineHeight: 24, weight: '400Regular',  letterSpacing: -0.1, maxScale: 2 },
  body:          { fontSize: 15, lineHeight: 21, weight: '400Regular',  letterSpacing: 0,    maxScale: 2 },
  bodyStrong:    { fontSize: 15, lineHeight: 21, weight: '600SemiBold', letterSpacing: 0,    maxScale: 2 },
  caption:       { fontSize: 13, lineHeight: 18, weight: '400Regular',  letterSpacing: 0,    maxScale: 2 },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: '600SemiBold', letterSpacing: 0,    maxScale: 2 },
  sectionLabel:  { fontSize: 12, lineHeight: 16, weight: '600SemiBold', letterSpacing: 0.6,  maxScale: 2 },
  micro:         { fontSize: 11, lineHeight: 14, weight: '600SemiBold', letterSpacing: 0,    maxScale: 1.3 },
} satisfies Record<string, TextVariantMetrics>;

export type TextVariant = keyof typeof textVariants;

export interface FontStyle {
  fontFamily: keyof typeof fontSources;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

const DEVANAGARI_LINE_HEIGHT_RATIO = 1.4;

export function getFontStyle(variant: TextVariant, language: string): FontStyle {
  const { fontSize, lineHeight, weight, letterSpacing } = textVariants[variant];
  if (language === 'hi') {
    // Devanagari has marks above and below the line, and letter spacing breaks its headstroke.
    return {
      fontFamily: `NotoSansDevanagari_${weight}`,
      fontSize,
      lineHeight: Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
      letterSpacing: 0,
    };
  }
  return { fontFamily: `Inter_${weight}`, fontSize, lineHeight, letterSpacing };
}
