import { BOARDINGS, type Direction, type StopService } from '@lailo/transit';
import { JSON_LIST, selectTuples, type Bundle } from './driver.ts';
import { routesByKey } from './routes.ts';
import { stopsWhere } from './stops.ts';

type ServiceRow = [
  patternKey: number,
  order: number,
  stopKey: number,
  poleId: string,
  visit: number,
  boarding: number,
  terminates: number,
];

type WayRow = [key: number, routeKey: number, id: string, Direction, zh: string, en: string];

/** What a service takes from its pattern. */
type Way = Pick<StopService, 'route' | 'direction' | 'headsign' | 'patternId'>;

async function waysByKey(bundle: Bundle, patternKeys: number[]): Promise<Map<number, Way>> {
  const rows = await selectTuples<WayRow>(
    bundle,
    'key, route_key, id, direction, headsign_zh, headsign_en',
    `patterns WHERE key IN ${JSON_LIST}`,
    [JSON.stringify([...new Set(patternKeys)])],
  );
  const routes = await routesByKey(bundle, new Set(rows.map(([, routeKey]) => routeKey)));
  return new Map(
    rows.map(([key, routeKey, patternId, direction, zh, en]) => [
      key,
      { route: routes.get(routeKey)!, direction, headsign: { zh, en }, patternId },
    ]),
  );
}

/** Each route direction at the whole stops that `stopIds` stand for, once for each visit. */
export async function servicesAtStops(
  bundle: Bundle,
  stopIds: readonly string[],
): Promise<StopService[]> {
  const stops = await stopsWhere(
    bundle,
    `stops.key IN (SELECT stop_key FROM poles WHERE id IN ${JSON_LIST})`,
    [JSON.stringify(stopIds)],
  );
  const rows = await selectTuples<ServiceRow>(
    bundle,
    'pattern_key, call_order, stop_key, pole_id, visit, boarding, terminates',
    `stop_services WHERE stop_key IN ${JSON_LIST}`,
    [JSON.stringify([...stops.keys()])],
  );
  // By pattern, and along each.
  rows.sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  const ways = await waysByKey(
    bundle,
    rows.map(([patternKey]) => patternKey),
  );
  return rows.map(([patternKey, order, stopKey, stopId, visit, boarding, terminates]) => {
    const { route, direction, headsign, patternId } = ways.get(patternKey)!;
    return {
      stop: stops.get(stopKey)!,
      route,
      direction,
      headsign,
      patternId,
      stopId,
      order,
      visit,
      boarding: BOARDINGS[boarding]!,
      terminates: terminates === 1,
    };
  });
}
