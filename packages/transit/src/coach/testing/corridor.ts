import { patternThrough } from '../../testing/network.ts';
import { formatClock } from '../../time.ts';

export const THURSDAY = '2027-01-07';

export const at = (clock, date = THURSDAY) => Date.parse(`${date}T${clock}:00+08:00`);

export const clocksOf = (rides) => rides.map((ride) => formatClock(ride.departsAt));

/** A ride from B to D on a pattern through A, B, C and D. */
export function legWith({ pattern = patternThrough('ABCD'), ...changes }) {
  return {
    route: { id: pattern.routeId },
    pattern,
    board: pattern.calls[1],
    alight: pattern.calls.at(-1),
    operators: [],
    trips: [],
    bands: [],
    ...changes,
  };
}

export const corridorOf = (...legs) => ({ legs, holidays: new Set() });
