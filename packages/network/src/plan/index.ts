import type { Holidays, LatLon, Pattern, Route, Schedule, Stop } from '@lailo/transit';
import type { Bundle } from '../driver.ts';
import { patternsWhere } from '../patterns.ts';
import { allHolidays } from '../reference.ts';
import { allRoutes } from '../routes.ts';
import { scheduleWhere } from '../schedules.ts';
import { stopsWithin } from '../stops.ts';

interface WholeNetwork {
  routes: Route[];
  patterns: Pattern[];
  schedule: Schedule;
  holidays: Holidays;
}

/** Everything that trips are planned on. It is too much for a phone. */
export async function readWholeNetwork(bundle: Bundle): Promise<WholeNetwork> {
  return {
    routes: await allRoutes(bundle),
    patterns: await patternsWhere(bundle, 'TRUE'),
    schedule: await scheduleWhere(bundle, 'TRUE'),
    holidays: await allHolidays(bundle),
  };
}

const WIDENING_METRES = [300, 1000, 3000];

/** Null where none is within a long walk. */
export async function nearestStop(bundle: Bundle, place: LatLon): Promise<Stop | null> {
  for (const radius of WIDENING_METRES) {
    const [nearest] = await stopsWithin(bundle, place, radius);
    if (nearest) return nearest.stop;
  }
  return null;
}
