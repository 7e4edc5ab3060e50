// Lets this file and its plugins import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { locales, LOCATION_PURPOSE } from './plugins/locales.ts';

const APP_ID = 'tw.lailo.app';

const config: ExpoConfig = {
  name: '來囉 Lailo',
  slug: 'lailo',
  scheme: 'lailo',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#0B6B57',
    },
  },
  plugins: [
    './plugins/with-reminders.ts',
    'expo-sqlite',
    'expo-localization',
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.zh,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F7F4EC',
        dark: { image: './assets/splash.png', backgroundColor: '#141917' },
      },
    ],
  ],
};

export default config;
