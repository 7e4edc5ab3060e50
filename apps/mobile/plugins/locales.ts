import { localizableStrings } from '@lailo/contract/reminders';
import { LANGUAGES, nameIn, type Language, type Name } from '@lailo/transit';
import type { ExpoConfig } from 'expo/config';
import { ANDROID_WIDGET } from '../src/device/surfaces/names.ts';
import { surfaces as en } from '../src/i18n/en/surfaces.ts';
import { surfaces as zhHant } from '../src/i18n/zh-Hant/surfaces.ts';

const APP_NAME: Name = { zh: '來囉', en: 'Lailo' };

export const LOCATION_PURPOSE: Name = {
  zh: '用來尋找附近的站牌。你的位置只留在手機上。',
  en: 'Finds the stops near you. Your location never leaves your phone.',
};

/** Never shown. The App Store refuses expo-location's binary without it (expo/expo#49319). */
export const MOTION_PURPOSE: Name = {
  zh: '來囉不會讀取你的運動與健身資料。',
  en: 'Lailo never reads your motion or fitness activity.',
};

export const SYSTEM_WORDS = { 'zh-Hant': zhHant.system, en: en.system };

export function widgetStrings(language: Language): Record<string, string> {
  const { widgetName, widgetSummary } = SYSTEM_WORDS[language];
  // The second name is the one that react-native-android-widget looks up.
  return {
    widget_name: widgetName,
    [`widget_${ANDROID_WIDGET.toLowerCase()}_description`]: widgetSummary,
  };
}

/** What the system words by itself: the app's name, its prompts and pushed reminders. */
export const locales: NonNullable<ExpoConfig['locales']> = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    {
      android: { app_name: nameIn(APP_NAME, language), ...widgetStrings(language) },
      ios: {
        CFBundleDisplayName: nameIn(APP_NAME, language),
        NSLocationWhenInUseUsageDescription: nameIn(LOCATION_PURPOSE, language),
        NSMotionUsageDescription: nameIn(MOTION_PURPOSE, language),
        'Localizable.strings': localizableStrings(language),
      },
    },
  ]),
);
