import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useTheme } from '@/hooks/useTheme';

import { ScreenStack } from './ScreenStack';
import { useNavigationRoot } from './useNavigationRoot';

export function NavigationRoot() {
  const { colors, colorScheme } = useTheme();
  const { navigationRef, initialState, storeNavigation, markRouteFailed } = useNavigationRoot();
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={storeNavigation}
      onStateChange={storeNavigation}
    >
      <ScreenStack onScreenError={markRouteFailed} />
    </NavigationContainer>
  );
}
