export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const HEADINGS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type Heading = (typeof HEADINGS)[number];

const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function distanceMetres(a: LatLon, b: LatLon): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** Degrees clockwise from north, for points a short way apart. */
export function bearingDegrees(from: LatLon, to: LatLon): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS + 360) % 360;
}

export function headingOf(degrees: number): Heading {
  return HEADINGS[Math.round(degrees / 45) % HEADINGS.length] ?? 'N';
}

/** A box that holds every point within `metres` of `centre`. */
export function boundsAround(centre: LatLon, metres: number): Bounds {
  const lat = metres / EARTH_RADIUS_METRES / RADIANS;
  const lon = lat / Math.cos((Math.abs(centre.lat) + lat) * RADIANS);
  return {
    south: centre.lat - lat,
    west: centre.lon - lon,
    north: centre.lat + lat,
    east: centre.lon + lon,
  };
}

export function boundsOf(points: Iterable<LatLon>): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}
