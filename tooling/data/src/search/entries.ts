import { withName, type NamedRow } from '@lailo/network';
import { distanceMetres, type CityCode, type Route, type Station } from '@lailo/transit';
import type { Pole } from '../drafts.ts';
import { lookUp, type Build } from '../steps/step.ts';
import type { SearchEntry } from './entry.ts';
import { stationNames, stopNames } from './place-terms.ts';
import { routeTerms } from './route-terms.ts';

const MODE_ORDER = ['metro', 'ferry', 'bus', 'coach'];
const SAME_BUILDING_METRES = 400;

const numeric = new Intl.Collator('en', { numeric: true });

/** By mode; then 18 before 小18 before 市民小巴18; then by number. */
function inListOrder(a: Route, b: Route): number {
  const prefixLength = ({ name }: Route): number => name.zh.search(/\d|$/);
  return (
    MODE_ORDER.indexOf(a.mode) - MODE_ORDER.indexOf(b.mode) ||
    prefixLength(a) - prefixLength(b) ||
    numeric.compare(a.name.zh, b.name.zh)
  );
}

/** A coach or a metro line is local wherever it calls. */
export function routeEntries({ network, database }: Build): SearchEntry[] {
  const keyOf = lookUp<number>(database, 'SELECT key FROM routes WHERE id = ?');
  const cityById = lookUp<CityCode>(
    database,
    'SELECT city FROM poles JOIN stops ON stops.key = stop_key WHERE poles.id = ?',
  );
  const cityOf = (pole: Pole): CityCode => cityById(pole.id);
  return network.routes.toSorted(inListOrder).map((route) => ({
    key: keyOf(route.id),
    cities:
      route.region === 'InterCity' || route.line
        ? route.patterns.flatMap(({ calls }) => calls.map((call) => cityOf(call.pole)))
        : [route.region],
    ...routeTerms(route, cityOf),
  }));
}

/** Each site as its first and busiest stop, those with the most routes first. */
export function stopEntries({ database }: Build): SearchEntry[] {
  return database
    .prepare<[], NamedRow & { key: number; city: CityCode }>(
      `SELECT min(stops.key) AS key, city, sites.name_zh, sites.name_en
       FROM sites JOIN stops ON site_key = sites.key
       JOIN stop_services ON stop_key = stops.key JOIN patterns ON patterns.key = pattern_key
       WHERE kind = 'bus' GROUP BY sites.key ORDER BY count(DISTINCT route_key) DESC, sites.key`,
    )
    .all()
    .map(withName)
    .map(({ key, city, name }) => ({ key, cities: [city], names: stopNames(name) }));
}

/** The largest first. One in a railway station's building answers to that station's names too. */
export function stationEntries({ network, database }: Build): SearchEntry[] {
  const metroStops = network.sites.flatMap(({ kind, stops }) => (kind === 'metro' ? stops : []));
  const platformCodes = new Map(
    metroStops.map(({ id, poleIds }) => [id, poleIds.map((each) => each.replace(/^\w+-/, ''))]),
  );
  const stations = database
    .prepare<[], NamedRow & Omit<Station, 'name' | 'townId'> & { key: number }>(
      'SELECT * FROM stations ORDER BY grade, key',
    )
    .all()
    .map(withName);
  const railways = stations.filter(({ kind }) => kind === 'tra');
  return stations.map((station) => ({
    key: station.key,
    cities: [station.city],
    names: stationNames(station),
    codes: [
      ...(platformCodes.get(station.id) ?? []),
      ...railways
        .filter(
          (other) => other !== station && distanceMetres(other, station) <= SAME_BUILDING_METRES,
        )
        .flatMap(stationNames),
    ],
  }));
}
