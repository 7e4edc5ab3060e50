import { formatLink, linkToCall } from '@lailo/contract';
import type { Instant, Mode } from '@lailo/transit';
import type { Words } from '../../i18n/useWords.ts';
import { splitRouteName } from '../../kit/route-number.ts';
import type { CountdownCard } from '../../ports/countdown.ts';
import type { Wording } from '../../ports/notifications.ts';
import { RelayRefusal } from '../../relay/client.ts';
import { speakArrival } from '../arrivals/wording.ts';
import type { Countdown, Wish } from './agent/state.ts';
import { approachOfCountdown, displayApproach, type Approach } from './approach.ts';

const EXPLAINED = ['limit_reached', 'not_served', 'unknown_id'] as const;

export function wordFailure({ t }: Words, error: unknown): string {
  if (!(error instanceof RelayRefusal)) return t('reminders.failures.unreachable');
  return t(`reminders.failures.${EXPLAINED.find((code) => code === error.code) ?? 'refused'}`);
}

/** i18next's context for a family of keys of which only some have a variant, as `passed_ferry`. */
export function forMode(mode: Mode): { context?: Mode } {
  return { context: mode };
}

/** 307 at Taipei Main Station */
export function wordSubject({ t, say }: Words, { type, route, stop }: Wish): string {
  return t(`reminders.subject.${type}`, {
    route: splitRouteName(say(route)).label,
    stop: say(stop),
  });
}

export function wordPromise({ t }: Words, { leadMin, mode }: Wish): string {
  return leadMin
    ? t('reminders.promiseMinutes', { minutes: leadMin, context: mode })
    : t('reminders.promiseStops');
}

/** 4 stops away · live data lost */
export function wordApproach({ t, dotted }: Words, { stops, basis, mode }: Approach): string {
  return dotted(
    !!stops && t('reminders.busAway', { count: stops }),
    basis !== 'live' && t(`reminders.bases.${basis}`, forMode(mode)),
  );
}

export function wordWatching(words: Words, armed: readonly Wish[]): Wording {
  const onlyFerries = armed.every(({ mode }) => mode === 'ferry');
  return {
    title: words.t(onlyFerries ? 'reminders.watching_ferry' : 'reminders.watching'),
    body: words.sentence(...armed.map((reminder) => wordSubject(words, reminder))),
    url: formatLink({ to: 'favourites' }),
  };
}

export function wordCard(words: Words, countdown: Countdown, now: Instant): CountdownCard {
  const { id, type, mode, route, stop, headsign, content } = countdown;
  const approach = approachOfCountdown(countdown);
  const arrival = speakArrival(words, displayApproach(approach, now));
  return {
    id,
    type,
    mode,
    content,
    route: words.say(route),
    stop: words.say(stop),
    headsign: words.say(headsign),
    title: wordSubject(words, countdown),
    body: words.dotted(arrival, wordApproach(words, approach)),
    url: linkToCall(countdown),
  };
}
