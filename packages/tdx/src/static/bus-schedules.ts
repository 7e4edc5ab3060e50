import { z } from 'zod';
import { clock, direction, listOf, maybe, text } from './fields.ts';
import { headway, runningDays, toService } from './service.ts';

export const stopTime = z.object({
  StopUID: text,
  StopSequence: z.int(),
  ArrivalTime: maybe(clock),
  DepartureTime: maybe(clock),
});

const trip = runningDays.extend({ StopTimes: listOf(stopTime) }).transform((row) => ({
  service: toService(row),
  /** As the clock shows them: they wrap at midnight. */
  times: row.StopTimes.flatMap((time) => {
    const minutes = time.DepartureTime ?? time.ArrivalTime;
    return minutes === null ? [] : [{ stopId: time.StopUID, sequence: time.StopSequence, minutes }];
  }).sort((a, b) => a.sequence - b.sequence),
}));

const band = headway.and(runningDays.transform((days) => ({ service: toService(days) })));

export const busSchedule = z
  .object({
    RouteUID: text,
    SubRouteUID: maybe(text),
    Direction: maybe(direction),
    OperatorID: maybe(text),
    Timetables: listOf(trip),
    Frequencys: listOf(band),
  })
  .transform((row) => ({
    routeId: row.RouteUID,
    subRouteId: row.SubRouteUID ?? row.RouteUID,
    direction: row.Direction ?? 0,
    operatorId: row.OperatorID,
    trips: row.Timetables,
    bands: row.Frequencys,
  }));
export type BusSchedule = z.output<typeof busSchedule>;
