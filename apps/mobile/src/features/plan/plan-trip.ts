import { nearestStop } from '@lailo/network/plan';
import { MINUTE, distanceMetres, toTaipeiIso, type Instant } from '@lailo/transit';
import {
  doorToDoor,
  plainWalk,
  walkMinutes,
  type DoorTrip,
  type Itinerary,
} from '@lailo/transit/plan';
import type { Device } from '../../ports/index.ts';

const SAME_PLACE_METRES = 40;

export type PlanProblem = 'samePlace' | 'noStopNearOrigin' | 'noStopNearDestination' | 'noWay';

export interface Plan {
  departAt: Instant;
  itineraries: Itinerary[];
}

/** The relay is told the stop nearest to each end, and the walks to them stay on the phone. */
export async function planTrip(
  { bundle, trips }: Pick<Device, 'bundle' | 'trips'>,
  trip: DoorTrip,
  signal?: AbortSignal,
): Promise<Plan | PlanProblem> {
  const { from, to, departAt } = trip;
  if (distanceMetres(from, to) < SAME_PLACE_METRES) return 'samePlace';
  const [origin, destination] = await Promise.all([
    nearestStop(bundle, from),
    nearestStop(bundle, to),
  ]);
  if (!origin) return 'noStopNearOrigin';
  if (!destination) return 'noStopNearDestination';
  // The relay can't know that the ends are nearer to each other than to their stops.
  const toAndFromStops = walkMinutes(from, origin) + walkMinutes(destination, to);
  if (walkMinutes(from, to) <= toAndFromStops) return { departAt, itineraries: [plainWalk(trip)] };

  const request = {
    origin: { stopId: origin.id },
    destination: { stopId: destination.id },
    departAt: toTaipeiIso(departAt + walkMinutes(from, origin) * MINUTE),
  };
  const itineraries = (await trips.plan(request, signal)).map((found) => doorToDoor(found, trip));
  return itineraries.length > 0 ? { departAt, itineraries } : 'noWay';
}
