import { timeAtCall, type Call, type Trip } from '@lailo/transit';

/** The offsets of a trip that is timed at its first call alone. */
export const FIRST_CALL_ONLY = [0];

/** Minutes from a trip's departure to every call. Trips that share offsets share the answer. */
export type ProfileOf = (offsets: Trip['offsets']) => Int16Array;

export function profilesAlong(calls: readonly Call[]): ProfileOf {
  const profiles = new Map<Trip['offsets'], Int16Array>();
  return (published) => {
    const offsets = published.length === 1 ? FIRST_CALL_ONLY : published;
    if (!profiles.has(offsets)) {
      const trip = { departure: 0, offsets };
      const minutes = calls.map(({ order }) => timeAtCall(trip, calls, order).minutes);
      profiles.set(offsets, new Int16Array(minutes));
    }
    return profiles.get(offsets)!;
  };
}
