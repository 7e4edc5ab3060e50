import { groupBy } from '../collections.ts';
import type { Schedule } from '../schedule.ts';
import { addDays, DAY, weekdayOf } from '../time.ts';
import { stopDay, type StopDay, type Way } from './stop-day.ts';

/** A Monday so long ago that no operator's special days touch its week. */
const PLAIN_MONDAY = '2001-01-01';

/** The days of the week that share one timetable. */
export interface DayKind {
  /** From Monday on, with 0 for Sunday. Empty for national holidays. */
  weekdays: number[];
  day: StopDay;
}

function signatureOf({ departures, bands, span }: StopDay): string {
  return [
    departures.map(({ at, pattern }) => [at % DAY, pattern.subRouteId]),
    bands.map(({ band }) => [band.start, band.end, band.minMinutes, band.maxMinutes]),
    span && [span.first % DAY, span.last % DAY],
  ].join(';');
}

/** An ordinary week's distinct timetables, then the holiday one if the operator has its own. */
export function dayKinds(ways: readonly Way[], schedule: Schedule): DayKind[] {
  const week = Array.from({ length: 7 }, (_, index) => {
    const date = addDays(PLAIN_MONDAY, index);
    return { weekday: weekdayOf(date), day: stopDay(date, ways, schedule, new Set()) };
  });
  const kinds = [...groupBy(week, ({ day }) => signatureOf(day)).values()].map((alike) => ({
    weekdays: alike.map(({ weekday }) => weekday),
    day: alike[0].day,
  }));
  const holiday = stopDay(PLAIN_MONDAY, ways, schedule, new Set([PLAIN_MONDAY]));
  const isOrdinary = signatureOf(holiday) === signatureOf(week[0]!.day);
  return isOrdinary ? kinds : [...kinds, { weekdays: [], day: holiday }];
}
