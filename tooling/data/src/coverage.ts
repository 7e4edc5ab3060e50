import { REGIONS, groupBy, type Region } from '@lailo/transit';
import type { PatternDraft, RouteWithPatterns } from './drafts.ts';
import { sum } from './numbers.ts';

export interface Coverage {
  routes: number;
  patterns: number;
  trips: number;
  routesWithShape: number;
  routesWithSchedule: number;
}

export type Area = Region | 'Metro' | 'Ferry';

function areaOf({ mode, region }: RouteWithPatterns): Area {
  return ({ bus: region, coach: region, metro: 'Metro', ferry: 'Ferry' } as const)[mode];
}

function coverageOf(routes: readonly RouteWithPatterns[]): Coverage {
  const patterns = routes.flatMap((route) => route.patterns);
  const routesWith = (has: (pattern: PatternDraft) => unknown): number =>
    routes.filter((route) => route.patterns.some(has)).length;
  return {
    routes: routes.length,
    patterns: patterns.length,
    trips: sum(patterns.map((pattern) => pattern.trips.length)),
    routesWithShape: routesWith(({ course }) => course.shape),
    routesWithSchedule: routesWith(({ trips, bands }) => trips.length + bands.length),
  };
}

/** Lists every area, so that one which the snapshot lacks shows as a row of zeros. */
export function coverageByArea(routes: readonly RouteWithPatterns[]): Record<Area, Coverage> {
  const byArea = groupBy(routes, areaOf);
  const areas: Area[] = [...REGIONS, 'Metro', 'Ferry'];
  const rows = areas.map((area) => [area, coverageOf(byArea.get(area) ?? [])]);
  return Object.fromEntries(rows) as Record<Area, Coverage>;
}
