import { addressMatchSchema } from '@lailo/contract/geocode';
import { allStations, routesById, stopsById, type Bundle } from '@lailo/network';
import { uniqueBy } from '@lailo/transit';
import { z } from 'zod';
import { stored } from '../../storage/stored.ts';
import { keyOf, routeHit, stationHit, stopHit, type Hit } from './hit.ts';

const MOST_RECENTS = 12;

const recentSchema = z.union([
  z.object({ kind: z.enum(['route', 'stop', 'metro', 'ferry', 'tra', 'thsr']), id: z.string() }),
  // The bundle can't find a place again, so it is kept whole.
  z.object({ kind: z.literal('place'), id: z.string(), match: addressMatchSchema }),
]);
type Recent = z.output<typeof recentSchema>;

/** The results that the rider opened, latest first. They stay on this phone. */
export const useRecentSearches = stored('searches', {
  schema: z.object({ recents: z.array(recentSchema) }),
  initial: { recents: [] },
});

function keep(recents: Recent[]): void {
  useRecentSearches.setState({ recents: uniqueBy(recents, keyOf).slice(0, MOST_RECENTS) });
}

export function rememberSearch(hit: Hit): void {
  keep([recentSchema.parse(hit), ...useRecentSearches.getState().recents]);
}

/** Returns a way to undo it. */
export function forgetSearches(): () => void {
  const { recents } = useRecentSearches.getState();
  keep([]);
  return () => keep([...useRecentSearches.getState().recents, ...recents]);
}

/** Leaves out whatever this release's network no longer has. */
export async function findRecents(bundle: Bundle, recents: Recent[]): Promise<Hit[]> {
  const ids = recents.map(({ id }) => id);
  const [routes, stops, stations] = await Promise.all([
    routesById(bundle, ids),
    stopsById(bundle, ids),
    allStations(bundle),
  ]);
  const hits = recents.flatMap((recent): Hit[] => {
    if (recent.kind === 'place') return [recent];
    const { kind, id } = recent;
    const [route, stop] = [routes.get(id), stops.get(id)];
    if (kind === 'route') return route ? [routeHit(route)] : [];
    if (kind === 'stop') return stop ? [stopHit(stop)] : [];
    return stations.filter((station) => station.kind === kind && station.id === id).map(stationHit);
  });
  return uniqueBy(hits, keyOf);
}
