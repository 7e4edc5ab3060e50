import type { LatLon, Stop } from '@lailo/transit';
import type { RailOffer } from '@lailo/transit/coach';
import { railwaysBetween } from '@lailo/transit/plan';
import type { Bundle } from '../driver.ts';
import { allStations } from '../stations.ts';
import { stopsWithin } from '../stops.ts';

const WIDENING_METRES = [300, 1000, 3000];

/** Null where none is within a long walk. */
export async function nearestStop(bundle: Bundle, place: LatLon): Promise<Stop | null> {
  for (const radius of WIDENING_METRES) {
    const [nearest] = await stopsWithin(bundle, place, radius);
    if (nearest) return nearest.stop;
  }
  return null;
}

export async function findRailways(bundle: Bundle, from: LatLon, to: LatLon): Promise<RailOffer[]> {
  return railwaysBetween(from, to, await allStations(bundle));
}
