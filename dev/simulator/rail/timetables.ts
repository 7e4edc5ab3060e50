import type { LocalDate } from '@lailo/transit';
import { LRUCache } from 'lru-cache';
import type { Snapshot } from '../snapshot.ts';

export interface StopTime {
  StationID: string;
  ArrivalTime: string;
  DepartureTime: string;
  SuspendedFlag?: number;
}

export interface TraTimetable {
  TrainInfo: { TrainNo: string; SuspendedFlag?: number };
  StopTimes: StopTime[];
}

export interface ThsrTimetable {
  DailyTrainInfo: { TrainNo: string };
  StopTimes: StopTime[];
}

export const TRA_TIMETABLE = '/v3/Rail/TRA/DailyTrainTimetable';
export const THSR_TIMETABLE = '/v2/Rail/THSR/DailyTimetable';

/** Reads a date's own recording, or else lets the snapshot's `Today` stand for it. */
export function recordedDays<Day extends object>(
  snapshot: Snapshot,
  path: string,
  empty: Day,
): (date: LocalDate) => Day {
  const days = new LRUCache<LocalDate, Day>({
    max: 3,
    memoMethod: (date) =>
      snapshot.read<Day>(`${path}/TrainDate/${date}`) ??
      snapshot.read<Day>(`${path}/Today`) ??
      empty,
  });
  return (date) => days.memo(date);
}

/** Cancels the calls at `stationIds`, or with none the whole train. */
export function cancel(train: TraTimetable, stationIds: string[]): TraTimetable {
  const whole = stationIds.length === 0;
  return {
    TrainInfo: { ...train.TrainInfo, SuspendedFlag: whole ? 1 : 2 },
    StopTimes: train.StopTimes.map((stop) => ({
      ...stop,
      SuspendedFlag: Number(whole || stationIds.includes(stop.StationID)),
    })),
  };
}
