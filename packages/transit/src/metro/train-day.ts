import type { HeadwayBand } from '../schedule.ts';
import { calendarDay, runsOn, type CalendarDay, type Service } from '../service-days.ts';
import type { Name } from '../text.ts';
import { distinctDays } from '../timetable/week.ts';

/** Trains further apart than this are caught by the timetable, not by turning up. */
export const LONGEST_HEADWAY_MINUTES = 30;
/** The share of a day's gaps, at each extreme, that are too odd to quote. */
const ODD_GAPS = 0.1;

/** The trains from one platform to one destination. Times are minutes, and can pass 24 hours. */
export interface Trains {
  platformId: string;
  headsign: Name;
  express: boolean;
  service: Service;
  first: number;
  last: number;
  /** Empty where the operator publishes only the first and last. */
  departures: number[];
  bands: HeadwayBand[];
}

export type Headway = Pick<HeadwayBand, 'minMinutes' | 'maxMinutes'>;

export function headwayBetween(departures: readonly number[]): Headway | null {
  const gaps = departures.slice(1).map((minutes, index) => minutes - departures[index]!);
  gaps.sort((a, b) => a - b);
  const odd = Math.floor(gaps.length * ODD_GAPS);
  const [minMinutes = 0, maxMinutes = 0] = [gaps[odd], gaps[gaps.length - 1 - odd]];
  return gaps.length > 1 && maxMinutes <= LONGEST_HEADWAY_MINUTES
    ? { minMinutes, maxMinutes }
    : null;
}

/** From the rush hour's to the late evening's. */
export function headwayAllDay({ departures, bands }: Trains): Headway | null {
  if (departures.length > 0 || bands.length === 0) return headwayBetween(departures);
  return {
    minMinutes: Math.min(...bands.map((band) => band.minMinutes)),
    maxMinutes: Math.max(...bands.map((band) => band.maxMinutes)),
  };
}

export function trainsOn(day: CalendarDay, all: readonly Trains[]): Trains[] {
  const runs = ({ service }: { service: Service }): boolean => runsOn(service, day);
  return all.filter(runs).map((trains) => ({ ...trains, bands: trains.bands.filter(runs) }));
}

export interface TrainDayKind {
  /** From Monday on, with 0 for Sunday. Empty for national holidays. */
  weekdays: number[];
  trains: Trains[];
}

/** The kinds of day that differ at a station. */
export function trainDayKinds(all: readonly Trains[]): TrainDayKind[] {
  return distinctDays(
    (date, holidays) => trainsOn(calendarDay(date, holidays), all),
    (day) =>
      JSON.stringify(
        day.map((each) => [each.headsign, each.first, each.last, headwayAllDay(each)]),
      ),
  ).map(({ weekdays, day }) => ({ weekdays, trains: day }));
}
