import type { Route, Service } from '@lailo/transit';
import { z } from 'zod';
import { withoutLegalForm } from './english.ts';
import { clock, direction, english, listOf, maybe, name, text, toName } from './fields.ts';
import { DAYS_OFF, WORKING_DAYS, endAfter } from './service.ts';

const ROADS: Record<number, Route['road']> = { 12: 'highway', 13: 'freeway' };

/** Its `id` is unique only within a region. */
export const busOperator = z
  .object({
    OperatorID: text,
    OperatorName: name,
    OperatorPhone: maybe(text),
    OperatorUrl: maybe(z.url({ protocol: /^https?$/ })),
  })
  .transform((row) => ({
    id: row.OperatorID,
    name: { zh: withoutLegalForm(row.OperatorName.zh), en: withoutLegalForm(row.OperatorName.en) },
    phone: row.OperatorPhone,
    url: row.OperatorUrl,
  }));

function statedHours(service: Service, first: number | null, last: number | null) {
  return first === null || last === null ? [] : [{ service, first, last: endAfter(first, last) }];
}

const subRoute = z
  .object({
    SubRouteUID: text,
    Direction: direction,
    OperatorIDs: listOf(text),
    Headsign: maybe(text),
    HeadsignEn: english,
    FirstBusTime: maybe(clock),
    LastBusTime: maybe(clock),
    HolidayFirstBusTime: maybe(clock),
    HolidayLastBusTime: maybe(clock),
  })
  .transform((row) => ({
    subRouteId: row.SubRouteUID,
    direction: row.Direction,
    operatorIds: row.OperatorIDs,
    description: toName(row.Headsign, row.HeadsignEn),
    hours: [
      ...statedHours(WORKING_DAYS, row.FirstBusTime, row.LastBusTime),
      ...statedHours(DAYS_OFF, row.HolidayFirstBusTime, row.HolidayLastBusTime),
    ],
  }));

export const busRoute = z
  .object({
    RouteUID: text,
    RouteName: name,
    BusRouteType: maybe(z.number()),
    Operators: listOf(busOperator),
    SubRoutes: listOf(subRoute),
    DepartureStopNameZh: maybe(text),
    DepartureStopNameEn: english,
    DestinationStopNameZh: maybe(text),
    DestinationStopNameEn: english,
  })
  .transform((row) => ({
    id: row.RouteUID,
    name: row.RouteName,
    road: ROADS[row.BusRouteType ?? 0] ?? null,
    operators: row.Operators,
    subRoutes: row.SubRoutes,
    origin: toName(row.DepartureStopNameZh, row.DepartureStopNameEn),
    destination: toName(row.DestinationStopNameZh, row.DestinationStopNameEn),
  }));
export type BusRoute = z.output<typeof busRoute>;
