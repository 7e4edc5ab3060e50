import { minBy } from '@lailo/transit';
import { ORDINARY } from '../search/taste.ts';
import { journeyBy, minutesOnFoot, type Enquiry, type Journey } from './journey.ts';
import { minutesAboard } from './ride.ts';

/** Time before setting out is partly the rider's own. */
const FREE_SHARE_OF_DELAY = 0.3;
/** For each minute aboard, since traffic can hold it up. */
const TRAFFIC = { bus: 0.3, coach: 0.05, metro: 0, ferry: 0 };
/** A change of lines within a station is half the bother of any other. */
const INDOOR_RELIEF = 3;
/** Down to a platform and up again. */
const STAIRS = 3;
const LONGEST_WALK_INSTEAD_METRES = 1300;
const WORTH_A_FARE = 2;

/** How much an ordinary rider minds a journey, in minutes. Only differences mean anything. */
export function burdenOf(journey: Journey): number {
  let burden = journey.arrival - FREE_SHARE_OF_DELAY * journey.departure;
  let inStation = false;
  for (const { ride } of journey.stages) {
    const { mode } = ride.course.route;
    burden += ORDINARY.boarding(ride.course) + TRAFFIC[mode] * minutesAboard(ride);
    if (mode === 'metro') burden += inStation ? -INDOOR_RELIEF : STAIRS;
    inStation = mode === 'metro';
  }
  return burden + ORDINARY.walking * minutesOnFoot(journey);
}

/** Leaves out each ride that is more trouble than walking it. */
export function withoutNeedlessRides(enquiry: Enquiry, journey: Journey): Journey {
  const hops = journey.stages.map(({ ride }) => ride.hop);
  const shorter = hops.flatMap(
    (_, index) => journeyBy(enquiry, hops.toSpliced(index, 1), LONGEST_WALK_INSTEAD_METRES) ?? [],
  );
  const best = minBy(shorter, burdenOf);
  const isBetter = best && burdenOf(best) < burdenOf(journey) + WORTH_A_FARE;
  return isBetter ? withoutNeedlessRides(enquiry, best) : journey;
}
