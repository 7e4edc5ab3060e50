import {
  allHolidays,
  allRoutes,
  oncePerBundle,
  patternsOfRoute,
  scheduleOfRoute,
} from '@lailo/network';
import type { Pattern, Route } from '@lailo/transit';
import { RouteLayout, type TimetabledRoute } from '@lailo/transit/arrivals';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { BundleService } from '../bundle/bundle.service.ts';

const KEPT_ROUTES = 1500;

export interface RouteFacts extends TimetabledRoute {
  route: Route;
  patterns: Pattern[];
}

/** Buses and coaches by id. The metro has no live feed. */
export const liveRoutes = oncePerBundle(async (bundle): Promise<Map<string, Route>> => {
  const routes = (await allRoutes(bundle)).filter(({ mode }) => mode !== 'metro');
  return new Map(routes.map((route) => [route.id, route]));
});

/** What the bundle says about the buses and coaches in use, kept unpacked. */
@Injectable()
export class RouteCatalog {
  private readonly facts = new LRUCache<string, Promise<RouteFacts>>({ max: KEPT_ROUTES });

  constructor(private readonly bundle: BundleService) {}

  /** Undefined for an unknown id or a metro line. */
  async get(routeId: string): Promise<RouteFacts | undefined> {
    const route = (await liveRoutes(this.bundle)).get(routeId);
    if (!route) return undefined;
    if (!this.facts.has(routeId)) this.facts.set(routeId, this.load(route));
    return this.facts.get(routeId);
  }

  private async load(route: Route): Promise<RouteFacts> {
    const [patterns, schedule, holidays] = await Promise.all([
      patternsOfRoute(this.bundle, route.id),
      scheduleOfRoute(this.bundle, route.id),
      allHolidays(this.bundle),
    ]);
    return { route, patterns, schedule, holidays, layout: new RouteLayout(patterns) };
  }
}
