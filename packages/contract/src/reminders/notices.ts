import { nameIn, type Language, type Name } from '@lailo/transit';
import type { Basis, EndReason, Fired, Outcome } from '@lailo/transit/reminders';
import { NOTICE_TEXT, type NoticeKey } from './notice-text.ts';
import type { ReminderRequest } from './requests.ts';

/** The `loc-args` of every key. */
export type NoticeArgs = [
  routeZh: string,
  routeEn: string,
  stopZh: string,
  stopEn: string,
  count: string,
];

const POSITIONS: Record<Language, Record<string, number>> = {
  'zh-Hant': { route: 1, stop: 3, count: 5 },
  en: { route: 2, stop: 4, count: 5 },
};

export interface Notice {
  title: NoticeKey;
  body: NoticeKey;
  args: NoticeArgs;
}

export interface NoticeSubject extends Pick<ReminderRequest, 'type' | 'leadMin'> {
  route: Name;
  stop: Name;
}

const BODIES: Record<NoticeSubject['type'], Record<Basis, NoticeKey>> = {
  board: { live: 'BOARD_LIVE', scheduled: 'BOARD_SCHEDULED', lost: 'BOARD_LOST' },
  alight: { live: 'ALIGHT_LIVE', scheduled: 'ALIGHT_SCHEDULED', lost: 'ALIGHT_LOST' },
};

const ENDINGS: Partial<Record<EndReason, NoticeKey>> = {
  skipped: 'ENDED_SKIPPED',
  turned: 'ENDED_TURNED',
  offDuty: 'ENDED_OFF_DUTY',
};

function headline(
  { type, leadMin }: NoticeSubject,
  { minutes, stops, lastBus }: Fired,
): [NoticeKey, count?: number] {
  if (type === 'board') {
    if (!minutes) return [lastBus ? 'LAST_BUS_NOW' : 'BOARD_NOW'];
    return [lastBus ? 'LAST_BUS_MINUTES' : 'BOARD_MINUTES', minutes];
  }
  if (minutes && (leadMin || stops === null)) return ['ALIGHT_MINUTES', minutes];
  if (!stops) return ['ALIGHT_NOW'];
  if (stops < 0) return ['ALIGHT_PASSED'];
  return stops === 1 ? ['ALIGHT_NEXT'] : ['ALIGHT_STOPS', stops];
}

/** What the rider is told when a reminder ends, or null where it ends silently. */
export function noticeOf(subject: NoticeSubject, outcome: Outcome): Notice | null {
  const { type, route, stop } = subject;
  const names = [route.zh, route.en, stop.zh, stop.en] as const;
  if (outcome.state === 'fired') {
    const [title, count = 0] = headline(subject, outcome);
    return { title, body: BODIES[type][outcome.basis], args: [...names, String(count)] };
  }
  const body = outcome.state === 'expired' && ENDINGS[outcome.reason];
  return body ? { title: 'ENDED', body, args: [...names, '0'] } : null;
}

function fill(text: Name, language: Language, argAt: (position: number) => string): string {
  return nameIn(text, language).replace(/\{(\w+)\}/g, (_, slot: string) =>
    argAt(POSITIONS[language][slot]!),
  );
}

/** The words of a notification that the app shows itself. */
export function wordNotice(notice: Notice, language: Language): { title: string; body: string } {
  const word = (key: NoticeKey): string =>
    fill(NOTICE_TEXT[key], language, (position) => notice.args[position - 1]!);
  return { title: word(notice.title), body: word(notice.body) };
}

/** The entries of `Localizable.strings`, from which iOS words a pushed notice. */
export function localizableStrings(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries(NOTICE_TEXT).map(([key, text]) => [
      key,
      fill(text, language, (position) => `%${position}$@`),
    ]),
  );
}
