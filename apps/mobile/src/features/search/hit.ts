import type { AddressMatch } from '@lailo/contract/geocode';
import type { SearchGroup, SearchResults } from '@lailo/network/search';
import type { Route, Station, Stop } from '@lailo/transit';

/** Something that Search found, in the bundle or, for a place, at the relay. */
export type Hit =
  | { kind: 'route'; id: string; route: Route }
  | { kind: 'stop'; id: string; place: Stop }
  | { kind: Station['kind']; id: string; place: Station }
  | { kind: 'place'; id: string; match: AddressMatch };

export const routeHit = (route: Route): Hit => ({ kind: 'route', id: route.id, route });
export const stopHit = (place: Stop): Hit => ({ kind: 'stop', id: place.id, place });
export const stationHit = (place: Station): Hit => ({ kind: place.kind, id: place.id, place });
export const placeHit = (match: AddressMatch): Hit => ({ kind: 'place', id: match.label, match });

export function keyOf({ kind, id }: Pick<Hit, 'kind' | 'id'>): string {
  return `${kind} ${id}`;
}

export function hitsIn(results: SearchResults, group: SearchGroup): Hit[] {
  if (group === 'routes') return results.routes.map(routeHit);
  return group === 'stops' ? results.stops.map(stopHit) : results.stations.map(stationHit);
}

/** Whether another bus stop among `hits` would read the same, by name and town. */
export function hasTwin(hit: Hit, hits: readonly Hit[]): boolean {
  if (hit.kind !== 'stop') return false;
  const { name, townId } = hit.place;
  return hits.some(
    (other) =>
      other !== hit &&
      other.kind === 'stop' &&
      other.place.townId === townId &&
      other.place.name.zh === name.zh,
  );
}
