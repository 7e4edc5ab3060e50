import type { RailStations } from '@lailo/network/rail';
import type { RailKind } from '@lailo/transit';
import { counterpartOf, type RailPair } from '@lailo/transit/rail';
import { useEffect, useMemo } from 'react';
import type { ScreenProps } from '../../../navigation.tsx';
import { useSavedPairs, type PairEnd } from '../../pairs/index.ts';
import { railPairs } from '../saved.ts';

export interface PairDraft {
  kind: RailKind;
  from?: string | undefined;
  to?: string | undefined;
}

/** What keeps a draft from being looked up, and which end to choose to put it right. */
export interface PairGap {
  reason: 'choosePair' | 'unknownStation' | 'sameStation';
  end: PairEnd;
}

interface ChosenPair {
  draft: PairDraft;
  /** Exactly one of these two is defined. */
  pair: RailPair | undefined;
  gap: PairGap | undefined;
  choose(draft: PairDraft): void;
  switchTo(kind: RailKind): void;
}

function gapIn(draft: PairDraft, stations: RailStations): PairGap | undefined {
  for (const end of ['from', 'to'] as const) {
    const id = draft[end];
    if (!id) return { reason: 'choosePair', end };
    if (!stations[draft.kind].has(id)) return { reason: 'unknownStation', end };
  }
  return draft.from === draft.to ? { reason: 'sameStation', end: 'to' } : undefined;
}

/** The same trip with another operator, if it serves both places. */
function sameTripOn(kind: RailKind, trip: PairDraft, stations: RailStations): RailPair | undefined {
  const [from, to] = [trip.from, trip.to].map((id = '') => {
    const station = stations[trip.kind].get(id);
    return station && counterpartOf(station, [...stations[kind].values()])?.id;
  });
  return from && to && from !== to ? { kind, from, to } : undefined;
}

/** The screen's parameters hold the choice. Without stations in them, it is the last pair. */
export function useChosenPair(
  { route: { params }, navigation }: ScreenProps<'Rail'>,
  stations: RailStations,
): ChosenPair {
  const { recent } = useSavedPairs(railPairs);
  const lastOn = (kind: RailKind): PairDraft =>
    recent.find((pair) => pair.kind === kind) ?? { kind };
  const draft =
    params?.from || params?.to ? params : lastOn(params?.kind ?? recent[0]?.kind ?? 'tra');

  const { kind, from, to } = draft;
  const gap = gapIn(draft, stations);
  const complete = !gap;
  const pair = useMemo(
    () => (complete && from && to ? { kind, from, to } : undefined),
    [complete, kind, from, to],
  );
  useEffect(() => {
    if (pair) railPairs.remember(pair);
  }, [pair]);

  function choose({ kind, from = '', to = '' }: PairDraft): void {
    navigation.setParams({ kind, from, to });
  }

  function switchTo(other: RailKind): void {
    if (other === kind) return;
    // Switching there and back returns to the rider's own stations.
    const back = sameTripOn(kind, lastOn(other), stations);
    const cameFromThere = back?.from === from && back?.to === to;
    choose((!cameFromThere && sameTripOn(other, draft, stations)) || lastOn(other));
  }

  return { draft, pair, gap, choose, switchTo };
}
