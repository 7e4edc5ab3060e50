import { MINUTES_PER_DAY } from '@lailo/transit';
import type { Minute } from '../timetable/lane.ts';
import type { Enquiry, Journey } from './journey.ts';

const NIGHT_STARTS = 60;
export const NIGHT_ENDS = 5 * 60;
const LONGEST_NIGHT_WAIT = 75;

/** Whether a wait takes up so much of the small hours that it is really a wait for tomorrow. */
export function isOvernight(from: Minute, to: Minute): boolean {
  return [0, MINUTES_PER_DAY].some(
    (midnight) =>
      Math.min(to, midnight + NIGHT_ENDS) - Math.max(from, midnight + NIGHT_STARTS) >
      LONGEST_NIGHT_WAIT,
  );
}

/** Whether the rider would sit out the night, before setting out or at a stop on the way. */
export function waitsOutTheNight({ departure }: Enquiry, { stages }: Journey): boolean {
  return stages.some(({ reached, ride }, index) =>
    isOvernight(index === 0 ? departure : reached, ride.departure),
  );
}
