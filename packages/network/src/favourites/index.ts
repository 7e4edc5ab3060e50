import { groupBy, type Stop } from '@lailo/transit';
import {
  isStillMarked,
  MOVED_METRES,
  recogniseStop,
  relinkFavourite,
  type Favourite,
} from '@lailo/transit/favourites';
import type { Bundle } from '../driver.ts';
import { servicesAtStops } from '../stop-services.ts';
import { stopsById, stopsWithin } from '../stops.ts';

async function findStopOf(
  bundle: Bundle,
  favourite: Favourite,
  byId: Map<string, Stop>,
): Promise<Stop | undefined> {
  const known = byId.get(favourite.stop.id);
  if (known && isStillMarked(favourite.stop, known)) return known;
  const around = await stopsWithin(bundle, favourite.stop, MOVED_METRES);
  const ids = around.flatMap(({ stop }) => (stop.kind === 'bus' ? stop.id : []));
  return recogniseStop(favourite, await servicesAtStops(bundle, ids));
}

/** Favourites in this bundle's ids. One whose stop is gone is left as it was, in case it returns. */
export async function relinkFavourites(
  bundle: Bundle,
  favourites: readonly Favourite[],
): Promise<Favourite[]> {
  const formerIds = favourites.map(({ stop }) => stop.id);
  const byId = await stopsById(bundle, formerIds);
  const stops = await Promise.all(favourites.map((each) => findStopOf(bundle, each, byId)));
  const ids = stops.flatMap((stop) => stop?.id ?? []);
  const services = groupBy(await servicesAtStops(bundle, ids), (service) => service.stop.id);
  return favourites.map((favourite, index) => {
    const stop = stops[index];
    return stop ? relinkFavourite(favourite, stop, services.get(stop.id) ?? []) : favourite;
  });
}
