import type { Pattern } from '../network.ts';
import {
  bandsDuring,
  departuresDuring,
  hoursOn,
  scheduleOfPattern,
  timeAtCall,
  type Schedule,
  type Trip,
} from '../schedule.ts';
import {
  calendarDay,
  serviceDateOf,
  servicePeriod,
  type Holidays,
  type Period,
} from '../service-days.ts';
import { HOUR, MINUTE, type Instant } from '../time.ts';

const LONGEST_TRIP = 10 * HOUR;

/** A trip on a given day, from its first call to its last. */
export interface Run extends Period {
  trip: Trip;
  /** The midnight that the trip's times count from. */
  midnight: Instant;
}

/** What one pattern is timetabled to do on one service day. */
export interface PatternDay {
  /** Those that have not finished, last night's included, in order of departure. */
  runs: Run[];
  lastRun: Run | undefined;
  /** When buses leave the first stop without published times. */
  spells: Period[];
  /** Known only from stated hours, which for a return direction are often the outbound's. */
  rough: boolean;
  /** Infinity on a day off. */
  opensAt: Instant;
}

/** The service day that holds `now`. Undefined if the pattern has no timetable for any day. */
export function patternDay(
  pattern: Pattern,
  schedule: Schedule,
  holidays: Holidays,
  now: Instant,
): PatternDay | undefined {
  const { trips, bands, hours } = scheduleOfPattern(schedule, pattern);
  if (trips.length + bands.length + hours.length === 0) return undefined;

  const day = calendarDay(serviceDateOf(now), holidays);
  const today = servicePeriod(day.date);
  const reach = { from: Math.min(today.from, now - LONGEST_TRIP), to: today.to };
  const runs = departuresDuring(reach, pattern, 1, trips, holidays).map(({ trip, at }): Run => {
    const midnight = at - timeAtCall(trip, pattern.calls, 1).minutes * MINUTE;
    const arrival = timeAtCall(trip, pattern.calls, pattern.calls.length);
    return { trip, midnight, from: at, to: midnight + arrival.minutes * MINUTE };
  });
  const spells = [...bandsDuring(today, bands, holidays), ...hoursOn(day, hours)];
  const ownRuns = runs.filter((run) => run.from >= today.from);
  return {
    runs: runs.filter((run) => run.to >= now - MINUTE),
    lastRun: ownRuns[ownRuns.length - 1],
    spells,
    rough: hours.length > 0,
    opensAt: Math.min(...[...ownRuns, ...spells].map(({ from }) => from)),
  };
}
