import { MINUTE, uniqueBy, type Instant, type Stop } from '@lailo/transit';
import {
  itineraryOf,
  legSpan,
  walkLeg,
  type Itinerary,
  type Leg,
  type RideBasis,
  type RideLeg,
  type RideOption,
  type Walk,
} from '@lailo/transit/plan';
import type { Minute } from '../timetable/lane.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { Enquiry, Journey } from './journey.ts';
import { isLastOfTheDay, jointHeadway, ridesAsGood } from './options.ts';
import { alightingStop, boardingStop, headwayOf, minutesAboard, type Ride } from './ride.ts';

const MOST_OPTIONS = 6;

function instantOf({ midnight }: Timetable, minute: Minute): Instant {
  return midnight + minute * MINUTE;
}

function toOption({ course: { route, pattern, visits }, hop }: Ride): RideOption {
  return {
    routeId: route.id,
    name: route.name,
    mode: route.mode,
    line: route.line,
    direction: pattern.direction,
    patternId: pattern.id,
    headsign: pattern.headsign,
    fromOrder: hop.from + 1,
    toOrder: hop.to + 1,
    visit: visits[hop.from]!,
  };
}

function basisOf(ride: Ride): RideBasis {
  if (ride.course.timing.source === 'assumed') return 'assumed';
  return headwayOf(ride) ? 'headway' : 'timetable';
}

function toRideLeg(timetable: Timetable, journey: Journey, index: number): RideLeg {
  const { stops } = timetable.network;
  const { ride, reached } = journey.stages[index]!;
  const { course, hop, lane, run } = ride;
  const rides = ridesAsGood(timetable, journey, index);
  const others = uniqueBy(rides, (other) => other.course.route).slice(1, MOST_OPTIONS);
  const [from, to] = [stops[boardingStop(ride)]!, stops[alightingStop(ride)]!];
  const isPublished = lane.isPublished(run, hop.from) && lane.isPublished(run, hop.to);
  return {
    mode: course.route.mode === 'metro' ? 'metro' : 'bus',
    routeId: course.route.id,
    ...legSpan(from, to, instantOf(timetable, ride.departure), minutesAboard(ride)),
    options: [toOption(ride), ...others.map(toOption)],
    basis: basisOf(ride),
    estimated: course.timing.source !== 'published' || !isPublished,
    waitMin: ride.departure - reached,
    headwayMin: jointHeadway(rides),
    last: isLastOfTheDay(timetable, ride),
  };
}

export function toItinerary(
  { timetable, origin, destination }: Enquiry,
  journey: Journey,
): Itinerary {
  const { stops } = timetable.network;
  const legs: Leg[] = [];
  let at = origin;
  function walkTo(stop: Stop, walk: Walk, end: Minute): void {
    if (walk.minutes === 0 && journey.stages.length > 0) return;
    legs.push(walkLeg(at, stop, instantOf(timetable, end - walk.minutes), walk));
  }

  journey.stages.forEach(({ walk, reached, ride }, index) => {
    walkTo(stops[boardingStop(ride)]!, walk, reached);
    legs.push(toRideLeg(timetable, journey, index));
    at = stops[alightingStop(ride)]!;
  });
  walkTo(destination, journey.lastWalk, journey.arrival);
  return itineraryOf(legs);
}
