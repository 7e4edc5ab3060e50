import { nameIn, weekdayOf, type Language, type LocalDate, type Name } from '@lailo/transit';
import type { TFunction } from 'i18next';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from './index.ts';

type Part = string | false | null | undefined;

export interface Words {
  t: TFunction;
  language: Language;
  /** A name from the network, in the rider's language. */
  say(name: Name): string;
  /** Joins the parts that are present with dots, for captions. */
  dotted(...parts: Part[]): string;
  /** Joins the parts that are present into one sentence for a screen reader. */
  sentence(...parts: Part[]): string;
  /** 臺北客運、首都客運 */
  listed(names: readonly string[]): string;
  /** 1 時 49 分 */
  duration(minutes: number): string;
  /** 120 公尺 */
  distance(metres: number): string;
  /** 0 is Sunday. */
  weekday(index: number): string;
  /** 1 月 7 日 週四 */
  day(date: LocalDate): string;
}

/** Keeps a number with its unit where a sentence wraps. */
export function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

function createWords(language: Language): Words {
  const t = i18n.getFixedT(language);
  const [dot, comma] = [t('common.dot'), t('common.comma')];
  const weekday = (index: number): string => t('common.weekdays').split(' ')[index]!;
  return {
    t,
    language,
    say: (name) => nameIn(name, language),
    dotted: (...parts) => parts.filter(Boolean).join(dot),
    sentence: (...parts) => parts.filter(Boolean).join(comma),
    listed: (names) => names.join(t('common.listComma')),
    duration(total) {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) return t('common.minutes', { minutes });
      return minutes === 0
        ? t('common.hours', { hours })
        : t('common.hoursMinutes', { hours, minutes });
    },
    distance: (metres) =>
      metres < 995
        ? t('common.metres', { metres: Math.max(10, Math.round(metres / 10) * 10) })
        : t('common.kilometres', { kilometres: (metres / 1000).toFixed(metres < 9950 ? 1 : 0) }),
    weekday,
    day: (date) =>
      t('common.day', {
        month: t('common.months').split(' ')[Number(date.slice(5, 7)) - 1],
        day: Number(date.slice(8)),
        weekday: weekday(weekdayOf(date)),
      }),
  };
}

export const wordsIn: Record<Language, Words> = {
  'zh-Hant': createWords('zh-Hant'),
  en: createWords('en'),
};

/** For code outside React, such as notifications. */
export function currentWords(): Words {
  return wordsIn[i18n.language === 'en' ? 'en' : 'zh-Hant'];
}

/** Subscribing to i18next is slow, so the app does it once and hands the words down. */
export function useChosenWords(): Words {
  useTranslation();
  return currentWords();
}

export const WordsContext = createContext<Words | undefined>(undefined);

export function useWords(): Words {
  return use(WordsContext) ?? currentWords();
}
