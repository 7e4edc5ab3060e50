import { uniqueBy } from '@lailo/transit';
import { isOvernight } from '@lailo/transit/plan';
import { MAY_ALIGHT, MAY_BOARD, type Network } from '../network/network.ts';
import { marginOf } from '../search/margins.ts';
import type { Hop } from '../search/trail.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { Journey } from './journey.ts';
import {
  alightingStop,
  boardingStop,
  headwayOf,
  isCoachHop,
  minutesAboard,
  nextRide,
  type Ride,
} from './ride.ts';

/** How much later another route may get there, unless a timetabled connection is waiting. */
const TOLERANCE_MINUTES = 12;
const SLOWER_SHARE = 1.2;
const SLOWER_MINUTES = 3;

/** Every hop between the same two stops as a ride, its own among them. */
function parallelHops({ calls, courses }: Network, ride: Ride): Hop[] {
  const [start, end] = [boardingStop(ride), alightingStop(ride)];
  const hops: Hop[] = [];
  for (let link = calls.first[start]!; link < calls.first[start + 1]!; link++) {
    const [course, from] = [calls.targets[link]!, calls.values[link]!];
    const { stops, rules } = courses[course]!;
    const to = stops.indexOf(end, from + 1);
    if (to >= 0 && rules[from]! & MAY_BOARD && rules[to]! & MAY_ALIGHT)
      hops.push({ course, from, to });
  }
  return hops;
}

/** A stage's own ride, then the others that would do as well, soonest first. */
export function ridesAsGood(timetable: Timetable, { stages }: Journey, index: number): Ride[] {
  const { network } = timetable;
  const { ride, reached } = stages[index]!;
  const isFree = stages.slice(index + 1).every((later) => headwayOf(later.ride));
  const others = parallelHops(network, ride)
    .flatMap((hop) => {
      const margin = marginOf(network.courses[hop.course]!, index === 0);
      return nextRide(timetable, hop, reached + margin) ?? [];
    })
    .filter(
      (other) =>
        (other.course.route.road !== 'freeway' || ride.course.route.mode === 'coach') &&
        (!isCoachHop(other) || isCoachHop(ride)) &&
        other.arrival <= ride.arrival + (isFree ? TOLERANCE_MINUTES : 0) &&
        minutesAboard(other) <= minutesAboard(ride) * SLOWER_SHARE + SLOWER_MINUTES,
    )
    .sort((a, b) => a.arrival - b.arrival);
  // A metro line's workings are separate trains, but a joint bus route's patterns are copies.
  return uniqueBy([ride, ...others], ({ course }) =>
    course.route.mode === 'metro' ? course : course.route,
  );
}

/** Minutes between vehicles when the rider takes whichever comes, where headways are stated. */
export function jointHeadway(rides: readonly Ride[]): number | undefined {
  const perMinute = rides.map((ride) =>
    ride.course.timing.source === 'assumed' ? 0 : 1 / (headwayOf(ride) ?? Infinity),
  );
  return perMinute[0] ? Math.ceil(1 / perMinute.reduce((sum, rate) => sum + rate)) : undefined;
}

export function isLastOfTheDay(timetable: Timetable, ride: Ride): boolean {
  if (ride.course.timing.source === 'assumed') return false;
  return parallelHops(timetable.network, ride).every((hop) => {
    const next = nextRide(timetable, hop, ride.departure + 1);
    return !next || isOvernight(ride.departure, next.departure);
  });
}
