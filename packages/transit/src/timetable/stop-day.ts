import { uniqueBy } from '../collections.ts';
import type { Call, Direction, Pattern, PatternCall } from '../network.ts';
import {
  bandsDuring,
  departuresDuring,
  hoursOn,
  scheduleOfPattern,
  timeFromFirstStop,
  type RunningBand,
  type Schedule,
  type ScheduledDeparture,
} from '../schedule.ts';
import { calendarDay, servicePeriod, type Holidays, type Period } from '../service-days.ts';
import type { Instant, LocalDate } from '../time.ts';

/** One direction of a route at one stop, over one service day. */
export interface StopDay {
  departures: (ScheduledDeparture & PatternCall)[];
  bands: (RunningBand & PatternCall)[];
  /** The first and last bus; null on a day without service. */
  span: { first: Instant; last: Instant } | null;
  /** Some of these times are worked out from the times at other stops. */
  estimated: boolean;
}

/** Whether the operator publishes any time at all for a direction. */
export function isTimetabled(
  direction: Direction,
  patterns: readonly Pattern[],
  { trips, bands, hours }: Schedule,
): boolean {
  const timed = new Set([...trips, ...bands, ...hours].map(({ patternId }) => patternId));
  return patterns.some((pattern) => pattern.direction === direction && timed.has(pattern.id));
}

/** The same call in another pattern. Variants can leave a terminal from different sides of it. */
function counterpartOf({ pattern, call }: PatternCall, other: Pattern): Call | undefined {
  const atSite = ({ calls }: Pattern): Call[] =>
    calls.filter(({ stop }) => stop.siteId === call.stop.siteId);
  const candidates = atSite(other);
  return candidates.length === 1 && atSite(pattern).length === 1
    ? candidates[0]
    : candidates.find(({ stop, visit }) => stop.id === call.stop.id && visit === call.visit);
}

/** `chosen`, then the direction's other patterns that a rider could board at the same stop. */
export function waysThrough(chosen: PatternCall, patterns: readonly Pattern[]): PatternCall[] {
  const endsHere = ({ pattern, call }: PatternCall): boolean => call.order === pattern.calls.length;
  const others = patterns.flatMap((pattern) => {
    if (pattern.id === chosen.pattern.id || pattern.direction !== chosen.pattern.direction) {
      return [];
    }
    const call = counterpartOf(chosen, pattern);
    return call ? [{ pattern, call }] : [];
  });
  return [chosen, ...others.filter((way) => endsHere(way) === endsHere(chosen))];
}

/** A spell of departures from the first stop, as it falls at a later call. */
function reaching<Spell extends Period>(way: PatternCall, spell: Spell): Spell & PatternCall {
  const later = timeFromFirstStop(way.call);
  return { ...spell, ...way, from: spell.from + later, to: spell.to + later };
}

export function stopDay(
  date: LocalDate,
  ways: readonly PatternCall[],
  schedule: Schedule,
  holidays: Holidays,
): StopDay {
  const period = servicePeriod(date);
  const day = calendarDay(date, holidays);
  const scheduled = ways.map((way) => ({ way, ...scheduleOfPattern(schedule, way.pattern) }));

  const departures = scheduled.flatMap(({ way, trips }) =>
    departuresDuring(period, way.pattern, way.call.order, trips, holidays).map((departure) => ({
      ...departure,
      ...way,
    })),
  );
  const bands = scheduled.flatMap(({ way, bands }) =>
    bandsDuring(period, bands, holidays).map((band) => reaching(way, band)),
  );
  const hours = scheduled.flatMap(({ way, hours }) =>
    hoursOn(day, hours).map((spell) => reaching(way, spell)),
  );

  const spells = [...bands, ...hours];
  const times = [
    ...departures.map(({ at }) => at),
    ...spells.flatMap(({ from, to }) => [from, to]),
  ];
  return {
    // Both partners of a joint route can list the same trip.
    departures: uniqueBy(departures, ({ pattern, at }) => `${pattern.subRouteId} ${at}`).sort(
      (a, b) => a.at - b.at,
    ),
    bands: uniqueBy(bands, ({ pattern, from, to }) => `${pattern.subRouteId} ${from} ${to}`).sort(
      (a, b) => a.from - b.from,
    ),
    span: times.length > 0 ? { first: Math.min(...times), last: Math.max(...times) } : null,
    estimated:
      departures.some(({ estimated }) => estimated) || spells.some(({ call }) => call.order > 1),
  };
}
