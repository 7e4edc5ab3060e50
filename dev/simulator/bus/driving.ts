import { SECOND, distanceMetres, type Instant, type LatLon } from '@lailo/transit';
import type { Run } from './model.ts';

export const DWELL_SECONDS = 15;
export const DWELL = DWELL_SECONDS * SECOND;

// The start of each hop is town driving, and the rest of a long one is open road.
const TOWN_METRES = 1200;
const TOWN_METRES_PER_SECOND = 5.5;
const OPEN_ROAD_METRES_PER_SECOND = 15;

/** Seconds from the first stop to each stop. */
export function typicalOffsets(stops: readonly LatLon[]): number[] {
  let seconds = 0;
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    if (!previous) return 0;
    const metres = distanceMetres(previous, stop);
    const inTown = Math.min(metres, TOWN_METRES);
    seconds += inTown / TOWN_METRES_PER_SECOND + (metres - inTown) / OPEN_ROAD_METRES_PER_SECOND;
    seconds += 2 * DWELL_SECONDS;
    return Math.round(seconds);
  });
}

export function arrivalAt(run: Run, index: number): Instant {
  return run.start + (run.offsets.at(index) ?? Infinity) * SECOND;
}

export function departureAt(run: Run, index: number): Instant {
  return arrivalAt(run, index) + DWELL;
}

export function endOf(run: Run): Instant {
  return departureAt(run, -1);
}

export function isOnRoad(run: Run, at: Instant): boolean {
  return run.trackedFrom <= at && at < endOf(run) && run.offDutyAt === undefined;
}

export interface Progress {
  /** The call that the bus is at or last left. */
  index: number;
  atStop: boolean;
  /** How much of the way to the next call lies behind it. */
  share: number;
}

export function progressOf(run: Run, at: Instant): Progress {
  const elapsed = (at - run.start) / SECOND;
  const index = Math.max(
    0,
    run.offsets.findLastIndex((offset) => offset <= elapsed),
  );
  const left = departureAt(run, index);
  if (at < left) return { index, atStop: true, share: 0 };
  return { index, atStop: false, share: (at - left) / (arrivalAt(run, index + 1) - left) };
}
