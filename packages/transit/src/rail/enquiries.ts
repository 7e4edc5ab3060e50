import { toTaipeiIso } from '../time.ts';
import type {
  PairTimetable,
  RailConnection,
  RailDeparture,
  StationBoard,
  TrainDetail,
} from './answers.ts';
import { findChanges, findFallbacks, type Change } from './changes.ts';
import { faresFor, wayOfRide, type Tariff } from './fares.ts';
import {
  describeDeparture,
  describeRailway,
  describeRide,
  liveCall,
  liveProgress,
  liveSeats,
  type Railway,
} from './railway.ts';
import { boundAt } from './ring.ts';
import { standingOf } from './standing.ts';
import { callsOfRide, rideOn, type Ride } from './timetable.ts';
import type { RailPair, Train } from './train.ts';

const BOARD_LENGTH = 10;

/** The day's direct trains between two stations, and the changes that are worth making. */
export function pairTimetable(
  railway: Railway,
  pair: RailPair,
  tariffs: readonly Tariff[],
): PairTimetable {
  const direct = railway.timetable.directRides(pair.from, pair.to);
  const changes = findChanges(railway.timetable, pair, direct);
  const rides = [...direct, ...changes.flatMap(({ first, second }) => [first, second])];
  const isOnTheWay = (id: string): boolean =>
    id === pair.from ||
    id === pair.to ||
    rides.some((ride) => callsOfRide(ride).some(({ stationId }) => stationId === id));
  const describeChange = ({ first, second }: Change): RailConnection => ({
    first: describeRide(railway, first, []),
    second: describeRide(railway, second, []),
  });

  return {
    ...describeRailway(railway, isOnTheWay),
    trains: direct.map((ride) => describeRide(railway, ride, tariffs)),
    connections: changes.map(describeChange),
    fallbacks: findFallbacks(railway.timetable, pair, direct, changes).map((fallback) => ({
      ...describeChange(fallback),
      filters: fallback.filters,
    })),
  };
}

/** The next departures each way. */
export function stationBoard(railway: Railway, stationId: string): StationBoard {
  const answer = describeRailway(railway, (id) => id === stationId);
  const towards = (bound: 'north' | 'south'): RailDeparture[] =>
    railway.timetable
      .visitsAt(stationId)
      .filter(({ train, index }) => index < train.calls.length - 1)
      .filter(({ train }) => boundAt(stationId, train.way) === bound)
      .map(({ train, index }) => rideOn(train, index, train.calls.length - 1))
      .map((ride) => describeDeparture(railway, ride))
      .filter((departure) => !standingOf(departure, answer, railway.now).left)
      .slice(0, BOARD_LENGTH);
  return { ...answer, north: towards('north'), south: towards('south') };
}

export function trainDetail(
  railway: Railway,
  train: Train,
  ride: Ride | undefined,
  tariffs: readonly Tariff[],
): TrainDetail {
  return {
    ...describeRailway(railway, (id) => train.calls.some(({ stationId }) => stationId === id)),
    train: train.summary,
    line: train.line,
    note: train.note,
    calls: train.calls.map((call) => ({
      stationId: call.stationId,
      arrivesAt: toTaipeiIso(call.arrival),
      departsAt: toTaipeiIso(call.departure),
      cancelled: liveCall(railway, train, call).cancelled,
    })),
    progress: liveProgress(railway, train),
    ride: ride && {
      board: ride.board,
      alight: ride.alight,
      fares: faresFor({ way: wayOfRide(ride), ...train.summary }, tariffs),
      seats: liveSeats(railway, ride),
    },
  };
}
