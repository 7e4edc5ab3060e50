import { uniqueBy } from '@lailo/transit';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Chip, ChipBar } from '../../kit/index.ts';
import { useSavedPairs, type PairStore } from './pair-store.ts';

interface PairChipsProps<Pair> {
  store: PairStore<Pair>;
  /** The pair on screen, which needs no chip. */
  current: Pair | undefined;
  /** Undefined for a pair that the bundle no longer knows. */
  namesOf(pair: Pair): { from: string; to: string } | undefined;
  onPick(pair: Pair): void;
}

/** Starred pairs, then recent ones. Takes no room while there are none. */
export function PairChips<Pair>({
  store,
  current,
  namesOf,
  onPick,
}: PairChipsProps<Pair>): ReactElement | null {
  const { t } = useWords();
  const { starred, recent } = useSavedPairs(store);
  const chips = uniqueBy([...starred, ...recent], store.keyOf).flatMap((pair) => {
    const [key, names] = [store.keyOf(pair), namesOf(pair)];
    if (!names || (current && key === store.keyOf(current))) return [];
    return (
      <Chip
        key={key}
        glyph={starred.includes(pair) ? Star : Clock}
        label={t('pairs.between', names)}
        onPress={() => onPick(pair)}
      />
    );
  });
  return chips.length > 0 ? <ChipBar>{chips}</ChipBar> : null;
}
