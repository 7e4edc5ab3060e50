import { uniqueBy } from '../collections.ts';
import { distanceMetres, type LatLon } from '../geo.ts';
import type { Vehicle } from '../live.ts';
import type { Call, Pattern, PatternCall } from '../network.ts';
import { rideCandidates, type RideCandidate } from './alighting-choice.ts';
import { callIn, type CallRef } from './place.ts';

/** A bus's reported position can trail its riders by a minute's driving. */
const ON_BOARD_METRES = 800;

export interface Destination extends PatternCall {
  /** Absent for a rider who is already on board. */
  boarding?: Call;
}

/** Where a rider who boards at `from` can get off, each by the first pattern that goes there. */
export function destinationsFrom(patterns: readonly Pattern[], from: CallRef): Destination[] {
  const reached = patterns.flatMap((pattern) => {
    const boarding = callIn(pattern, from);
    if (!boarding || boarding.boarding === 'alightOnly') return [];
    return pattern.calls
      .slice(boarding.order)
      .filter((call) => call.boarding !== 'boardOnly')
      .map((call) => ({ pattern, call, boarding }));
  });
  return uniqueBy(reached, ({ call }) => `${call.stop.id} ${call.visit}`);
}

/** The buses that a rider may already be on: those around the phone, then the nearest to arriving. */
export function onBoardCandidates(
  vehicles: readonly Vehicle[],
  patterns: readonly Pattern[],
  destination: CallRef,
  rider: LatLon | undefined,
): RideCandidate[] {
  const metresTo = ({ vehicle }: RideCandidate): number =>
    Math.min(rider ? distanceMetres(rider, vehicle) : Infinity, ON_BOARD_METRES);
  return rideCandidates(vehicles, patterns, destination)
    .filter(({ stopsAway }) => stopsAway > 0)
    .sort((a, b) => metresTo(a) - metresTo(b) || a.stopsAway - b.stopsAway);
}
