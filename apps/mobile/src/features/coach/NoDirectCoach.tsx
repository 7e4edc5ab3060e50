import { widerPair } from '@lailo/network/coach';
import { isSamePlace, type CoachPair } from '@lailo/transit/coach';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, EmptyState, ScreenScroll } from '../../kit/index.ts';
import { DirectFrom, type PairActions } from './FirstSteps.tsx';
import { RailLinks } from './RailLinks.tsx';
import { wordPair } from './wording.ts';

/** Says that there is none, and offers the nearest things that there are. */
export function NoDirectCoach({
  pair,
  onPair,
  onPick,
  otherPairs,
}: PairActions & { pair: CoachPair }): ReactElement {
  const words = useWords();
  const { t } = words;
  const wider = useBundled(widerPair, [pair]);
  const message = isSamePlace(pair)
    ? t('coach.samePlace')
    : t('coach.noDirect', wordPair(words, pair));
  return (
    <ScreenScroll>
      {otherPairs}
      <EmptyState glyph={RouteOff} message={message}>
        {wider ? (
          <Button label={t('coach.widen', wordPair(words, wider))} onPress={() => onPair(wider)} />
        ) : (
          <Button label={t('coach.choose.to')} onPress={() => onPick('to')} />
        )}
        <RailLinks pair={pair} />
      </EmptyState>
      <DirectFrom from={pair.from} onPair={onPair} />
    </ScreenScroll>
  );
}
