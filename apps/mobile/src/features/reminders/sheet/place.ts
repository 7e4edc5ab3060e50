import { findRoute, findStop, patternsOfRoute, type Bundle } from '@lailo/network';
import type { Eta, Pattern, PatternCall, Route } from '@lailo/transit';
import { destinationsFrom, etaAt, placeOn, type Destination } from '@lailo/transit/reminders';
import type { CallId, Wish } from '../agent/state.ts';
import type { SheetRequest } from '../open-sheet.ts';

/** The tapped call, with where a rider can go from it. */
export interface Place extends PatternCall {
  route: Route;
  /** Those of the direction, the tapped one first. */
  patterns: Pattern[];
  destinations: Destination[];
  /** The destination that the sheet was opened with. */
  suggested: Destination | undefined;
}

export async function readPlace(bundle: Bundle, request: SheetRequest): Promise<Place | null> {
  const { routeId, direction, patternId, visit = 1, departure, alightStopId } = request;
  const [route, every, stop, alightStop] = await Promise.all([
    findRoute(bundle, routeId),
    patternsOfRoute(bundle, routeId),
    findStop(bundle, request.stopId),
    alightStopId ? findStop(bundle, alightStopId) : null,
  ]);
  const ways = stop && placeOn(every, direction, { stop, visit })?.ways;
  if (!route || !ways) return null;
  const { pattern, call } = ways.find((way) => way.pattern.id === patternId) ?? ways[0];
  const patterns = [...new Set([pattern, ...ways.map((way) => way.pattern)])];
  // A tapped departure goes one way. The next bus may take any.
  const destinations = destinationsFrom(departure === undefined ? patterns : [pattern], call);
  const suggested = destinations.find((each) => each.call.stop.id === alightStop?.id);
  return { route, patterns, pattern, call, destinations, suggested };
}

export function etaOfPlace(
  { patterns, pattern, call }: Place,
  etas: readonly Eta[] = [],
): Eta | undefined {
  const place = placeOn(patterns, pattern.direction, call);
  return place && etaAt(place, etas);
}

export function callIdOf({ pattern, call }: PatternCall): CallId {
  const { routeId, direction } = pattern;
  return { routeId, direction, stopId: call.stop.id, visit: call.visit };
}

export function wishAt({ mode, name }: Route, at: PatternCall): Omit<Wish, 'type'> {
  const { id: patternId, headsign } = at.pattern;
  return { ...callIdOf(at), patternId, headsign, mode, route: name, stop: at.call.stop.name };
}
