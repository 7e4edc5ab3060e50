import { boundsAround, type LatLon } from '@lailo/transit';
import { LONGEST_WALK_METRES, cellAt, rowOf, type Barriers } from '@lailo/transit/plan';
import type { Bundle } from '../driver.ts';
import { unpackDeltas } from '../packing.ts';

export async function barriersWhere(
  bundle: Bundle,
  condition: string,
  params: number[] = [],
): Promise<Barriers> {
  const rows = await bundle.all<{ cells: Uint8Array }>(
    `SELECT cells FROM barriers WHERE ${condition}`,
    params,
  );
  return new Set(rows.flatMap(({ cells }) => unpackDeltas(cells)));
}

/** All that a walk from or to any of the places could meet. */
export function barriersNear(bundle: Bundle, places: readonly LatLon[]): Promise<Barriers> {
  const gridRows = places.flatMap((place) => {
    const { south, north } = boundsAround(place, LONGEST_WALK_METRES);
    return [south, north].map((lat) => rowOf(cellAt({ lat, lon: place.lon })));
  });
  const condition = places.map(() => 'grid_row BETWEEN ? AND ?').join(' OR ');
  return barriersWhere(bundle, condition, gridRows);
}
