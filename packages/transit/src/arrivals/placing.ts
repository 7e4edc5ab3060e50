import { minBy } from '../collections.ts';
import { distanceMetres, type LatLon } from '../geo.ts';
import type { Pattern, PatternCall } from '../network.ts';
import { MINUTE, SECOND } from '../time.ts';
import type { RouteLayout } from './layout.ts';
import type { PositionReport, Report, StopEventReport } from './reports.ts';

const AT_STOP_METRES = 50;
/** A bus this far from the stop that it entered has left, though no event said so. */
const LEFT_STOP_METRES = 300;
const OFF_ROUTE_METRES = 500;
/** Some units go on sending positions after they have stopped sending stop events. */
const STALLED_AFTER = 2 * MINUTE;
/** How many times faster than its typical run a bus can be. */
const FASTEST = 2;

export interface Placing extends PatternCall {
  atStop: boolean;
}

function onSameTrip(a: Report, b: Report): boolean {
  const agree = (x: unknown, y: unknown): boolean => x === undefined || y === undefined || x === y;
  return agree(a.subRouteId, b.subRouteId) && agree(a.direction, b.direction);
}

/** At the stop beside the bus, else on the leg from `calls` that it is the least detour from. */
function placeAlong(
  pattern: Pattern,
  position: LatLon,
  calls = pattern.calls,
): Placing | undefined {
  const legs = calls.map((call) => {
    const next = pattern.calls[call.order] ?? call;
    const length = distanceMetres(call.stop, next.stop);
    const gone = distanceMetres(call.stop, position);
    return { call, length, gone, detour: gone + distanceMetres(position, next.stop) - length };
  });
  const beside = legs.find(({ gone }) => gone <= AT_STOP_METRES);
  const plausible = legs.filter(({ detour, length }) => detour <= length + OFF_ROUTE_METRES);
  const leg = beside ?? minBy(plausible, ({ detour }) => detour);
  return leg && { pattern, call: leg.call, atStop: leg === beside };
}

/** Where a bus has got to if it is well past its last stop event, made `elapsed` ago. */
function placeBeyond(
  { pattern, call }: PatternCall,
  position: LatLon,
  elapsed: number,
): Placing | undefined {
  if (elapsed < STALLED_AFTER) return undefined;
  const reach = call.runSeconds + (FASTEST * elapsed) / SECOND;
  const ahead = pattern.calls.slice(call.order - 1).filter(({ runSeconds }) => runSeconds <= reach);
  const placing = placeAlong(pattern, position, ahead);
  // A road can swing past the next stop before it gets there.
  return placing && placing.call.order > call.order + 1 ? placing : undefined;
}

/** Places a bus by its last stop event, unless it has since turned round or left that far behind. */
export function placeByEvent(
  layout: RouteLayout,
  event: StopEventReport,
  position: PositionReport | undefined,
): Placing | undefined {
  const since = position && position.at > event.at ? position : undefined;
  const place = layout.locate(event);
  if (!place || (since && !onSameTrip(since, event))) return undefined;
  const beyond = since && placeBeyond(place, since, since.at - event.at);
  const hasLeft = since && distanceMetres(since, place.call.stop) > LEFT_STOP_METRES;
  return beyond ?? { atStop: event.atStop && !hasLeft, ...place };
}

export function placeByPosition(
  layout: RouteLayout,
  position: PositionReport,
): Placing | undefined {
  const { direction, subRouteId } = position;
  const patterns = layout.patterns.filter(
    (each) => each.direction === (direction ?? each.direction),
  );
  const pattern = patterns.find((each) => each.subRouteId === subRouteId) ?? patterns[0];
  return pattern && placeAlong(pattern, position);
}
