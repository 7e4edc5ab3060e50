// Lets this file and its plugins import TypeScript.
import 'tsx/cjs';
import { join } from 'node:path';
import { LINK_SCHEME } from '@lailo/contract';
import type { ExpoConfig } from 'expo/config';
import { locales, LOCATION_PURPOSE, MOTION_PURPOSE } from './plugins/locales.ts';
import { blockedPermissions, privacyManifests } from './plugins/privacy.ts';
import { assertReleasable } from './plugins/release-guard.ts';
import { appGroupOf } from './src/device/surfaces/names.ts';
import { darkPalette, lightPalette } from './src/theme/palette.ts';

const APP_ID = 'tw.lailo.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

// Expo reads this file in that mode whenever Xcode or Gradle bundles a release.
if (process.env.NODE_ENV === 'production') {
  assertReleasable({
    bundlePath: join(__dirname, 'assets/network.db'),
    relayUrl: process.env.EXPO_PUBLIC_RELAY_URL,
  });
}

const config: ExpoConfig = {
  name: '來囉 Lailo',
  slug: 'lailo',
  scheme: LINK_SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    ...(process.env.APPLE_TEAM_ID && { appleTeamId: process.env.APPLE_TEAM_ID }),
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [appGroupOf(APP_ID)] },
    infoPlist: { NSSupportsLiveActivities: true, NSSupportsLiveActivitiesFrequentUpdates: true },
    privacyManifests,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: lightPalette.brand,
    },
  },
  plugins: [
    './plugins/with-scenes.ts',
    './plugins/with-release-plist.ts',
    './plugins/with-reminders.ts',
    './plugins/with-android-widget.ts',
    './plugins/with-apple-targets.ts',
    ['expo-secure-store', { faceIDPermission: false }],
    'react-native-cloud-storage',
    'expo-sqlite',
    'expo-localization',
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.zh,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PURPOSE.zh,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: lightPalette.background,
        dark: { image: './assets/splash.png', backgroundColor: darkPalette.background },
      },
    ],
  ],
};

export default config;
