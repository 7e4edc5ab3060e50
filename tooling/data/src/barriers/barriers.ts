import { groupBy, type LatLon } from '@lailo/transit';
import { GRID_WIDTH, rowOf, type Cell } from '@lailo/transit/plan';
import type { RouteWithPatterns } from '../drafts.ts';
import { sum } from '../numbers.ts';
import { AROUND, cellsOfLine, roadCells, stepsAlong, type StepsByRoad } from './roads.ts';
import { seamsBetween, stepsApart, type Seam } from './seams.ts';

// Lengths are in steps of one cell.

/** A way round is this many times the way across, plus a detour. */
const USUAL_WAY_ROUND = 1.5;
const DETOUR = { telling: 16, slight: 4 };
/** In a city nearly every bridge has a bus. */
const CITY = { block: 20, roadShare: 0.2 };
/** Anything shorter is walked round without noticing. */
const SHORTEST = 10;
const TO_THE_BRIDGE = 14;
const NEARBY = [0, ...AROUND];

function blockOf(cell: Cell): number {
  const [row, column] = [rowOf(cell), cell % GRID_WIDTH];
  return Math.floor(row / CITY.block) * GRID_WIDTH + Math.floor(column / CITY.block);
}

/** The blocks that, taken with their neighbours, are thick with roads. */
function cityBlocks(roads: ReadonlySet<Cell>): Set<number> {
  const blocks = groupBy(roads, blockOf);
  const isThick = (block: number): boolean =>
    sum(NEARBY.map((move) => blocks.get(block + move)?.length ?? 0)) >=
    CITY.roadShare * NEARBY.length * CITY.block ** 2;
  return new Set([...blocks.keys()].filter(isThick));
}

function detourAt(stepsByRoad: StepsByRoad, seam: Seam): number {
  const usual = USUAL_WAY_ROUND * stepsApart(...seam.roads);
  return stepsByRoad(...seam.roads, usual + DETOUR.telling) - usual;
}

/** Where two towns meet away from any road. */
function openBorders(roads: ReadonlySet<Cell>, borders: readonly Cell[]): Set<Cell> {
  const shared = [...groupBy(borders, (cell) => cell).values()].flatMap((same) => same[1] ?? []);
  return new Set(shared.filter((cell) => NEARBY.every((move) => !roads.has(cell + move))));
}

/** The starts, and those of `cells` that are joined to them, which are taken out of it. */
function takeJoined(cells: Set<Cell>, starts: Cell[], steps = Infinity): Cell[] {
  const taken = new Set(starts);
  for (let step = 0, wave = starts; step < steps && wave.length > 0; step++) {
    wave = wave.flatMap((cell) =>
      AROUND.map((move) => cell + move).filter((next) => cells.delete(next)),
    );
    for (const cell of wave) taken.add(cell);
  }
  return [...taken];
}

/**
 * The cells that nobody can walk through. Two roads that are close, but far apart along every known
 * street, have something between them: a river, a harbour, a ridge or a runway.
 */
export function findBarriers(routes: readonly RouteWithPatterns[], outlines: LatLon[][]): Cell[] {
  const borders = outlines.flatMap((outline) => [...new Set(cellsOfLine(outline))]);
  const roads = roadCells(routes);
  const stepsByRoad = stepsAlong(roads);
  const cities = cityBlocks(roads);
  const riverbeds = openBorders(roads, borders);
  const suspects = new Set<Cell>();
  const certain: Cell[] = [];
  for (const seam of seamsBetween(roads, borders)) {
    const inCity = cities.has(blockOf(seam.cell));
    // Out of town, most gaps between bus routes are fields with lanes across them.
    if (!seam.partsTowns && !inCity) continue;
    if (seam.partsTowns && inCity) riverbeds.add(seam.cell);
    const detour = detourAt(stepsByRoad, seam);
    if (detour >= DETOUR.slight) suspects.add(seam.cell);
    if (detour >= DETOUR.telling) certain.push(seam.cell);
  }
  const barriers = certain
    .map((cell) => takeJoined(suspects, [cell]))
    .filter((stretch) => stretch.length >= SHORTEST)
    .flat();
  // A river runs on to its bridge, although the way round grows short there.
  return takeJoined(riverbeds, barriers, TO_THE_BRIDGE);
}
