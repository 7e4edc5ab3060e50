import { localizableStrings } from '@lailo/contract/reminders';
import { LANGUAGES, nameIn, type Name } from '@lailo/transit';
import type { ExpoConfig } from 'expo/config';

const APP_NAME: Name = { zh: '來囉', en: 'Lailo' };

export const LOCATION_PURPOSE: Name = {
  zh: '用來尋找附近的站牌。你的位置只留在手機上。',
  en: 'Finds the stops near you. Your location never leaves your phone.',
};

/** What the system words by itself: the app's name, its prompts and pushed reminders. */
export const locales: NonNullable<ExpoConfig['locales']> = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    {
      android: { app_name: nameIn(APP_NAME, language) },
      ios: {
        CFBundleDisplayName: nameIn(APP_NAME, language),
        NSLocationWhenInUseUsageDescription: nameIn(LOCATION_PURPOSE, language),
        'Localizable.strings': localizableStrings(language),
      },
    },
  ]),
);
