import { bearingDegrees, distanceMetres, type LatLon } from '@lailo/transit';
import simplify from 'simplify-js';
import type { Course } from '../drafts.ts';
import { sum } from '../numbers.ts';
import { toLatLon, toPoint, type Point } from './plane.ts';
import { snapInOrder, type Snap } from './snap.ts';

const TOLERANCE_METRES = 5;
/** A line that passes no more of the stops than this belongs to some other way. */
const LEAST_FIT = 0.5;
const GOOD_FIT = 0.95;

export function simplifyLine(points: readonly LatLon[]): Point[] {
  return simplify(points.map(toPoint), TOLERANCE_METRES, true);
}

interface Fit {
  line: readonly Point[];
  snaps: (Snap | null)[];
  share: number;
}

function bestFit(lines: readonly Point[][], stops: readonly Point[]): Fit | undefined {
  let best: Fit | undefined;
  for (const line of [...lines, ...lines.map((each) => each.toReversed())]) {
    const snaps = snapInOrder(line, stops);
    const share = snaps.filter(Boolean).length / stops.length;
    if (share > (best?.share ?? LEAST_FIT)) best = { line, snaps, share };
    if (share >= GOOD_FIT) break;
  }
  return best;
}

function lengthOf(path: readonly LatLon[]): number {
  return sum(path.slice(1).map((point, index) => distanceMetres(path[index]!, point)));
}

/**
 * Follows whichever of `lines` fits the stops, trying the earlier ones first. Variants often share
 * their route's one line, so it is cut to their ends and left wherever they leave it.
 */
export function traceCourse(stops: readonly LatLon[], lines: readonly Point[][]): Course {
  const points = stops.map(toPoint);
  const fit = bestFit(lines, points);
  const { line = [], snaps = [] } = fit ?? {};

  const legs = points.slice(1).map((point, index) => {
    const [from, to] = [snaps[index], snaps[index + 1]];
    const between = from && to ? line.slice(Math.floor(from.along) + 1, Math.ceil(to.along)) : [];
    return [from ?? points[index]!, ...between, to ?? point].map(toLatLon);
  });
  const bearings = stops.map((stop, index) => {
    const snap = snaps[index];
    if (!snap) return bearingDegrees(stops[index - 1] ?? stop, stops[index + 1] ?? stop);
    const segment = Math.min(Math.floor(snap.along), line.length - 2);
    return bearingDegrees(toLatLon(line[segment]!), toLatLon(line[segment + 1]!));
  });
  return {
    shape: fit ? simplify(legs.flat().map(toPoint), 1, true).map(toLatLon) : null,
    legMetres: [0, ...legs.map(lengthOf)],
    bearings,
  };
}
