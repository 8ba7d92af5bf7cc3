import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useTheme } from '@/hooks/useTheme';

import { ScreenStack } from './ScreenStack';

export function NavigationRoot() {
  const { colors, colorScheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };
  return (
    <NavigationContainer theme={theme}>
      <ScreenStack />
    </NavigationContainer>
  );
}
