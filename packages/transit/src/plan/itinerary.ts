import type { LatLon } from '../geo.ts';
import type { Direction, Route } from '../network.ts';
import type { Name } from '../text.ts';
import { MINUTE, toTaipeiIso, type Instant } from '../time.ts';

export const MAX_ITINERARIES = 5;

export interface Waypoint extends LatLon {
  name: Name;
}

/** A stop, or without an id one of the rider's own places. */
export interface LegEnd extends Waypoint {
  id?: string | undefined;
}

interface LegSpan {
  /** Stop ids. One is empty at a place of the rider's own, which only the phone knows. */
  fromStop: string;
  toStop: string;
  from: Waypoint;
  to: Waypoint;
  depTime: string;
  arrTime: string;
  durationMin: number;
}

export interface WalkLeg extends LegSpan {
  mode: 'walk';
  metres: number;
  /** Where it turns to get round a river or the like. */
  via?: LatLon[] | undefined;
}

/** One route that makes a ride. It carries its names, since the phone's bundle may be older. */
export interface RideOption extends Pick<Route, 'name' | 'mode' | 'line'> {
  routeId: string;
  direction: Direction;
  patternId: string;
  headsign: Name;
  fromOrder: number;
  toOrder: number;
  /** Of the boarding call. */
  visit: number;
}

/** Where departures come from. `assumed` is for a route that publishes no schedule. */
export const RIDE_BASES = ['timetable', 'headway', 'assumed'] as const;
export type RideBasis = (typeof RIDE_BASES)[number];

export interface RideLeg extends LegSpan {
  /** A coach is a bus here, and so is a ferry. Each option has its own mode. */
  mode: 'bus' | 'metro';
  routeId: string;
  /** The times are those of the first. The rest do as well between the same two stops. */
  options: [RideOption, ...RideOption[]];
  basis: RideBasis;
  /** The operator publishes no time for one of its ends. */
  estimated: boolean;
  /** From reaching the stop until `depTime`. */
  waitMin: number;
  /** Between vehicles of any option. */
  headwayMin?: number | undefined;
  /** Nothing later makes this ride on the same service day. */
  last: boolean;
}

export type Leg = WalkLeg | RideLeg;

export interface Itinerary {
  legs: Leg[];
  depTime: string;
  arrTime: string;
  totalMin: number;
  walkMin: number;
  transfers: number;
  /** It is far-fetched, but nothing sensible gets there as soon. */
  lastResort?: true | undefined;
}

export function isRide(leg: Leg): leg is RideLeg {
  return leg.mode !== 'walk';
}

export function legSpan(from: LegEnd, to: LegEnd, start: Instant, durationMin: number): LegSpan {
  const waypoint = ({ name, lat, lon }: LegEnd): Waypoint => ({ name, lat, lon });
  return {
    fromStop: from.id ?? '',
    toStop: to.id ?? '',
    from: waypoint(from),
    to: waypoint(to),
    depTime: toTaipeiIso(start),
    arrTime: toTaipeiIso(start + durationMin * MINUTE),
    durationMin,
  };
}

/** When the rider is at the start of a leg. */
export function reachedAt(leg: Leg): Instant {
  return Date.parse(leg.depTime) - (isRide(leg) ? leg.waitMin * MINUTE : 0);
}

/** Sums up one leg or more. */
export function itineraryOf(legs: Leg[]): Itinerary {
  const start = reachedAt(legs[0]!);
  const { arrTime } = legs[legs.length - 1]!;
  return {
    legs,
    depTime: toTaipeiIso(start),
    arrTime,
    totalMin: (Date.parse(arrTime) - start) / MINUTE,
    walkMin: legs.reduce((sum, leg) => sum + (isRide(leg) ? 0 : leg.durationMin), 0),
    transfers: Math.max(0, legs.filter(isRide).length - 1),
  };
}
