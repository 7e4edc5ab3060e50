import type { ComponentType, ReactElement } from 'react';
import { Card, SectionTitle, Stack } from '../../kit/index.ts';
import { useSavedPairs, type PairStore } from './pair-store.ts';

interface StarredPairsProps<Pair> {
  title: string;
  store: PairStore<Pair>;
  PairRow: ComponentType<{ pair: Pair }>;
}

/** A section of the Favourites tab, there only while a pair is starred. */
export function StarredPairs<Pair>({
  title,
  store,
  PairRow,
}: StarredPairsProps<Pair>): ReactElement | null {
  const { starred } = useSavedPairs(store);
  if (starred.length === 0) return null;
  return (
    <Stack space="sm">
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {starred.map((pair) => (
          <PairRow key={store.keyOf(pair)} pair={pair} />
        ))}
      </Card>
    </Stack>
  );
}
