import { distanceMetres } from '@lailo/transit';
import { burdenOf } from './burden.ts';
import type { Enquiry, Journey } from './journey.ts';
import { alightingStop, boardingStop, isCoachHop } from './ride.ts';

/** A way by its changes is roundabout at this many times the straight line, and these metres more. */
const ROUNDABOUT = { times: 2.5, metres: 2000 };
/** The minutes that an odd journey has to save. */
const WORTH_ODDITY = 25;

function isRoundabout({ timetable, origin, destination }: Enquiry, { stages }: Journey): boolean {
  const changes = stages
    .flatMap(({ ride }) => [boardingStop(ride), alightingStop(ride)])
    .map((stop) => timetable.network.stops[stop]!);
  const metres = [...changes, destination].reduce(
    (sum, stop, index) => sum + distanceMetres(changes[index - 1] ?? origin, stop),
    0,
  );
  return metres > ROUNDABOUT.times * distanceMetres(origin, destination) + ROUNDABOUT.metres;
}

/** It rides away and back, or takes a freeway coach across town. */
export function isOdd(enquiry: Enquiry, journey: Journey): boolean {
  return journey.stages.some(({ ride }) => isCoachHop(ride)) || isRoundabout(enquiry, journey);
}

/** Odd journeys are a last resort: round a bay, or where the coach is the only bus. */
export function withoutOddities(enquiry: Enquiry, journeys: readonly Journey[]): Journey[] {
  const plain = journeys.filter((journey) => !isOdd(enquiry, journey));
  const toBeat = Math.min(...plain.map(burdenOf)) - WORTH_ODDITY;
  return [...plain, ...journeys.filter((journey) => burdenOf(journey) < toBeat)];
}
