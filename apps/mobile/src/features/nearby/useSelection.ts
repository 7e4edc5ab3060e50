import { isInService } from '@lailo/transit/bikes';
import type { NearbyEntry } from '@lailo/transit/nearby';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Nearby } from './useNearby.ts';

export interface Selection {
  key: string | undefined;
  list: RefObject<FlashListRef<NearbyEntry> | null>;
  /** Selects an entry and brings its card to the top of the list. */
  reveal(key: string): void;
  onCardsShown(shown: { viewableItems: ViewToken<NearbyEntry>[] }): void;
}

/** Keeps map and list in step: the selected marker is the card at the top of the list. */
export function useSelection(
  { entries, bikes, bikesOnly = false }: Nearby,
  pin: object | undefined,
): Selection {
  const list = useRef<FlashListRef<NearbyEntry>>(null);
  const animated = !useReducedMotion();
  const [top, setTop] = useState(0);

  function reveal(key: string): void {
    const index = entries.findIndex((entry) => entry.key === key);
    if (index < 0) return;
    setTop(index);
    void list.current?.scrollToIndex({ index, animated });
  }

  useEffect(() => {
    setTop(0);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pin, bikesOnly]);

  // Whoever switches bikes on wants the nearest open station, which can be far down the list.
  const bikesShown = !!bikes;
  const nearestBikes = bikes?.entries.find(({ counts }) => isInService(counts))?.key;
  const awaitingBikes = useRef(false);
  const revealBikes = useEffectEvent(reveal);
  useEffect(() => {
    awaitingBikes.current ||= !bikesShown;
    if (!awaitingBikes.current || !nearestBikes) return;
    awaitingBikes.current = false;
    revealBikes(nearestBikes);
  }, [bikesShown, nearestBikes]);

  return {
    key: (entries[top] ?? entries[0])?.key,
    list,
    reveal,
    onCardsShown: useCallback(({ viewableItems: [first] }) => {
      if (first) setTop(first.index ?? 0);
    }, []),
  };
}
