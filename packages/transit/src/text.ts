export const LANGUAGES = ['zh-Hant', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Where the source has no English, `en` repeats the Chinese. */
export interface Name {
  zh: string;
  en: string;
}

export function nameIn(name: Name, language: Language): string {
  return language === 'en' ? name.en : name.zh;
}

/** Removes what riders don't mean when they type: 台 or 臺, width, case and spacing. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/臺/g, '台')
    .replace(/[\s\u200b-\u200d]/g, '');
}
