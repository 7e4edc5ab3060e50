import { groupBy, type Pattern, type Route, type Schedule } from '@lailo/transit';
import { assumedTiming } from './assumed.ts';
import { returnTiming } from './returning.ts';
import { publishedTimings, type Timing } from './timing.ts';

/** Undefined for a pattern that nobody should be sent to wait for. */
type TimingOf = (route: Route, pattern: Pattern) => Timing | undefined;

/** Fills the gaps in a schedule. Within a route direction, `patterns` has the main one first. */
export function completeTimings(patterns: readonly Pattern[], schedule: Schedule): TimingOf {
  const published = publishedTimings(schedule);
  const hours = groupBy(schedule.hours, (stated) => stated.patternId);
  const byRoute = groupBy(patterns, (pattern) => pattern.routeId);

  return (route, pattern) => {
    const family = byRoute.get(route.id)!;
    const sameWay = family.filter(({ direction }) => direction === pattern.direction);
    // Where a direction has a schedule, a variant that it leaves out doesn't run.
    if (sameWay.some(({ id }) => published.has(id))) return published.get(pattern.id);

    const isMain = pattern === sameWay[0];
    const waysOut = family.filter(({ id }) => published.has(id));
    if (waysOut.length === 0) return assumedTiming(route, pattern, isMain, hours.get(pattern.id));

    const wayOut =
      waysOut.find(({ subRouteId }) => subRouteId === pattern.subRouteId) ?? (isMain && waysOut[0]);
    const turnsRound = wayOut && route.mode === 'bus';
    return turnsRound ? returnTiming(wayOut, published.get(wayOut.id)!) : undefined;
  };
}
