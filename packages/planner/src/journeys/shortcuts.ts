import { distanceMetres, minBy, type LatLon } from '@lailo/transit';
import { walkMinutes } from '@lailo/transit/plan';
import { MAY_ALIGHT, MAY_BOARD, type Network } from '../network/network.ts';
import type { Hop } from '../search/trail.ts';
import { burdenOf } from './burden.ts';
import { journeyBy, minutesOnFoot, type Enquiry, type Journey } from './journey.ts';
import { isCoachHop } from './ride.ts';

const EASY_WALK = 20;
const FEW_MORE_MINUTES = 5;
/** The minutes that a longer walk has to save. */
const WORTH_A_LONG_WALK = 25;
const WORTH_A_FARE = 2;
const ACROSS_THE_ROAD_METRES = 150;
/** A little doubling back is worth it to change at a terminal. */
const DOUBLING_BACK_METRES = 700;

function placeOf({ stops, courses }: Network, { course }: Hop, call: number): LatLon {
  return stops[courses[course]!.stops[call]!]!;
}

/** The calls from `first` to `last` where a hop's course obeys `rule`. */
function callsAllowing(
  network: Network,
  hop: Hop,
  rule: number,
  first: number,
  last: number,
): number[] {
  const { rules } = network.courses[hop.course]!;
  const calls: number[] = [];
  for (let call = first; call <= last && call < rules.length; call++) {
    if (rules[call]! & rule) calls.push(call);
  }
  return calls;
}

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

/** Two hops cut short at the first place where the second comes back past the first. */
function whereTheyMeet(network: Network, before: Hop, after: Hop): [Hop, Hop] | undefined {
  const change = placeOf(network, before, before.to);
  const boardings = callsAllowing(network, after, MAY_BOARD, after.from + 1, after.to - 1);
  for (const to of callsAllowing(network, before, MAY_ALIGHT, before.from + 1, before.to - 1)) {
    const off = placeOf(network, before, to);
    if (distanceMetres(off, change) <= DOUBLING_BACK_METRES) continue;
    const metresTo = (call: number): number => distanceMetres(off, placeOf(network, after, call));
    const from = minBy(boardings, metresTo);
    if (from !== undefined && metresTo(from) <= ACROSS_THE_ROAD_METRES) {
      return [
        { ...before, to },
        { ...after, from },
      ];
    }
  }
  return undefined;
}

/** The search rides on as long as the connection holds, also where it then comes back again. */
export function withoutDoublingBack(enquiry: Enquiry, journey: Journey, index = 1): Journey {
  const hops = journey.stages.map(({ ride }) => ride.hop);
  if (index >= hops.length) return journey;
  const cut = whereTheyMeet(enquiry.timetable.network, hops[index - 1]!, hops[index]!);
  const shorter = cut && journeyBy(enquiry, hops.toSpliced(index - 1, 2, ...cut));
  const isBetter =
    shorter &&
    shorter.arrival <= journey.arrival &&
    !shorter.stages.some(({ ride }) => isCoachHop(ride));
  return withoutDoublingBack(enquiry, isBetter ? shorter : journey, index + 1);
}
