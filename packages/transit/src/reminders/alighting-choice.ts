import type { Vehicle } from '../live.ts';
import type { Call, Pattern } from '../network.ts';
import { ALIGHTING_STOPS } from './model.ts';

/** Two stops ahead is "much earlier" than ten minutes from here on. */
const EARLY_SECONDS = 15 * 60;

/** A call as any pattern of its direction would know it. A `Call` is one. */
export interface CallRef {
  stop: { id: string };
  visit: number;
}

export function callIn(pattern: Pattern, { stop, visit }: CallRef): Call | undefined {
  return pattern.calls.find((call) => call.stop.id === stop.id && call.visit === visit);
}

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
      const stopsAway = from - vehicle.nearStopOrder;
      return { vehicle, stopsAway, upstream: stopsAway > 0 || (stopsAway === 0 && vehicle.atStop) };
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
