import {
  BOARDINGS,
  type Call,
  type Direction,
  type LatLon,
  type Pattern,
  type Stop,
} from '@lailo/transit';
import type { Bundle, SqlValue } from './driver.ts';
import { unpackDeltas, unpackShape } from './packing.ts';
import type { NamedRow } from './reference.ts';
import { stopsByKey } from './stops.ts';

export interface PatternRow extends NamedRow {
  id: string;
  route_key: number;
  direction: Direction;
  sub_route_id: string;
  headsign_zh: string;
  headsign_en: string;
  description_zh: string | null;
  description_en: string | null;
  operator_ids: string;
  stop_keys: Uint8Array;
  boardings: Uint8Array;
  sequences: Uint8Array;
  run_seconds: Uint8Array;
  pole_ids: string;
}

function toCalls(row: PatternRow, stopKeys: number[], stops: Map<number, Stop>): Call[] {
  const poleIds = row.pole_ids.split(',');
  const sequences = unpackDeltas(row.sequences);
  const boardings = unpackDeltas(row.boardings);
  const runSeconds = unpackDeltas(row.run_seconds);
  const visits = new Map<number, number>();
  return stopKeys.map((key, index) => {
    const visit = (visits.get(key) ?? 0) + 1;
    visits.set(key, visit);
    return {
      order: index + 1,
      sequence: sequences[index]!,
      stopId: poleIds[index]!,
      stop: stops.get(key)!,
      visit,
      boarding: BOARDINGS[boardings[index]!]!,
      runSeconds: runSeconds[index]!,
    };
  });
}

/** The patterns that meet an SQL condition on `patterns` and `routes`, main ones first. */
export async function patternsWhere(
  bundle: Bundle,
  condition: string,
  params: SqlValue[] = [],
  everyStop?: Map<number, Stop>,
): Promise<Pattern[]> {
  const rows = await bundle.all<PatternRow & { route_id: string }>(
    `SELECT patterns.*, routes.id AS route_id
     FROM patterns JOIN routes ON routes.key = patterns.route_key
     WHERE ${condition} ORDER BY patterns.key`,
    params,
  );
  const stopKeys = rows.map((row) => unpackDeltas(row.stop_keys));
  const stops = everyStop ?? (await stopsByKey(bundle, new Set(stopKeys.flat())));
  return rows.map((row, index) => ({
    id: row.id,
    routeId: row.route_id,
    direction: row.direction,
    subRouteId: row.sub_route_id,
    name: { zh: row.name_zh, en: row.name_en },
    headsign: { zh: row.headsign_zh, en: row.headsign_en },
    description: row.description_zh
      ? { zh: row.description_zh, en: row.description_en ?? row.description_zh }
      : null,
    operatorIds: row.operator_ids.split(',').filter(Boolean),
    calls: toCalls(row, stopKeys[index]!, stops),
  }));
}

/** Given `everyStop`, by key, it takes a quarter of the time. */
export function patternsOfRoute(
  bundle: Bundle,
  routeId: string,
  everyStop?: Map<number, Stop>,
): Promise<Pattern[]> {
  return patternsWhere(bundle, 'routes.id = ?', [routeId], everyStop);
}

/** The way along the road, or null where the source has none. */
export async function shapeOfPattern(bundle: Bundle, patternId: string): Promise<LatLon[] | null> {
  const [shape] = await bundle.all<{ points: Uint8Array }>(
    'SELECT points FROM patterns JOIN shapes ON shapes.key = shape_key WHERE patterns.id = ?',
    [patternId],
  );
  return shape ? unpackShape(shape.points) : null;
}
