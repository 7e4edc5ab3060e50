import { formatClock, type HeadwayBand, type Instant } from '@lailo/transit';
import type { Words } from '../../i18n/useWords.ts';

type Headway = Pick<HeadwayBand, 'minMinutes' | 'maxMinutes'>;

/** 4–6 */
export function minutesApart({ minMinutes, maxMinutes }: Headway): string {
  return [...new Set([minMinutes, maxMinutes])].join('–');
}

export function wordHeadway({ t }: Words, band: Headway): string {
  return t('timetable.every', { minutes: minutesApart(band) });
}

export function wordSpell(from: Instant, to: Instant): string {
  return `${formatClock(from)}–${formatClock(to)}`;
}

/** 平日, 週一至週四 or 週二、週五. No days at all stands for national holidays. */
export function wordWeekdays({ t, weekday, listed }: Words, weekdays: readonly number[]): string {
  const digits = weekdays.join('');
  if (digits === '') return t('timetable.holidays');
  if (digits === '1234560') return t('timetable.everyDay');
  if (digits === '12345') return t('timetable.weekdays');
  if (digits === '60') return t('timetable.weekends');
  const names = weekdays.map(weekday);
  return names.length > 2 && '1234560'.includes(digits)
    ? t('timetable.dayRange', { from: names[0], to: names.at(-1) })
    : listed(names);
}
