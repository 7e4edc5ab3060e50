import { DAY, HOUR, instantAt, MINUTE, type LocalDate, type RailKind } from '@lailo/transit';
import {
  FACILITIES,
  lineOf,
  wayOf,
  type Facility,
  type Train,
  type TrainCall,
} from '@lailo/transit/rail';
import { z } from 'zod';
import { lenient } from '../live/fields.ts';
import { tdxPath } from '../request.ts';
import type { TdxQuery } from '../rows.ts';
import { clock, text } from '../static/fields.ts';
import { coded, stationId, toTrainType, way } from './fields.ts';

const CHARTERED = /專開|郵輪|觀光|團體/;

const flag = coded({ 0: false, 1: true });
const chinese = lenient(z.object({ Zh_tw: text }).transform((name) => name.Zh_tw));

const stopTimes = z
  .array(
    z
      .object({
        StopSequence: z.number(),
        StationID: stationId,
        ArrivalTime: lenient(clock),
        DepartureTime: lenient(clock),
        SuspendedFlag: flag,
      })
      .refine((stop) => (stop.ArrivalTime ?? stop.DepartureTime) !== undefined),
  )
  .min(2);

function toCalls(
  stops: z.output<typeof stopTimes>,
  date: LocalDate,
  cancelled = false,
): TrainCall[] {
  const midnight = instantAt(date);
  let previous = midnight;
  return stops
    .sort((a, b) => a.StopSequence - b.StopSequence)
    .map(({ StationID, ArrivalTime, DepartureTime, SuspendedFlag }) => {
      const leaves = (DepartureTime ?? ArrivalTime)! * MINUTE;
      const dwell = ArrivalTime === undefined ? 0 : (leaves - ArrivalTime * MINUTE + DAY) % DAY;
      // Times wrap to 00:00, and the field that should say where isn't always set.
      const departure = midnight + leaves + (midnight + leaves < previous - HOUR ? DAY : 0);
      previous = departure;
      return {
        stationId: StationID,
        arrival: dwell < DAY / 2 ? departure - dwell : departure,
        departure,
        cancelled: cancelled || !!SuspendedFlag,
      };
    });
}

const traRow = z.object({
  TrainInfo: z.object({
    TrainNo: text,
    Direction: way,
    TrainTypeCode: lenient(z.string()),
    TrainTypeName: chinese,
    TripLine: coded({ 1: 'mountain', 2: 'coast', 3: 'chengzhui' }),
    WheelChairFlag: flag,
    BikeFlag: flag,
    BreastFeedFlag: flag,
    DiningFlag: flag,
    // 2, partly cancelled, leaves it to each call's own flag.
    SuspendedFlag: flag,
    Note: lenient(text),
  }),
  StopTimes: stopTimes,
});

function toTraTrain(
  { TrainInfo: info, StopTimes }: z.output<typeof traRow>,
  date: LocalDate,
): Train {
  const calls = toCalls(StopTimes, date, info.SuspendedFlag);
  const typeName = info.TrainTypeName ?? '';
  const has: Record<Facility, boolean | undefined> = {
    wheelchair: info.WheelChairFlag ?? typeName.includes('有身障座位'),
    bikes: info.BikeFlag ?? typeName.includes('有自行車車廂'),
    nursing: info.BreastFeedFlag,
    dining: info.DiningFlag,
  };
  return {
    summary: {
      kind: 'tra',
      trainNo: info.TrainNo,
      date,
      type: toTrainType(Number(info.TrainTypeCode), typeName),
      chartered: CHARTERED.test(typeName),
      terminus: calls.at(-1)!.stationId,
      facilities: FACILITIES.filter((facility) => has[facility]),
    },
    way: info.Direction ?? wayOf(calls),
    line: info.TripLine ?? lineOf(calls),
    note: info.Note,
    calls,
  };
}

const thsrRow = z.object({
  DailyTrainInfo: z.object({ TrainNo: text, Note: chinese }),
  StopTimes: stopTimes,
});

function toThsrTrain(row: z.output<typeof thsrRow>, date: LocalDate): Train {
  const calls = toCalls(row.StopTimes, date);
  return {
    summary: {
      kind: 'thsr',
      trainNo: row.DailyTrainInfo.TrainNo,
      date,
      type: 'highSpeed',
      chartered: false,
      terminus: calls.at(-1)!.stationId,
      facilities: [],
    },
    way: wayOf(calls),
    line: undefined,
    note: row.DailyTrainInfo.Note,
    calls,
  };
}

/** Every train that sets out on `date`. */
export function timetableQuery(kind: RailKind, date: LocalDate): TdxQuery<Train> {
  return kind === 'tra'
    ? {
        path: tdxPath`/v3/Rail/TRA/DailyTrainTimetable/TrainDate/${date}`,
        row: traRow.transform((row) => toTraTrain(row, date)),
      }
    : {
        path: tdxPath`/v2/Rail/THSR/DailyTimetable/TrainDate/${date}`,
        row: thsrRow.transform((row) => toThsrTrain(row, date)),
      };
}
