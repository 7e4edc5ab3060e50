import {
  MINUTES_PER_DAY,
  parseClock,
  timeAtCall,
  type DateRange,
  type Service,
} from '@lailo/transit';
import { DWELL_SECONDS } from './driving.ts';
import type { Pattern, Series } from './model.ts';
import {
  WEEKDAY_NAMES,
  type FrequencyRecord,
  type ScheduleRecord,
  type ServiceRecord,
  type TripRecord,
} from './records.ts';

const SHORTEST_HEADWAY = 3;
/** A published time this little before the trip's first is a slip, not the next day. */
const SLIP_MINUTES = 120;

export function serviceOf({ ServiceDay, SpecialDays = [] }: ServiceRecord): Service {
  const datesWith = (status: number): DateRange[] =>
    SpecialDays.filter((special) => special.ServiceStatus === status).flatMap(
      ({ Dates = [], DatePeriod }): DateRange[] =>
        DatePeriod ? [[DatePeriod.StartDate, DatePeriod.EndDate]] : Dates.map((day) => [day, day]),
    );
  return {
    weekdays: WEEKDAY_NAMES.reduce((bits, day, bit) => bits | ((ServiceDay?.[day] ?? 1) << bit), 0),
    holidays: null,
    added: datesWith(1),
    cancelled: datesWith(2),
    doubtful: [],
  };
}

/** TDX's times wrap at midnight. */
function minutesBetween(from: number, to: number): number {
  return (to - from + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function tripSeries(trip: TripRecord, pattern: Pattern): Series[] {
  const bySequence = new Map(
    trip.StopTimes.map((time) => [time.StopSequence, time.DepartureTime ?? time.ArrivalTime]),
  );
  const times = pattern.calls.map(({ keys }) =>
    parseClock(bySequence.get(keys.StopSequence) ?? ''),
  );
  const departure = times.find((time) => time !== undefined);
  if (departure === undefined) return [];

  const published = times.map((time) =>
    time === undefined ? null : minutesBetween(departure - SLIP_MINUTES, time) - SLIP_MINUTES,
  );
  const calls = pattern.offsets.map((runSeconds) => ({ runSeconds }));
  const minutesAt = (index: number): number =>
    timeAtCall({ departure, offsets: published }, calls, index + 1).minutes;

  const first = minutesAt(0);
  const series = { service: serviceOf(trip), first, last: first, every: MINUTES_PER_DAY };
  if (bySequence.size === 1) return [{ ...series, offsets: pattern.offsets }];

  // Timetables give neighbouring stops the same minute, but a bus takes them in turn.
  let earliest = 0;
  const offsets = calls.map((_call, index) => {
    const offset = Math.max(earliest, (minutesAt(index) - first) * 60);
    earliest = offset + 2 * DWELL_SECONDS;
    return offset;
  });
  return [{ ...series, offsets }];
}

function headwaySeries(band: FrequencyRecord, { offsets }: Pattern): Series[] {
  const [first, end] = [parseClock(band.StartTime), parseClock(band.EndTime)];
  if (first === undefined || end === undefined) return [];
  const stated = [band.MinHeadwayMins, band.MaxHeadwayMins].filter((minutes) => minutes > 0);
  if (stated.length === 0) return [];
  const every = Math.max(SHORTEST_HEADWAY, (Math.min(...stated) + Math.max(...stated)) / 2);
  // The departure at the band's end belongs to the next band.
  const last = first + Math.max(0, minutesBetween(first, end) - every / 2);
  return [{ service: serviceOf(band), first, last, every, offsets }];
}

export function seriesOf(schedule: ScheduleRecord, pattern: Pattern): Series[] {
  return [
    ...(schedule.Timetables ?? []).flatMap((trip) => tripSeries(trip, pattern)),
    ...(schedule.Frequencys ?? []).flatMap((band) => headwaySeries(band, pattern)),
  ];
}
