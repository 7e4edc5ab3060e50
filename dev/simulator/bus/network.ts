import { REGIONS, groupBy, type Region } from '@lailo/transit';
import { BadRequest } from '../feed.ts';
import type { Snapshot } from '../snapshot.ts';
import { buildRoute } from './build-route.ts';
import type { Route } from './model.ts';
import { perRegion } from './per-region.ts';
import type { ScheduleRecord, StopOfRouteRecord } from './records.ts';
import { busPath } from './regions.ts';
import { UID_PREFIXES } from './uid-prefixes.ts';

/** The snapshot's bus routes, read a region at a time. */
export class Network {
  private readonly routesById = perRegion((region) => {
    const schedules = this.recordsByRoute<ScheduleRecord>('Schedule', region);
    const routes = new Map<unknown, Route>();
    for (const [id, stopLists] of this.recordsByRoute<StopOfRouteRecord>('StopOfRoute', region)) {
      routes.set(id, buildRoute(id, region, stopLists, schedules.get(id) ?? []));
    }
    return routes;
  });

  constructor(private readonly snapshot: Snapshot) {}

  records<Row extends object>(resource: string, region: Region): Row[] {
    return this.snapshot.read<Row[]>(busPath(resource, region)) ?? [];
  }

  recordsByRoute<Row extends { RouteUID: string }>(
    resource: string,
    region: Region,
  ): Map<string, Row[]> {
    return groupBy(this.records<Row>(resource, region), (record) => record.RouteUID);
  }

  /** The routes with these ids, or all of the region's. */
  routesIn(region: Region, ids?: ReadonlySet<unknown>): Route[] {
    const routes = this.routesById(region);
    return [...(ids ?? routes.keys())].flatMap((id) => routes.get(id) ?? []);
  }

  route(id: string): Route {
    const region = REGIONS.find((candidate) => id.startsWith(UID_PREFIXES[candidate]));
    const route = region && this.routesById(region).get(id);
    if (!route) throw new BadRequest(`There is no route ${id}`);
    return route;
  }
}
