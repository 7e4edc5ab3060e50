import { boundsAround, distanceMetres, minBy, type LatLon } from '@lailo/transit';
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import type { MapArea, MapDot, MapLine } from '../../ports/map.ts';

const CIRCLE_SIDES = 96;

export function toPosition({ lat, lon }: LatLon): [number, number] {
  return [lon, lat];
}

export function fromPosition([lon = 0, lat = 0]: Position): LatLon {
  return { lat, lon };
}

function feature(geometry: Geometry, properties: object = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

function collect(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function lineFeatures(lines: readonly MapLine[] = []): FeatureCollection {
  return collect(
    lines
      .filter(({ points }) => points.length > 1)
      .map(({ points, colour, dashed = false }) =>
        feature({ type: 'LineString', coordinates: points.map(toPosition) }, { colour, dashed }),
      ),
  );
}

export function dotFeatures(dots: readonly MapDot[] = []): FeatureCollection {
  return collect(
    dots.map(({ id, colour, label = '', ...position }) =>
      feature({ type: 'Point', coordinates: toPosition(position) }, { id, colour, label }),
    ),
  );
}

export function areaFeatures(area: MapArea | undefined): FeatureCollection {
  if (!area) return collect([]);
  const { lat, lon } = area.centre;
  const { north, east } = boundsAround(area.centre, area.metres);
  const ring = Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) => {
    const angle = (2 * Math.PI * (side % CIRCLE_SIDES)) / CIRCLE_SIDES;
    return [lon + (east - lon) * Math.cos(angle), lat + (north - lat) * Math.sin(angle)];
  });
  return collect([feature({ type: 'Polygon', coordinates: [ring] })]);
}

/** A thumb covers several dots. This is the id of the one that it meant. */
export function touchedDot(covered: readonly Feature[], touch: LatLon): string | undefined {
  return minBy(covered, ({ geometry }) =>
    geometry.type === 'Point'
      ? distanceMetres(touch, fromPosition(geometry.coordinates))
      : Infinity,
  )?.properties?.id;
}
