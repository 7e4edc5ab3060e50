import { isOnRoad, progressOf } from './driving.ts';
import type { Route, Scene } from './model.ts';
import type { RouteListing, RouteReport } from './orders.ts';

export function listRoute({ id, patterns }: Route): RouteListing {
  return { id, name: patterns[0]?.keys.RouteName.Zh_tw ?? id };
}

export function reportRoute({ route, runs, at }: Scene): RouteReport {
  return {
    ...listRoute(route),
    patterns: route.patterns.map((pattern) => ({
      subRouteId: pattern.keys.SubRouteUID,
      direction: pattern.direction,
      stops: pattern.calls.map(({ keys, lat, lon }) => ({
        stopId: keys.StopUID,
        name: keys.StopName.Zh_tw ?? keys.StopUID,
        lat,
        lon,
      })),
      buses: runs
        .filter((run) => run.pattern === pattern && isOnRoad(run, at))
        .map((run) => {
          const { index, atStop } = progressOf(run, at);
          return { plate: run.plate, order: index + 1, atStop };
        }),
    })),
  };
}
