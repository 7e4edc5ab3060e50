import type { Call } from '../network.ts';
import type { Trip } from '../schedule.ts';
import { MINUTES_PER_DAY } from '../time.ts';

export type TripTimes = Pick<Trip, 'departure' | 'offsets'>;

type PoleCall = Pick<Call, 'stopId' | 'sequence'>;

export interface StopTime extends PoleCall {
  /** As the clock shows them: they wrap at midnight. */
  minutes: number;
}

export function timedCalls({ offsets }: TripTimes): number {
  return offsets.filter((offset) => offset !== null).length;
}

/** Lays a trip's times on the calls that have its stop ids. Times at other stops are left out. */
export function placeTimes(times: readonly StopTime[], calls: readonly PoleCall[]): TripTimes {
  const offsets: (number | null)[] = [];
  let departure: number | undefined;
  let latest = 0;
  for (const { stopId, sequence, minutes } of times) {
    const isAhead = (call: PoleCall, at: number): boolean =>
      at >= offsets.length && call.stopId === stopId;
    const exact = calls.findIndex((call, at) => call.sequence === sequence && isAhead(call, at));
    const index = exact >= 0 ? exact : calls.findIndex(isAhead);
    if (index < 0) continue;

    departure ??= minutes;
    // A long step back is midnight passing; a short one is a slip in the timetable.
    const wrapped = latest - minutes > MINUTES_PER_DAY / 2;
    latest = Math.max(latest, wrapped ? minutes + MINUTES_PER_DAY : minutes);
    while (offsets.length < index) offsets.push(null);
    offsets.push(latest - departure);
  }
  return { departure: departure ?? 0, offsets };
}
