import { distanceMetres, type LatLon, type Station } from '@lailo/transit';
import { oncePerBundle, type Bundle } from './driver.ts';
import { withName, type NamedRow } from './reference.ts';

/** Every rail and metro station: a few hundred. */
export const allStations = oncePerBundle(async (bundle): Promise<Station[]> => {
  const rows = await bundle.all<NamedRow & Omit<Station, 'name'>>(
    'SELECT kind, id, name_zh, name_en, lat, lon, city, town_id AS townId, grade FROM stations',
  );
  return rows.map(withName);
});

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
