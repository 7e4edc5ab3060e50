import { cellsBetween, isClear, type Barriers, type Cell } from '@lailo/transit/plan';
import type { Pole, RouteWithPatterns } from '../drafts.ts';
import { toLatLon, toPoint } from '../geometry/plane.ts';

const EACH_WAY_METRES = 2400;

/** The water that a ferry crosses, where too few buses run on its banks for it to be inferred. */
export function channelOf({ patterns: [crossing] }: RouteWithPatterns, known: Barriers): Cell[] {
  const piers = crossing!.calls.map(({ pole }) => pole) as [Pole, Pole];
  if (!isClear(known, ...piers)) return [];
  const [near, far] = [toPoint(piers[0]), toPoint(piers[1])];
  const scale = EACH_WAY_METRES / Math.hypot(far.x - near.x, far.y - near.y);
  const [upstream, downstream] = [scale, -scale].map((reach) =>
    toLatLon({
      x: (near.x + far.x) / 2 + reach * (far.y - near.y),
      y: (near.y + far.y) / 2 - reach * (far.x - near.x),
    }),
  );
  return cellsBetween(upstream!, downstream!);
}
