import { boundsAround, distanceMetres, type Bounds, type LatLon } from '../geo.ts';

export const NEARBY_METRES = 500;
/** Offered when nothing is within the usual radius. */
export const WIDER_METRES = 1000;

export function isInside({ south, north, west, east }: Bounds, { lat, lon }: LatLon): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function nearestFirst<Item extends { metres: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.metres - b.metres);
}

/** The points within `radius` metres, nearest first. */
export function pointsWithin<Point extends LatLon>(
  points: readonly Point[],
  centre: LatLon,
  radius: number,
): { point: Point; metres: number }[] {
  const box = boundsAround(centre, radius);
  return nearestFirst(
    points
      .filter((point) => isInside(box, point))
      .map((point) => ({ point, metres: distanceMetres(centre, point) }))
      .filter(({ metres }) => metres <= radius),
  );
}

/** Keeps each point that is at least `metres` from all those kept before it. */
export function spreadOut<Point extends LatLon>(points: readonly Point[], metres: number): Point[] {
  const kept: Point[] = [];
  for (const point of points) {
    if (kept.every((other) => distanceMetres(point, other) >= metres)) kept.push(point);
  }
  return kept;
}
