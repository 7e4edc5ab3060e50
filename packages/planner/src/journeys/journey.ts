import type { Stop } from '@lailo/transit';
import { isOvernight } from '@lailo/transit/plan';
import { minutesBetween, transferMinutes } from '../network/walks.ts';
import { marginOf } from '../search/margins.ts';
import type { Hop } from '../search/trail.ts';
import type { Minute } from '../timetable/lane.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { alightingStop, headwayOf, nextRide, type Ride } from './ride.ts';

export interface Enquiry {
  timetable: Timetable;
  origin: Stop;
  destination: Stop;
  departure: Minute;
}

/** A walk of `walk` minutes that ends at `reached`, then a wait, then a ride. */
export interface Stage {
  walk: number;
  reached: Minute;
  ride: Ride;
}

/** Without stages it is a plain walk. */
export interface Journey {
  stages: Stage[];
  lastWalk: number;
  departure: Minute;
  arrival: Minute;
}

function follow(enquiry: Enquiry, hops: readonly Hop[], departure: Minute): Journey | undefined {
  const { timetable, origin, destination } = enquiry;
  const { stops, courses } = timetable.network;
  const stages: Stage[] = [];
  let time = departure;
  let at: number | undefined;
  for (const hop of hops) {
    const course = courses[hop.course]!;
    const stop = course.stops[hop.from]!;
    const walk =
      at === undefined ? minutesBetween(origin, stops[stop]!) : transferMinutes(stops, at, stop);
    const reached = time + walk;
    const ride = nextRide(timetable, hop, reached + marginOf(course, at === undefined));
    if (!ride) return undefined;
    stages.push({ walk, reached, ride });
    time = ride.arrival;
    at = alightingStop(ride);
  }
  const lastWalk = minutesBetween(at === undefined ? origin : stops[at]!, destination);
  return { stages, lastWalk, departure, arrival: time + lastWalk };
}

/** A rider with time to spare comes as early for a timetabled ride as they would at a transfer. */
function cushionOf({ stages: [first] }: Journey): number {
  if (!first || headwayOf(first.ride)) return 0;
  return marginOf(first.ride.course, false) - marginOf(first.ride.course, true);
}

/** Takes the hops so as to arrive soonest, setting out no earlier than that needs. */
export function journeyBy(enquiry: Enquiry, hops: readonly Hop[]): Journey | undefined {
  let journey = follow(enquiry, hops, enquiry.departure);
  if (!journey) return undefined;
  let tooLate = journey.arrival + 1;
  while (tooLate - journey.departure > 1) {
    const departure: Minute = (journey.departure + tooLate) >> 1;
    const later = follow(enquiry, hops, departure);
    if (later?.arrival === journey.arrival) journey = later;
    else tooLate = departure;
  }
  return follow(enquiry, hops, Math.max(enquiry.departure, journey.departure - cushionOf(journey)));
}

export function minutesOnFoot({ stages, lastWalk }: Journey): number {
  return stages.reduce((sum, { walk }) => sum + walk, lastWalk);
}

/** Whether the rider would sit out the night, before setting out or at a stop on the way. */
export function waitsOutTheNight({ departure }: Enquiry, { stages }: Journey): boolean {
  return stages.some(({ reached, ride }, index) =>
    isOvernight(index === 0 ? departure : reached, ride.departure),
  );
}
