import { distanceMetres, type LatLon, type Station } from '@lailo/transit';
import { JSON_LIST, oncePerBundle, type Bundle, type SqlValue } from './driver.ts';
import { withName, type NamedRow } from './reference.ts';

type StationRow = NamedRow & Omit<Station, 'name'> & { key: number };

async function stationsWhere(
  bundle: Bundle,
  condition: string,
  params: SqlValue[] = [],
): Promise<Map<number, Station>> {
  const rows = await bundle.all<StationRow>(
    `SELECT key, kind, id, name_zh, name_en, lat, lon, city, town_id AS townId, grade
     FROM stations WHERE ${condition} ORDER BY kind, id`,
    params,
  );
  return new Map(rows.map(({ key, ...row }) => [key, withName(row)]));
}

export function stationsByKey(bundle: Bundle, keys: number[]): Promise<Map<number, Station>> {
  return stationsWhere(bundle, `key IN ${JSON_LIST}`, [JSON.stringify(keys)]);
}

/** Every rail station, metro station and pier: a few hundred. */
export const allStations = oncePerBundle(async (bundle): Promise<Station[]> => [
  ...(await stationsWhere(bundle, 'TRUE')).values(),
]);

export interface StationAtDistance {
  station: Station;
  metres: number;
}

/** Stations within `radius` metres, nearest first. */
export async function stationsWithin(
  bundle: Bundle,
  centre: LatLon,
  radius: number,
): Promise<StationAtDistance[]> {
  return (await allStations(bundle))
    .map((station) => ({ station, metres: distanceMetres(centre, station) }))
    .filter(({ metres }) => metres <= radius)
    .sort((a, b) => a.metres - b.metres);
}
