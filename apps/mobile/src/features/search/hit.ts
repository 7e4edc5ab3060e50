import type { SearchGroup, SearchResults } from '@lailo/network/search';
import type { Route, Station, Stop } from '@lailo/transit';

/** Something that Search found. Its `kind` and `id` are enough to find it again. */
export type Hit =
  | { kind: 'route'; id: string; route: Route }
  | { kind: 'stop'; id: string; place: Stop }
  | { kind: Station['kind']; id: string; place: Station };

export const routeHit = (route: Route): Hit => ({ kind: 'route', id: route.id, route });
export const stopHit = (place: Stop): Hit => ({ kind: 'stop', id: place.id, place });
export const stationHit = (place: Station): Hit => ({ kind: place.kind, id: place.id, place });

export function keyOf({ kind, id }: Pick<Hit, 'kind' | 'id'>): string {
  return `${kind} ${id}`;
}

export function hitsIn(results: SearchResults, group: SearchGroup): Hit[] {
  if (group === 'routes') return results.routes.map(routeHit);
  return group === 'stops' ? results.stops.map(stopHit) : results.stations.map(stationHit);
}
