import { minBy } from '@lailo/transit';
import type { Course } from '../network/network.ts';
import type { Hop } from '../search/trail.ts';
import { NO_RUN, type Lane, type Minute } from '../timetable/lane.ts';
import type { Timetable } from '../timetable/timetable.ts';

/** A hop on one particular run. */
export interface Ride {
  hop: Hop;
  course: Course;
  lane: Lane;
  run: number;
  departure: Minute;
  arrival: Minute;
}

/** The run that ends a hop soonest for a rider who can board from `ready` on. */
export function nextRide(timetable: Timetable, hop: Hop, ready: Minute): Ride | undefined {
  const course = timetable.network.courses[hop.course]!;
  const rides: Ride[] = [];
  for (const lane of timetable.lanes[hop.course]!) {
    const run = lane.nextRun(hop.from, ready);
    if (run === NO_RUN) continue;
    const departure = lane.timeAt(run, hop.from);
    rides.push({ hop, course, lane, run, departure, arrival: lane.timeAt(run, hop.to) });
  }
  return minBy(rides, (ride) => ride.arrival);
}

export function boardingStop({ course, hop }: Ride): number {
  return course.stops[hop.from]!;
}

export function alightingStop({ course, hop }: Ride): number {
  return course.stops[hop.to]!;
}

export function minutesAboard({ departure, arrival }: Ride): number {
  return arrival - departure;
}

/** Undefined for a timetabled ride. */
export function headwayOf({ lane, run }: Ride): number | undefined {
  return lane.headwayOf(run);
}

/** A few stops on a freeway coach. In the country that may be all there is. */
export function isCoachHop({ course, hop }: Ride): boolean {
  return hop.to < (course.fairRides?.[hop.from] ?? 0);
}
