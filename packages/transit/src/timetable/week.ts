import { groupBy } from '../collections.ts';
import type { Holidays } from '../service-days.ts';
import { addDays, weekdayOf, type LocalDate } from '../time.ts';

/** A Monday so long ago that no operator's special days touch its week. */
const PLAIN_MONDAY = '2001-01-01';

/** The days of the week that share one timetable. */
export interface AlikeDays<Day> {
  /** From Monday on, with 0 for Sunday. Empty for national holidays. */
  weekdays: number[];
  day: Day;
}

/** An ordinary week's distinct timetables, then the holiday one if the operator has its own. */
export function distinctDays<Day>(
  dayOn: (date: LocalDate, holidays: Holidays) => Day,
  signatureOf: (day: Day) => string,
): AlikeDays<Day>[] {
  const week = Array.from({ length: 7 }, (_, index) => {
    const date = addDays(PLAIN_MONDAY, index);
    return { weekday: weekdayOf(date), day: dayOn(date, new Set()) };
  });
  const kinds = [...groupBy(week, ({ day }) => signatureOf(day)).values()].map((alike) => ({
    weekdays: alike.map(({ weekday }) => weekday),
    day: alike[0].day,
  }));
  const holiday = dayOn(PLAIN_MONDAY, new Set([PLAIN_MONDAY]));
  const isOrdinary = signatureOf(holiday) === signatureOf(week[0]!.day);
  return isOrdinary ? kinds : [...kinds, { weekdays: [], day: holiday }];
}
