import { z } from 'zod';
import type { TdxQuery } from '../rows.ts';
import { clock, direction, lines, listOf, maybe, name, text } from './fields.ts';
import { station } from './rail.ts';
import { endAfter, headway, serviceDay } from './service.ts';

/** TDX lists each light railway as a system of its own. */
export const METRO_FEEDS = [
  'TRTC',
  'NTMC',
  'NTDLRT',
  'NTALRT',
  'TYMC',
  'TMRT',
  'KRTC',
  'KLRT',
] as const;
export type MetroFeed = (typeof METRO_FEEDS)[number];

const line = z
  .object({ LineID: text, LineName: name, LineColor: maybe(text.regex(/^#[\da-f]{6}$/i)) })
  .transform((row) => ({ id: row.LineID, name: row.LineName, colour: row.LineColor }));

const stationOrder = z
  .object({
    LineID: text,
    RouteID: maybe(text),
    Direction: maybe(direction),
    Stations: listOf(z.object({ Sequence: z.number(), StationID: text })),
  })
  .transform((row) => ({
    lineId: row.LineID,
    routeId: row.RouteID ?? row.LineID,
    direction: row.Direction ?? 0,
    stationIds: row.Stations.sort((a, b) => a.Sequence - b.Sequence).map((each) => each.StationID),
  }));
export type StationOrder = z.output<typeof stationOrder>;

const shape = z
  .object({ LineID: text, Geometry: lines })
  .transform((row) => ({ lineId: row.LineID, parts: row.Geometry }));

const frequency = z
  .object({
    RouteID: text,
    ServiceDay: serviceDay,
    OperationTime: maybe(z.object({ StartTime: clock, EndTime: clock })),
    Headways: listOf(headway),
  })
  .transform(({ RouteID, ServiceDay: service, OperationTime: open, Headways }) => ({
    routeId: RouteID,
    bands: Headways.map((band) => ({ ...band, service })),
    hours: open
      ? [{ service, first: open.StartTime, last: endAfter(open.StartTime, open.EndTime) }]
      : [],
  }));
export type MetroFrequency = z.output<typeof frequency>;

const hop = z
  .object({
    FromStationID: text,
    ToStationID: text,
    RunTime: z.number().positive(),
    StopTime: maybe(z.number()),
  })
  .transform((row) => ({
    from: row.FromStationID,
    to: row.ToStationID,
    runSeconds: row.RunTime,
    dwellSeconds: row.StopTime ?? 0,
  }));
export type MetroHop = z.output<typeof hop>;

const EXPRESS_TRAIN_TYPE = 2;
const isExpress = maybe(z.number()).transform((type) => type === EXPRESS_TRAIN_TYPE);

const stationTimetable = z
  .object({
    LineID: text,
    RouteID: text,
    Direction: direction,
    StationID: text,
    DestinationStaionID: text, // TDX's own spelling
    ServiceDay: serviceDay,
    Timetables: listOf(
      z.object({ DepartureTime: clock, StoppingPatternID: maybe(text), TrainType: isExpress }),
    ),
  })
  .transform((row) =>
    row.Timetables.map((train) => ({
      lineId: row.LineID,
      routeId: row.RouteID,
      direction: row.Direction,
      stationId: row.StationID,
      destinationId: row.DestinationStaionID,
      service: row.ServiceDay,
      minutes: train.DepartureTime,
      stoppingPattern: train.StoppingPatternID,
      express: train.TrainType,
    })),
  );
export type MetroDeparture = z.output<typeof stationTimetable>[number];

/** Kaohsiung lists each terminus as its own destination, with blank times. */
const firstAndLast = z
  .object({
    StationID: text,
    DestinationStaionID: text,
    TripHeadSign: maybe(text),
    TrainType: isExpress,
    ServiceDay: serviceDay,
    FirstTrainTime: maybe(clock),
    LastTrainTime: maybe(clock),
  })
  .transform(({ FirstTrainTime: first, LastTrainTime: last, ...row }) =>
    (first === null || last === null ? [] : [first, last]).map((minutes) => ({
      stationId: row.StationID,
      destinationId: row.DestinationStaionID,
      direction: row.TripHeadSign?.startsWith('逆行') ? (1 as const) : null,
      express: row.TrainType,
      service: row.ServiceDay,
      minutes,
    })),
  );

function perFeed<Row>(resource: string, row: z.ZodType<Row>): (feed: MetroFeed) => TdxQuery<Row> {
  return (feed) => ({ path: `/v2/Rail/Metro/${resource}/${feed}`, row });
}

export const METRO_DATASETS = {
  stations: perFeed('Station', station),
  lines: perFeed('Line', line),
  lineOrders: perFeed('StationOfLine', stationOrder),
  routeOrders: perFeed('StationOfRoute', stationOrder),
  shapes: perFeed('Shape', shape),
  frequencies: perFeed('Frequency', frequency),
  hops: perFeed(
    'S2STravelTime',
    z.object({ TravelTimes: listOf(hop) }).transform((row) => row.TravelTimes),
  ),
  departures: perFeed('StationTimeTable', stationTimetable),
  firstAndLast: perFeed('FirstLastTimetable', firstAndLast),
};
