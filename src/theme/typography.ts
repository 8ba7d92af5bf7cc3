import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

import type { Language } from '@/i18n/languages';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

const FONT_FACES = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Inter_700Bold', fontWeight: '700' },
} as const;

export type FontWeightName = keyof typeof FONT_FACES;

export const TEXT_VARIANTS = {
  result: { weight: 'bold', style: { fontSize: 44, lineHeight: 52, letterSpacing: -1 } },
  title: { weight: 'bold', style: { fontSize: 24, lineHeight: 30, letterSpacing: -0.5 } },
  header: { weight: 'bold', style: { fontSize: 19, lineHeight: 24, letterSpacing: -0.3 } },
  heading: { weight: 'semibold', style: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2 } },
  body: { weight: 'regular', style: { fontSize: 15, lineHeight: 21 } },
  caption: { weight: 'regular', style: { fontSize: 13, lineHeight: 18 } },
  label: { weight: 'semibold', style: { fontSize: 12, lineHeight: 16 } },
  overline: {
    weight: 'semibold',
    style: { fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
  },
} satisfies Record<string, { weight: FontWeightName; style: TextStyle }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const INPUT_FONT_SIZE = 17;
export const SUBSCRIPT_FONT_SIZE = 11;

/** Inter has no Chinese glyphs, so Chinese is set entirely in the system face. */
export function getFontStyle(weight: FontWeightName, language: Language): TextStyle {
  const { fontFamily, fontWeight } = FONT_FACES[weight];
  return language === 'zh-Hans' ? { fontWeight } : { fontFamily };
}
