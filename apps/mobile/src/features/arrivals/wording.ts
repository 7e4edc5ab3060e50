import { formatClock, type ArrivalDisplay, type Name, type Route } from '@lailo/transit';
import type { Words } from '../../i18n/useWords.ts';
import { splitRouteName } from '../../kit/route-number.ts';

/** Past this, a count of seconds is too long to take in. */
const LONGEST_IN_SECONDS = 600;

/** The words beside a brief `RouteBadge`. */
export function wordWay(
  { t, say }: Words,
  route: Pick<Route, 'name'>,
  headsign: Name,
): { towards: string; note: string | undefined } {
  const { destination = say(headsign), note } = splitRouteName(say(route.name));
  return { towards: t('common.towards', { place: destination }), note };
}

export function wordAge({ t, duration }: Words, seconds: number): string {
  return seconds < LONGEST_IN_SECONDS
    ? t('arrivals.updatedSecondsAgo', { seconds })
    : t('arrivals.updatedAgo', { duration: duration(Math.floor(seconds / 60)) });
}

export function wordStaleness(words: Words, { staleSeconds }: ArrivalDisplay): string | undefined {
  return staleSeconds === null ? undefined : wordAge(words, staleSeconds);
}

function wordReading({ t }: Words, arrival: ArrivalDisplay): string {
  if (arrival.kind === 'minutes') return t('arrivals.inMinutes', { minutes: arrival.minutes });
  if (arrival.kind !== 'scheduled') return t(`arrivals.${arrival.kind}`);
  const basis = t(arrival.estimated ? 'arrivals.estimated' : 'arrivals.scheduled');
  return `${basis} ${formatClock(arrival.at)}`;
}

/** What a screen reader says for an ETA pill and its marks. */
export function speakArrival(words: Words, arrival: ArrivalDisplay): string {
  return words.sentence(
    wordReading(words, arrival),
    arrival.lastBus && words.t('arrivals.lastBus'),
    wordStaleness(words, arrival),
  );
}
