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

/**
 * Core Foundation takes an argument only for a position that the string names, so leaving one out
 * shifts all that follow. A C string cut to no characters names it, but neither reads nor prints it.
 */
function passOver(count: number): string {
  return Array.from({ length: count }, (_, index) => `%${index + 1}$.0s`).join('');
}

/** The entries of `Localizable.strings`, from which iOS words a pushed notice. */
export function localizableStrings(language: Language): Record<string, string> {
  return Object.fromEntries(
    (Object.keys(NOTICE_TEXT) as NoticeKey[]).map((key) => {
      const slots = slotsOf(key);
      const before = LANGUAGES.indexOf(language) * slots.length;
      const text = fill(key, language, (slot) => `%${before + slots.indexOf(slot) + 1}$@`);
      return [key, text + passOver(before)];
    }),
  );
}
