import { formatMinutes, type LocalDate } from '@lailo/transit';
import type { ScheduleRecord, TripRecord } from '../../simulator/bus/records.ts';
import { DAY_KINDS, HEADWAY_DAYS, bandsOf, serviceDay } from '../services.ts';
import type { SamplePattern } from './patterns.ts';

/** City buses publish the first stop's time alone. */
function stopTimes(pattern: SamplePattern, departure: number): TripRecord['StopTimes'] {
  const { route, stops, offsets, timed } = pattern;
  return stops.flatMap(({ StopUID, StopID, StopName, StopSequence }, index) => {
    const isPublished = index === 0 || (route.road && (!timed || index === stops.length - 1));
    if (!isPublished) return [];
    const time = formatMinutes(departure + (offsets[index] ?? 0));
    return { StopUID, StopID, StopName, StopSequence, ArrivalTime: time, DepartureTime: time };
  });
}

function tripsOf(pattern: SamplePattern, holidays: LocalDate[]): TripRecord[] {
  // As coach operators file it: the words say "not running" and the status says "normal".
  const SpecialDays = [{ Dates: holidays, ServiceStatus: 0, Description: '國定假日停駛' }];
  return DAY_KINDS.flatMap((days) =>
    (pattern.trips?.[days] ?? []).map((departure) => ({
      ServiceDay: serviceDay(days, Number),
      ...(pattern.route.road && days === 'weekdays' && { SpecialDays }),
      StopTimes: stopTimes(pattern, departure),
    })),
  ).map((trip, index) => ({ TripID: String(index + 1), ...trip }));
}

/** The operators of a joint coach route file a schedule each, and take its trips in turn. */
export function scheduleRecords(pattern: SamplePattern, holidays: LocalDate[]): ScheduleRecord[] {
  const { route, keys, headways } = pattern;
  if (!headways && !pattern.trips) return [];
  const trips = tripsOf(pattern, holidays);
  const bands =
    headways &&
    HEADWAY_DAYS.flatMap((days) =>
      bandsOf(headways, days).map((band) => ({ ...band, ServiceDay: serviceDay(days, Number) })),
    );
  return (route.road ? route.operators : [undefined]).map((OperatorID, turn, { length }) => ({
    ...keys,
    OperatorID,
    Timetables: pattern.trips && trips.filter((_trip, index) => index % length === turn),
    Frequencys: bands,
  }));
}

/** A sub-route's first and last departures, as `Route` states them. */
export function serviceHours({ headways, trips }: SamplePattern): object {
  const [weekdays, weekends] = HEADWAY_DAYS.map((days) => {
    const times = headways
      ? bandsOf(headways, days).flatMap((band) => [band.StartTime, band.EndTime])
      : (trips?.[days] ?? trips?.daily)?.map(formatMinutes);
    return times?.map((time) => time.replace(':', ''));
  });
  return {
    FirstBusTime: weekdays?.[0],
    LastBusTime: weekdays?.at(-1),
    HolidayFirstBusTime: weekends?.[0],
    HolidayLastBusTime: weekends?.at(-1),
  };
}
