import { boundsAround, distanceMetres, type LatLon, type Stop } from '@lailo/transit';
import { JSON_LIST, type Bundle, type SqlValue } from './driver.ts';
import type { NamedRow } from './reference.ts';
import { DEGREE_SCALE } from './schema.ts';

interface StopRow extends NamedRow, Pick<Stop, 'id' | 'kind' | 'lat' | 'lon' | 'heading' | 'city'> {
  key: number;
  site_key: number;
  town_id: number | null;
}

function toStop(row: StopRow): Stop {
  return {
    id: row.id,
    kind: row.kind,
    name: { zh: row.name_zh, en: row.name_en },
    lat: row.lat / DEGREE_SCALE,
    lon: row.lon / DEGREE_SCALE,
    heading: row.heading,
    city: row.city,
    townId: row.town_id,
    siteId: row.site_key,
  };
}

/** The stops that meet an SQL condition on `stops` and `sites`, by key. */
export async function stopsWhere(
  bundle: Bundle,
  condition: string,
  params: SqlValue[] = [],
): Promise<Map<number, Stop>> {
  const rows = await bundle.all<StopRow>(
    `SELECT stops.*, sites.kind, sites.name_zh, sites.name_en
     FROM stops JOIN sites ON sites.key = stops.site_key WHERE ${condition}`,
    params,
  );
  return new Map(rows.map((row) => [row.key, toStop(row)]));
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

/** Bus stops and metro stations within `radius` metres, nearest first. */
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
