import { distanceMetres } from '@lailo/transit';
import {
  LONGEST_WALK_METRES,
  findWalk,
  itineraryOf,
  walkLeg,
  walkMinutes,
  type Barriers,
  type DoorTrip,
  type Itinerary,
} from '@lailo/transit/plan';
import type { Bundle } from '../driver.ts';
import { stopsWithin } from '../stops.ts';

/** Barriers are known only near roads, so a line that leaves the stops may be over the sea. */
const SETTLED = { every: 400, stopWithin: 1200 };
const NEARLY_STRAIGHT = 1.05;

/** Up to twice the usual longest walk, for where every ride goes a long way round. */
export async function hikeQuickerThan(
  rides: readonly Itinerary[],
  bundle: Bundle,
  barriers: Barriers,
  { from, to, departAt }: DoorTrip,
): Promise<Itinerary | undefined> {
  const metres = distanceMetres(from, to);
  if (metres <= LONGEST_WALK_METRES || metres > 2 * LONGEST_WALK_METRES) return undefined;
  const minutes = NEARLY_STRAIGHT * walkMinutes(from, to);
  if (rides.some(({ totalMin }) => totalMin <= minutes)) return undefined;

  for (let share = 0; share < 1; share += SETTLED.every / metres) {
    const lat = from.lat + share * (to.lat - from.lat);
    const lon = from.lon + share * (to.lon - from.lon);
    const stops = await stopsWithin(bundle, { lat, lon }, SETTLED.stopWithin);
    if (stops.length === 0) return undefined;
  }
  const walk = findWalk(barriers, from, to, NEARLY_STRAIGHT * metres);
  return walk && itineraryOf([walkLeg(from, to, departAt, walk)]);
}
