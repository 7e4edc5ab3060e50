import type { Holidays, Pattern, Route, Schedule } from '@lailo/transit';
import type { Bundle } from '../driver.ts';
import { patternsWhere } from '../patterns.ts';
import { allHolidays } from '../reference.ts';
import { allRoutes } from '../routes.ts';
import { scheduleWhere } from '../schedules.ts';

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
