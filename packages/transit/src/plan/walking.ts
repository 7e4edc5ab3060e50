import { distanceMetres, type LatLon } from '../geo.ts';
import type { Instant } from '../time.ts';
import { cornersRound, isClear, type Barriers } from './barriers.ts';
import { legSpan, type LegEnd, type WalkLeg } from './itinerary.ts';

/** Streets are this much longer than the straight line. */
const DETOUR = 1.25;
const METRES_PER_MINUTE = 80;

/** In straight lines. It takes 50 minutes. */
export const LONGEST_WALK_METRES = 3200;

export interface Walk extends Pick<WalkLeg, 'metres' | 'via'> {
  minutes: number;
}

export function walkThrough(from: LatLon, via: readonly LatLon[], to: LatLon): Walk {
  const starts = [from, ...via];
  const metres =
    DETOUR * [...via, to].reduce((sum, end, index) => sum + distanceMetres(starts[index]!, end), 0);
  return {
    metres: Math.round(metres),
    minutes: Math.ceil(metres / METRES_PER_MINUTE),
    via: via.length > 0 ? via.map(({ lat, lon }) => ({ lat, lon })) : undefined,
  };
}

/** For places that have no barrier between them. */
export function walkMinutes(from: LatLon, to: LatLon): number {
  return Math.ceil((distanceMetres(from, to) * DETOUR) / METRES_PER_MINUTE);
}

/** Straight, or round what lies between. Undefined where nobody would walk. */
export function findWalk(
  barriers: Barriers,
  from: LatLon,
  to: LatLon,
  longest = LONGEST_WALK_METRES,
): Walk | undefined {
  if (distanceMetres(from, to) > longest) return undefined;
  const via = isClear(barriers, from, to) ? [] : cornersRound(barriers, from, to, longest);
  return via && walkThrough(from, via, to);
}

export function walkLeg(
  from: LegEnd,
  to: LegEnd,
  start: Instant,
  { minutes, ...way } = walkThrough(from, [], to),
): WalkLeg {
  return { mode: 'walk', ...legSpan(from, to, start, minutes), ...way };
}
