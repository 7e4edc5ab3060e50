import { dateOf, formatClock, toTaipeiIso, type Instant } from '../time.ts';
import { alertsFor, type RailNotice } from './alerts.ts';
import type { RailAnswer, RailDeparture, RailTrain, TrainProgress } from './answers.ts';
import { adultFare, faresFor, wayOfRide, type Tariff } from './fares.ts';
import { isRunningAround, progressOf, type PlatformReport, type TrainReport } from './progress.ts';
import { hasChoiceOfLine } from './ring.ts';
import { seatsOfRide, type Seats, type SeatsByLeg } from './seats.ts';
import { callsOfRide, type Ride, type Timetable } from './timetable.ts';
import type { Train, TrainCall } from './train.ts';

/** An operator's live feeds, each by train number. */
export interface RailLive {
  at?: Instant | undefined;
  reports?: ReadonlyMap<string, TrainReport> | undefined;
  platforms?: ReadonlyMap<string, PlatformReport[]> | undefined;
  seats?: ReadonlyMap<string, SeatsByLeg> | undefined;
}

/** All that is known of one operator at one moment. */
export interface Railway {
  now: Instant;
  timetable: Timetable;
  fetchedAt: Instant;
  live: RailLive;
  notices: readonly RailNotice[];
}

export function describeRailway(
  { now, fetchedAt, live, notices }: Railway,
  isOnTheWay: (stationId: string) => boolean,
): RailAnswer {
  return {
    date: dateOf(now),
    fetchedAt: toTaipeiIso(fetchedAt),
    liveAt: live.at === undefined ? undefined : toTaipeiIso(live.at),
    alerts: alertsFor(notices, isOnTheWay, now),
  };
}

export function liveProgress({ live }: Railway, train: Train): TrainProgress | undefined {
  const report = live.reports?.get(train.summary.trainNo);
  return report && progressOf(train, report);
}

export function liveSeats({ live, now }: Railway, ride: Ride): Seats | undefined {
  const { trainNo, date } = ride.train.summary;
  const byLeg = live.seats?.get(trainNo);
  return byLeg && date === dateOf(now) ? seatsOfRide(ride, byLeg) : undefined;
}

/** A station's board learns of a cancellation before the timetable does. */
export function liveCall(
  { live, now }: Railway,
  train: Train,
  call: TrainCall,
): Pick<PlatformReport, 'platform' | 'cancelled'> {
  const reports = isRunningAround(train, now) ? live.platforms?.get(train.summary.trainNo) : [];
  const report = reports?.find(({ stationId }) => stationId === call.stationId);
  return { platform: report?.platform, cancelled: call.cancelled || !!report?.cancelled };
}

export function describeDeparture(railway: Railway, ride: Ride): RailDeparture {
  const { train, board } = ride;
  const call = train.calls[board]!;
  const progress = liveProgress(railway, train);
  return {
    departsAt: toTaipeiIso(call.departure),
    live: progress && { delay: progress.delay, left: progress.position > board },
    line: train.line && hasChoiceOfLine(callsOfRide(ride)) ? train.line : undefined,
    ...liveCall(railway, train, call),
    ...train.summary,
  };
}

export function describeRide(railway: Railway, ride: Ride, tariffs: readonly Tariff[]): RailTrain {
  const { train, board, alight } = ride;
  const departure = describeDeparture(railway, ride);
  const end = train.calls[alight]!;
  const way = wayOfRide(ride);
  return Object.assign(departure, {
    cancelled: departure.cancelled || ride.cancelled || liveCall(railway, train, end).cancelled,
    originStation: train.calls[board]!.stationId,
    destStation: end.stationId,
    dep: formatClock(ride.departure),
    arr: formatClock(ride.arrival),
    arrivesAt: toTaipeiIso(ride.arrival),
    way,
    fare: adultFare(faresFor({ way, ...train.summary }, tariffs)),
    seats: liveSeats(railway, ride),
  });
}
