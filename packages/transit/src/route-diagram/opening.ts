import { minBy } from '../collections.ts';
import { distanceMetres, type LatLon } from '../geo.ts';
import type { Call, Direction, Pattern, Stop } from '../network.ts';
import { variantsOf, type Variant } from '../variants.ts';

/** Farther than this, the nearest stop is not the rider's stop. */
const WALKABLE_METRES = 1000;
/** A rider this far from a route is only reading it, from its start. */
const ELSEWHERE_METRES = 10_000;

/** What the rider came with. An old link can name things that the route no longer has. */
export interface Wanted {
  direction?: Direction | undefined;
  patternId?: string | undefined;
  stop?: Stop | null | undefined;
  visit?: number | undefined;
}

/** The variant to show: the one named, else the first that calls at the rider's stop. */
export function openingVariant(patterns: readonly Pattern[], wanted: Wanted): Variant | undefined {
  const sameWay = patterns.filter((pattern) => pattern.direction === wanted.direction);
  const candidates = sameWay.length > 0 ? sameWay : patterns;
  const calling = (matches: (stop: Stop) => boolean): Pattern | undefined =>
    candidates.find((pattern) => pattern.calls.some((call) => matches(call.stop)));

  const chosen =
    candidates.find((pattern) => pattern.id === wanted.patternId) ??
    calling((stop) => stop.id === wanted.stop?.id) ??
    calling((stop) => stop.siteId === wanted.stop?.siteId) ??
    candidates[0];
  return (
    chosen &&
    variantsOf(patterns, chosen.direction).find(({ patternIds }) => patternIds.includes(chosen.id))
  );
}

/** The call at the rider's stop, else the one nearest to that stop or to the rider. */
export function openingCall(
  pattern: Pattern,
  wanted: Wanted,
  rider: LatLon | undefined,
): Call | undefined {
  const exact = pattern.calls.find(
    (call) => call.stop.id === wanted.stop?.id && call.visit === (wanted.visit ?? 1),
  );
  const point = wanted.stop ?? rider;
  if (exact || !point) return exact;
  const metresTo = (call: Call): number => distanceMetres(point, call.stop);
  return minBy(
    pattern.calls.filter((call) => metresTo(call) < ELSEWHERE_METRES),
    metresTo,
  );
}

/** Whether the opening call is one that the rider could be waiting at. */
export function isRidersCall(call: Call, wanted: Wanted, rider: LatLon | undefined): boolean {
  const point = wanted.stop ?? rider;
  return !!point && distanceMetres(point, call.stop) <= WALKABLE_METRES;
}
