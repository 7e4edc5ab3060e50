import type { Mode, Name } from '@lailo/transit';
import type { Basis, EndReason, Fired, Outcome } from '@lailo/transit/reminders';
import type { NoticeKey } from './notice-text.ts';
import type { ReminderRequest } from './requests.ts';

export interface Notice {
  title: NoticeKey;
  body: NoticeKey;
  values: Record<'route' | 'stop' | 'count', Name>;
}

export interface NoticeSubject extends Pick<ReminderRequest, 'type' | 'leadMin'> {
  mode: Mode;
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
  { type, mode, leadMin }: NoticeSubject,
  { minutes, stops, lastBus }: Fired,
): [NoticeKey, count?: number] {
  if (mode === 'ferry') return minutes ? ['FERRY_MINUTES', minutes] : ['FERRY_NOW'];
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
  const { type, mode, route, stop } = subject;
  const values = (count: number): Notice['values'] => ({
    route,
    stop,
    count: { zh: `${count}`, en: `${count}` },
  });
  if (outcome.state === 'fired') {
    const [title, count = 0] = headline(subject, outcome);
    const body = mode === 'ferry' ? 'FERRY_ESTIMATED' : BODIES[type][outcome.basis];
    return { title, body, values: values(count) };
  }
  const body = outcome.state === 'expired' && ENDINGS[outcome.reason];
  return body ? { title: 'ENDED', body, values: values(0) } : null;
}
