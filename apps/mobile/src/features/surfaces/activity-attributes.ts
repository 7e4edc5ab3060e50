import type { CountdownAttributes } from '@lailo/contract/surfaces';
import { currentWords } from '../../i18n/useWords.ts';
import type { CountdownCard } from '../../ports/countdown.ts';
import { shortenRoute } from './frames/shorten.ts';

/** What the compact Dynamic Island has room for. */
const BADGE_DIGITS = 7;

export function activityAttributes(card: CountdownCard): CountdownAttributes {
  const { t, dotted } = currentWords();
  const { id, url, route, stop, type, headsign, mode: context } = card;
  const badge = shortenRoute(route, BADGE_DIGITS);
  const purpose =
    type === 'board' ? t('common.towards', { place: headsign }) : t('surfaces.countdown.getOff');
  return {
    id,
    url,
    route: badge,
    stop,
    caption: dotted(badge !== route && route, purpose),
    words: {
      arriving: t('arrivals.arriving', { context }),
      arrived: t('surfaces.countdown.arrived', { context }),
      stopped: t('surfaces.countdown.stopped'),
      lastBus: t('arrivals.lastBus'),
      scheduled: t('reminders.bases.scheduled', { context }),
      lost: t('reminders.bases.lost'),
      stale: t('surfaces.countdown.stale'),
      oneStop: t('reminders.busAway', { count: 1 }),
      manyStops: t('reminders.busAway', { count: 2, replace: { count: '%d' } }),
    },
  };
}
