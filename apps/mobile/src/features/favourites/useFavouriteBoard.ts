import { servicesAtStops, type Bundle } from '@lailo/network';
import { callKey, groupBy, type Eta, type StopService } from '@lailo/transit';
import { isStillMarked, servicesOfFavourite, type Favourite } from '@lailo/transit/favourites';
import { useMemo } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import type { Live } from '../../hooks/useLive.ts';
import { useArrivalOrder } from '../arrivals/useArrivalOrder.ts';
import { useStopEtas } from '../arrivals/useArrivals.ts';
import { useFavourites } from './store.ts';

export interface BoardEntry {
  favourite: Favourite;
  /** Everything that calls at its stop: none if the stop is gone, undefined until read. */
  calling: StopService[] | undefined;
  /** Those that the rider takes, soonest first. */
  services: StopService[];
}

export interface FavouriteBoard {
  entries: BoardEntry[];
  etas: Live<Map<string, Eta>>;
  /** The relay knows none of the routes of some favourite. */
  outdated: boolean;
}

async function readCalling(bundle: Bundle, stopIds: string[]): Promise<Map<string, StopService[]>> {
  const byStop = groupBy(await servicesAtStops(bundle, stopIds), (service) => service.stop.id);
  return new Map(stopIds.map((id) => [id, byStop.get(id) ?? []]));
}

function isUnanswered({ services }: BoardEntry, etas: Map<string, Eta> | undefined): boolean {
  const buses = services.filter(({ stop }) => stop.kind === 'bus');
  return buses.length > 0 && !buses.some((service) => etas?.has(callKey(service)));
}

/** Every favourite with its routes, and all their ETAs from one request. */
export function useFavouriteBoard(): FavouriteBoard {
  const favourites = useFavourites((list) => list.items);
  const stopIds = favourites.map(({ stop }) => stop.id).sort();
  const byStop = useBundled(readCalling, [stopIds], { keepPrevious: true });
  const live = useStopEtas(stopIds);
  const { sort, refresh } = useArrivalOrder(live);

  const entries = useMemo(
    () =>
      favourites.map((favourite) => {
        const calling = byStop
          ?.get(favourite.stop.id)
          ?.filter(({ stop }) => isStillMarked(favourite.stop, stop));
        return {
          favourite,
          calling,
          services: sort(servicesOfFavourite(favourite, calling ?? [])),
        };
      }),
    [byStop, favourites, sort],
  );
  const outdated =
    live.status === 'ready' && entries.some((entry) => isUnanswered(entry, live.data));
  return { entries, outdated, etas: { ...live, refresh } };
}
