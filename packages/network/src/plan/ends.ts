import type { LatLon, Stop } from '@lailo/transit';
import type { RailOffer } from '@lailo/transit/coach';
import { findWalk, railwaysBetween, type Barriers, type Walk } from '@lailo/transit/plan';
import type { Bundle } from '../driver.ts';
import { allStations } from '../stations.ts';
import { stopsWithin } from '../stops.ts';

const WIDENING_METRES = [300, 1000, 3000];

export interface Approach {
  stop: Stop;
  walk: Walk;
}

/** The stop that is the shortest walk away, if any is within a long one. */
export async function nearestStop(
  bundle: Bundle,
  barriers: Barriers,
  place: LatLon,
): Promise<Approach | undefined> {
  let nearest: Approach | undefined;
  let tried = 0;
  for (const radius of WIDENING_METRES) {
    for (const { stop } of (await stopsWithin(bundle, place, radius)).slice(tried)) {
      tried++;
      const walk = findWalk(barriers, place, stop);
      if (!walk) continue;
      if (!nearest || walk.metres < nearest.walk.metres) nearest = { stop, walk };
      // No further stop can beat one that is reached in a straight line.
      if (!walk.via) return nearest;
    }
  }
  if (nearest || barriers.size === 0) return nearest;
  // Every barrier has a bus on each side, so those that shut a place in were wrongly inferred.
  return nearestStop(bundle, new Set(), place);
}

export async function findRailways(bundle: Bundle, from: LatLon, to: LatLon): Promise<RailOffer[]> {
  return railwaysBetween(from, to, await allStations(bundle));
}
