import { DAY, HOUR, dateOf, instantAt, weekdayOf, type Instant, type LocalDate } from './time.ts';

/** Both ends are included. */
export type DateRange = [from: LocalDate, to: LocalDate];

/** The days on which a trip or a headway band runs. */
export interface Service {
  /** Bit 0 is Sunday. */
  weekdays: number;
  /** Whether it runs on national holidays; null leaves them to `weekdays`. */
  holidays: boolean | null;
  added: DateRange[];
  cancelled: DateRange[];
  /** Days that the operator flags without cancelling them. */
  doubtful: DateRange[];
}

/** National holidays and their make-up days. Ordinary weekends are not among them. */
export type Holidays = ReadonlySet<LocalDate>;

/** A date with what every service asks about it worked out once. */
export interface CalendarDay {
  date: LocalDate;
  start: Instant;
  weekday: number;
  holiday: boolean;
}

export function calendarDay(date: LocalDate, holidays: Holidays): CalendarDay {
  return { date, start: instantAt(date), weekday: weekdayOf(date), holiday: holidays.has(date) };
}

function covers(ranges: readonly DateRange[], date: LocalDate): boolean {
  return ranges.some(([from, to]) => from <= date && date <= to);
}

/** Special days outrank the holiday flag, which outranks weekdays. */
export function runsOn(service: Service, day: CalendarDay): boolean {
  if (covers(service.cancelled, day.date)) return false;
  if (covers(service.added, day.date)) return true;
  if (day.holiday && service.holidays !== null) return service.holidays;
  return (service.weekdays & (1 << day.weekday)) !== 0;
}

export function mayNotRunOn(service: Service, day: CalendarDay): boolean {
  return covers(service.doubtful, day.date);
}

/** From `from` up to, but not including, `to`. */
export interface Period {
  from: Instant;
  to: Instant;
}

/** To a rider, a bus at 00:30 is tonight's last and not tomorrow's first. */
const SERVICE_DAY_STARTS = 3 * HOUR;

export function serviceDateOf(instant: Instant): LocalDate {
  return dateOf(instant - SERVICE_DAY_STARTS);
}

export function servicePeriod(date: LocalDate): Period {
  const from = instantAt(date) + SERVICE_DAY_STARTS;
  return { from, to: from + DAY };
}

/** The days whose trips can be on the road during `period`, the evening before included. */
export function daysReaching(period: Period, holidays: Holidays): CalendarDay[] {
  const days: CalendarDay[] = [];
  for (let start = instantAt(dateOf(period.from)) - DAY; start < period.to; start += DAY) {
    days.push(calendarDay(dateOf(start), holidays));
  }
  return days;
}
