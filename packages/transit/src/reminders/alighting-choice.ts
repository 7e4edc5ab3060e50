import type { Vehicle } from '../live.ts';
import type { Call, Pattern } from '../network.ts';
import { ALIGHTING_STOPS } from './model.ts';
import { callIn, hasLeft, type CallRef } from './place.ts';

/** Two stops ahead is "much earlier" than ten minutes from here on. */
const EARLY_SECONDS = 15 * 60;

export interface RideCandidate {
  vehicle: Vehicle;
  /** Stops until it reaches the boarding stop: 0 at it or just gone, negative beyond. */
  stopsAway: number;
  /** It has yet to leave the boarding stop. */
  upstream: boolean;
}

/**
 * The buses that the rider may be boarding or riding. The first is the default: the nearest
 * upstream of the boarding stop. Those that have left it follow, nearest first.
 */
export function rideCandidates(
  vehicles: readonly Vehicle[],
  patterns: readonly Pattern[],
  boarding: CallRef,
  destination?: CallRef,
): RideCandidate[] {
  return vehicles
    .flatMap((vehicle) => {
      const pattern = patterns.find(({ id }) => id === vehicle.patternId);
      const from = pattern && callIn(pattern, boarding)?.order;
      const to = pattern && destination ? callIn(pattern, destination)?.order : Infinity;
      if (!from || !to || to <= Math.max(from, vehicle.nearStopOrder)) return [];
      return {
        vehicle,
        stopsAway: from - vehicle.nearStopOrder,
        upstream: !hasLeft(vehicle, from),
      };
    })
    .sort(
      (a, b) =>
        Number(b.upstream) - Number(a.upstream) || Math.abs(a.stopsAway) - Math.abs(b.stopsAway),
    );
}

/** Whether a coach rider is better served by ten minutes than by two stops. */
export function prefersMinutes(
  calls: readonly Pick<Call, 'runSeconds'>[],
  boardingOrder: number,
  destinationOrder: number,
): boolean {
  const from = calls[Math.max(boardingOrder, destinationOrder - ALIGHTING_STOPS) - 1];
  const to = calls[destinationOrder - 1];
  return !!from && !!to && to.runSeconds - from.runSeconds > EARLY_SECONDS;
}
