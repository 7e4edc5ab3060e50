import { minBy } from '@lailo/transit';
import type { Point } from './plane.ts';

const REACH_METRES = 150;

/** Where a line passes a stop. */
export interface Snap extends Point {
  /** The index of the line's segment, plus the share of it that lies behind. */
  along: number;
  metres: number;
}

/** The closest point of each pass: a loop or a spur goes by one stop several times. */
function passesOf(line: readonly Point[], stop: Point): Snap[] {
  const passes: Snap[] = [];
  let previous = Infinity;
  let nearing = false;
  for (let index = 0; index < line.length - 1; index++) {
    const from = line[index]!;
    const dx = line[index + 1]!.x - from.x;
    const dy = line[index + 1]!.y - from.y;
    const projected = ((stop.x - from.x) * dx + (stop.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const share = Math.min(1, Math.max(0, projected));
    const x = from.x + share * dx;
    const y = from.y + share * dy;
    const metres = Math.sqrt((stop.x - x) ** 2 + (stop.y - y) ** 2);
    if (metres <= REACH_METRES && (share > 0 || index === 0)) {
      if (nearing && metres <= previous) passes.pop();
      passes.push({ x, y, along: index + share, metres });
    }
    nearing = metres <= REACH_METRES && share === 1;
    previous = metres;
  }
  return passes;
}

interface Link {
  stop: number;
  snap: Snap;
  score: number;
  before: Link | undefined;
}

/** Places as many stops as it can on the line, in their order and as near as it can. */
export function snapInOrder(line: readonly Point[], stops: readonly Point[]): (Snap | null)[] {
  const links: Link[] = [];
  stops.forEach((point, stop) => {
    for (const snap of passesOf(line, point)) {
      let before: Link | undefined;
      for (const link of links) {
        const precedes = link.stop < stop && link.snap.along <= snap.along;
        if (precedes && link.score > (before?.score ?? 0)) before = link;
      }
      const score = (before?.score ?? 0) + 2 * REACH_METRES - snap.metres;
      links.push({ stop, snap, score, before });
    }
  });

  const snaps = stops.map((): Snap | null => null);
  for (let link = minBy(links, ({ score }) => -score); link; link = link.before) {
    snaps[link.stop] = link.snap;
  }
  return snaps;
}
