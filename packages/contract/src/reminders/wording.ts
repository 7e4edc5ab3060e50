import { LANGUAGES, nameIn, type Language } from '@lailo/transit';
import { NOTICE_TEXT, type NoticeKey } from './notice-text.ts';
import type { Notice } from './notices.ts';

type Slot = keyof Notice['values'];

const SLOT = /\{(\w+)\}/g;

function slotsOf(key: NoticeKey): Slot[] {
  return [...NOTICE_TEXT[key].zh.matchAll(SLOT)].map(([, slot]) => slot as Slot);
}

function fill(key: NoticeKey, language: Language, textOf: (slot: Slot) => string): string {
  return nameIn(NOTICE_TEXT[key], language).replace(SLOT, (_, slot: Slot) => textOf(slot));
}

/** The words of a notification that the app shows itself. */
export function wordNotice(notice: Notice, language: Language): { title: string; body: string } {
  const word = (key: NoticeKey): string =>
    fill(key, language, (slot) => nameIn(notice.values[slot], language));
  return { title: word(notice.title), body: word(notice.body) };
}

/** A key's `loc-args`: its own values in Chinese, then the same again in English. */
export function locArgs(key: NoticeKey, values: Notice['values']): string[] {
  return LANGUAGES.flatMap((language) =>
    slotsOf(key).map((slot) => nameIn(values[slot], language)),
  );
}

function linesIn(
  language: Language,
  placeholder: (index: number, count: number) => string,
): Record<string, string> {
  return Object.fromEntries(
    (Object.keys(NOTICE_TEXT) as NoticeKey[]).map((key) => {
      const slots = slotsOf(key);
      return [key, fill(key, language, (slot) => placeholder(slots.indexOf(slot), slots.length))];
    }),
  );
}

/** What the app's extension words a pushed notice from: `{n}` stands for `loc-args[n]`. */
export function noticeTemplates(language: Language): Record<string, string> {
  return linesIn(language, (index, count) => `{${LANGUAGES.indexOf(language) * count + index}}`);
}

/**
 * The entries of `Localizable.strings`, which iOS falls back on. A format may not pass over an
 * argument, so in either language they take the Chinese names, which come first.
 */
export function localizableStrings(language: Language): Record<string, string> {
  return linesIn(language, (index) => `%${index + 1}$@`);
}
