import { distanceMetres, type LatLon } from '@lailo/transit';
import { GRID_WIDTH, SIDES, cellAt, cellsBetween, type Cell } from '@lailo/transit/plan';
import type { PatternDraft, RouteWithPatterns } from '../drafts.ts';
import { runningTotals } from '../numbers.ts';

/** A bus that goes further without a stop is on a freeway or in a tunnel, where nobody walks. */
const LONGEST_STREET_HOP_METRES = 2500;

export const AROUND = [...SIDES, GRID_WIDTH + 1, GRID_WIDTH - 1, 1 - GRID_WIDTH, -1 - GRID_WIDTH];

export function cellsOfLine(line: readonly LatLon[]): Cell[] {
  return line.slice(1).flatMap((end, index) => cellsBetween(line[index]!, end));
}

function* streetsOf({ calls, course }: PatternDraft): Generator<Cell> {
  const poles = calls.map(({ pole }) => pole);
  yield* poles.map(cellAt);
  const line = course.shape ?? poles;
  const metresToCalls = runningTotals(course.legMetres);
  let [metres, call] = [0, 1];
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [line[index - 1]!, line[index]!];
    const length = distanceMetres(from, to);
    while (call < calls.length - 1 && metresToCalls[call]! < metres + length / 2) call++;
    metres += length;
    if (course.legMetres[call]! <= LONGEST_STREET_HOP_METRES) yield* cellsBetween(from, to);
  }
}

/** The streets that buses take, which are the only ones known. */
export function roadCells(routes: readonly RouteWithPatterns[]): Set<Cell> {
  const roads = new Set<Cell>();
  for (const { mode, patterns } of routes) {
    if (mode === 'metro') continue;
    for (const pattern of patterns) for (const cell of streetsOf(pattern)) roads.add(cell);
  }
  return roads;
}

/** Taking corners on every other step makes a wave nearly round, so that steps measure distance. */
export function movesOfStep(step: number): number[] {
  return step % 2 ? AROUND : SIDES;
}

/** Steps along the roads from one of their cells to another, or Infinity if more than `most`. */
export type StepsByRoad = (from: Cell, to: Cell, most: number) => number;

export function stepsAlong(roads: ReadonlySet<Cell>): StepsByRoad {
  const cells = [...roads];
  const numbers = new Map(cells.map((cell, number) => [cell, number]));
  const neighbours = [0, 1].map((step) =>
    cells.map((cell) => movesOfStep(step).flatMap((move) => numbers.get(cell + move) ?? [])),
  );
  const seenIn = new Int32Array(cells.length);
  let search = 0;

  return (from, to, most) => {
    const goal = numbers.get(to)!;
    let wave = [numbers.get(from)!];
    search++;
    for (let step = 0; step <= most && wave.length > 0; step++) {
      if (seenIn[goal] === search) return step;
      const next: number[] = [];
      for (const road of wave) {
        for (const neighbour of neighbours[step % 2]![road]!) {
          if (seenIn[neighbour] === search) continue;
          seenIn[neighbour] = search;
          next.push(neighbour);
        }
      }
      wave = next;
    }
    return Infinity;
  };
}
