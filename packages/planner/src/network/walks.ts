import { boundsAround, distanceMetres, type LatLon, type Stop } from '@lailo/transit';
import { walkMinutes } from '@lailo/transit/plan';
import KDBush from 'kdbush';
import { packLinks, type Link, type Links } from './links.ts';
import { crossesWater } from './waters.ts';

/** As the crow flies. Riders walk further for a metro. */
const TRANSFER_METRES = { bus: 400, metro: 600 };
const END_METRES = { bus: 900, metro: 1300 };

/** Out through one operator's gates and in at another's, within one station. */
const BETWEEN_SYSTEMS_MINUTES = 5;

/** Long enough that nobody is sent that way. */
const ROUND_THE_WATER_MINUTES = 180;

export function minutesBetween(from: LatLon, to: LatLon): number {
  return crossesWater(from, to) ? ROUND_THE_WATER_MINUTES : walkMinutes(from, to);
}

export function transferMinutes(stops: readonly Stop[], from: number, to: number): number {
  const [start, end] = [stops[from]!, stops[to]!];
  return from !== to && start.id === end.id ? BETWEEN_SYSTEMS_MINUTES : minutesBetween(start, end);
}

export interface Walks {
  /** Each stop's neighbours, itself among them, with the minutes to walk there. */
  transfers: Links;
  /** The stops where a trip from or to `place` can start or end, with the minutes on foot. */
  around(place: LatLon): Link[];
}

export function walksAmong(stops: readonly Stop[]): Walks {
  const index = new KDBush(stops.length);
  for (const { lon, lat } of stops) index.add(lon, lat);
  index.finish();

  function within(centre: LatLon, reach: Record<Stop['kind'], number>): number[] {
    const { west, south, east, north } = boundsAround(centre, reach.metro);
    return index
      .range(west, south, east, north)
      .filter((stop) => distanceMetres(centre, stops[stop]!) <= reach[stops[stop]!.kind])
      .filter((stop) => !crossesWater(centre, stops[stop]!));
  }

  return {
    transfers: packLinks(stops.length, (from) => {
      const reach = { ...TRANSFER_METRES, bus: TRANSFER_METRES[stops[from]!.kind] };
      return within(stops[from]!, reach).map((to): Link => [to, transferMinutes(stops, from, to)]);
    }),
    around: (place) =>
      within(place, END_METRES).map((stop) => [stop, walkMinutes(place, stops[stop]!)]),
  };
}
