import { minBy } from '../collections.ts';
import { HOUR, MINUTE, type Instant } from '../time.ts';
import type { TrainProgress } from './answers.ts';
import type { Train, TrainCall } from './train.ts';

/** Where TRA last saw a train, which may be a station that it only passes. */
export interface TrainReport {
  trainNo: string;
  stationId: string;
  status: 'approaching' | 'at' | 'left';
  /** Minutes late. */
  delay: number;
  at: Instant;
}

/** What a station's own board says of a train that is nearly there. */
export interface PlatformReport {
  trainNo: string;
  stationId: string;
  platform: string | undefined;
  cancelled: boolean;
}

const OFFSETS = { approaching: -0.5, at: 0, left: 0.5 };

/** Live feeds give no date, and last night's train shares its number with tonight's. */
export function isRunningAround({ calls }: Train, time: Instant): boolean {
  return calls[0]!.departure - 2 * HOUR <= time && time <= calls.at(-1)!.arrival + 2 * HOUR;
}

/** Where the timetable puts a train at `time`, counted as `TrainProgress.position` is. */
export function scheduledPosition(
  calls: readonly Pick<TrainCall, 'arrival' | 'departure'>[],
  time: Instant,
): number {
  const next = calls.findIndex(({ departure }) => departure > time);
  if (next < 0) return calls.length - 1;
  return next > 0 && time < calls[next]!.arrival ? next - 0.5 : next;
}

/** Undefined unless the report is of this run. */
export function progressOf(train: Train, report: TrainReport): TrainProgress | undefined {
  const { calls } = train;
  const { delay } = report;
  const timetableTime = report.at - delay * MINUTE;
  if (!isRunningAround(train, timetableTime)) return undefined;

  // A round-island train calls at Taipei twice.
  const call = minBy(
    calls.filter(({ stationId }) => stationId === report.stationId),
    ({ departure }) => Math.abs(departure - timetableTime),
  );
  // Having passed a station, it is between calls, whatever the timetable says.
  const position = call
    ? calls.indexOf(call) + OFFSETS[report.status]
    : Math.max(Math.ceil(scheduledPosition(calls, timetableTime)), 1) - 0.5;
  return { delay, position: Math.min(Math.max(position, 0), calls.length - 1) };
}
