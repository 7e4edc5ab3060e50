import {
  allHolidays,
  allRoutes,
  oncePerBundle,
  patternsOfRoute,
  scheduleOfRoute,
} from '@lailo/network';
import type { Pattern, Route, Stop } from '@lailo/transit';
import { RouteLayout, type TimetabledRoute } from '@lailo/transit/arrivals';
import { Injectable } from '@nestjs/common';
import { BundleService } from '../bundle/bundle.service.ts';
import { compact } from './compact.ts';

export interface RouteFacts extends TimetabledRoute {
  route: Route;
  patterns: Pattern[];
}

/** Buses and coaches by id. The metro has no live feed. */
export const liveRoutes = oncePerBundle(async (bundle): Promise<Map<string, Route>> => {
  const routes = (await allRoutes(bundle)).filter(({ mode }) => mode !== 'metro');
  return new Map(routes.map((route) => [route.id, route]));
});

/** What the bundle says about the buses and coaches in use, unpacked once and kept. */
@Injectable()
export class RouteCatalog {
  private readonly facts = new Map<string, Promise<RouteFacts>>();
  private readonly stops = new Map<string, Stop>();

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
    for (const pattern of patterns) {
      for (const call of pattern.calls) {
        call.stop = this.shared(call.stop);
        call.stopId = compact(call.stopId);
      }
    }
    return {
      route,
      patterns,
      schedule,
      holidays,
      // Quick to make, and nearly as large as the patterns, so it is not kept.
      get layout() {
        return new RouteLayout(patterns);
      },
    };
  }

  /** Routes share one copy of each stop. */
  private shared(stop: Stop): Stop {
    const kept = this.stops.get(stop.id) ?? compact(stop);
    this.stops.set(kept.id, kept);
    return kept;
  }
}
