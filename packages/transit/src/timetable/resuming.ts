import type { PatternCall } from '../network.ts';
import type { Schedule } from '../schedule.ts';
import { serviceDateOf, type Holidays } from '../service-days.ts';
import { addDays, type Instant } from '../time.ts';
import { stopDay } from './stop-day.ts';

const DAYS_AHEAD = 7;

/** The first bus of the next day with service, if the timetable has one within a week. */
export function serviceResumes(
  ways: readonly PatternCall[],
  schedule: Schedule,
  holidays: Holidays,
  now: Instant,
): { at: Instant; estimated: boolean } | undefined {
  // The hours stated for a way back are often those of the way out.
  const trusted = ways[0]?.pattern.direction === 1 ? { ...schedule, hours: [] } : schedule;
  for (let days = 0; days <= DAYS_AHEAD; days++) {
    const { span, estimated } = stopDay(addDays(serviceDateOf(now), days), ways, trusted, holidays);
    if (span && span.first > now) return { at: span.first, estimated };
  }
  return undefined;
}
