import { minBy } from '../collections.ts';
import { distanceMetres } from '../geo.ts';
import type { PatternCall, RouteLayout } from './layout.ts';
import type { PositionReport, Report, StopEventReport } from './reports.ts';

const AT_STOP_METRES = 50;
/** A bus this far from the stop that it entered has left, though no event said so. */
const LEFT_STOP_METRES = 300;
const OFF_ROUTE_METRES = 500;

export interface Placing extends PatternCall {
  atStop: boolean;
}

function onSameTrip(a: Report, b: Report): boolean {
  const agree = (x: unknown, y: unknown): boolean => x === undefined || y === undefined || x === y;
  return agree(a.subRouteId, b.subRouteId) && agree(a.direction, b.direction);
}

/** Places a bus by its last stop event, however old, unless it has turned round since. */
export function placeByEvent(
  layout: RouteLayout,
  event: StopEventReport,
  position: PositionReport | undefined,
): Placing | undefined {
  const since = position && position.at > event.at ? position : undefined;
  const place = layout.locate(event);
  if (!place || (since && !onSameTrip(since, event))) return undefined;
  const hasLeft = since && distanceMetres(since, place.call.stop) > LEFT_STOP_METRES;
  return { ...place, atStop: event.atStop && !hasLeft };
}

/** Places a bus at the stop beside it, else on the leg that it is the least detour from. */
export function placeByPosition(
  layout: RouteLayout,
  position: PositionReport,
): Placing | undefined {
  const { direction, subRouteId } = position;
  const patterns = layout.patterns.filter(
    (each) => each.direction === (direction ?? each.direction),
  );
  const pattern = patterns.find((each) => each.subRouteId === subRouteId) ?? patterns[0];
  if (!pattern) return undefined;

  const legs = pattern.calls.map((call, index) => {
    const next = pattern.calls[index + 1] ?? call;
    const length = distanceMetres(call.stop, next.stop);
    const gone = distanceMetres(call.stop, position);
    return { call, length, gone, detour: gone + distanceMetres(position, next.stop) - length };
  });
  const beside = legs.find(({ gone }) => gone <= AT_STOP_METRES);
  const plausible = legs.filter(({ detour, length }) => detour <= length + OFF_ROUTE_METRES);
  const leg = beside ?? minBy(plausible, ({ detour }) => detour);
  return leg && { pattern, call: leg.call, atStop: leg === beside };
}
