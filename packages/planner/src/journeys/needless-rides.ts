import { distanceMetres, minBy, type LatLon } from '@lailo/transit';
import { walkMinutes } from '@lailo/transit/plan';
import { MAY_ALIGHT, MAY_BOARD, type Network } from '../network/network.ts';
import type { Hop } from '../search/trail.ts';
import { burdenOf } from './burden.ts';
import { callsAllowing, placeOf } from './calls.ts';
import { journeyBy, minutesOnFoot, type Enquiry, type Journey } from './journey.ts';

const EASY_WALK = 20;
const FEW_MORE_MINUTES = 5;
/** The minutes that a longer walk has to save. */
const WORTH_A_LONG_WALK = 25;
const WORTH_A_FARE = 2;

function alightingNear(network: Network, hop: Hop, place: LatLon): Hop {
  const calls = callsAllowing(network, hop, MAY_ALIGHT, hop.from + 1, Infinity);
  return { ...hop, to: minBy(calls, (to) => distanceMetres(placeOf(network, hop, to), place))! };
}

function boardingNear(network: Network, hop: Hop, place: LatLon): Hop {
  const calls = callsAllowing(network, hop, MAY_BOARD, 0, hop.to - 1);
  return { ...hop, from: minBy(calls, (on) => distanceMetres(placeOf(network, hop, on), place))! };
}

/** Walks in place of one ride, from and to the nearest stops of the rides on either side. */
function walkingInstead(enquiry: Enquiry, journey: Journey, index: number): Journey | undefined {
  const { network } = enquiry.timetable;
  const { stages, lastWalk, arrival } = journey;
  const hops = stages.map(({ ride }) => ride.hop).toSpliced(index, 1);
  const start = (hop?: Hop): LatLon => (hop ? placeOf(network, hop, hop.to) : enquiry.origin);
  const end = (hop?: Hop): LatLon => (hop ? placeOf(network, hop, hop.from) : enquiry.destination);
  if (index > 0) hops[index - 1] = alightingNear(network, hops[index - 1]!, end(hops[index]));
  if (hops[index]) hops[index] = boardingNear(network, hops[index], start(hops[index - 1]));

  const { walk, reached, ride } = stages[index]!;
  const walkedAnyway = walk.minutes + (stages[index + 1]?.walk ?? lastWalk).minutes;
  const easy = Math.max(EASY_WALK - walkedAnyway, FEW_MORE_MINUTES);
  const leastExtra = walkMinutes(start(hops[index - 1]), end(hops[index])) - walkedAnyway;
  if (leastExtra > Math.max(easy, ride.arrival - reached - WORTH_A_LONG_WALK)) return undefined;

  const walked = journeyBy(enquiry, hops);
  if (!walked) return undefined;
  const extra = minutesOnFoot(walked) - minutesOnFoot(journey);
  return extra <= easy || walked.arrival + WORTH_A_LONG_WALK <= arrival ? walked : undefined;
}

/** Leaves out each ride that is more trouble than walking it. */
export function withoutNeedlessRides(enquiry: Enquiry, journey: Journey): Journey {
  const shorter = journey.stages.flatMap((_, at) => walkingInstead(enquiry, journey, at) ?? []);
  const best = minBy(shorter, burdenOf);
  const isBetter = best && burdenOf(best) < burdenOf(journey) + WORTH_A_FARE;
  return isBetter ? withoutNeedlessRides(enquiry, best) : journey;
}
