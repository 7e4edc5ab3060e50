import { ORDINARY } from '../search/taste.ts';
import { minutesOnFoot, type Journey } from './journey.ts';
import { minutesAboard } from './ride.ts';

/** Time before setting out is partly the rider's own. */
const FREE_SHARE_OF_DELAY = 0.3;
/** For each minute aboard, since traffic can hold it up. */
const TRAFFIC = { bus: 0.3, coach: 0.05, metro: 0, ferry: 0 };
/** A change of lines within a station is half the bother of any other. */
const INDOOR_RELIEF = 3;
/** Down to a platform and up again. */
const STAIRS = 3;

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
