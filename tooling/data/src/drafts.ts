import type {
  Boarding,
  CityCode,
  Heading,
  HeadwayBand,
  LatLon,
  Name,
  Pattern,
  Route,
  ServiceHours,
  Stop,
  Trip,
} from '@lailo/transit';

/** One StopUID, or one line's platforms in a metro station. */
export interface Pole extends LatLon {
  id: string;
  name: Name;
  /** Shared by the poles that the source puts on one sign. */
  signId: string | null;
  /** As the source states them, where it does. */
  city: CityCode | null;
  heading: Heading | null;
}

export interface CallDraft {
  pole: Pole;
  sequence: number;
  boarding: Boarding;
}

/** The way that a pattern takes on the ground. */
export interface Course {
  shape: LatLon[] | null;
  /** From the call before to each call, so the first is 0. */
  legMetres: number[];
  /** The direction of travel at each call, in degrees. */
  bearings: number[];
}

export type TripDraft = Omit<Trip, 'patternId'>;

export interface PatternDraft extends Omit<Pattern, 'routeId' | 'calls'> {
  calls: CallDraft[];
  course: Course;
  runSeconds: number[];
  trips: TripDraft[];
  bands: Omit<HeadwayBand, 'patternId'>[];
  hours: Omit<ServiceHours, 'patternId'>[];
}

/** A route on its way into the bundle. The main pattern of each direction comes first. */
export interface RouteWithPatterns extends Route {
  patterns: PatternDraft[];
}

export interface StopDraft extends LatLon {
  id: string;
  poleIds: string[];
  heading: Heading | null;
  city: CityCode | null;
}

export interface SiteDraft {
  kind: Stop['kind'];
  name: Name;
  /** The busiest comes first. */
  stops: StopDraft[];
}
