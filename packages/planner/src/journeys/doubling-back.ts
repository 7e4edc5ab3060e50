import { distanceMetres, minBy } from '@lailo/transit';
import { MAY_ALIGHT, MAY_BOARD, type Network } from '../network/network.ts';
import type { Hop } from '../search/trail.ts';
import { callsAllowing, placeOf } from './calls.ts';
import { journeyBy, type Enquiry, type Journey } from './journey.ts';
import { isCoachHop } from './ride.ts';

const ACROSS_THE_ROAD_METRES = 150;
/** A little doubling back is worth it to change at a terminal. */
const DOUBLING_BACK_METRES = 700;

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
