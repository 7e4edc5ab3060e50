import type { PatternCall } from '../network.ts';
import type { Schedule } from '../schedule.ts';
import { DAY } from '../time.ts';
import { stopDay, type StopDay } from './stop-day.ts';
import { distinctDays, type AlikeDays } from './week.ts';

export type DayKind = AlikeDays<StopDay>;

function signatureOf({ departures, bands, span }: StopDay): string {
  return [
    departures.map(({ at, pattern }) => [at % DAY, pattern.subRouteId]),
    bands.map(({ band }) => [band.start, band.end, band.minMinutes, band.maxMinutes]),
    span && [span.first % DAY, span.last % DAY],
  ].join(';');
}

/** The kinds of day that differ at a stop. */
export function dayKinds(ways: readonly PatternCall[], schedule: Schedule): DayKind[] {
  return distinctDays((date, holidays) => stopDay(date, ways, schedule, holidays), signatureOf);
}
