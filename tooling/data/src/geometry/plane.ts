import type { LatLon } from '@lailo/transit';

/** Metres east and north on a flat map, which is within 2% anywhere in Taiwan. */
export interface Point {
  x: number;
  y: number;
}

const METRES_PER_LAT = 111_195;
const METRES_PER_LON = METRES_PER_LAT * Math.cos((24 * Math.PI) / 180);

export function toPoint({ lat, lon }: LatLon): Point {
  return { x: lon * METRES_PER_LON, y: lat * METRES_PER_LAT };
}

export function toLatLon({ x, y }: Point): LatLon {
  return { lat: y / METRES_PER_LAT, lon: x / METRES_PER_LON };
}
