import { formatClock, type ArrivalDisplay } from '@lailo/transit';
import type { Words } from '../../i18n/useWords.ts';

/** Past this, a count of seconds is too long to take in. */
const LONGEST_IN_SECONDS = 600;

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
