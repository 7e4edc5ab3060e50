import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { confirmByTouch, IconButton, toast } from '../../kit/index.ts';
import { useSavedPairs, type PairStore } from './pair-store.ts';

export interface PairStarProps<Pair> {
  store: PairStore<Pair>;
  pair: Pair;
}

export function PairStar<Pair>({ store, pair }: PairStarProps<Pair>): ReactElement {
  const { t } = useWords();
  const key = store.keyOf(pair);
  const starred = useSavedPairs(store).starred.some((other) => store.keyOf(other) === key);

  function toggle(): void {
    store.setStarred(pair, !starred);
    confirmByTouch();
    if (!starred) return toast(t('pairs.starred'));
    const undo = { label: t('common.undo'), onPress: () => store.setStarred(pair, true) };
    toast(t('pairs.unstarred'), undo);
  }

  return (
    <IconButton
      glyph={Star}
      fill={starred ? 'sign' : undefined}
      label={t(starred ? 'pairs.unstar' : 'pairs.star')}
      onPress={toggle}
    />
  );
}
