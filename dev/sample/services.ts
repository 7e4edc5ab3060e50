import { formatMinutes } from '@lailo/transit';
import { z } from 'zod';
import { WEEKDAY_NAMES, type FrequencyRecord } from '../simulator/bus/records.ts';
import { readTime, wordsOf } from './notation.ts';

export const DAY_KINDS = ['daily', 'weekdays', 'weekends'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

export const headwaysSchema = z.enum(['trunk', 'regular', 'metro', 'lightRail']);
export type Headways = z.infer<typeof headwaysSchema>;

export const HEADWAY_DAYS = ['weekdays', 'weekends'] as const;
type HeadwayDays = (typeof HEADWAY_DAYS)[number];

/** Times of day, with the minutes between departures from each to the next. */
const HEADWAYS: Record<Headways, Record<HeadwayDays, string>> = {
  trunk: {
    weekdays: '05:00 8-12 07:00 4-6 09:00 8-12 17:00 4-6 19:00 8-12 22:10',
    weekends: '05:00 8-12 22:10',
  },
  regular: {
    weekdays: '05:30 15-20 07:00 10-12 09:00 15-20 17:00 10-12 19:00 15-20 22:30',
    weekends: '05:40 15-20 22:30',
  },
  metro: {
    weekdays: '06:00 8-10 07:00 4-6 09:00 8-10 17:00 4-6 19:30 8-10 23:00 12-15 24:00',
    weekends: '06:00 8-10 23:00 12-15 24:00',
  },
  lightRail: {
    weekdays: '06:00 15-15 07:00 10-12 09:00 15-15 17:00 10-12 19:00 15-15 23:00',
    weekends: '06:00 15-15 23:00',
  },
};

export function bandsOf(headways: Headways, days: HeadwayDays): FrequencyRecord[] {
  return [...HEADWAYS[headways][days].matchAll(/(\S+) (\d+)-(\d+) (?=(\S+))/g)].map(
    ([, start = '', min, max, end = '']) => ({
      StartTime: start,
      EndTime: formatMinutes(readTime(end)),
      MinHeadwayMins: Number(min),
      MaxHeadwayMins: Number(max),
    }),
  );
}

/** The first and last departures, in minutes after midnight. */
export function hoursOf(headways: Headways): { first: number; last: number } {
  const { weekdays } = HEADWAYS[headways];
  return { first: readTime(weekdays.slice(0, 5)), last: readTime(weekdays.slice(-5)) };
}

/** `06:00-22:00/30 23:40` is every 30 minutes from six until ten, and one more. */
export function readDepartures(text: string): number[] {
  return wordsOf(text).flatMap((word) => {
    const [from = '', to = from, every = '1'] = word.split(/[-/]/);
    const [first, step] = [readTime(from), Number(every)];
    const length = Math.floor((readTime(to) - first) / step) + 1;
    return Array.from({ length }, (_, index) => first + index * step);
  });
}

/** TDX flags days with 0 and 1 for buses, and with booleans for metros. */
export function serviceDay<Flag>(
  days: DayKind,
  flag: (runs: boolean) => Flag,
): Record<string, Flag> {
  const runsOn = (day: string): boolean =>
    days === 'daily' || (day === 'Saturday' || day === 'Sunday') === (days === 'weekends');
  return Object.fromEntries(WEEKDAY_NAMES.map((day) => [day, flag(runsOn(day))]));
}
