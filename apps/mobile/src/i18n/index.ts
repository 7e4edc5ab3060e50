import type { Language } from '@lailo/transit';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences } from '../storage/preferences.ts';
import * as en from './en/index.ts';
import * as zhHant from './zh-Hant/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zhHant };
  }
}

/** The rider's choice, or else whichever of our two languages the phone lists first. */
function chosenLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  const spoken = getLocales().map((locale) => locale.languageCode);
  return spoken.find((code) => code === 'zh' || code === 'en') === 'zh' ? 'zh-Hant' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: chosenLanguage(),
  resources: { 'zh-Hant': { translation: { ...zhHant } }, en: { translation: { ...en } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function applyChosenLanguage(): void {
  if (i18n.language !== chosenLanguage()) void i18n.changeLanguage(chosenLanguage());
}

usePreferences.subscribe(applyChosenLanguage);
