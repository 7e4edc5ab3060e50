import type { BusTrip } from '@lailo/tdx/static';
import { MINUTES_PER_DAY } from '@lailo/transit';
import type { CallDraft, TripDraft } from '../drafts.ts';

export type TripTimes = Pick<TripDraft, 'departure' | 'offsets'>;

export function timedCalls({ offsets }: TripTimes): number {
  return offsets.filter((offset) => offset !== null).length;
}

/** Lays a trip's times on the calls that have its stop ids. Times at other stops are left out. */
export function placeTimes(times: BusTrip['times'], calls: readonly CallDraft[]): TripTimes {
  const offsets: (number | null)[] = [];
  let departure: number | undefined;
  let latest = 0;
  for (const { stopId, sequence, minutes } of times) {
    const isAhead = (call: CallDraft, at: number): boolean =>
      at >= offsets.length && call.pole.id === stopId;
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
