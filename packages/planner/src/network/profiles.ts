import { timeAtCall, type Trip } from '@lailo/transit';
import { heldToTopSpeed } from './top-speed.ts';

/** The offsets of a trip that is timed at its first call alone. */
export const FIRST_CALL_ONLY = [0];

/** Minutes from a trip's departure to every call. Trips that share offsets share the answer. */
export type ProfileOf = (offsets: Trip['offsets']) => Int16Array;

export function profilesAlong(secondsToCalls: Int32Array, leastHops?: Float32Array): ProfileOf {
  const profiles = new Map<Trip['offsets'], Int16Array>();
  return (published) => {
    const offsets = published.length === 1 ? FIRST_CALL_ONLY : published;
    if (!profiles.has(offsets)) {
      const trip = { departure: 0, offsets };
      const calls = [...secondsToCalls].map((runSeconds) => ({ runSeconds }));
      const minutes = calls.map((_, index) => timeAtCall(trip, calls, index + 1).minutes);
      profiles.set(
        offsets,
        new Int16Array(leastHops ? heldToTopSpeed(minutes, leastHops) : minutes),
      );
    }
    return profiles.get(offsets)!;
  };
}
