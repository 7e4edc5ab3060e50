import type { LatLon } from '../geo.ts';

/** Where a line passes a stop twice, the shorter way between the two stops wins. */
const LENGTH_WEIGHT = 0.02;

// In Taiwan a degree is nearly as wide as it is tall, which is close enough for drawing.
function degreesBetween(a: LatLon, b: LatLon): number {
  return Math.hypot(a.lat - b.lat, a.lon - b.lon);
}

function nearestOn(start: LatLon, end: LatLon, place: LatLon): LatLon {
  const [north, east] = [end.lat - start.lat, end.lon - start.lon];
  const along = (place.lat - start.lat) * north + (place.lon - start.lon) * east;
  const share = Math.max(0, Math.min(1, along / (north ** 2 + east ** 2 || 1)));
  return { lat: start.lat + share * north, lon: start.lon + share * east };
}

/** The part of a route's line that leads from one stop to a later one. */
export function stretchOf(line: readonly LatLon[], from: LatLon, to: LatLon): LatLon[] {
  let entry = { score: Infinity, index: 0, point: from };
  let exit = { score: Infinity, index: 0, point: to, entry };
  let length = 0;
  for (let index = 1; index < line.length; index++) {
    const [start, end] = [line[index - 1]!, line[index]!];
    const [on, off] = [nearestOn(start, end, from), nearestOn(start, end, to)];
    const entering = degreesBetween(on, from) - LENGTH_WEIGHT * length;
    if (entering < entry.score) entry = { score: entering, index, point: on };
    const leaving = entry.score + degreesBetween(off, to) + LENGTH_WEIGHT * length;
    if (leaving < exit.score) exit = { score: leaving, index, point: off, entry };
    length += degreesBetween(start, end);
  }
  return [from, exit.entry.point, ...line.slice(exit.entry.index, exit.index), exit.point, to];
}
