import { allHolidays } from '@lailo/network';
import { findMetroStation } from '@lailo/network/metro';
import { calendarDay, formatMinutes, serviceDateOf, type Station } from '@lailo/transit';
import { isLateEvening, lastTrainsLeft, trainsOn } from '@lailo/transit/metro';
import { useBundled } from '../../hooks/useBundled.ts';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { Tone } from '../../theme/index.ts';

/** A tag that says late in the evening whether a metro station still has trains. */
export function useLastTrains({ kind, id }: Station): { label: string; tone: Tone } | undefined {
  const { t } = useWords();
  const now = useMinute();
  const station = useBundled(
    findMetroStation,
    kind === 'metro' && isLateEvening(now) ? [id] : null,
  );
  const holidays = useBundled(allHolidays, []);
  const today =
    station && holidays && trainsOn(calendarDay(serviceDateOf(now), holidays), station.trains);
  if (!today?.length) return undefined;

  const times = lastTrainsLeft(today, now)
    .map((last) => formatMinutes(last))
    .join('–');
  return times
    ? { label: t('metro.station.lastAt', { times }), tone: 'lastBus' }
    : { label: t('metro.station.ended'), tone: 'plain' };
}
