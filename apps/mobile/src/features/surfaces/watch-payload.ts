import type { WatchPayload } from '@lailo/contract/surfaces';
import { STALE_AFTER, type Instant } from '@lailo/transit';
import { currentWords } from '../../i18n/useWords.ts';
import { toneOfArrival } from '../../kit/EtaPill.tsx';
import { tones } from '../../theme/palette.ts';
import type { Arrivals, Board } from './frames/board.ts';
import { clockPill, type WordPill } from './frames/clock-pill.ts';
import { listFrame } from './frames/list-frame.ts';
import { shortenBadge } from './frames/shorten.ts';

const LOOK = { freshFor: STALE_AFTER, rowsPerStop: 3 };
const BADGE_DIGITS = 8;

const minutesPill: WordPill = (arrival, eta, words) => {
  const { t } = currentWords();
  const tone = tones[toneOfArrival(arrival)];
  if (arrival.kind === 'arriving') return { text: t('arrivals.arriving'), ...tone };
  if (arrival.kind !== 'minutes') return clockPill(arrival, eta, words);
  return { text: t('common.minutes', { minutes: arrival.minutes }), ...tone };
};

/** Minutes while they are fresh, and then grey clock times in case the phone says no more. */
export function watchPayload(
  favourites: Board,
  arrivals: Arrivals | undefined,
  now: Instant,
): WatchPayload {
  const stops = favourites.stops.map((stop) => ({
    ...stop,
    rows: stop.rows.map((row) => shortenBadge(row, BADGE_DIGITS)),
  }));
  const board = { ...favourites, stops };
  const staleAt = Math.max(now, (arrivals?.fetchedAt ?? 0) + STALE_AFTER);
  const frames = [listFrame(board, arrivals, { ...LOOK, at: staleAt })];
  if (now < staleAt) {
    frames.unshift(listFrame(board, arrivals, { ...LOOK, at: now, wordPill: minutesPill }));
  }
  return { language: currentWords().language, frames };
}
