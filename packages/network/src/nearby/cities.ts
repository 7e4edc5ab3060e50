import {
  boundsAround,
  boundsOf,
  distanceMetres,
  minBy,
  type City,
  type CityCode,
  type LatLon,
} from '@lailo/transit';
import { BIKE_CITIES } from '@lailo/transit/bikes';
import { isInTaiwan } from '@lailo/transit/nearby';
import type { Bundle } from '../driver.ts';
import { allCities } from '../reference.ts';
import { DEGREE_SCALE } from '../schema.ts';
import { stopsWithin } from '../stops.ts';

const CITY_CENTRE_METRES = 100;
const STOP_SEARCHES_METRES = [500, 5000];
/** A city's bikes can stand this far beyond its last stop, as they do along the rivers. */
const BORDER_METRES = 800;

/** The city of the nearest stop, or of the nearest city centre in the wilds. */
export async function cityAt(bundle: Bundle, point: LatLon): Promise<CityCode | undefined> {
  if (!isInTaiwan(point)) return undefined;
  const closest = minBy(await allCities(bundle), (city) => distanceMetres(point, city));
  if (closest && distanceMetres(point, closest) < CITY_CENTRE_METRES) return closest.code;
  for (const radius of STOP_SEARCHES_METRES) {
    const [nearest] = await stopsWithin(bundle, point, radius);
    if (nearest) return nearest.stop.city;
  }
  return closest?.code;
}

function middleOf(points: readonly LatLon[]): LatLon {
  const { south, north, west, east } = boundsOf(points);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/**
 * The cities that may have bikes within `radius`. It is reckoned from the stops there and not from
 * `centre`, so that asking for these cities tells the relay no more than asking for those stops.
 */
export async function bikeCitiesAround(
  bundle: Bundle,
  centre: LatLon,
  radius: number,
): Promise<City[]> {
  const stops = (await stopsWithin(bundle, centre, radius)).map(({ stop }) => stop);
  const middle = stops.length > 0 ? middleOf(stops) : centre;
  const { south, north, west, east } = boundsAround(middle, radius + BORDER_METRES);
  const rows = await bundle.all<{ city: CityCode }>(
    'SELECT DISTINCT city FROM stops WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?',
    [south, north, west, east].map((degrees) => degrees * DEGREE_SCALE),
  );
  const codes = rows.length > 0 ? rows.map(({ city }) => city) : [await cityAt(bundle, centre)];
  return (await allCities(bundle)).filter(
    ({ code }) => codes.includes(code) && BIKE_CITIES.includes(code),
  );
}
