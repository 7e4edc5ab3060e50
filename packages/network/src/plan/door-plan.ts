import { MINUTE, distanceMetres, type Instant, type Stop } from '@lailo/transit';
import {
  doorToDoor,
  isRide,
  plainWalk,
  worthOffering,
  type DoorTrip,
  type Itinerary,
} from '@lailo/transit/plan';
import type { Bundle } from '../driver.ts';
import { barriersNear } from './barriers.ts';
import { nearestStop } from './ends.ts';
import { hikeQuickerThan } from './hike.ts';

const SAME_PLACE_METRES = 40;

export type PlanProblem = 'samePlace' | 'noStopNearOrigin' | 'noStopNearDestination' | 'noWay';

export interface Plan {
  departAt: Instant;
  itineraries: Itinerary[];
}

type AskRelay = (query: {
  origin: Stop;
  destination: Stop;
  departAt: Instant;
}) => Promise<Itinerary[]>;

/** The relay is told the stop nearest to each end, and the walks to them stay on the phone. */
export async function planDoorToDoor(
  bundle: Bundle,
  trip: DoorTrip,
  ask: AskRelay,
): Promise<Plan | PlanProblem> {
  const { from, to, departAt } = trip;
  if (distanceMetres(from, to) < SAME_PLACE_METRES) return 'samePlace';
  const barriers = await barriersNear(bundle, [from, to]);
  const [origin, destination] = await Promise.all([
    nearestStop(bundle, barriers, from),
    nearestStop(bundle, barriers, to),
  ]);
  // The relay can't know that the ends are nearer to each other than to their stops.
  const walk = plainWalk(barriers, trip);
  const toAndFromStops =
    (origin?.walk.minutes ?? Infinity) + (destination?.walk.minutes ?? Infinity);
  if (walk && walk.totalMin <= toAndFromStops) return { departAt, itineraries: [walk] };
  if (!origin) return 'noStopNearOrigin';
  if (!destination) return 'noStopNearDestination';

  const query = {
    origin: origin.stop,
    destination: destination.stop,
    departAt: departAt + origin.walk.minutes * MINUTE,
  };
  const planned = origin.stop.id === destination.stop.id ? [] : await ask(query);
  const approaches = { barriers, first: origin.walk, last: destination.walk };
  const found = planned.map((itinerary) => doorToDoor(itinerary, trip, approaches));
  const onFoot = found.find(({ legs }) => !legs.some(isRide)) ?? walk;
  const offers = worthOffering(found, onFoot);
  const hike = !onFoot && (await hikeQuickerThan(offers, bundle, barriers, trip));
  // Not everybody can walk that far, so the best ride stays.
  const itineraries = hike ? [hike, ...offers.slice(0, 1)] : offers;
  return itineraries.length > 0 ? { departAt, itineraries } : 'noWay';
}
