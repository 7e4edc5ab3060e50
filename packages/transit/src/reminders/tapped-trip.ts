import { minBy } from '../collections.ts';
import { bandsDuring, departuresDuring, timeAtCall, type Schedule } from '../schedule.ts';
import { serviceDateOf, servicePeriod, type Holidays, type Period } from '../service-days.ts';
import { MINUTE, SECOND, type Instant } from '../time.ts';
import { callIn, type Place } from './place.ts';

const EARLIEST = 10 * MINUTE;
const LATEST = 30 * MINUTE;

/** The departure that a rider tapped. A bus at the boarding stop during the period is that one. */
export interface TappedTrip extends Period {
  leavesAt: Instant;
  /** Its timetabled time at the stop that the reminder is for. */
  dueAt: Instant;
  last: boolean;
}

interface Tap {
  leavesAt: Instant;
  patternId: string | undefined;
  boarding: Place;
  target: Place;
}

/** The time is trusted even where the bundle lacks it, as the day's own timetable can add trips. */
export function tappedTrip(tap: Tap, schedule: Schedule, holidays: Holidays): TappedTrip {
  const { leavesAt, patternId, boarding, target } = tap;
  const day = servicePeriod(serviceDateOf(leavesAt));
  const ways = boarding.ways.map(({ pattern, call }) => {
    const departures = departuresDuring(day, pattern, call.order, schedule.trips, holidays);
    const trip = departures.find(({ at }) => at === leavesAt)?.trip;
    return { pattern, call, departures, trip, end: callIn(pattern, target) };
  });
  const times = ways.flatMap(({ departures }) => departures.map(({ at }) => at));
  const before = Math.max(...times.filter((at) => at < leavesAt));
  const after = Math.min(...times.filter((at) => at > leavesAt));

  const fit = ({ pattern, trip, end }: (typeof ways)[number]): number =>
    (end ? 0 : 4) + (trip ? 0 : 2) + (pattern.id === patternId ? 0 : 1);
  const { pattern, call, trip, end = call } = minBy(ways, fit)!;
  const [starts, ends] = [call, end].map(({ order, runSeconds }) =>
    trip ? timeAtCall(trip, pattern.calls, order).minutes * MINUTE : runSeconds * SECOND,
  );
  const laterBands = bandsDuring({ from: leavesAt, to: day.to }, schedule.bands, holidays);
  return {
    leavesAt,
    dueAt: leavesAt + ends! - starts!,
    from: leavesAt - Math.min(EARLIEST, (leavesAt - before) / 2),
    to: leavesAt + Math.min(LATEST, (after - leavesAt) / 2),
    last: !!trip && after === Infinity && laterBands.length === 0,
  };
}

/** Which of these buses runs the trip, by their times at the boarding stop. */
export function busOnTrip<Bus extends { dueAt: Instant }>(
  { from, to, leavesAt }: TappedTrip,
  buses: readonly Bus[],
): Bus | undefined {
  return minBy(
    buses.filter(({ dueAt }) => from < dueAt && dueAt < to),
    ({ dueAt }) => Math.abs(dueAt - leavesAt),
  );
}
