import type { Instant } from '../time.ts';
import type { Visit } from './timetable.ts';

/** A train from some station on to the rider's destination. */
export interface LastLeg {
  end: Visit;
  board: number;
  departure: Instant;
  /** The latest departure among this leg and those that arrive before it. */
  latestDeparture: Instant;
}

/** The legs to each of `ends` by the station where they start, in order of arrival. */
export function lastLegsTo(ends: readonly Visit[]): Map<string, LastLeg[]> {
  const byStation = new Map<string, LastLeg[]>();
  for (const end of [...ends].sort((a, b) => a.call.arrival - b.call.arrival)) {
    for (let board = end.index - 1; board >= 0; board--) {
      const { stationId, departure, cancelled } = end.train.calls[board]!;
      if (cancelled) break;
      let legs = byStation.get(stationId);
      if (!legs) byStation.set(stationId, (legs = []));
      const latestDeparture = Math.max(departure, legs.at(-1)?.latestDeparture ?? departure);
      legs.push({ end, board, departure, latestDeparture });
    }
  }
  return byStation;
}

/** The first of a station's legs to leave at `time` or later. */
export function indexLeavingFrom(legs: readonly LastLeg[], time: Instant): number {
  let [low, high] = [0, legs.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (legs[middle]!.latestDeparture < time) low = middle + 1;
    else high = middle;
  }
  return low;
}
