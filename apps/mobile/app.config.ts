import type { ExpoConfig } from 'expo/config';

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
    'expo-sqlite',
    'expo-localization',
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission: '用來尋找附近的站牌。你的位置只留在手機上。',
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
