import type { RailKind } from '@lailo/transit';
import {
  gapIn,
  switchOperator,
  type PairDraft,
  type PairGap,
  type RailPair,
  type RailStations,
} from '@lailo/transit/rail';
import { useEffect, useMemo } from 'react';
import type { ScreenProps } from '../../../navigation.tsx';
import { usePreferences } from '../../../storage/preferences.ts';
import { useSavedPairs } from '../../pairs/index.ts';
import { railPairs } from '../saved.ts';
import { useCityStations } from '../useStations.ts';

interface ChosenPair {
  draft: PairDraft;
  /** Exactly one of these two is defined. */
  pair: RailPair | undefined;
  gap: PairGap | undefined;
  choose(draft: PairDraft): void;
  switchTo(kind: RailKind): void;
}

/**
 * The screen's parameters hold the choice. Without stations in them it is the last pair, or at
 * first a start in the rider's city.
 */
export function useChosenPair(
  { route: { params }, navigation }: ScreenProps<'Rail'>,
  stations: RailStations,
): ChosenPair {
  const { recent } = useSavedPairs(railPairs);
  const city = usePreferences((preferences) => preferences.city);
  const cityStationsOf = useCityStations();
  const lastOn = (kind: RailKind): PairDraft =>
    recent.find((pair) => pair.kind === kind) ?? {
      kind,
      from: cityStationsOf(kind).find((station) => station.city === city)?.id,
    };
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
    if (other !== kind) choose(switchOperator(draft, lastOn(other), stations));
  }

  return { draft, pair, gap, choose, switchTo };
}
