import type { Bounds, LatLon } from '../geo.ts';
import { isInside } from './within.ts';

/** With Green Island, Orchid Island and Liuqiu. */
const MAIN_ISLAND: Bounds = { south: 21.85, north: 25.35, west: 120, east: 122.05 };

// One box around them all would take in Xiamen and Fuzhou.
const OUTLYING_ISLANDS: Record<string, Bounds> = {
  penghu: { south: 23.15, north: 23.85, west: 119.3, east: 119.75 },
  kinmen: { south: 24.37, north: 24.535, west: 118.205, east: 118.5 },
  wuqiu: { south: 24.97, north: 25.01, west: 119.43, east: 119.49 },
  matsu: { south: 25.93, north: 26.28, west: 119.9, east: 120.03 },
  dongyin: { south: 26.34, north: 26.4, west: 120.45, east: 120.53 },
};

export function isInTaiwan(point: LatLon): boolean {
  return [MAIN_ISLAND, ...Object.values(OUTLYING_ISLANDS)].some((box) => isInside(box, point));
}
