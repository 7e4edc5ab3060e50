import type { RailKind, Station } from '../network.ts';
import { counterpartOf } from './stations.ts';
import type { RailPair } from './train.ts';

/** The operators reuse each other's ids, so each has a map of its own. */
export type RailStations = Record<RailKind, ReadonlyMap<string, Station>>;

/** A pair that the rider is still choosing. */
export interface PairDraft {
  kind: RailKind;
  from?: string | undefined;
  to?: string | undefined;
}

/** What keeps a draft from being looked up, and which end to choose to put it right. */
export interface PairGap {
  reason: 'choosePair' | 'unknownStation' | 'sameStation';
  end: 'from' | 'to';
}

export function gapIn(draft: PairDraft, stations: RailStations): PairGap | undefined {
  for (const end of ['from', 'to'] as const) {
    const id = draft[end];
    if (!id) return { reason: 'choosePair', end };
    if (!stations[draft.kind].has(id)) return { reason: 'unknownStation', end };
  }
  return draft.from === draft.to ? { reason: 'sameStation', end: 'to' } : undefined;
}

function sameTripOn(kind: RailKind, trip: PairDraft, stations: RailStations): RailPair | undefined {
  const [from, to] = [trip.from, trip.to].map((id = '') => {
    const station = stations[trip.kind].get(id);
    return station && counterpartOf(station, [...stations[kind].values()])?.id;
  });
  return from && to && from !== to ? { kind, from, to } : undefined;
}

/** The same trip with the operator of `last`, if it serves both places, and otherwise `last`. */
export function switchOperator(
  draft: PairDraft,
  last: PairDraft,
  stations: RailStations,
): PairDraft {
  // Switching there and back returns to the rider's own stations.
  const back = sameTripOn(draft.kind, last, stations);
  if (back?.from === draft.from && back?.to === draft.to) return last;
  return sameTripOn(last.kind, draft, stations) ?? last;
}
