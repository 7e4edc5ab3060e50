import { groupBy, minBy } from './collections.ts';
import { distanceMetres } from './geo.ts';
import type { Direction, Pattern, Stop } from './network.ts';
import type { Schedule } from './schedule.ts';
import { runsOn, type CalendarDay } from './service-days.ts';

/** Patterns that a rider can't tell apart, such as two operators' copies of a joint route. */
export interface Variant {
  pattern: Pattern;
  patternIds: string[];
}

/** The distinct ways through one direction, in the order of `patterns`. */
export function variantsOf(patterns: readonly Pattern[], direction: Direction): Variant[] {
  const byStops = groupBy(
    patterns.filter((pattern) => pattern.direction === direction),
    (pattern) => pattern.calls.map((call) => call.stop.siteId).join(),
  );
  return [...byStops.values()].map((alike) => ({
    pattern: alike[0],
    patternIds: alike.map((pattern) => pattern.id),
  }));
}

/** Whether a variant's timetable has nothing on a day. One without a timetable may still run. */
export function restsOn(variant: Variant, { trips, bands }: Schedule, day: CalendarDay): boolean {
  const own = [...trips, ...bands].filter(({ patternId }) =>
    variant.patternIds.includes(patternId),
  );
  return own.length > 0 && !own.some(({ service }) => runsOn(service, day));
}

export function farthestStop({ calls }: Pattern, from: Stop): Stop | undefined {
  return minBy(calls, ({ stop }) => -distanceMetres(from, stop))?.stop;
}

const MOST_TELLING_STOPS = 2;

/** The stops on the way that best set a variant apart from the others, in its own order. */
export function tellingStops(variant: Variant, variants: readonly Variant[]): Stop[] {
  const onTheWay = variant.pattern.calls.slice(1, -1).map((call) => call.stop);
  let rivals = variants
    .filter(({ pattern }) => pattern.id !== variant.pattern.id)
    .map(({ pattern }) => new Set(pattern.calls.map((call) => call.stop.siteId)));
  const sharing = (stop: Stop): typeof rivals => rivals.filter((sites) => sites.has(stop.siteId));

  const telling: Stop[] = [];
  while (telling.length < MOST_TELLING_STOPS) {
    const rarest = minBy(onTheWay, (stop) => sharing(stop).length);
    if (!rarest || sharing(rarest).length === rivals.length) break;
    telling.push(rarest);
    rivals = sharing(rarest);
  }
  return telling.sort((a, b) => onTheWay.indexOf(a) - onTheWay.indexOf(b));
}
