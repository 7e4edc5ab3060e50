import { minBy } from '../collections.ts';
import { turnOf, wayOf } from './ring.ts';
import { callsOfRide, type Ride } from './timetable.ts';
import type { TrainType, Way } from './train.ts';

export const CABINS = ['standard', 'business', 'unreserved'] as const;
export const PASSENGERS = ['adult', 'child', 'senior', 'disabled', 'concession'] as const;

/** A single ticket, in New Taiwan dollars. */
export interface Fare {
  cabin: (typeof CABINS)[number];
  passenger: (typeof PASSENGERS)[number];
  price: number;
}

/** The fares between two stations on one type of train. TRA has one for each way round. */
export interface Tariff {
  from: string;
  to: string;
  type: TrainType;
  way: Way | undefined;
  fares: Fare[];
}

const CHARGED_AS: Partial<Record<TrainType, TrainType>> = {
  taroko: 'tzeChiang',
  puyuma: 'tzeChiang',
  emu3000: 'tzeChiang',
  fastLocal: 'local',
};

/** A ride over less of the ring than this is surely going the short way. */
const SHORT_TURN = 1 / 4;

export function adultFare(fares: readonly Fare[]): number | undefined {
  return fares.find(({ cabin, passenger }) => cabin === 'standard' && passenger === 'adult')?.price;
}

/** Picks from the tariffs of the ride's two stations. Empty where none is for this train. */
export function faresOfRide(ride: Ride, tariffs: readonly Tariff[]): Fare[] {
  const { type, chartered } = ride.train.summary;
  if (chartered) return [];
  const ofType = tariffs.filter((tariff) => tariff.type === (CHARGED_AS[type] ?? type));
  const calls = callsOfRide(ride);
  // On a branch, or from the coast line to the mountain line, "clockwise" means little.
  if (Math.abs(turnOf(calls)) < SHORT_TURN) {
    return minBy(ofType, ({ fares }) => adultFare(fares) ?? Infinity)?.fares ?? [];
  }
  const way = wayOf(calls);
  return ofType.find((tariff) => tariff.way === way)?.fares ?? [];
}
