import type { Call, Pattern } from './network.ts';
import {
  daysReaching,
  mayNotRunOn,
  runsOn,
  type CalendarDay,
  type Holidays,
  type Period,
  type Service,
} from './service-days.ts';
import { MINUTE, type Instant, type LocalDate } from './time.ts';

export interface Trip {
  patternId: string;
  operatorId: string | null;
  service: Service;
  /** Minutes after midnight at the first published call. */
  departure: number;
  /** Minutes from `departure` to each call; null or absent where none is published. */
  offsets: readonly (number | null)[];
}

/** Buses leave the first stop every `minMinutes` to `maxMinutes`. `end` can pass 24 hours. */
export interface HeadwayBand {
  patternId: string;
  operatorId: string | null;
  service: Service;
  start: number;
  end: number;
  minMinutes: number;
  maxMinutes: number;
}

/** First and last departures as the operator states them. `last` can pass 24 hours. */
export interface ServiceHours {
  patternId: string;
  service: Service;
  first: number;
  last: number;
}

export interface Schedule {
  trips: Trip[];
  bands: HeadwayBand[];
  hours: ServiceHours[];
}

/** One pattern's part. Stated hours are the roughest of the three, so they count only alone. */
export function scheduleOfPattern(schedule: Schedule, { id }: Pick<Pattern, 'id'>): Schedule {
  const isOwn = ({ patternId }: { patternId: string }): boolean => patternId === id;
  const trips = schedule.trips.filter(isOwn);
  const bands = schedule.bands.filter(isOwn);
  const hours = trips.length + bands.length > 0 ? [] : schedule.hours.filter(isOwn);
  return { trips, bands, hours };
}

/** The typical time from the first stop, to the minute. */
export function timeFromFirstStop({ runSeconds }: Pick<Call, 'runSeconds'>): number {
  return Math.round(runSeconds / 60) * MINUTE;
}

export interface CallTime {
  /** After midnight of the trip's own day, so it can pass 24 hours. */
  minutes: number;
  estimated: boolean;
}

/** A trip's time at a call. Unpublished ones follow the pattern's typical run times. */
export function timeAtCall(
  trip: Pick<Trip, 'departure' | 'offsets'>,
  calls: readonly Pick<Call, 'runSeconds'>[],
  order: number,
): CallTime {
  const { departure, offsets } = trip;
  const index = order - 1;
  const published = offsets[index];
  if (typeof published === 'number') return { minutes: departure + published, estimated: false };

  let before = Math.min(index, offsets.length - 1);
  while (offsets[before] === null) before--;
  let after = index + 1;
  while (offsets[after] === null) after++;

  const run = (from: number, to: number): number =>
    ((calls[to]?.runSeconds ?? 0) - (calls[from]?.runSeconds ?? 0)) / 60;
  const [earlier, later] = [offsets[before], offsets[after]];
  let offset: number;
  if (typeof later !== 'number') offset = (earlier ?? 0) + run(before, index);
  else if (typeof earlier !== 'number') offset = later - run(index, after);
  else offset = earlier + ((later - earlier) * run(before, index)) / (run(before, after) || 1);
  return { minutes: departure + Math.round(offset), estimated: true };
}

export interface ScheduledDeparture {
  trip: Trip;
  /** The day whose timetable holds the trip. */
  date: LocalDate;
  at: Instant;
  estimated: boolean;
  mayNotRun: boolean;
}

/** The pattern's trips that leave the call at `order` during `period`, soonest first. */
export function departuresDuring(
  period: Period,
  pattern: Pick<Pattern, 'id' | 'calls'>,
  order: number,
  trips: readonly Trip[],
  holidays: Holidays,
): ScheduledDeparture[] {
  const days = daysReaching(period, holidays);
  const departures: ScheduledDeparture[] = [];
  for (const trip of trips) {
    if (trip.patternId !== pattern.id) continue;
    const { minutes, estimated } = timeAtCall(trip, pattern.calls, order);
    for (const day of days) {
      const at = day.start + minutes * MINUTE;
      if (at < period.from || at >= period.to || !runsOn(trip.service, day)) continue;
      const mayNotRun = mayNotRunOn(trip.service, day);
      departures.push({ trip, date: day.date, at, estimated, mayNotRun });
    }
  }
  return departures.sort((a, b) => a.at - b.at);
}

export interface RunningBand extends Period {
  band: HeadwayBand;
}

/** The bands in force at the first stop at some time in `period`, earliest first. */
export function bandsDuring(
  period: Period,
  bands: readonly HeadwayBand[],
  holidays: Holidays,
): RunningBand[] {
  return daysReaching(period, holidays)
    .flatMap((day) =>
      bands
        .filter((band) => runsOn(band.service, day))
        .map((band) => ({
          band,
          from: day.start + band.start * MINUTE,
          to: day.start + band.end * MINUTE,
        })),
    )
    .filter(({ from, to }) => from < period.to && to > period.from)
    .sort((a, b) => a.from - b.from);
}

/** From the first stated departure to the last, at the first stop. */
export function hoursOn(day: CalendarDay, hours: readonly ServiceHours[]): Period[] {
  return hours
    .filter(({ service }) => runsOn(service, day))
    .map(({ first, last }) => ({
      from: day.start + first * MINUTE,
      to: day.start + last * MINUTE,
    }));
}
