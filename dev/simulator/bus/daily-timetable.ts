import { calendarDay, runsOn, toTaipeiIso, type LocalDate } from '@lailo/transit';
import { routeKeysOf } from './build-route.ts';
import type { ScheduleRecord } from './records.ts';
import { serviceOf } from './series.ts';

const SCHEDULED_TIME = 1;

/** `DailyTimeTable`: the trips of the standing schedule that run on one date. */
export function dailyTimetableRows(schedules: ScheduleRecord[], date: LocalDate): object[] {
  const day = calendarDay(date, new Set());
  const midnight = toTaipeiIso(day.start);
  return schedules.flatMap((schedule) => {
    const trips = (schedule.Timetables ?? []).filter((trip) => runsOn(serviceOf(trip), day));
    if (trips.length === 0) return [];
    return {
      BusDate: midnight,
      ...routeKeysOf(schedule),
      OperatorID: schedule.OperatorID,
      Timetables: trips.map(({ TripID, StopTimes }) => ({
        TripID,
        StopTimes: StopTimes.map((time) => ({ ...time, TimeType: SCHEDULED_TIME })),
      })),
      UpdateTime: midnight,
    };
  });
}
