import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { FormatterContext } from '@/hooks/useFormatter';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { createFormatter, type Region } from '@/i18n/formatter';
import { selectLanguage } from '@/i18n/languages';
import { i18nInstance } from '@/i18n/translator';
import type { Settings } from '@/stores/settings';
import { darkColors, lightColors } from '@/theme/colors';

interface AppearanceProviderProps {
  theme: Settings['theme'];
  region: Region;
  children: ReactNode;
}

/** Provides the colour scheme, and a formatter that follows the i18next language. */
export function AppearanceProvider({ theme, region, children }: AppearanceProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const { i18n } = useTranslation(undefined, { i18n: i18nInstance });
  const language = selectLanguage([i18n.language]);
  const formatter = useMemo(() => createFormatter(language, region), [language, region]);

  useEffect(() => {
    void setBackgroundColorAsync(
      (colorScheme === 'dark' ? darkColors : lightColors).screenBackground,
    );
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <FormatterContext value={formatter}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </FormatterContext>
    </ColorSchemeContext>
  );
}
