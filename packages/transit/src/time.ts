/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar day in Taiwan, `YYYY-MM-DD`. */
export type LocalDate = string;

export interface Clock {
  now(): Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 24 * 60;

// Taiwan keeps UTC+8 all year, so no zone database is needed.
const TAIPEI_OFFSET = 8 * HOUR;

// The rows of one feed nearly all carry the same time.
let lastWritten = { instant: NaN, iso: '' };

/** `2027-01-07T08:00:00+08:00` */
export function toTaipeiIso(instant: Instant): string {
  if (instant !== lastWritten.instant) {
    const iso = `${new Date(instant + TAIPEI_OFFSET).toISOString().slice(0, 19)}+08:00`;
    lastWritten = { instant, iso };
  }
  return lastWritten.iso;
}

export function epochSeconds(instant: Instant): number {
  return Math.floor(instant / SECOND);
}

export function dateOf(instant: Instant): LocalDate {
  return toTaipeiIso(instant).slice(0, 10);
}

/** `minutes` may pass 24 hours, as timetables do. */
export function instantAt(date: LocalDate, minutes = 0): Instant {
  return Date.parse(date) - TAIPEI_OFFSET + minutes * MINUTE;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOf(instantAt(date) + days * DAY);
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function minutesIntoDay(instant: Instant): number {
  return Math.floor(((instant + TAIPEI_OFFSET) % DAY) / MINUTE);
}

/** `HH:mm`, wrapped to the 24-hour clock. */
export function formatMinutes(minutes: number): string {
  const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  return `${twoDigits((minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
}

/** `HH:mm` in Taiwan. */
export function formatClock(instant: Instant): string {
  return formatMinutes(minutesIntoDay(instant));
}

/** Minutes after midnight from `HH:mm`, `HH:mm:ss` or `HHmm`. */
export function parseClock(text: string): number | undefined {
  const match = /^([012]?\d):?([0-5]\d)(?::[0-5]\d)?$/.exec(text.trim());
  return match ? Number(match[1]) * 60 + Number(match[2]) : undefined;
}
