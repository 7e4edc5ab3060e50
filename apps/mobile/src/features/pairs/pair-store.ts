import { z } from 'zod';
import { stored } from '../../storage/stored.ts';

const MAX_RECENT = 8;

export interface SavedPairs<Pair> {
  starred: Pair[];
  /** Newest first, so the first is the pair that the rider last looked at. */
  recent: Pair[];
}

export interface PairStore<Pair> {
  keyOf(pair: Pair): string;
  useSaved(): SavedPairs<Pair>;
  remember(pair: Pair): void;
  setStarred(pair: Pair, starred: boolean): void;
}

/** Keeps a screen's starred and recent pairs of origin and destination on the phone. */
export function createPairStore<Pair>(
  name: string,
  pairSchema: z.ZodType<Pair>,
  keyOf: (pair: Pair) => string,
): PairStore<Pair> {
  const useSaved = stored<SavedPairs<Pair>>(name, {
    schema: z.object({ starred: z.array(pairSchema), recent: z.array(pairSchema) }),
    initial: { starred: [], recent: [] },
  });
  const without = (pairs: Pair[], pair: Pair): Pair[] =>
    pairs.filter((other) => keyOf(other) !== keyOf(pair));

  return {
    keyOf,
    useSaved,
    remember(pair) {
      useSaved.setState(({ recent }) => ({
        recent: [pair, ...without(recent, pair)].slice(0, MAX_RECENT),
      }));
    },
    setStarred(pair, starred) {
      useSaved.setState((saved) => ({
        starred: [...without(saved.starred, pair), ...(starred ? [pair] : [])],
      }));
    },
  };
}

export function useSavedPairs<Pair>({ useSaved }: PairStore<Pair>): SavedPairs<Pair> {
  return useSaved();
}
