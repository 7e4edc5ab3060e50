import { distanceMetres, type LatLon } from '../geo.ts';
import { SIDES, cellAt, cellsBetween, centreOf, type Cell } from './grid.ts';

/** The cells of rivers, harbours, ridges and runways, with gaps where roads cross them. */
export type Barriers = ReadonlySet<Cell>;

/** A place that lies on a barrier can be left on either side. */
export function isClear(barriers: Barriers, from: LatLon, to: LatLon): boolean {
  const cells = cellsBetween(from, to);
  for (let index = 1; index < cells.length - 1; index++) {
    if (barriers.has(cells[index]!)) return false;
  }
  return true;
}

/** A way from cell to cell, without its ends, that strays no further than `longest` allows. */
function stepsRound(barriers: Barriers, from: LatLon, to: LatLon, longest: number): LatLon[] {
  const [start, end] = [cellAt(from), cellAt(to)];
  const cameFrom = new Map([[start, start]]);
  for (const cell of cameFrom.keys()) {
    if (cameFrom.has(end)) break;
    const centre = centreOf(cell);
    const strays = distanceMetres(from, centre) + distanceMetres(centre, to) > longest;
    if (cell !== start && (strays || barriers.has(cell))) continue;
    for (const side of SIDES) if (!cameFrom.has(cell + side)) cameFrom.set(cell + side, cell);
  }
  const steps: LatLon[] = [];
  for (let cell = cameFrom.get(end) ?? start; cell !== start; cell = cameFrom.get(cell)!) {
    steps.unshift(centreOf(cell));
  }
  return steps;
}

/** Where to turn to get round the barriers between two places, within `longest` metres. */
export function cornersRound(
  barriers: Barriers,
  from: LatLon,
  to: LatLon,
  longest: number,
): LatLon[] | undefined {
  const ways = [{ end: from, metres: 0, points: [] as LatLon[] }];
  for (const end of [...stepsRound(barriers, from, to, longest), to]) {
    const best = ways
      .map((way) => ({ way, metres: way.metres + distanceMetres(way.end, end) }))
      // Of two ways as short, the one with fewer corners wins.
      .sort((a, b) => a.metres + a.way.points.length - b.metres - b.way.points.length)
      .find(({ way }) => isClear(barriers, way.end, end));
    if (!best) return undefined;
    if (end === to) return best.metres <= longest ? best.way.points : undefined;
    ways.push({ end, metres: best.metres, points: [...best.way.points, end] });
  }
  return undefined;
}
