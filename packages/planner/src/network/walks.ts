import { boundsAround, distanceMetres, type LatLon, type Stop } from '@lailo/transit';
import { isClear, walkMinutes, type Barriers, type Walk } from '@lailo/transit/plan';
import KDBush from 'kdbush';
import { packLinks, type Link, type Links } from './links.ts';

/** As the crow flies. Riders walk further for a metro or a ferry. */
const TRANSFER_METRES = { bus: 400, metro: 600, ferry: 600 };
const END_METRES = { bus: 900, metro: 1300, ferry: 1300 };

/** Out through one operator's gates and in at another's, within one station. */
export const BETWEEN_SYSTEMS: Walk = { minutes: 5, metres: 0 };

export function isBetweenSystems(stops: readonly Stop[], from: number, to: number): boolean {
  return from !== to && stops[from]!.id === stops[to]!.id;
}

export interface Walks {
  /** Each stop's neighbours, itself among them, with the minutes to walk there. */
  transfers: Links;
  /** The stops where a trip from or to `place` can start or end, with the minutes on foot. */
  around(place: LatLon): Link[];
}

export function walksAmong(stops: readonly Stop[], barriers: Barriers): Walks {
  const index = new KDBush(stops.length);
  for (const { lon, lat } of stops) index.add(lon, lat);
  index.finish();

  function within(centre: LatLon, reach: Record<Stop['kind'], number>): number[] {
    const { west, south, east, north } = boundsAround(centre, reach.metro);
    return index
      .range(west, south, east, north)
      .filter((stop) => distanceMetres(centre, stops[stop]!) <= reach[stops[stop]!.kind])
      .filter((stop) => isClear(barriers, centre, stops[stop]!));
  }

  return {
    transfers: packLinks(stops.length, (from) => {
      const reach = { ...TRANSFER_METRES, bus: TRANSFER_METRES[stops[from]!.kind] };
      return within(stops[from]!, reach).map((to): Link => [
        to,
        isBetweenSystems(stops, from, to)
          ? BETWEEN_SYSTEMS.minutes
          : walkMinutes(stops[from]!, stops[to]!),
      ]);
    }),
    around: (place) =>
      within(place, END_METRES).map((stop) => [stop, walkMinutes(place, stops[stop]!)]),
  };
}
