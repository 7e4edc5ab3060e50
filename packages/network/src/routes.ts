import type { Operator, Route } from '@lailo/transit';
import { JSON_LIST, type Bundle, type SqlValue } from './driver.ts';
import { operatorsById, type NamedRow } from './reference.ts';

interface RouteRow extends NamedRow, Pick<Route, 'id' | 'region' | 'mode' | 'road'> {
  key: number;
  origin_zh: string;
  origin_en: string;
  destination_zh: string;
  destination_en: string;
  operator_ids: string;
  line_code: string | null;
  line_colour: string | null;
}

function toRoute(row: RouteRow, operators: Map<string, Operator>): Route {
  return {
    id: row.id,
    region: row.region,
    mode: row.mode,
    road: row.road,
    name: { zh: row.name_zh, en: row.name_en },
    origin: { zh: row.origin_zh, en: row.origin_en },
    destination: { zh: row.destination_zh, en: row.destination_en },
    operators: row.operator_ids.split(',').flatMap((id) => operators.get(id) ?? []),
    line:
      row.line_code && row.line_colour ? { code: row.line_code, colour: row.line_colour } : null,
  };
}

/** The routes that meet an SQL condition, by key. */
export async function routesWhere(
  bundle: Bundle,
  condition: string,
  params: SqlValue[] = [],
): Promise<Map<number, Route>> {
  const [rows, operators] = await Promise.all([
    bundle.all<RouteRow>(`SELECT * FROM routes WHERE ${condition}`, params),
    operatorsById(bundle),
  ]);
  return new Map(rows.map((row) => [row.key, toRoute(row, operators)]));
}

export function routesByKey(bundle: Bundle, keys: Iterable<number>): Promise<Map<number, Route>> {
  return routesWhere(bundle, `key IN ${JSON_LIST}`, [JSON.stringify([...keys])]);
}

/** Unknown ids are left out. */
export async function routesById(
  bundle: Bundle,
  ids: readonly string[],
): Promise<Map<string, Route>> {
  const routes = await routesWhere(bundle, `id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  return new Map([...routes.values()].map((route) => [route.id, route]));
}

export async function findRoute(bundle: Bundle, id: string): Promise<Route | null> {
  return (await routesById(bundle, [id])).get(id) ?? null;
}

export async function allRoutes(bundle: Bundle): Promise<Route[]> {
  return [...(await routesWhere(bundle, 'TRUE')).values()];
}
