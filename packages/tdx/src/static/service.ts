import { MINUTES_PER_DAY, type DateRange, type Service } from '@lailo/transit';
import { z } from 'zod';
import { clock, listOf, maybe } from './fields.ts';

const WEEK = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
/** Indexed by ServiceStatus. 0 means normal, yet its description often says "not running". */
const SPECIAL_DAY_KINDS = ['doubtful', 'added', 'cancelled'] as const;

function weekly(weekdays: number, holidays: boolean | null): Service {
  return { weekdays, holidays, added: [], cancelled: [], doubtful: [] };
}

export const EVERY_DAY = weekly(0b1111111, null);
export const WORKING_DAYS = weekly(0b0111110, false);
export const DAYS_OFF = weekly(0b1000001, true);

/** Buses flag days with 0 and 1, metros with booleans. */
export const serviceDay = maybe(z.record(z.string(), z.unknown())).transform((flags) => {
  if (!flags) return EVERY_DAY;
  const weekdays = WEEK.reduce((bits, day, index) => (flags[day] ? bits | (1 << index) : bits), 0);
  const holidays = flags.NationalHolidays ?? null;
  return weekly(weekdays, holidays === null ? null : Boolean(holidays));
});

const date = z
  .string()
  .transform((value) => value.slice(0, 10))
  .pipe(z.iso.date());

const specialDay = z.object({
  Dates: listOf(date),
  DatePeriod: maybe(z.object({ StartDate: date, EndDate: date })),
  ServiceStatus: z.literal([0, 1, 2]),
});

export const runningDays = z.object({ ServiceDay: serviceDay, SpecialDays: listOf(specialDay) });

export function toService({ ServiceDay, SpecialDays }: z.output<typeof runningDays>): Service {
  const service = weekly(ServiceDay.weekdays, ServiceDay.holidays);
  for (const { Dates, DatePeriod, ServiceStatus } of SpecialDays) {
    const ranges = service[SPECIAL_DAY_KINDS[ServiceStatus]];
    ranges.push(...Dates.map((day): DateRange => [day, day]));
    if (DatePeriod) ranges.push([DatePeriod.StartDate, DatePeriod.EndDate]);
  }
  return service;
}

/** TDX's clock wraps at midnight, so an end before its start is on the next day. */
export function endAfter(start: number, end: number): number {
  return end < start ? end + MINUTES_PER_DAY : end;
}

export const headway = z
  .object({
    StartTime: clock,
    EndTime: clock,
    MinHeadwayMins: maybe(z.number().positive()),
    MaxHeadwayMins: maybe(z.number().positive()),
  })
  .refine((band) => band.MinHeadwayMins ?? band.MaxHeadwayMins)
  .transform((band) => {
    const minutes = [band.MinHeadwayMins, band.MaxHeadwayMins].filter((each) => each !== null);
    return {
      start: band.StartTime,
      end: endAfter(band.StartTime, band.EndTime || MINUTES_PER_DAY),
      minMinutes: Math.min(...minutes),
      maxMinutes: Math.max(...minutes),
    };
  });
