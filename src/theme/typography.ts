import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Language } from '@/i18n/languages';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

const interFaces = StyleSheet.create({
  regular: { fontFamily: 'Inter_400Regular' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
});

const systemFaces = StyleSheet.create({
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});

export type FontWeightName = keyof typeof interFaces;

const textSizes = StyleSheet.create({
  result: { fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  header: { fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16 },
  overline: { fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
});

export const TEXT_VARIANTS = {
  result: { weight: 'bold', style: textSizes.result },
  title: { weight: 'bold', style: textSizes.title },
  header: { weight: 'bold', style: textSizes.header },
  heading: { weight: 'semibold', style: textSizes.heading },
  body: { weight: 'regular', style: textSizes.body },
  caption: { weight: 'regular', style: textSizes.caption },
  label: { weight: 'semibold', style: textSizes.label },
  overline: { weight: 'semibold', style: textSizes.overline },
} satisfies Record<string, { weight: FontWeightName; style: TextStyle }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const INPUT_FONT_SIZE = 17;
export const SUBSCRIPT_FONT_SIZE = 11;

/** Inter has no Chinese glyphs, so Chinese is set entirely in the system face. */
export function getFontStyle(weight: FontWeightName, language: Language): TextStyle {
  return language === 'zh-Hans' ? systemFaces[weight] : interFaces[weight];
}
