import { groupBy, type Region } from '@lailo/transit';
import { scatter } from '../scatter.ts';
import { typicalOffsets } from './driving.ts';
import type { Pattern, Route, Series } from './model.ts';
import type { RouteKeys, ScheduleRecord, StopOfRouteRecord } from './records.ts';
import { sourceOf } from './regions.ts';
import { seriesOf, serviceOf } from './series.ts';

const DEFAULT_SERIES = { service: serviceOf({}), first: 5 * 60 + 40, last: 22 * 60, every: 20 };

export function routeKeysOf(record: RouteKeys): RouteKeys {
  const { RouteUID, RouteID, RouteName, SubRouteUID, SubRouteID, SubRouteName, Direction } = record;
  return { RouteUID, RouteID, RouteName, SubRouteUID, SubRouteID, SubRouteName, Direction };
}

function patternOf(record: StopOfRouteRecord, index: number): Pattern {
  const calls = record.Stops.map(({ StopUID, StopID, StopName, StopSequence, StopPosition }) => ({
    keys: { StopUID, StopID, StopName, StopSequence },
    lat: StopPosition.PositionLat,
    lon: StopPosition.PositionLon,
  }));
  return {
    index,
    keys: routeKeysOf(record),
    direction: record.Direction === 1 ? 1 : 0,
    operatorId: record.Operators?.[0]?.OperatorID,
    calls,
    offsets: typicalOffsets(calls),
    series: [],
  };
}

function patternFor(schedule: ScheduleRecord, patterns: Pattern[]): Pattern | undefined {
  const candidates = patterns.filter(
    ({ keys }) =>
      keys.SubRouteUID === schedule.SubRouteUID && keys.Direction === schedule.Direction,
  );
  return candidates.find(({ operatorId }) => operatorId === schedule.OperatorID) ?? candidates[0];
}

/** Taipei publishes the way out alone: its buses turn round at the far end. */
function returnSeries({ keys, offsets }: Pattern, patterns: Pattern[]): Series[] {
  const outbound = patterns.find(
    (other) => other.keys.SubRouteUID === keys.SubRouteUID && other.direction === 0,
  );
  const later = Math.ceil((outbound?.offsets.at(-1) ?? 0) / 60) + 1;
  return (outbound?.series ?? []).map((series) => ({
    ...series,
    first: series.first + later,
    last: series.last + later,
    offsets,
  }));
}

/** The patterns of a direction take turns. */
function defaultSeries({ keys, offsets }: Pattern, turn: number, turns: number): Series[] {
  const { first, every } = DEFAULT_SERIES;
  const phase = scatter(`${keys.RouteUID} ${keys.Direction}`, every) + turn * every;
  return [{ ...DEFAULT_SERIES, first: first + phase, every: every * turns, offsets }];
}

/** A route on which every direction has buses, whether or not its schedule is published. */
export function buildRoute(
  id: string,
  region: Region,
  stopLists: StopOfRouteRecord[],
  schedules: ScheduleRecord[],
): Route {
  const patterns = stopLists.filter(({ Stops }) => Stops.length > 1).map(patternOf);
  for (const schedule of schedules) {
    const pattern = patternFor(schedule, patterns);
    pattern?.series.push(...seriesOf(schedule, pattern));
  }

  for (const alike of groupBy(patterns, ({ direction }) => direction).values()) {
    const isIdle = (): boolean => alike.every(({ series }) => series.length === 0);
    if (isIdle() && sourceOf(region).dialect === 'taipei') {
      for (const pattern of alike) pattern.series = returnSeries(pattern, patterns);
    }
    if (isIdle()) {
      alike.forEach(
        (pattern, turn) => (pattern.series = defaultSeries(pattern, turn, alike.length)),
      );
    }
  }
  return { id, region, patterns };
}
