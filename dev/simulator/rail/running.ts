import {
  DAY,
  HOUR,
  instantAt,
  MINUTE,
  parseClock,
  toTaipeiIso,
  type Instant,
  type LocalDate,
} from '@lailo/transit';
import { scatter } from '../scatter.ts';
import type { StopTime, TraTimetable } from './timetables.ts';

/** How long before it leaves a train shows on the live boards. */
const ANNOUNCED_FOR = HOUR / 2;
const USUAL_DELAYS = [0, 0, 0, 0, 0, 0, 0, 1, 2, 4, 7];

/** One day's run of a train, with the times that it really keeps. */
export interface Run {
  trainNo: string;
  delay: number;
  calls: { stop: StopTime; arrives: Instant; leaves: Instant; cancelled: boolean }[];
}

export function runOf(
  { TrainInfo, StopTimes }: TraTimetable,
  date: LocalDate,
  delay = USUAL_DELAYS[scatter(`delay ${TrainInfo.TrainNo}`, USUAL_DELAYS.length)]!,
): Run {
  const start = parseClock(StopTimes[0]!.ArrivalTime)!;
  const midnight = instantAt(date, delay);
  function instantOf(time: string): Instant {
    const minutes = parseClock(time)!;
    return midnight + minutes * MINUTE + (minutes < start ? DAY : 0);
  }
  const calls = StopTimes.map((stop) => ({
    stop,
    arrives: instantOf(stop.ArrivalTime),
    leaves: instantOf(stop.DepartureTime),
    cancelled: TrainInfo.SuspendedFlag === 1 || stop.SuspendedFlag === 1,
  }));
  return { trainNo: TrainInfo.TrainNo, delay, calls };
}

/** A run's row of `TrainLiveBoard`, while it has one. */
export function trainLiveRows({ trainNo, delay, calls }: Run, now: Instant): object[] {
  const made = calls.filter((call) => !call.cancelled);
  const [first, last] = [made[0], made.at(-1)];
  if (!first || !last || now < first.leaves - delay * MINUTE - ANNOUNCED_FOR) return [];
  if (now > last.leaves) return [];
  const call = made.findLast(({ arrives }) => arrives <= now) ?? first;
  return [
    {
      TrainNo: trainNo,
      StationID: call.stop.StationID,
      TrainStationStatus: now < call.leaves ? 1 : 2,
      DelayTime: delay,
      UpdateTime: toTaipeiIso(Math.min(now, call.leaves)),
    },
  ];
}

/** A run's rows of `StationLiveBoard`: one for each station that it will soon leave. */
export function stationLiveRows({ trainNo, delay, calls }: Run, now: Instant): object[] {
  return calls
    .filter(({ leaves }) => now <= leaves && leaves <= now + ANNOUNCED_FOR)
    .map(({ stop, cancelled }) => ({
      StationID: stop.StationID,
      TrainNo: trainNo,
      Platform: `${1 + (parseInt(trainNo) % 2)}${'AB'[scatter(trainNo, 2)]}`,
      ScheduleArrivalTime: `${stop.ArrivalTime}:00`,
      ScheduleDepartureTime: `${stop.DepartureTime}:00`,
      DelayTime: delay,
      RunningStatus: cancelled ? 2 : Math.sign(delay),
    }));
}
