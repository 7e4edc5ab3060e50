import { uniqueBy } from '../collections.ts';
import type { Call, Direction, Pattern } from '../network.ts';
import { bandsDuring, departuresDuring } from '../schedule.ts';
import type { RunningBand, Schedule, ScheduledDeparture } from '../schedule.ts';
import { calendarDay, runsOn, servicePeriod, type Holidays } from '../service-days.ts';
import { MINUTE, type Instant, type LocalDate } from '../time.ts';

/** One pattern's call at the stop that a timetable is for. */
export interface Way {
  pattern: Pattern;
  call: Call;
}

/** One direction of a route at one stop, over one service day. */
export interface StopDay {
  departures: (ScheduledDeparture & Way)[];
  bands: (RunningBand & Way)[];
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
function counterpartOf({ pattern, call }: Way, other: Pattern): Call | undefined {
  const atSite = ({ calls }: Pattern): Call[] =>
    calls.filter(({ stop }) => stop.siteId === call.stop.siteId);
  const candidates = atSite(other);
  return candidates.length === 1 && atSite(pattern).length === 1
    ? candidates[0]
    : candidates.find(({ stop, visit }) => stop.id === call.stop.id && visit === call.visit);
}

/** `chosen`, then the direction's other patterns that a rider could board at the same stop. */
export function waysThrough(chosen: Way, patterns: readonly Pattern[]): Way[] {
  const endsHere = ({ pattern, call }: Way): boolean => call.order === pattern.calls.length;
  const others = patterns.flatMap((pattern) => {
    if (pattern.id === chosen.pattern.id || pattern.direction !== chosen.pattern.direction) {
      return [];
    }
    const call = counterpartOf(chosen, pattern);
    return call ? [{ pattern, call }] : [];
  });
  return [chosen, ...others.filter((way) => endsHere(way) === endsHere(chosen))];
}

const fromFirstStop = ({ call }: Way): number => Math.round(call.runSeconds / 60) * MINUTE;

export function stopDay(
  date: LocalDate,
  ways: readonly Way[],
  schedule: Schedule,
  holidays: Holidays,
): StopDay {
  const period = servicePeriod(date);
  const day = calendarDay(date, holidays);
  const own = <Entry extends { patternId: string }>(entries: Entry[], way: Way): Entry[] =>
    entries.filter(({ patternId }) => patternId === way.pattern.id);

  const departures = ways.flatMap((way) =>
    departuresDuring(period, way.pattern, way.call.order, schedule.trips, holidays).map(
      (departure) => ({ ...departure, ...way }),
    ),
  );
  const bands = ways.flatMap((way) =>
    bandsDuring(period, own(schedule.bands, way), holidays).map(({ band, from, to }) => ({
      ...way,
      band,
      from: from + fromFirstStop(way),
      to: to + fromFirstStop(way),
    })),
  );
  // Stated hours are coarser than a timetable, so they count only for a pattern that has none.
  const hours = ways
    .filter((way) => own(schedule.trips, way).length + own(schedule.bands, way).length === 0)
    .flatMap((way) =>
      own(schedule.hours, way)
        .filter(({ service }) => runsOn(service, day))
        .map(({ first, last }) => ({
          ...way,
          from: day.start + first * MINUTE + fromFirstStop(way),
          to: day.start + last * MINUTE + fromFirstStop(way),
        })),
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
