import {
  groupBy,
  type Call,
  type Holidays,
  type Pattern,
  type Route,
  type Schedule,
  type Stop,
} from '@lailo/transit';
import type { Barriers } from '@lailo/transit/plan';
import { openingTrips, type FirstTrains } from '../service/opening.ts';
import type { Timing } from '../service/timing.ts';
import { completeTimings } from '../service/timings.ts';
import { fairRidesOf } from './coach-hops.ts';
import { packLinks, type Link, type Links } from './links.ts';
import { profilesAlong, type ProfileOf } from './profiles.ts';
import { leastHopMinutes } from './top-speed.ts';
import { walksAmong, type Walks } from './walks.ts';

export interface NetworkSource {
  routes: readonly Route[];
  patterns: readonly Pattern[];
  schedule: Schedule;
  holidays: Holidays;
  firstTrains: readonly FirstTrains[];
  barriers: Barriers;
}

export const MAY_BOARD = 1;
export const MAY_ALIGHT = 2;
const RULES = { both: MAY_BOARD | MAY_ALIGHT, boardOnly: MAY_BOARD, alightOnly: MAY_ALIGHT };

/** TDX lists waypoints on expressways as stops, and says so only in their names. */
function rulesAt({ stop, boarding }: Call): number {
  return /虛擬站/.test(stop.name.zh) ? 0 : RULES[boarding];
}

/** A pattern that runs. Its calls count from 0. */
export interface Course {
  route: Route;
  /** Without its calls, which as objects would double the size of the network. */
  pattern: Pick<Pattern, 'id' | 'direction' | 'headsign'>;
  timing: Timing;
  stops: Int32Array;
  rules: Uint8Array;
  visits: Uint8Array;
  /** From each call, the first that riders go to. Undefined where any will do. */
  fairRides: Int16Array | undefined;
  profileOf: ProfileOf;
}

/** What is the same on every day. Stops and courses go by their position in these lists. */
export interface Network extends Walks {
  /** A station that two metro operators share is here once for each. */
  stops: Stop[];
  courses: Course[];
  /** The course and the call of each visit to a stop. */
  calls: Links;
  holidays: Holidays;
  barriers: Barriers;
}

export function buildNetwork(source: NetworkSource): Network {
  const { routes, patterns, schedule, holidays, barriers } = source;
  const firstTrains = groupBy(source.firstTrains, ({ patternId }) => patternId);
  const routesById = new Map(routes.map((route) => [route.id, route]));
  const timingOf = completeTimings(patterns, schedule);
  const stops: Stop[] = [];
  const numbers = new Map<string, number>();

  function numberOf(stop: Stop, { mode, operators }: Route): number {
    const key = mode === 'metro' ? `${stop.id} ${operators[0]?.id}` : stop.id;
    if (!numbers.has(key)) numbers.set(key, stops.push(stop) - 1);
    return numbers.get(key)!;
  }

  function courseOf(route: Route, pattern: Pattern, timing: Timing): Course {
    const { id, direction, headsign, calls } = pattern;
    const places = calls.map(({ stop }) => stop);
    return {
      route,
      pattern: { id, direction, headsign },
      timing,
      stops: new Int32Array(calls.map((call) => numberOf(call.stop, route))),
      rules: new Uint8Array(calls.map(rulesAt)),
      visits: new Uint8Array(calls.map(({ visit }) => visit)),
      fairRides: fairRidesOf(route, places),
      profileOf: profilesAlong(
        new Int32Array(calls.map(({ runSeconds }) => runSeconds)),
        route.mode === 'metro' ? undefined : leastHopMinutes(places),
      ),
    };
  }

  const courses = patterns.flatMap((pattern) => {
    const route = routesById.get(pattern.routeId)!;
    const timing = timingOf(route, pattern);
    if (!timing) return [];
    timing.trips.push(...openingTrips(pattern, firstTrains.get(pattern.id) ?? []));
    return courseOf(route, pattern, timing);
  });

  const visits = stops.map((): Link[] => []);
  courses.forEach((course, number) => {
    course.stops.forEach((stop, call) => visits[stop]!.push([number, call]));
  });
  const calls = packLinks(stops.length, (stop) => visits[stop]!);
  return { stops, courses, calls, holidays, barriers, ...walksAmong(stops, barriers) };
}
