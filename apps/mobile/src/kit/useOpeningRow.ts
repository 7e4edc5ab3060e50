import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import { useTextScale } from './TextWindow.tsx';

interface OpeningProps<Item> extends Pick<
  FlashListProps<Item>,
  'initialScrollIndex' | 'initialScrollIndexParams'
> {
  ref: RefObject<FlashListRef<Item> | null>;
  onLoad?(): void;
}

/** Props that open a `FlashList` with the row at `index` on top. */
export function useOpeningRow<Item>(index: number, viewOffset = 0): OpeningProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const enlarged = useTextScale() > 1;
  if (index <= 0) return { ref };
  // `initialScrollIndex` overshoots when rows are taller than the list's guess of 200 points.
  return enlarged
    ? { ref, onLoad: () => void ref.current?.scrollToIndex({ index, viewOffset, animated: false }) }
    : { ref, initialScrollIndex: index, initialScrollIndexParams: { viewOffset } };
}
