import { GRID_WIDTH, SIDES, rowOf, type Cell } from '@lailo/transit/plan';
import { movesOfStep } from './roads.ts';

/** In steps from a road: half of the longest walk. */
const REACH = 22;
/** Roads that are closer have no room for a river between them. */
const NARROWEST = 4;

/** Where the land that is nearest to one road meets the land that is nearest to another. */
export interface Seam {
  cell: Cell;
  roads: [Cell, Cell];
  /** A town's boundary or the coast lies between the two roads. */
  partsTowns: boolean;
}

/**
 * Spreads each road over the land around it. Borders are crossed only once all else is taken, so
 * that a seam follows the border where there is one, and else lies halfway between its roads.
 */
export function seamsBetween(roads: ReadonlySet<Cell>, borders: readonly Cell[]): Seam[] {
  // Only the pages near roads are ever touched.
  const roadOf = new Int32Array(GRID_WIDTH ** 2);
  const isAbroad = new Uint8Array(GRID_WIDTH ** 2);
  const seams: Seam[] = [];
  const atBorders: Cell[] = [];

  function spread(start: Cell[], abroad: boolean): void {
    for (let step = 0, wave = start; step < REACH; step++) {
      const next: Cell[] = [];
      for (const cell of wave) {
        for (const move of movesOfStep(step)) {
          const neighbour = cell + move;
          if (roadOf[neighbour] !== 0) continue;
          const halts = !abroad && isAbroad[neighbour];
          roadOf[neighbour] = roadOf[cell]!;
          if (abroad) isAbroad[neighbour] = 1;
          (halts ? atBorders : next).push(neighbour);
          noteSeams(neighbour);
        }
      }
      wave = next;
    }
  }

  function noteSeams(cell: Cell): void {
    for (const side of SIDES) {
      const [own, other] = [roadOf[cell]!, roadOf[cell + side]];
      if (!other || other === own || stepsApart(own, other) < NARROWEST) continue;
      const partsTowns = isAbroad[cell] === 1 || isAbroad[cell + side] === 1;
      seams.push({ cell, roads: [own, other], partsTowns });
    }
  }

  for (const border of borders) isAbroad[border] = 1;
  for (const road of roads) roadOf[road] = road;
  spread([...roads], false);
  spread(atBorders, true);
  return seams;
}

export function stepsApart(a: Cell, b: Cell): number {
  const rows = rowOf(a) - rowOf(b);
  return Math.sqrt(rows ** 2 + ((a % GRID_WIDTH) - (b % GRID_WIDTH)) ** 2);
}
