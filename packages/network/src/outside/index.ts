import { uniqueBy, type Route, type Station, type Stop } from '@lailo/transit';
import type { Bundle } from '../driver.ts';
import { stationsWithin } from '../stations.ts';
import { servicesAtStops } from '../stop-services.ts';
import { stopsWithin } from '../stops.ts';

/** A large station's exits are a few hundred metres from its centre. */
const RADIUS_METRES = 400;
const MAX_BUS_SITES = 6;

/** A station, or the nearest side of a stop with the routes of all its sides. */
export interface SiteOutside {
  stop: Stop | Station;
  metres: number;
  routes: Route[];
}

/** The other stations and piers around one, and then the nearest bus stops. */
export async function sitesOutside(bundle: Bundle, from: Stop | Station): Promise<SiteOutside[]> {
  const [stations, near] = await Promise.all([
    stationsWithin(bundle, from, RADIUS_METRES),
    stopsWithin(bundle, from, RADIUS_METRES),
  ]);
  const railways = stations
    .filter(({ station }) => station.kind === 'tra' || station.kind === 'thsr')
    .map(({ station, metres }) => ({ stop: station, metres, routes: [] }));

  const sites = uniqueBy(near, ({ stop }) => stop.siteId);
  const shown = [
    ...sites.filter(({ stop }) => stop.kind !== 'bus'),
    ...sites.filter(({ stop }) => stop.kind === 'bus').slice(0, MAX_BUS_SITES),
  ];
  const sides = near.filter((side) => shown.some(({ stop }) => stop.siteId === side.stop.siteId));
  const services = await servicesAtStops(
    bundle,
    sides.map(({ stop }) => stop.id),
  );
  const served = shown.map((site) => {
    const here = services.filter(({ stop }) => stop.siteId === site.stop.siteId);
    return { ...site, routes: uniqueBy(here, ({ route }) => route.id).map(({ route }) => route) };
  });
  return [...railways, ...served].filter(
    ({ stop }) => stop.kind !== from.kind || stop.id !== from.id,
  );
}
