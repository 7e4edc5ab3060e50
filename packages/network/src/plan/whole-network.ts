import type { Holidays, Pattern, Route, Schedule, Service } from '@lailo/transit';
import type { Barriers } from '@lailo/transit/plan';
import type { Bundle } from '../driver.ts';
import { unpackDeltas } from '../packing.ts';
import { patternsWhere } from '../patterns.ts';
import { allHolidays } from '../reference.ts';
import { allRoutes } from '../routes.ts';
import { scheduleWhere } from '../schedules.ts';
import { barriersWhere } from './barriers.ts';

interface FirstTrains {
  patternId: string;
  poleId: string;
  service: Service;
  departures: number[];
}

interface WholeNetwork {
  routes: Route[];
  patterns: Pattern[];
  schedule: Schedule;
  holidays: Holidays;
  firstTrains: FirstTrains[];
  barriers: Barriers;
}

const OPENING = { from: 5 * 60, to: 8.5 * 60 };

/** Without the trains that end short of their pattern. */
async function readFirstTrains(bundle: Bundle): Promise<FirstTrains[]> {
  type Row = Pick<FirstTrains, 'patternId' | 'poleId'> & {
    days: string;
    first: number;
    times: Uint8Array | null;
  };
  const rows = await bundle.all<Row>(
    `SELECT pattern_id AS patternId, pole_id AS poleId, days,
       first_departure AS first, departures AS times
     FROM metro_trains JOIN patterns ON patterns.id = pattern_id
     WHERE metro_trains.headsign_zh = patterns.headsign_zh`,
  );
  return rows.map(({ days, first, times, ...platform }) => ({
    ...platform,
    service: JSON.parse(days) as Service,
    departures: (times ? unpackDeltas(times) : [first]).filter(
      (time) => time >= OPENING.from && time < OPENING.to,
    ),
  }));
}

/** Everything that trips are planned on. It is too much for a phone. */
export async function readWholeNetwork(bundle: Bundle): Promise<WholeNetwork> {
  return {
    routes: await allRoutes(bundle),
    patterns: await patternsWhere(bundle, 'TRUE'),
    schedule: await scheduleWhere(bundle, 'TRUE'),
    holidays: await allHolidays(bundle),
    firstTrains: await readFirstTrains(bundle),
    barriers: await barriersWhere(bundle, 'TRUE'),
  };
}
