import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type ColorName, type Colors } from '@/theme/colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: colorScheme === 'dark' ? darkColors : lightColors };
}

/** Builds a style sheet once for each colour scheme, and returns the hook that selects it. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}

function createColorStylesHook(property: 'color' | 'backgroundColor') {
  const useStyles = createStylesHook((colors) =>
    Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [name, { [property]: value }]),
    ),
  );
  return function useColorStyle(name: ColorName) {
    return useStyles()[name];
  };
}

// Prebuilt styles, for the components that a screen renders by the hundred.
export const useTextColorStyle = createColorStylesHook('color');
export const useBackgroundStyle = createColorStylesHook('backgroundColor');
