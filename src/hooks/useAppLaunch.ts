import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { selectLanguage } from '@/i18n/languages';
import { i18nInstance } from '@/i18n/translator';
import type { Services } from '@/services';
import { NewerDatabaseError } from '@/storage/prepareDatabase';
import { createAppEnvironment, type AppEnvironment } from '@/stores/appEnvironment';
import { FONT_ASSETS } from '@/theme/typography';

export type LaunchErrorCode = 'newerDatabase' | 'databaseUnavailable';

type Launch = { ok: true; environment: AppEnvironment } | { ok: false; code: LaunchErrorCode };

function launchApp(services: Services): Launch {
  try {
    return { ok: true, environment: createAppEnvironment(services) };
  } catch (error) {
    // The stored language cannot be read, so the error screen follows the phone.
    void i18nInstance.changeLanguage(selectLanguage(services.getLocale().languageTags));
    const code = error instanceof NewerDatabaseError ? 'newerDatabase' : 'databaseUnavailable';
    return { ok: false, code };
  }
}

/** Opens the database and loads the fonts behind the splash screen. */
export function useAppLaunch(services: Services) {
  const [launch, setLaunch] = useState(() => launchApp(services));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return { isReady, launch, retryLaunch: () => setLaunch(launchApp(services)) };
}
