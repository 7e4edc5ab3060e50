import { DAY, MINUTE, MINUTES_PER_DAY, dateOf, instantAt, type Instant } from '../time.ts';
import { isRide, type Itinerary } from './itinerary.ts';

const NIGHT_STARTS = 60;
const NIGHT_ENDS = 5 * 60;
const LONGEST_NIGHT_WAIT = 75;

/** Whether a wait, in minutes after one midnight, is really a wait for the morning. */
export function isOvernight(from: number, to: number): boolean {
  return [0, MINUTES_PER_DAY].some(
    (midnight) =>
      Math.min(to, midnight + NIGHT_ENDS) - Math.max(from, midnight + NIGHT_STARTS) >
      LONGEST_NIGHT_WAIT,
  );
}

export function nextMorning(after: Instant): Instant {
  return instantAt(dateOf(after + DAY - NIGHT_ENDS * MINUTE), NIGHT_ENDS);
}

/** Whether an itinerary is the morning's answer to a rider who asked after the last service. */
export function waitsForMorning({ legs }: Itinerary, departAt: Instant): boolean {
  const ride = legs.find(isRide);
  const minutesOf = (time: Instant): number => (time - instantAt(dateOf(departAt))) / MINUTE;
  return !!ride && isOvernight(minutesOf(departAt), minutesOf(Date.parse(ride.depTime)));
}
