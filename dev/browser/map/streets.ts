import type { MapLine } from '@lailo/mobile/src/ports/map.ts';
import { DEGREE_SCALE, unpackShape, type Bundle } from '@lailo/network';
import type { Bounds, LatLon } from '@lailo/transit';
import { pave } from './paving.ts';

const MOST_ROUTES = 500;
/** From here in, a sheet holds a whole district, so that routes passing through are on it. */
const CLOSEST_ZOOM = 13;

/** A box well beyond the view, on a grid so that small moves give the same one. */
export function sheetAround(centre: LatLon, zoom: number): Bounds {
  const step = 360 / 2 ** (Math.min(Math.floor(zoom), CLOSEST_ZOOM) + 1);
  const [row, column] = [Math.round(centre.lat / step), Math.round(centre.lon / step)];
  const reach = zoom > CLOSEST_ZOOM + 0.5 ? 1.25 : 2.5;
  return {
    south: (row - reach) * step,
    north: (row + reach) * step,
    west: (column - reach) * step,
    east: (column + reach) * step,
  };
}

/** The shapes of routes that stop within the bounds. Only metro lines have a colour. */
export async function streetsIn(bundle: Bundle, bounds: Bounds): Promise<MapLine[]> {
  const { south, north, west, east } = bounds;
  // Where there are too many, the order scatters the choice over every city.
  const rows = await bundle.all<{ id: string; colour: string | null; points: Uint8Array }>(
    `SELECT id, colour, points FROM shapes JOIN (
       SELECT routes.id, line_colour AS colour, min(shape_key) AS shape_key
       FROM patterns JOIN routes ON routes.key = route_key
       WHERE shape_key IS NOT NULL AND patterns.key IN (
         SELECT pattern_key FROM stops JOIN stop_services ON stop_key = stops.key
         WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?)
       GROUP BY route_key ORDER BY colour IS NULL, route_key * 7919 % 1009 LIMIT ${MOST_ROUTES}
     ) ON shapes.key = shape_key`,
    [south, north, west, east].map((degrees) => Math.round(degrees * DEGREE_SCALE)),
  );
  const lines = rows.map(({ id, colour, points }) => ({
    id,
    colour: colour ?? '',
    points: unpackShape(points),
  }));
  const roads = lines.filter(({ colour }) => !colour).map(({ points }) => points);
  return [
    ...pave(roads, bounds).map((points, index) => ({ id: `road ${index}`, colour: '', points })),
    ...lines.filter(({ colour }) => colour),
  ];
}
