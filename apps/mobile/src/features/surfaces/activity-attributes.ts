import type { CountdownAttributes } from '@lailo/contract/surfaces';
import { currentWords } from '../../i18n/useWords.ts';
import type { CountdownCard } from '../../ports/countdown.ts';

/** The content changes as each minute passes, so by then several updates were missed. */
export const ACTIVITY_FRESH_SECONDS = 180;

export function activityAttributes(card: CountdownCard): CountdownAttributes {
  const { t } = currentWords();
  const { id, url, route, stop, type, headsign } = card;
  return {
    id,
    url,
    route,
    stop,
    caption:
      type === 'board' ? t('common.towards', { place: headsign }) : t('surfaces.countdown.getOff'),
    words: {
      arriving: t('arrivals.arriving'),
      arrived: t('surfaces.countdown.arrived'),
      stopped: t('surfaces.countdown.stopped'),
      lastBus: t('arrivals.lastBus'),
      scheduled: t('reminders.bases.scheduled'),
      lost: t('reminders.bases.lost'),
      stale: t('surfaces.countdown.stale'),
      oneStop: t('reminders.busAway', { count: 1 }),
      manyStops: t('reminders.busAway', { count: 2, replace: { count: '%d' } }),
    },
  };
}
