import {
  allHolidays,
  allRoutes,
  oncePerBundle,
  patternsOfRoute,
  scheduleOfRoute,
  stopsWhere,
} from '@lailo/network';
import { hasLiveFeed, type Pattern, type Route } from '@lailo/transit';
import { RouteLayout, type TimetabledRoute } from '@lailo/transit/arrivals';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { BundleService } from '../bundle/bundle.service.ts';

/** The whole country would take 70 MB, and a route unpacks in a third of a millisecond. */
const KEPT_ROUTES = 200;

export interface RouteFacts extends TimetabledRoute {
  route: Route;
  patterns: Pattern[];
}

const routesById = oncePerBundle(
  async (bundle) => new Map((await allRoutes(bundle)).map((route) => [route.id, route])),
);

/** Buses and coaches by id. */
export const liveRoutes = oncePerBundle(
  async (bundle): Promise<Map<string, Route>> =>
    new Map([...(await routesById(bundle))].filter(([, route]) => hasLiveFeed(route))),
);

const everyStop = oncePerBundle((bundle) => stopsWhere(bundle, 'TRUE'));

/** What the bundle says about routes. */
@Injectable()
export class RouteCatalog {
  private readonly recent = new LRUCache<string, RouteFacts>({ max: KEPT_ROUTES });

  constructor(private readonly bundle: BundleService) {}

  /** Undefined for an unknown id or a route without a live feed. */
  async find(routeId: string): Promise<Route | undefined> {
    return (await liveRoutes(this.bundle)).get(routeId);
  }

  /** For riders, who ask about the same routes again and again. */
  async get(routeId: string): Promise<RouteFacts | undefined> {
    const facts = (await this.find(routeId)) && (await this.getOnce(routeId));
    if (facts) this.recent.set(routeId, facts);
    return facts;
  }

  /** For reminders, which run through every route, live or not, and would empty the cache. */
  async getOnce(routeId: string): Promise<RouteFacts | undefined> {
    const route = (await routesById(this.bundle)).get(routeId);
    return route && (this.recent.peek(routeId) ?? this.unpack(route));
  }

  private async unpack(route: Route): Promise<RouteFacts> {
    const [patterns, schedule, holidays] = await Promise.all([
      patternsOfRoute(this.bundle, route.id, await everyStop(this.bundle)),
      scheduleOfRoute(this.bundle, route.id),
      allHolidays(this.bundle),
    ]);
    return { route, patterns, schedule, holidays, layout: new RouteLayout(patterns) };
  }
}
