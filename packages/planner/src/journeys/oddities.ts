import { isRoundabout } from '@lailo/transit/plan';
import { burdenOf } from './burden.ts';
import type { Enquiry, Journey, Stage } from './journey.ts';
import { alightingStop, boardingStop, isCoachHop } from './ride.ts';

const LONG_WAIT = 60;
/** The minutes that an odd journey has to save. */
const WORTH_ODDITY = 25;

/** A long wait, or from one bus to another of its own route. Metro lines have branches. */
function isOddChange({ ride: before }: Stage, { reached, ride }: Stage): boolean {
  const { route } = ride.course;
  return (
    ride.departure - reached > LONG_WAIT ||
    (route === before.course.route && route.mode !== 'metro')
  );
}

/** It rides away and back, takes a freeway coach across town, or has an odd change. */
export function isOdd({ timetable, origin, destination }: Enquiry, { stages }: Journey): boolean {
  const changes = stages
    .flatMap(({ ride }) => [boardingStop(ride), alightingStop(ride)])
    .map((stop) => timetable.network.stops[stop]!);
  return (
    stages.some(({ ride }) => isCoachHop(ride)) ||
    stages.slice(1).some((stage, index) => isOddChange(stages[index]!, stage)) ||
    isRoundabout([origin, ...changes, destination])
  );
}

/** An odd journey stays where nothing else comes close: round a bay, or where a coach is the bus. */
export function withoutOddities(enquiry: Enquiry, journeys: readonly Journey[]): Journey[] {
  const plain = journeys.filter((journey) => !isOdd(enquiry, journey));
  const toBeat = Math.min(...plain.map(burdenOf)) - WORTH_ODDITY;
  return [...plain, ...journeys.filter((journey) => burdenOf(journey) < toBeat)];
}
