import { MINUTE, type Instant } from '../time.ts';
import { isRide, itineraryOf, reachedAt, type Itinerary, type Waypoint } from './itinerary.ts';
import { walkLeg, walkMinutes } from './walking.ts';

/** A trip as the rider means it. Only the phone knows this much. */
export interface DoorTrip {
  from: Waypoint;
  to: Waypoint;
  departAt: Instant;
}

export function plainWalk({ from, to, departAt }: DoorTrip): Itinerary {
  return itineraryOf([walkLeg(from, to, departAt)]);
}

/** Swaps the walks from and to the stops that the relay was told for the rider's own. */
export function doorToDoor({ legs }: Itinerary, trip: DoorTrip): Itinerary {
  const rides = legs.filter(isRide);
  const [first, last] = [rides[0], rides[rides.length - 1]];
  if (!first || !last) return plainWalk(trip);

  const setOut = reachedAt(first) - walkMinutes(trip.from, first.from) * MINUTE;
  const whole = [
    walkLeg(trip.from, { ...first.from, id: first.fromStop }, setOut),
    ...legs.slice(legs.indexOf(first), legs.indexOf(last) + 1),
    walkLeg({ ...last.to, id: last.toStop }, trip.to, Date.parse(last.arrTime)),
  ];
  return itineraryOf(whole.filter((leg) => isRide(leg) || leg.durationMin > 0));
}
