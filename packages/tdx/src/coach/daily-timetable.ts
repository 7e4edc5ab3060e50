import type { DailyListing } from '@lailo/transit/coach';
import { z } from 'zod';
import { busPath, oneOf } from '../request.ts';
import type { TdxQuery } from '../rows.ts';
import { stopTime } from '../static/bus-schedules.ts';
import { direction, listOf, maybe, text } from '../static/fields.ts';
import { operatorId } from './ids.ts';

const ESTIMATED_TIME = 0;

const typedTime = stopTime.extend({ TimeType: maybe(z.number()) });

/** TDX's own estimates after the first stop are left out, so that those times show as estimated. */
const trip = z.object({ StopTimes: listOf(typedTime) }).transform(({ StopTimes }) =>
  StopTimes.sort((a, b) => a.StopSequence - b.StopSequence).flatMap((time, index) => {
    const minutes = time.DepartureTime ?? time.ArrivalTime;
    if (minutes === null || (index > 0 && time.TimeType === ESTIMATED_TIME)) return [];
    return { stopId: time.StopUID, sequence: time.StopSequence, minutes };
  }),
);

const record = z.object({
  BusDate: z
    .string()
    .transform((date) => date.slice(0, 10))
    .pipe(z.iso.date()),
  RouteUID: text,
  SubRouteUID: text,
  Direction: direction,
  OperatorID: operatorId,
  Timetables: listOf(trip),
});

const listing = record.transform((row): DailyListing => ({
  date: row.BusDate,
  routeId: row.RouteUID,
  subRouteId: row.SubRouteUID,
  direction: row.Direction,
  operatorId: row.OperatorID,
  trips: row.Timetables,
}));

export function dailyTimetables(routeIds: readonly string[]): TdxQuery<DailyListing> {
  return {
    path: busPath('DailyTimeTable', 'InterCity'),
    select: Object.keys(record.shape),
    filter: oneOf('RouteUID', routeIds),
    row: listing,
  };
}
