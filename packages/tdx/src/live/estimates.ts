import { DAY, HOUR, dateOf, instantAt, parseClock, type Instant } from '@lailo/transit';
import type { EstimateReport, ReportedBus, StopState } from '@lailo/transit/arrivals';
import { z } from 'zod';
import { instantSchema, lenient, routeKeys, toDirection, toPlate } from './fields.ts';
import type { LiveFeed } from './live-feed.ts';

/** By StopStatus. */
export const STATES: StopState[] = ['running', 'notDeparted', 'skipped', 'ended', 'dayOff'];

const busSchema = z.object({
  PlateNumb: lenient(z.string()),
  EstimateTime: lenient(z.number().nonnegative()),
  IsLastBus: lenient(z.boolean()),
});

const rowSchema = busSchema.extend({
  ...routeKeys,
  StopUID: z.string(),
  StopSequence: lenient(z.number()),
  StopStatus: lenient(z.number()),
  NextBusTime: lenient(instantSchema),
  ScheduledTime: lenient(z.string()),
  Estimates: lenient(z.array(busSchema)),
  SrcTransTime: lenient(instantSchema),
  SrcUpdateTime: lenient(instantSchema),
  UpdateTime: instantSchema,
});

function toBuses(row: z.output<typeof busSchema>): ReportedBus[] {
  if (row.EstimateTime === undefined) return [];
  return [{ seconds: row.EstimateTime, plate: toPlate(row.PlateNumb), last: !!row.IsLastBus }];
}

/** `HH:mm` has no date: it is the first such time from a little before the report. */
function scheduledInstant(clock: string | undefined, reportedAt: Instant): Instant | undefined {
  const minutes = clock ? parseClock(clock) : undefined;
  if (minutes === undefined) return undefined;
  const earliest = reportedAt - 3 * HOUR;
  const at = instantAt(dateOf(earliest), minutes);
  return at < earliest ? at + DAY : at;
}

function toReport(row: z.output<typeof rowSchema>): EstimateReport {
  // Never DataTime, which stands still while the Highway Bureau counts an estimate down.
  const at = row.SrcTransTime ?? row.SrcUpdateTime ?? row.UpdateTime;
  return {
    routeId: row.RouteUID,
    subRouteId: row.SubRouteUID,
    direction: toDirection(row.Direction),
    stopId: row.StopUID,
    sequence: row.StopSequence,
    at,
    state: STATES[row.StopStatus ?? 0] ?? 'running',
    buses: row.Estimates ? [row, ...row.Estimates].flatMap(toBuses) : toBuses(row),
    nextDeparture: row.NextBusTime ?? scheduledInstant(row.ScheduledTime, at),
  };
}

/** N1: the next bus at each stop. */
export const ESTIMATES: LiveFeed<EstimateReport> = {
  resource: 'EstimatedTimeOfArrival',
  select: Object.keys(rowSchema.shape),
  row: rowSchema.transform(toReport),
  bytesPerRoute: 700,
};
