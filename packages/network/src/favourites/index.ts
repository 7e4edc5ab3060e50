import { groupBy, type Stop, type StopService } from '@lailo/transit';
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

async function servicesByStop(bundle: Bundle, ids: string[]): Promise<Map<string, StopService[]>> {
  return groupBy(await servicesAtStops(bundle, ids), (service) => service.stop.id);
}

/** The stops of favourites whose ids no longer lead to them. */
async function recogniseStops(
  bundle: Bundle,
  lost: Favourite[],
): Promise<Map<Favourite, Stop | undefined>> {
  const idsAround = await Promise.all(
    lost.map(async (favourite) =>
      (await stopsWithin(bundle, favourite.stop, MOVED_METRES)).flatMap(({ stop }) =>
        stop.kind === 'bus' ? stop.id : [],
      ),
    ),
  );
  const services = await servicesByStop(bundle, idsAround.flat());
  return new Map(
    lost.map((favourite, index) => {
      const around = idsAround[index]!.flatMap((id) => services.get(id) ?? []);
      return [favourite, recogniseStop(favourite, around)];
    }),
  );
}

/** Favourites in this bundle's ids. One whose stop is gone is left as it was, in case it returns. */
export async function relinkFavourites(
  bundle: Bundle,
  favourites: readonly Favourite[],
): Promise<Favourite[]> {
  const formerIds = favourites.map(({ stop }) => stop.id);
  const byId = await stopsById(bundle, formerIds);
  const knownStopOf = ({ stop: mark }: Favourite): Stop | undefined => {
    const stop = byId.get(mark.id);
    return stop && isStillMarked(mark, stop) ? stop : undefined;
  };
  const lost = favourites.filter((each) => !knownStopOf(each));
  const recognised = await recogniseStops(bundle, lost);
  const stops = favourites.map((each) => knownStopOf(each) ?? recognised.get(each));
  const ids = stops.flatMap((stop) => stop?.id ?? []);
  const services = await servicesByStop(bundle, ids);
  return favourites.map((favourite, index) => {
    const stop = stops[index];
    return stop ? relinkFavourite(favourite, stop, services.get(stop.id) ?? []) : favourite;
  });
}
