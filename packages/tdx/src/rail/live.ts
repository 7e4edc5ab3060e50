import type { Instant } from '@lailo/transit';
import type { PlatformReport, SeatsByLeg, TrainReport } from '@lailo/transit/rail';
import { z } from 'zod';
import { instantSchema, lenient } from '../live/fields.ts';
import { tdxPath } from '../request.ts';
import type { TdxQuery } from '../rows.ts';
import { coded, stationId } from './fields.ts';

const CANCELLED = 2;
const SEAT_CODES = { O: 'available', L: 'few', X: 'full' } as const;

const trainRow = z.object({
  TrainNo: z.string(),
  StationID: stationId,
  TrainStationStatus: coded({ 0: 'approaching', 1: 'at', 2: 'left' }),
  DelayTime: z.number(),
  UpdateTime: lenient(instantSchema),
});

/** Where every running TRA train is. A row without a time of its own is taken as from `now`. */
export function trainReportsQuery(now: Instant): TdxQuery<TrainReport> {
  return {
    path: '/v3/Rail/TRA/TrainLiveBoard',
    select: Object.keys(trainRow.shape),
    row: trainRow.transform((row) => ({
      trainNo: row.TrainNo,
      stationId: row.StationID,
      status: row.TrainStationStatus ?? 'at',
      delay: Math.max(row.DelayTime, 0),
      at: row.UpdateTime ?? now,
    })),
  };
}

const platformRow = z.object({
  TrainNo: z.string(),
  StationID: stationId,
  Platform: lenient(z.string()),
  RunningStatus: lenient(z.number()),
});

export const PLATFORM_REPORTS: TdxQuery<PlatformReport> = {
  path: '/v3/Rail/TRA/StationLiveBoard',
  select: Object.keys(platformRow.shape),
  row: platformRow.transform((row) => ({
    trainNo: row.TrainNo,
    stationId: row.StationID,
    // An undecided platform is empty or 00.
    platform: row.Platform?.trim().replace(/^0+/, '') || undefined,
    cancelled: row.RunningStatus === CANCELLED,
  })),
};

const seatStatus = lenient(z.enum(['O', 'L', 'X']).transform((code) => SEAT_CODES[code]));

const leg = z
  .object({ StationID: z.string(), StandardSeatStatus: seatStatus, BusinessSeatStatus: seatStatus })
  .transform(({ StationID, StandardSeatStatus: standard, BusinessSeatStatus: business }) => {
    return [StationID, { standard, business }] as const;
  });

/** The seats left on every THSR train of a day. */
export function seatsQuery(date: string): TdxQuery<readonly [trainNo: string, SeatsByLeg]> {
  return {
    path: tdxPath`/v2/Rail/THSR/AvailableSeatStatus/Train/Leg/TrainDate/${date}`,
    row: z
      .object({ TrainNo: z.string(), StopStations: z.array(leg) })
      .transform((row) => [row.TrainNo, new Map(row.StopStations)] as const),
  };
}
