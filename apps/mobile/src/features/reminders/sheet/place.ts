import { findRoute, findStop, patternsOfRoute, type Bundle } from '@lailo/network';
import { uniqueBy, type Call, type Eta, type Pattern, type Route } from '@lailo/transit';
import { callIn, etaAt, placeOn } from '@lailo/transit/reminders';
import type { CallId, Wish } from '../agent/state.ts';
import type { SheetRequest } from '../open-sheet.ts';

export interface PatternCall {
  pattern: Pattern;
  call: Call;
}

export interface Destination extends PatternCall {
  /** Absent for a rider who is already on board. */
  boarding?: Call;
}

/** The tapped call, with where a rider can go from it. */
export interface Place extends PatternCall {
  route: Route;
  /** Those of the direction, the tapped one first. */
  patterns: Pattern[];
  destinations: Destination[];
  /** The destination that the sheet was opened with. */
  suggested: Destination | undefined;
}

function destinationsFrom(pattern: Pattern, from: Call): Destination[] {
  const boarding = callIn(pattern, from);
  if (!boarding || boarding.boarding === 'alightOnly') return [];
  return pattern.calls
    .slice(boarding.order)
    .filter((call) => call.boarding !== 'boardOnly')
    .map((call) => ({ pattern, call, boarding }));
}

export async function readPlace(bundle: Bundle, request: SheetRequest): Promise<Place | null> {
  const { routeId, direction, patternId, visit = 1, departure, alightStopId } = request;
  const [route, every, stop, alightStop] = await Promise.all([
    findRoute(bundle, routeId),
    patternsOfRoute(bundle, routeId),
    findStop(bundle, request.stopId),
    alightStopId ? findStop(bundle, alightStopId) : null,
  ]);
  if (!route || !stop) return null;
  const patterns = every
    .filter((each) => each.direction === direction && callIn(each, { stop, visit }))
    .sort((a, b) => Number(b.id === patternId) - Number(a.id === patternId));
  const [pattern] = patterns;
  const call = pattern && callIn(pattern, { stop, visit });
  if (!pattern || !call) return null;

  // A tapped departure goes one way. The next bus may take any.
  const ways = departure === undefined ? patterns : [pattern];
  const destinations = uniqueBy(
    ways.flatMap((way) => destinationsFrom(way, call)),
    (destination) => `${destination.call.stop.id} ${destination.call.visit}`,
  );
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

export function wishAt(route: Route, at: PatternCall): Omit<Wish, 'type'> {
  const { id: patternId, headsign } = at.pattern;
  return { ...callIdOf(at), patternId, headsign, route: route.name, stop: at.call.stop.name };
}
