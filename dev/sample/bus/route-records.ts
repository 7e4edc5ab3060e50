import { fail } from '../notation.ts';
import type { SamplePattern } from './patterns.ts';
import type { RegionFile, RouteEntry } from './region-file.ts';
import { serviceHours } from './schedules.ts';

const ROUTE_TYPES = { city: 11, highway: 12, freeway: 13 };
const ROADWORKS_DELAY = { Status: 2, Cause: 4, Effect: 7 };

export function operatorRecord(id: string, { operators, region }: RegionFile): object {
  const { name, phone, url } = operators[id] ?? fail(`no operator ${id} in ${region}`);
  return { OperatorID: id, OperatorName: name, OperatorPhone: phone, OperatorUrl: url };
}

export function routeRecord(patterns: SamplePattern[], file: RegionFile): object {
  const { route, keys, stops } = patterns[0] ?? fail(`a route with no pattern in ${file.region}`);
  const { from = stops[0]?.StopName, to = stops.at(-1)?.StopName } = route;
  return {
    RouteUID: keys.RouteUID,
    RouteID: keys.RouteID,
    RouteName: keys.RouteName,
    BusRouteType: ROUTE_TYPES[route.road ?? 'city'],
    Operators: route.operators.map((id) => operatorRecord(id, file)),
    DepartureStopNameZh: from?.Zh_tw,
    DepartureStopNameEn: from?.En,
    DestinationStopNameZh: to?.Zh_tw,
    DestinationStopNameEn: to?.En,
    SubRoutes: patterns.map((pattern) => ({
      SubRouteUID: pattern.keys.SubRouteUID,
      SubRouteID: pattern.keys.SubRouteID,
      SubRouteName: pattern.keys.SubRouteName,
      Direction: pattern.direction,
      OperatorIDs: route.operators,
      Headsign: pattern.headsign?.Zh_tw,
      HeadsignEn: pattern.headsign?.En,
      ...(!route.road && serviceHours(pattern)),
    })),
  };
}

/** A joint coach route has one stop list for each operator. */
export function stopListRecords({ route, keys, stops }: SamplePattern, file: RegionFile): object[] {
  const operators = route.operators.map((id) => operatorRecord(id, file));
  const filers = route.road ? operators.map((operator) => [operator]) : [operators];
  return filers.map((Operators) => ({ ...keys, Operators, Stops: stops }));
}

/** With no end, so that it shows on any date. */
export function alertRecords({ id, name, alert }: RouteEntry): object[] {
  if (!alert) return [];
  return [
    {
      AlertID: id,
      Title: alert.title,
      Description: alert.description,
      ...ROADWORKS_DELAY,
      Scope: { Routes: [{ RouteID: id, RouteName: name }] },
      StartTime: '2026-01-01T00:00:00+08:00',
    },
  ];
}
