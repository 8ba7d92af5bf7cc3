import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Kilovar',
  slug: 'kilovar',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.kilovar', supportsTablet: true },
  android: { package: 'app.kilovar' },
};

export default config;
