import { minBy } from '../collections.ts';
import { turnOf, wayOf } from './ring.ts';
import { callsOfRide, type Ride } from './timetable.ts';
import type { TrainSummary, TrainType, Way } from './train.ts';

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
  way?: Way | undefined;
  fares: Fare[];
}

/** What decides which tariff a ride is charged by. */
export interface FareBasis extends Pick<TrainSummary, 'type' | 'chartered'> {
  way?: Way | undefined;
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

export function chargedAs(type: TrainType): TrainType {
  return CHARGED_AS[type] ?? type;
}

/** Undefined for a short ride: on a branch, or from coast to mountain, "clockwise" means little. */
export function wayOfRide(ride: Ride): Way | undefined {
  const calls = callsOfRide(ride);
  return Math.abs(turnOf(calls)) < SHORT_TURN ? undefined : wayOf(calls);
}

/** Picks from the tariffs between two stations. Empty where none is for this train. */
export function faresFor({ type, chartered, way }: FareBasis, tariffs: readonly Tariff[]): Fare[] {
  if (chartered) return [];
  const fitting = tariffs.filter(
    (tariff) => tariff.type === chargedAs(type) && (!way || tariff.way === way),
  );
  return minBy(fitting, ({ fares }) => adultFare(fares) ?? Infinity)?.fares ?? [];
}
