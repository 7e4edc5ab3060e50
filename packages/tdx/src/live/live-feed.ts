import type { Region } from '@lailo/transit';
import { pointsOfCall } from '../points.ts';
import { MAX_FILTER_VALUES, busPath, oneOf } from '../request.ts';
import type { RowRules, TdxQuery } from '../rows.ts';

/** One of the three live bus feeds that each region has. */
export interface LiveFeed<Row> extends RowRules<Row> {
  resource: string;
  select: string[];
  /** Roughly what one route adds to a compressed answer. */
  bytesPerRoute: number;
}

/** Whether one call for a region's `total` routes costs no more than asking for `wanted` by id. */
export function wholeIsCheaper(feed: LiveFeed<unknown>, wanted: number, total: number): boolean {
  const calls = Math.ceil(wanted / MAX_FILTER_VALUES);
  const byId = calls * pointsOfCall((wanted * feed.bytesPerRoute) / calls);
  return pointsOfCall(total * feed.bytesPerRoute) <= byId;
}

/** Asks for the whole region, or for up to `MAX_FILTER_VALUES` of its routes. */
export function liveQuery<Row>(
  { resource, select, row, merge }: LiveFeed<Row>,
  region: Region,
  routeIds?: readonly string[],
): TdxQuery<Row> {
  const filter = routeIds && oneOf('RouteUID', routeIds);
  return { path: busPath(resource, region), select, filter, row, ...(merge && { merge }) };
}
