import { sum } from '../numbers.ts';

const RADIANS = Math.PI / 180;
/** 1 when all buses go one way, 0 when as many go the other. */
const LEAST_AGREEMENT = 0.5;

/** The way that most buses go, or null where they go all ways, as at a terminal. */
export function meanBearing(bearings: readonly number[]): number | null {
  const east = sum(bearings.map((degrees) => Math.sin(degrees * RADIANS)));
  const north = sum(bearings.map((degrees) => Math.cos(degrees * RADIANS)));
  if (Math.hypot(east, north) <= LEAST_AGREEMENT * bearings.length) return null;
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** From 0 to 180. */
export function degreesApart(a: number, b: number): number {
  return 180 - Math.abs(180 - Math.abs(a - b));
}
