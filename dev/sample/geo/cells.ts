import { distanceMetres, minBy, type LatLon } from '@lailo/transit';
import { COASTS } from './coasts.ts';

/** A degree of longitude in Taiwan, in degrees of latitude. */
const LONGITUDE_SCALE = 0.91;

function squaredDistance(a: LatLon, b: LatLon): number {
  return (a.lat - b.lat) ** 2 + ((a.lon - b.lon) * LONGITUDE_SCALE) ** 2;
}

/** Cuts away the part of an outline that is nearer to `rival` than to `seat`. */
function cut(outline: LatLon[], seat: LatLon, rival: LatLon): LatLon[] {
  const margin = (at: LatLon): number => squaredDistance(at, rival) - squaredDistance(at, seat);
  return outline.flatMap((from, index) => {
    const to = outline[(index + 1) % outline.length] ?? from;
    const [here, there] = [margin(from), margin(to)];
    const kept = here >= 0 ? [from] : [];
    if (here * there >= 0) return kept;
    const share = here / (here - there);
    const lat = from.lat + (to.lat - from.lat) * share;
    return [...kept, { lat, lon: from.lon + (to.lon - from.lon) * share }];
  });
}

/** The land of a seat's island that is nearer to it than to any other seat. */
export function cellAround(seat: LatLon, seats: LatLon[]): LatLon[] {
  const island = minBy(COASTS, (coast) => Math.min(...coast.map((at) => distanceMetres(at, seat))));
  return seats.reduce((outline, rival) => cut(outline, seat, rival), island ?? []);
}
