import type { Bounds, LatLon } from '@lailo/transit';
import { isInside } from '@lailo/transit/nearby';

/** About eleven metres, which a drawn road covers. */
const CELL_DEGREES = 1e-4;

/** The cells of the sheet that a straight piece of road crosses. */
function cellsBetween(from: LatLon, to: LatLon, sheet: Bounds, size: number): number[] {
  const [north, east] = [to.lat - from.lat, to.lon - from.lon];
  const steps = Math.ceil(Math.hypot(north, east) / size);
  const cells: number[] = [];
  for (let step = 1; step <= steps; step++) {
    const point = { lat: from.lat + (north * step) / steps, lon: from.lon + (east * step) / steps };
    if (!isInside(sheet, point)) continue;
    cells.push((((point.lat - sheet.south) / size) << 15) | ((point.lon - sheet.west) / size));
  }
  return cells;
}

/**
 * The stretches of `shapes` that add something to the sheet. A hundred routes can share a street,
 * and drawing it a hundred times stalls a browser that has no graphics card.
 */
export function pave(shapes: readonly LatLon[][], sheet: Bounds): LatLon[][] {
  const size = Math.max(CELL_DEGREES, (sheet.north - sheet.south) / 1000);
  const paved = new Set<number>();
  const stretches: LatLon[][] = [];
  for (const shape of shapes) {
    shape.slice(1).forEach((to, index) => {
      const from = shape[index]!;
      const before = paved.size;
      for (const cell of cellsBetween(from, to, sheet, size)) paved.add(cell);
      if (paved.size === before) return;
      const last = stretches.at(-1);
      if (last?.at(-1) === from) last.push(to);
      else stretches.push([from, to]);
    });
  }
  return stretches;
}
