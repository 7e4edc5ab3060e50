import { boundsAround, distanceMetres, type LatLon, type Stop } from '@lailo/transit';
import { JSON_LIST, selectTuples, type Bundle, type SqlValue } from './driver.ts';
import { DEGREE_SCALE } from './schema.ts';

const STOP_COLUMNS = `stops.key, stops.id, sites.kind, sites.name_zh, sites.name_en,
  stops.lat, stops.lon, stops.heading, stops.city, stops.town_id, stops.site_key`;

type StopRow = [
  key: number,
  id: string,
  kind: Stop['kind'],
  zh: string,
  en: string,
  lat: number,
  lon: number,
  heading: Stop['heading'],
  city: Stop['city'],
  townId: Stop['townId'],
  siteId: number,
];

function toStop([, id, kind, zh, en, y, x, heading, city, townId, siteId]: StopRow): Stop {
  const [lat, lon] = [y / DEGREE_SCALE, x / DEGREE_SCALE];
  return { id, kind, name: { zh, en }, lat, lon, heading, city, townId, siteId };
}

/** The stops that meet an SQL condition on `stops` and `sites`, by key. */
export async function stopsWhere(
  bundle: Bundle,
  condition: string,
  params: SqlValue[] = [],
): Promise<Map<number, Stop>> {
  const source = `stops JOIN sites ON sites.key = stops.site_key WHERE ${condition}`;
  const rows = await selectTuples<StopRow>(bundle, STOP_COLUMNS, source, params);
  return new Map(rows.map((row) => [row[0], toStop(row)]));
}

export function stopsByKey(bundle: Bundle, keys: Iterable<number>): Promise<Map<number, Stop>> {
  return stopsWhere(bundle, `stops.key IN ${JSON_LIST}`, [JSON.stringify([...keys])]);
}

/** The whole stop that each pole's id stands for. Unknown ids are left out. */
export async function stopsById(
  bundle: Bundle,
  ids: readonly string[],
): Promise<Map<string, Stop>> {
  const poles = await bundle.all<{ id: string; stop_key: number }>(
    `SELECT * FROM poles WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  const stops = await stopsByKey(bundle, new Set(poles.map((pole) => pole.stop_key)));
  return new Map(poles.map((pole) => [pole.id, stops.get(pole.stop_key)!]));
}

export async function findStop(bundle: Bundle, id: string): Promise<Stop | null> {
  return (await stopsById(bundle, [id])).get(id) ?? null;
}

/** Every side of the road that shares a stop's name. */
export async function stopsOfSite(bundle: Bundle, siteId: number): Promise<Stop[]> {
  return [...(await stopsWhere(bundle, 'stops.site_key = ?', [siteId])).values()];
}

export interface StopAtDistance {
  stop: Stop;
  metres: number;
}

/** Bus stops, metro stations and piers within `radius` metres, nearest first. */
export async function stopsWithin(
  bundle: Bundle,
  centre: LatLon,
  radius: number,
): Promise<StopAtDistance[]> {
  const { south, north, west, east } = boundsAround(centre, radius);
  const boxed = await stopsWhere(
    bundle,
    'lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?',
    [south, north, west, east].map((degrees) => degrees * DEGREE_SCALE),
  );
  return [...boxed.values()]
    .map((stop) => ({ stop, metres: distanceMetres(centre, stop) }))
    .filter(({ metres }) => metres <= radius)
    .sort((a, b) => a.metres - b.metres);
}
