import { minBy, uniqueBy } from '../collections.ts';
import { bandsDuring, departuresDuring, timeAtCall, timeFromFirstStop } from '../schedule.ts';
import type { HeadwayBand, Trip } from '../schedule.ts';
import {
  calendarDay,
  mayNotRunOn,
  servicePeriod,
  type Holidays,
  type Period,
} from '../service-days.ts';
import { addDays, dateOf, MINUTE, type Instant, type LocalDate } from '../time.ts';
import { correctTrips, type Correction } from './corrections.ts';
import type { Corridor, Leg } from './corridor.ts';
import { subRouteKey } from './stop-lists.ts';

/** How many days after today a rider can look at. */
export const DAYS_AHEAD = 7;

interface RideTimes {
  /** The same for a trip that both partners of a joint route list. */
  id: string;
  leg: Leg;
  departsAt: Instant;
  /** The same as `departsAt` for a trip. A band's coaches keep leaving until then. */
  lastDepartsAt: Instant;
  minutes: number;
  departureEstimated: boolean;
  arrivalEstimated: boolean;
  mayNotRun: boolean;
}

/** One trip along a leg, or a spell of coaches too frequent to be timetabled. */
export type Ride = RideTimes &
  ({ trip: Trip; date: LocalDate; band?: undefined } | { band: HeadwayBand; trip?: undefined });

function tripRides(leg: Leg, trips: Trip[], period: Period, holidays: Holidays): Ride[] {
  const { pattern, board, alight } = leg;
  const variant = subRouteKey(pattern);
  return departuresDuring(period, pattern, board.order, trips, holidays).map((departure) => {
    const { trip, date, at, mayNotRun } = departure;
    const leaves = timeAtCall(trip, pattern.calls, board.order);
    const arrives = timeAtCall(trip, pattern.calls, alight.order);
    return {
      id: `${variant} ${date} ${trip.departure}`,
      leg,
      trip,
      date,
      departsAt: at,
      lastDepartsAt: at,
      minutes: arrives.minutes - leaves.minutes,
      departureEstimated: leaves.estimated,
      arrivalEstimated: arrives.estimated,
      mayNotRun,
    };
  });
}

function bandRides(leg: Leg, period: Period, holidays: Holidays): Ride[] {
  const { pattern, board, alight, bands } = leg;
  if (bands.length === 0) return [];
  const toBoard = timeFromFirstStop(board);
  return bandsDuring(period, bands, holidays).map(({ band, from, to }) => ({
    id: `${subRouteKey(pattern)} ${from} ${to}`,
    leg,
    band,
    departsAt: from + toBoard,
    lastDepartsAt: to + toBoard,
    minutes: Math.round((alight.runSeconds - board.runSeconds) / 60),
    departureEstimated: board.order > 1,
    arrivalEstimated: true,
    mayNotRun: mayNotRunOn(band.service, calendarDay(dateOf(from), holidays)),
  }));
}

/** The rides that leave during `period`, soonest first. */
export function ridesDuring(
  period: Period,
  { legs, holidays }: Corridor,
  corrections: readonly Correction[] = [],
): Ride[] {
  const rides = legs.flatMap((leg) => [
    ...tripRides(leg, correctTrips(leg.pattern, leg.trips, corrections), period, holidays),
    ...bandRides(leg, period, holidays),
  ]);
  return uniqueBy(rides, (ride) => ride.id).sort(
    (a, b) => a.departsAt - b.departsAt || a.minutes - b.minutes,
  );
}

export function ridesOn(
  date: LocalDate,
  corridor: Corridor,
  corrections?: readonly Correction[],
): Ride[] {
  return ridesDuring(servicePeriod(date), corridor, corrections);
}

export function arrivalOf(ride: Ride): Instant {
  return ride.departsAt + ride.minutes * MINUTE;
}

export function lastOf(rides: readonly Ride[]): Ride | undefined {
  return minBy([...rides].reverse(), (ride) => -ride.lastDepartsAt);
}

export interface FirstRide {
  date: LocalDate;
  ride: Ride;
}

/** The first ride of the next day that has any, within a week of `after`. */
export function firstRideAfter(after: LocalDate, corridor: Corridor): FirstRide | undefined {
  for (let days = 1; days <= DAYS_AHEAD; days++) {
    const date = addDays(after, days);
    const [ride] = ridesOn(date, corridor);
    if (ride) return { date, ride };
  }
  return undefined;
}
