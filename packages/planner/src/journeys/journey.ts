import type { Stop } from '@lailo/transit';
import { findWalk, isOvernight, type Walk } from '@lailo/transit/plan';
import { BETWEEN_SYSTEMS, isBetweenSystems } from '../network/walks.ts';
import { marginOf } from '../search/margins.ts';
import type { Hop } from '../search/trail.ts';
import type { Minute } from '../timetable/lane.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { headwayOf, nextRide, type Ride } from './ride.ts';

export interface Enquiry {
  timetable: Timetable;
  origin: Stop;
  destination: Stop;
  departure: Minute;
}

/** A walk that ends at `reached`, then a wait, then a ride. */
export interface Stage {
  walk: Walk;
  reached: Minute;
  ride: Ride;
}

/** Without stages it is a plain walk. */
export interface Journey {
  stages: Stage[];
  lastWalk: Walk;
  departure: Minute;
  arrival: Minute;
}

/** The walk to each hop and then the last, unless one of them can't be made. */
function walksFor(enquiry: Enquiry, hops: readonly Hop[], longest?: number): Walk[] | undefined {
  const { stops, courses, barriers } = enquiry.timetable.network;
  const walks: (Walk | undefined)[] = [];
  let at: number | undefined;
  const here = (): Stop => (at === undefined ? enquiry.origin : stops[at]!);
  for (const { course, from, to } of hops) {
    const stop = courses[course]!.stops[from]!;
    const isIndoors = at !== undefined && isBetweenSystems(stops, at, stop);
    walks.push(isIndoors ? BETWEEN_SYSTEMS : findWalk(barriers, here(), stops[stop]!, longest));
    at = courses[course]!.stops[to]!;
  }
  walks.push(findWalk(barriers, here(), enquiry.destination, longest));
  return walks.every((walk) => walk !== undefined) ? walks : undefined;
}

function follow(
  timetable: Timetable,
  hops: readonly Hop[],
  walks: readonly Walk[],
  departure: Minute,
): Journey | undefined {
  const stages: Stage[] = [];
  let time = departure;
  for (const [index, hop] of hops.entries()) {
    const walk = walks[index]!;
    const reached = time + walk.minutes;
    const margin = marginOf(timetable.network.courses[hop.course]!, index === 0);
    const ride = nextRide(timetable, hop, reached + margin);
    if (!ride) return undefined;
    stages.push({ walk, reached, ride });
    time = ride.arrival;
  }
  const lastWalk = walks[hops.length]!;
  return { stages, lastWalk, departure, arrival: time + lastWalk.minutes };
}

/** A rider with time to spare comes as early for a timetabled ride as they would at a transfer. */
function cushionOf({ stages: [first] }: Journey): number {
  if (!first || headwayOf(first.ride)) return 0;
  return marginOf(first.ride.course, false) - marginOf(first.ride.course, true);
}

/** Takes the hops so as to arrive soonest, setting out no earlier than that needs. */
export function journeyBy(
  enquiry: Enquiry,
  hops: readonly Hop[],
  longestWalkMetres?: number,
): Journey | undefined {
  const walks = walksFor(enquiry, hops, longestWalkMetres);
  const leavingAt = (departure: Minute): Journey | undefined =>
    walks && follow(enquiry.timetable, hops, walks, departure);
  let journey = leavingAt(enquiry.departure);
  if (!journey) return undefined;
  let tooLate = journey.arrival + 1;
  while (tooLate - journey.departure > 1) {
    const departure: Minute = (journey.departure + tooLate) >> 1;
    const later = leavingAt(departure);
    if (later?.arrival === journey.arrival) journey = later;
    else tooLate = departure;
  }
  return leavingAt(Math.max(enquiry.departure, journey.departure - cushionOf(journey)));
}

export function minutesOnFoot({ stages, lastWalk }: Journey): number {
  return stages.reduce((sum, { walk }) => sum + walk.minutes, lastWalk.minutes);
}

/** Whether the rider would sit out the night, before setting out or at a stop on the way. */
export function waitsOutTheNight({ departure }: Enquiry, { stages }: Journey): boolean {
  return stages.some(({ reached, ride }, index) =>
    isOvernight(index === 0 ? departure : reached, ride.departure),
  );
}
