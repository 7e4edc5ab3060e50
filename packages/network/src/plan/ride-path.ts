import type { LatLon, Stop } from '@lailo/transit';
import { isRide, stretchOf, type Leg, type RideLeg } from '@lailo/transit/plan';
import type { Bundle } from '../driver.ts';
import { patternsWhere, shapeOfPattern } from '../patterns.ts';

/** The stops between a ride's ends. There are none if this bundle has the route otherwise. */
export async function stopsPassed(bundle: Bundle, ride: RideLeg): Promise<Stop[]> {
  const [{ patternId, fromOrder, toOrder }] = ride.options;
  const [pattern] = await patternsWhere(bundle, 'patterns.id = ?', [patternId]);
  const stops = pattern?.calls.slice(fromOrder - 1, toOrder).map((call) => call.stop) ?? [];
  const agrees = stops.shift()?.id === ride.fromStop && stops.pop()?.id === ride.toStop;
  return agrees ? stops : [];
}

async function pathOf(bundle: Bundle, leg: Leg): Promise<LatLon[]> {
  if (!isRide(leg)) return [leg.from, ...(leg.via ?? []), leg.to];
  const shape = await shapeOfPattern(bundle, leg.options[0].patternId);
  if (shape) return stretchOf(shape, leg.from, leg.to);
  return [leg.from, ...(await stopsPassed(bundle, leg)), leg.to];
}

/** The line to draw for each leg. */
export function pathsOfLegs(bundle: Bundle, legs: readonly Leg[]): Promise<LatLon[][]> {
  return Promise.all(legs.map((leg) => pathOf(bundle, leg)));
}
