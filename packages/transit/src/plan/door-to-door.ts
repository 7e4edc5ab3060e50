import { MINUTE, type Instant } from '../time.ts';
import type { Barriers } from './barriers.ts';
import {
  isRide,
  itineraryOf,
  reachedAt,
  type Itinerary,
  type Leg,
  type LegEnd,
} from './itinerary.ts';
import { findWalk, walkLeg, walkThrough, type Walk } from './walking.ts';

/** A trip as the rider means it. Only the phone knows this much. */
export interface DoorTrip {
  from: LegEnd;
  to: LegEnd;
  departAt: Instant;
}

export function plainWalk(
  barriers: Barriers,
  { from, to, departAt }: DoorTrip,
): Itinerary | undefined {
  const walk = findWalk(barriers, from, to);
  return walk && itineraryOf([walkLeg(from, to, departAt, walk)]);
}

/** How the rider gets to the stop that the relay was told, and from the other one. */
export interface Approaches {
  barriers: Barriers;
  first: Walk;
  last: Walk;
}

/** Swaps the walks from and to the stops that the relay was told for the rider's own. */
export function doorToDoor({ legs }: Itinerary, trip: DoorTrip, approaches: Approaches): Itinerary {
  function shortest(from: LegEnd, to: LegEnd, planned: Leg[]): Walk {
    const via = [
      ...(from === trip.from ? (approaches.first.via ?? []) : []),
      ...planned.flatMap((leg) => (isRide(leg) ? [] : [leg.from, ...(leg.via ?? []), leg.to])),
      ...(to === trip.to ? (approaches.last.via ?? []) : []),
    ];
    const [direct, byStop] = [findWalk(approaches.barriers, from, to), walkThrough(from, via, to)];
    return direct && direct.metres <= byStop.metres ? direct : byStop;
  }

  const rides = legs.filter(isRide);
  const [first, last] = [rides[0], rides[rides.length - 1]];
  if (!first || !last) {
    const walk = shortest(trip.from, trip.to, legs);
    return itineraryOf([walkLeg(trip.from, trip.to, trip.departAt, walk)]);
  }

  const [start, end] = [legs.indexOf(first), legs.indexOf(last) + 1];
  const on = { ...first.from, id: first.fromStop };
  const off = { ...last.to, id: last.toStop };
  const toRide = shortest(trip.from, on, legs.slice(0, start));
  const whole = [
    walkLeg(trip.from, on, reachedAt(first) - toRide.minutes * MINUTE, toRide),
    ...legs.slice(start, end),
    walkLeg(off, trip.to, Date.parse(last.arrTime), shortest(off, trip.to, legs.slice(end))),
  ];
  return itineraryOf(whole.filter((leg) => isRide(leg) || leg.durationMin > 0));
}
