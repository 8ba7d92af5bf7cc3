import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from '@/components/app/AppearanceProvider';
import { ToastHost } from '@/components/app/ToastHost';
import { AppEnvironmentContext, useAppEnvironment, useSettings } from '@/hooks/useAppEnvironment';
import { useAppLaunch } from '@/hooks/useAppLaunch';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { LaunchErrorScreen } from '@/screens/LaunchErrorScreen';
import type { Services } from '@/services';

function Workspace() {
  const { locale, services } = useAppEnvironment();
  const { theme } = useSettings();
  useEffect(() => services.setNativeTheme(theme), [services, theme]);
  return (
    <AppearanceProvider theme={theme} region={locale}>
      <NavigationRoot />
      <ToastHost />
    </AppearanceProvider>
  );
}

export function App({ services }: { services: Services }) {
  const { isReady, launch, retryLaunch } = useAppLaunch(services);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {launch.ok ? (
            <AppEnvironmentContext value={launch.environment}>
              <Workspace />
            </AppEnvironmentContext>
          ) : (
            <AppearanceProvider theme="system" region={services.getLocale()}>
              <LaunchErrorScreen code={launch.code} onRetry={retryLaunch} />
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
