import { bearingDegrees, distanceMetres, minBy, type LatLon, type Region } from '@lailo/transit';
import type { Progress } from './driving.ts';
import type { Pattern } from './model.ts';
import type { Network } from './network.ts';
import { perRegion } from './per-region.ts';
import type { ShapeRecord } from './records.ts';

/** A stop further than this from every point of a shape is not on it. */
const ON_SHAPE_METRES = 300;

export interface Position extends LatLon {
  azimuth: number;
  /** The length of the road between the two calls. */
  hopMetres: number;
}

/** The first place from `from` on where the shape comes close to the stop and draws away again. */
function closestPoint(shape: LatLon[], stop: LatLon, from: number): number | undefined {
  let closest: number | undefined;
  let least = ON_SHAPE_METRES;
  for (let index = from, point; (point = shape[index]); index++) {
    const metres = distanceMetres(point, stop);
    if (metres < least) [closest, least] = [index, metres];
    else if (closest !== undefined && metres > ON_SHAPE_METRES) break;
  }
  return closest;
}

/** The road from each call to the next: the shape's where it fits, else a straight line. */
function cutIntoHops(calls: LatLon[], shape: LatLon[]): LatLon[][] {
  let reached = 0;
  const cuts = calls.map((call) => {
    const cut = closestPoint(shape, call, reached);
    reached = cut ?? reached;
    return cut;
  });
  return calls.map((call, index) => {
    const [from, to] = [cuts[index], cuts[index + 1]];
    const bends = from === undefined || to === undefined ? [] : shape.slice(from + 1, to);
    return [call, ...bends, calls[index + 1] ?? call];
  });
}

function positionAlong(road: LatLon[], share: number): Position {
  let hopMetres = 0;
  const stretches = road.slice(1).map((to, index) => {
    const from = road[index] ?? to;
    const [begins, metres] = [hopMetres, distanceMetres(from, to)];
    hopMetres += metres;
    return { from, to, begins, metres };
  });
  const driven = share * hopMetres;
  const { from, to, begins, metres } = stretches.reduce((found, stretch) =>
    stretch.begins <= driven ? stretch : found,
  );
  const part = (driven - begins) / (metres || 1);
  return {
    lat: from.lat + (to.lat - from.lat) * part,
    lon: from.lon + (to.lon - from.lon) * part,
    azimuth: bearingDegrees(from, to),
    hopMetres,
  };
}

/** Keeps buses on their routes' shapes. */
export class Roads {
  private readonly hops = new Map<Pattern, LatLon[][]>();
  readonly shapesIn = perRegion((region) =>
    this.network.records<ShapeRecord>('Shape', region).map((shape) => ({
      routeId: shape.RouteUID,
      subRouteId: shape.SubRouteUID,
      direction: shape.Direction,
      lonLats: Float32Array.from(shape.Geometry.match(/[\d.]+/g) ?? [], Number),
    })),
  );

  constructor(private readonly network: Network) {}

  positionOf(region: Region, pattern: Pattern, { index, share }: Progress): Position {
    const hops =
      this.hops.get(pattern) ?? cutIntoHops(pattern.calls, this.shapeOf(region, pattern));
    this.hops.set(pattern, hops);
    return positionAlong(hops[index] ?? [], share);
  }

  private shapeOf(region: Region, { keys }: Pattern): LatLon[] {
    const candidates = this.shapesIn(region).filter(
      ({ routeId, direction = keys.Direction }) =>
        routeId === keys.RouteUID && direction === keys.Direction,
    );
    const best = minBy(candidates, ({ subRouteId }) => (subRouteId === keys.SubRouteUID ? 0 : 1));
    const lonLats = best?.lonLats ?? [];
    return Array.from({ length: lonLats.length / 2 }, (_, index) => ({
      lon: lonLats[2 * index] ?? 0,
      lat: lonLats[2 * index + 1] ?? 0,
    }));
  }
}
