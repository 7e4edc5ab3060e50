import type { CityCode, Region } from './cities.ts';
import type { Heading, LatLon } from './geo.ts';
import type { Name } from './text.ts';

/** Loops, which TDX gives directions of their own, are direction 0. */
export type Direction = 0 | 1;

export const MODES = ['bus', 'coach', 'metro', 'ferry'] as const;
export type Mode = (typeof MODES)[number];

/** TDX tracks buses and coaches. A metro or a ferry has only its schedule to go by. */
export function hasLiveFeed({ mode }: { mode: Mode }): boolean {
  return mode === 'bus' || mode === 'coach';
}

/** The position is the city's fixed centre. */
export interface City extends LatLon {
  code: CityCode;
  name: Name;
}

export interface Town {
  id: number;
  city: CityCode;
  name: Name;
}

export interface Operator {
  id: string;
  name: Name;
  phone: string | null;
  url: string | null;
}

export interface Route {
  /** TDX's RouteUID, `{system}-{line}` for a metro line, or `FERRY-{place}`. */
  id: string;
  region: Region;
  mode: Mode;
  /** Only coaches have one: 國道客運 or 公路客運. */
  road: 'freeway' | 'highway' | null;
  name: Name;
  origin: Name;
  destination: Name;
  operators: Operator[];
  /** Only metro lines have one. */
  line: { code: string; colour: string } | null;
}

/** The poles of one name on one side of a road, a metro station or a ferry's pier. */
export interface Stop extends LatLon {
  /** The StopUID of one of its poles. Any pole's id finds the whole stop. */
  id: string;
  kind: 'bus' | 'metro' | 'ferry';
  name: Name;
  /** The way that buses leave it. */
  heading: Heading | null;
  city: CityCode;
  townId: number | null;
  /** Shared by the stops of one name around a road or junction. Valid within one bundle. */
  siteId: number;
}

export const BOARDINGS = ['both', 'boardOnly', 'alightOnly'] as const;
export type Boarding = (typeof BOARDINGS)[number];

/** One visit of a pattern to a stop. */
export interface Call {
  /** Position in the pattern, from 1 and without gaps. */
  order: number;
  /** TDX's StopSequence, which can have gaps. */
  sequence: number;
  /** The StopUID that this pattern uses at the stop. */
  stopId: string;
  stop: Stop;
  /** Which of the pattern's calls at this stop it is: 1, or 2 when a loop comes back. */
  visit: number;
  boarding: Boarding;
  /** Typical time from the first call. */
  runSeconds: number;
}

/** One order of stops. A route direction has a pattern for each variant and operator. */
export interface Pattern {
  /** `{SubRouteUID}.{direction}`, with `.2`, `.3`… where TDX repeats that pair. */
  id: string;
  routeId: string;
  direction: Direction;
  subRouteId: string;
  /** The sub-route's own name, such as 1571A. */
  name: Name;
  /** Where it is going, as riders say it after 往. */
  headsign: Name;
  /** The operator's account of the way it takes. */
  description: Name | null;
  operatorIds: string[];
  calls: Call[];
}

export interface PatternCall {
  pattern: Pattern;
  call: Call;
}

/** A route direction as seen from one stop. */
export interface StopService {
  stop: Stop;
  route: Route;
  direction: Direction;
  headsign: Name;
  /** The main pattern among those that call here, and its call. */
  patternId: string;
  stopId: string;
  order: number;
  visit: number;
  boarding: Boarding;
  /** Every pattern that calls here ends here. */
  terminates: boolean;
}

export function setsDownOnly({ terminates, boarding }: StopService): boolean {
  return terminates || boarding === 'alightOnly';
}

export type RailKind = 'tra' | 'thsr';

export interface Station extends LatLon {
  kind: RailKind | 'metro' | 'ferry';
  /** The operator's StationID for rail, which the two operators reuse; otherwise a stop id. */
  id: string;
  name: Name;
  city: CityCode;
  townId: number | null;
  /** 0 for the largest stations, up to 5 for halts. */
  grade: number;
}
