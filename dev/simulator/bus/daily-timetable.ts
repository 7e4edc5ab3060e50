import { gunzipSync, gzipSync } from 'node:zlib';
import {
  MINUTES_PER_DAY,
  calendarDay,
  dateOf,
  formatMinutes,
  parseClock,
  runsOn,
  toTaipeiIso,
  type Clock,
  type Region,
} from '@lailo/transit';
import { BadRequest } from '../feed.ts';
import { routeKeysOf } from './build-route.ts';
import type { Network } from './network.ts';
import type { RetimeOrder } from './orders.ts';
import { perRegion } from './per-region.ts';
import type { ScheduleRecord, TripRecord } from './records.ts';
import { serviceOf } from './series.ts';

const SCHEDULED_TIME = 1;

function names(order: RetimeOrder, schedule: ScheduleRecord, trip: TripRecord): boolean {
  return (
    order.routeId === schedule.RouteUID &&
    (order.subRouteId ?? schedule.SubRouteUID) === schedule.SubRouteUID &&
    order.departure === trip.StopTimes[0]?.DepartureTime
  );
}

function dailyTrip({ TripID, StopTimes }: TripRecord, laterBy = 0): object {
  function moved(time = ''): string | undefined {
    const minutes = parseClock(time);
    return minutes === undefined ? undefined : formatMinutes(minutes + laterBy + MINUTES_PER_DAY);
  }
  return {
    TripID,
    StopTimes: StopTimes.map((call) => ({
      ...call,
      ArrivalTime: moved(call.ArrivalTime),
      DepartureTime: moved(call.DepartureTime),
      TimeType: SCHEDULED_TIME,
    })),
  };
}

/** `DailyTimeTable`: the standing schedule's trips for today, with any that were retimed. */
export class DailyTimetable {
  private changes: (RetimeOrder & { date: string })[] = [];
  // Compressed, the country's coach schedules take a fraction of the memory.
  private readonly schedulesIn = perRegion((region) => {
    const byRoute = this.network.recordsByRoute<ScheduleRecord>('Schedule', region);
    return new Map<unknown, Buffer>(
      [...byRoute].map(([id, schedules]) => [
        id,
        gzipSync(JSON.stringify(schedules), { level: 1 }),
      ]),
    );
  });

  constructor(
    private readonly network: Network,
    private readonly clock: Clock,
  ) {}

  rows(region: Region, routeIds?: ReadonlySet<unknown>): object[] {
    const day = calendarDay(dateOf(this.clock.now()), new Set());
    const midnight = toTaipeiIso(day.start);
    const changes = this.changes.filter(({ date }) => date === day.date);

    return this.schedules(region, routeIds).flatMap((schedule) => {
      const Timetables = (schedule.Timetables ?? [])
        .filter((trip) => runsOn(serviceOf(trip), day))
        .flatMap((trip) => {
          const change = changes.findLast((order) => names(order, schedule, trip));
          return change?.minutes === null ? [] : dailyTrip(trip, change?.minutes);
        });
      if (Timetables.length === 0) return [];
      const keys = { ...routeKeysOf(schedule), OperatorID: schedule.OperatorID };
      return { BusDate: midnight, ...keys, Timetables, UpdateTime: midnight };
    });
  }

  retime(order: RetimeOrder): void {
    const { id, region } = this.network.route(order.routeId);
    const exists = this.schedules(region, [id]).some((schedule) =>
      schedule.Timetables?.some((trip) => names(order, schedule, trip)),
    );
    if (!exists) throw new BadRequest(`No trip of route ${id} sets out at ${order.departure}`);
    this.changes.push({ ...order, date: dateOf(this.clock.now()) });
  }

  reset(): void {
    this.changes = [];
  }

  private schedules(region: Region, routeIds?: Iterable<unknown>): ScheduleRecord[] {
    const packed = this.schedulesIn(region);
    return [...(routeIds ?? packed.keys())].flatMap((id) => {
      const bytes = packed.get(id);
      return bytes ? (JSON.parse(gunzipSync(bytes).toString()) as ScheduleRecord[]) : [];
    });
  }
}
