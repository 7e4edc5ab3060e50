import { distanceMetres, type LatLon } from '../geo.ts';
import type { Instant } from '../time.ts';
import { legSpan, type LegEnd, type WalkLeg } from './itinerary.ts';

/** Streets are this much longer than the straight line. */
const DETOUR = 1.25;
const METRES_PER_MINUTE = 80;

function streetMetres(from: LatLon, to: LatLon): number {
  return distanceMetres(from, to) * DETOUR;
}

export function walkMinutes(from: LatLon, to: LatLon): number {
  return Math.ceil(streetMetres(from, to) / METRES_PER_MINUTE);
}

export function walkLeg(
  from: LegEnd,
  to: LegEnd,
  start: Instant,
  minutes = walkMinutes(from, to),
): WalkLeg {
  const metres = Math.round(streetMetres(from, to));
  return { mode: 'walk', ...legSpan(from, to, start, minutes), metres };
}
