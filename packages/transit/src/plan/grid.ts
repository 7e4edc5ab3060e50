import type { LatLon } from '../geo.ts';

/** A square of Taiwan about 65 m across, numbered row by row from the south-west. */
export type Cell = number;

export const GRID_WIDTH = 8192;
/** From a cell to each that shares a side with it. */
export const SIDES = [1, -1, GRID_WIDTH, -GRID_WIDTH];
const CELLS_PER_DEGREE = 1600;
const CORNER = { lat: 21.5, lon: 118 };

const eastOf = ({ lon }: LatLon): number => (lon - CORNER.lon) * CELLS_PER_DEGREE;
const northOf = ({ lat }: LatLon): number => (lat - CORNER.lat) * CELLS_PER_DEGREE;

export function cellAt(place: LatLon): Cell {
  return Math.floor(northOf(place)) * GRID_WIDTH + Math.floor(eastOf(place));
}

export function rowOf(cell: Cell): number {
  return Math.floor(cell / GRID_WIDTH);
}

export function centreOf(cell: Cell): LatLon {
  return {
    lat: CORNER.lat + (rowOf(cell) + 0.5) / CELLS_PER_DEGREE,
    lon: CORNER.lon + ((cell % GRID_WIDTH) + 0.5) / CELLS_PER_DEGREE,
  };
}

/** The cells under a straight line, from west to east. Each shares a side with the one before. */
export function cellsBetween(from: LatLon, to: LatLon): Cell[] {
  if (from.lon > to.lon) return cellsBetween(to, from);
  const [x, y] = [eastOf(from), northOf(from)];
  const [width, height] = [eastOf(to) - x, Math.abs(northOf(to) - y)];
  const goesNorth = to.lat > from.lat;
  let columns = Math.floor(eastOf(to)) - Math.floor(x);
  let rows = Math.abs(Math.floor(northOf(to)) - Math.floor(y));
  let toNextColumn = 1 - (x % 1);
  let toNextRow = goesNorth ? 1 - (y % 1) : y % 1;

  let cell = cellAt(from);
  const cells = [cell];
  while (columns + rows > 0) {
    if (rows === 0 || (columns > 0 && toNextColumn * height < toNextRow * width)) {
      cell++;
      columns--;
      toNextColumn++;
    } else {
      cell += goesNorth ? GRID_WIDTH : -GRID_WIDTH;
      rows--;
      toNextRow++;
    }
    cells.push(cell);
  }
  return cells;
}
