import {
  allHolidays,
  findRoute,
  patternsOfRoute,
  scheduleOfRoute,
  type Bundle,
} from '@lailo/network';
import type { Holidays, Pattern, Route, Schedule } from '@lailo/transit';
import { useBundled } from '../../hooks/useBundled.ts';

export interface Timetabled {
  route: Route;
  pattern: Pattern;
  patterns: Pattern[];
  schedule: Schedule;
  holidays: Holidays;
}

async function readTimetabled(
  bundle: Bundle,
  routeId: string,
  patternId: string,
): Promise<Timetabled | null> {
  const [route, patterns, schedule, holidays] = await Promise.all([
    findRoute(bundle, routeId),
    patternsOfRoute(bundle, routeId),
    scheduleOfRoute(bundle, routeId),
    allHolidays(bundle),
  ]);
  const pattern = patterns.find(({ id }) => id === patternId);
  return route && pattern?.calls.length ? { route, pattern, patterns, schedule, holidays } : null;
}

/** Null if the bundle has no such pattern. */
export function useTimetabled(routeId: string, patternId: string): Timetabled | null | undefined {
  return useBundled(readTimetabled, [routeId, patternId]);
}
