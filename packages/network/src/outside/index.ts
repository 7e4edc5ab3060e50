import { uniqueBy, type LatLon, type Route } from '@lailo/transit';
import type { Bundle } from '../driver.ts';
import { servicesAtStops } from '../stop-services.ts';
import { stopsWithin, type StopAtDistance } from '../stops.ts';

/** A large station's exits are a few hundred metres from its centre. */
const RADIUS_METRES = 400;
const MAX_BUS_SITES = 6;

/** The nearest side of a stop, with the routes of all its sides. */
export interface SiteOutside extends StopAtDistance {
  routes: Route[];
}

/** The metro stations around a position, and then the nearest bus stops. */
export async function sitesOutside(bundle: Bundle, centre: LatLon): Promise<SiteOutside[]> {
  const near = await stopsWithin(bundle, centre, RADIUS_METRES);
  const sites = uniqueBy(near, ({ stop }) => stop.siteId);
  const shown = [
    ...sites.filter(({ stop }) => stop.kind === 'metro'),
    ...sites.filter(({ stop }) => stop.kind === 'bus').slice(0, MAX_BUS_SITES),
  ];
  const sides = near.filter((side) => shown.some(({ stop }) => stop.siteId === side.stop.siteId));
  const services = await servicesAtStops(
    bundle,
    sides.map(({ stop }) => stop.id),
  );
  return shown.map((site) => {
    const here = services.filter(({ stop }) => stop.siteId === site.stop.siteId);
    return {
      ...site,
      routes: uniqueBy(
        here.map(({ route }) => route),
        ({ id }) => id,
      ),
    };
  });
}
