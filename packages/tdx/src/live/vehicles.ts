import type { PositionReport, StopEventReport, VehicleReport } from '@lailo/transit/arrivals';
import { z } from 'zod';
import { instantSchema, lenient, routeKeys, toDirection, toPlate } from './fields.ts';
import type { LiveFeed } from './live-feed.ts';

const DUTY_ENDED = 2;
const OUT_OF_SERVICE = 99;
const ENTERED_STOP = 1;

const vehicleSchema = z.object({
  ...routeKeys,
  PlateNumb: z.string().transform(toPlate).pipe(z.string()),
  DutyStatus: lenient(z.number()),
  BusStatus: lenient(z.number()),
  GPSTime: instantSchema,
});

const positionSchema = vehicleSchema.extend({
  // A unit without a fix reports (0, 0).
  BusPosition: z.object({
    PositionLat: z.number().positive().max(90),
    PositionLon: z.number().positive().max(180),
  }),
});

const stopEventSchema = vehicleSchema.extend({
  StopUID: z.string(),
  StopSequence: lenient(z.number()),
  A2EventType: lenient(z.number()),
});

function toVehicleReport(row: z.output<typeof vehicleSchema>): VehicleReport {
  return {
    routeId: row.RouteUID,
    subRouteId: row.SubRouteUID,
    direction: toDirection(row.Direction),
    at: row.GPSTime,
    plate: row.PlateNumb,
    onDuty: row.DutyStatus !== DUTY_ENDED && row.BusStatus !== OUT_OF_SERVICE,
  };
}

/** A1: where each bus is. */
export const POSITIONS: LiveFeed<PositionReport> = {
  resource: 'RealTimeByFrequency',
  select: Object.keys(positionSchema.shape),
  row: positionSchema.transform((row) => ({
    lat: row.BusPosition.PositionLat,
    lon: row.BusPosition.PositionLon,
    ...toVehicleReport(row),
  })),
  bytesPerRoute: 120,
};

/** A2: the stop that each bus last entered or left. */
export const STOP_EVENTS: LiveFeed<StopEventReport> = {
  resource: 'RealTimeNearStop',
  select: Object.keys(stopEventSchema.shape),
  row: stopEventSchema.transform((row) => ({
    stopId: row.StopUID,
    sequence: row.StopSequence,
    atStop: row.A2EventType === ENTERED_STOP,
    ...toVehicleReport(row),
  })),
  bytesPerRoute: 100,
};
