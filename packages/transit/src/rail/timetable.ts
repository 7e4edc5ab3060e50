import { groupBy } from '../collections.ts';
import { instantAt, type Instant, type LocalDate } from '../time.ts';
import type { Train, TrainCall } from './train.ts';

/** One call of a train, with its place among the train's calls. */
export interface Visit {
  train: Train;
  index: number;
  call: TrainCall;
}

/** A train between two of its calls. */
export interface Ride {
  train: Train;
  board: number;
  alight: number;
  departure: Instant;
  arrival: Instant;
  /** At either end or on the way. */
  cancelled: boolean;
}

export function callsOfRide(ride: Pick<Ride, 'train' | 'board' | 'alight'>): TrainCall[] {
  return ride.train.calls.slice(ride.board, ride.alight + 1);
}

export function rideOn(train: Train, board: number, alight: number): Ride {
  const cancelled = callsOfRide({ train, board, alight }).some((call) => call.cancelled);
  const [{ departure }, { arrival }] = [train.calls[board]!, train.calls[alight]!];
  return { train, board, alight, departure, arrival, cancelled };
}

/** The ride on a train that calls at `from` and later at `to`. */
export function rideBetween(train: Train, from: string, to: string): Ride | undefined {
  let board = -1;
  const alight = train.calls.findIndex(({ stationId }, index) => {
    if (stationId === to && board >= 0) return true;
    if (stationId === from) board = index;
    return false;
  });
  return alight < 0 ? undefined : rideOn(train, board, alight);
}

/** One operator's trains from a day's first minute on, by station. */
export class Timetable {
  private readonly visits: Map<string, Visit[]>;

  /** `trains` may include the day before's, of which the calls after midnight count. */
  constructor(
    date: LocalDate,
    private readonly trains: readonly Train[],
  ) {
    const midnight = instantAt(date);
    const visits = trains
      .flatMap((train) => train.calls.map((call, index) => ({ train, index, call })))
      .filter(({ call }) => call.departure >= midnight)
      .sort((a, b) => a.call.departure - b.call.departure);
    this.visits = groupBy(visits, ({ call }) => call.stationId);
  }

  has(trainNo: string): boolean {
    return this.trains.some(({ summary }) => summary.trainNo === trainNo);
  }

  find(trainNo: string, date: LocalDate): Train | undefined {
    return this.trains.find(({ summary }) => summary.trainNo === trainNo && summary.date === date);
  }

  /** In order of departure, with the trains that end there. */
  visitsAt(stationId: string): readonly Visit[] {
    return this.visits.get(stationId) ?? [];
  }

  /** In order of departure. */
  directRides(from: string, to: string): Ride[] {
    return this.visitsAt(from).flatMap(({ train, index }) => {
      const ride = rideBetween(train, from, to);
      return ride?.board === index ? ride : [];
    });
  }
}
