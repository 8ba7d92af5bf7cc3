import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.kilovar';
/** Increase for every store upload. */
const BUILD_NUMBER = 1;

// This file cannot import from src/; test/nativeSources.test.ts compares these with the originals.
const LANGUAGES = ['en', 'zh-Hans', 'es'];
const BRAND_COLOR = '#067A57';
const SCREEN_BACKGROUNDS = { light: '#F4F7F6', dark: '#0A100E' };

/** A debug build loads its JavaScript from Metro, so it needs INTERNET. */
const isDevelopmentBuild = process.env.KILOVAR_DEVELOPMENT_BUILD === '1';

const blockedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
];

const config: ExpoConfig = {
  name: 'Kilovar',
  slug: 'kilovar',
  version,
  platforms: ['ios', 'android'],
  scheme: ['kilovar', 'app'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID as string | undefined,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // CocoaPods adds the required-reason APIs that the libraries declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The user's own system backup is the only protection against a lost phone.
    allowBackup: true,
    blockedPermissions,
  },
  plugins: [
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: SCREEN_BACKGROUNDS.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: SCREEN_BACKGROUNDS.dark },
      },
    ],
    ['expo-sqlite', { enableFTS: true }],
    '@bacons/apple-targets',
  ],
};

export default config;
