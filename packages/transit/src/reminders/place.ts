import { distanceMetres } from '../geo.ts';
import type { Eta, Vehicle } from '../live.ts';
import type { Call, Direction, Pattern, Stop } from '../network.ts';
import { SECOND, type Instant } from '../time.ts';

/** A call as any pattern of its direction would know it. A `Call` is one. */
export interface CallRef {
  stop: { id: string };
  visit: number;
}

export function callIn(pattern: Pattern, { stop, visit }: CallRef): Call | undefined {
  return pattern.calls.find((call) => call.stop.id === stop.id && call.visit === visit);
}

/** One call of a route direction, in every pattern that makes it, main one first. */
export interface Place extends CallRef {
  stop: Stop;
  direction: Direction;
  ways: [Way, ...Way[]];
}

export interface Way {
  pattern: Pattern;
  call: Call;
}

export function placeOn(
  patterns: readonly Pattern[],
  direction: Direction,
  ref: CallRef,
): Place | undefined {
  const ways = patterns.flatMap((pattern) => {
    const call = pattern.direction === direction && callIn(pattern, ref);
    return call ? { pattern, call } : [];
  });
  // A copy drops the spare room of a list that grew.
  return (
    ways[0] && {
      stop: ways[0].call.stop,
      visit: ref.visit,
      direction,
      ways: [...ways] as Place['ways'],
    }
  );
}

export function etaAt({ direction, visit, ways }: Place, etas: readonly Eta[]): Eta | undefined {
  return etas.find(
    (eta) =>
      eta.direction === direction &&
      (eta.visit ?? 1) === visit &&
      ways.some(({ call }) => call.stopId === eta.stopId),
  );
}

/** Where a vehicle stands to a place, counted in its own pattern. Distances are negative beyond. */
export interface Approach extends Way {
  vehicle: Vehicle;
  stops: number;
  hasLeft: boolean;
  /** By its position and the pattern's typical run times. */
  runSeconds: number;
  dueAt: Instant;
}

export function hasLeft({ nearStopOrder, atStop }: Vehicle, order: number): boolean {
  return nearStopOrder > order || (nearStopOrder === order && !atStop);
}

function secondsIntoRun(vehicle: Vehicle, calls: readonly Call[]): number {
  const [last, next] = [calls[vehicle.nearStopOrder - 1], calls[vehicle.nearStopOrder]];
  if (!last || !next || vehicle.atStop) return last?.runSeconds ?? 0;
  const behind = distanceMetres(last.stop, vehicle);
  const share = behind / (behind + distanceMetres(vehicle, next.stop) || 1);
  return last.runSeconds + share * (next.runSeconds - last.runSeconds);
}

/** Undefined for a vehicle that is going the other way, or by a way that misses the place. */
export function approachTo(place: Place, vehicle: Vehicle | undefined): Approach | undefined {
  const way = vehicle && place.ways.find(({ pattern }) => pattern.id === vehicle.patternId);
  if (!way) return undefined;
  const { pattern, call } = way;
  const runSeconds = call.runSeconds - secondsIntoRun(vehicle, pattern.calls);
  return {
    pattern,
    call,
    vehicle,
    stops: call.order - vehicle.nearStopOrder,
    hasLeft: hasLeft(vehicle, call.order),
    runSeconds,
    dueAt: Date.parse(vehicle.updatedAt) + Math.round(runSeconds) * SECOND,
  };
}

export function approachesTo(place: Place, vehicles: readonly Vehicle[]): Approach[] {
  return vehicles.flatMap((vehicle) => approachTo(place, vehicle) ?? []);
}
