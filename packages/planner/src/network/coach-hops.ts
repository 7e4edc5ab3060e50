import { distanceMetres, type LatLon, type Route } from '@lailo/transit';

/** Any less is a ride across town, for which a freeway coach's driver would turn a rider away. */
const SHORTEST_FREEWAY_RIDE_METRES = 10_000;

/** For each call of a freeway coach, the first that is a fair ride from it. */
export function fairRidesOf({ road }: Route, stops: readonly LatLon[]): Int16Array | undefined {
  if (road !== 'freeway') return undefined;
  const shortest = Math.min(
    SHORTEST_FREEWAY_RIDE_METRES,
    distanceMetres(stops[0]!, stops.at(-1)!) / 2,
  );
  return Int16Array.from(stops, (from, call) => {
    let to = call + 1;
    while (to < stops.length && distanceMetres(from, stops[to]!) < shortest) to++;
    return to;
  });
}
