import { citiesReachedFrom } from '@lailo/network/coach';
import type { CoachPair, CoachPlace } from '@lailo/transit/coach';
import Bus from 'lucide-react-native/icons/bus';
import type { ReactElement, ReactNode } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, EmptyState, ScreenScroll } from '../../kit/index.ts';
import type { PairEnd } from '../pairs/index.ts';
import { PlaceChips } from './PlaceChips.tsx';

export interface PairActions {
  /** Chips for the saved pairs, which scroll away with what is under them. */
  otherPairs: ReactNode;
  onPair(pair: CoachPair): void;
  onPick(end: PairEnd): void;
}

export function DirectFrom({
  from,
  onPair,
}: Pick<PairActions, 'onPair'> & { from: CoachPlace }): ReactElement {
  const { t, say } = useWords();
  return (
    <PlaceChips
      title={t('coach.directFrom', { place: say(from.name) })}
      places={useBundled(citiesReachedFrom, [from]) ?? []}
      onPick={(to) => onPair({ from, to })}
    />
  );
}

/** What the screen shows until both ends are chosen. */
export function FirstSteps({
  from,
  onPair,
  onPick,
  otherPairs,
}: PairActions & { from: CoachPlace | undefined }): ReactElement {
  const { t } = useWords();
  const missing = from ? 'to' : 'from';
  return (
    <ScreenScroll>
      {otherPairs}
      <EmptyState glyph={Bus} message={t('coach.start')}>
        <Button label={t(`coach.choose.${missing}`)} onPress={() => onPick(missing)} />
      </EmptyState>
      {from && <DirectFrom from={from} onPair={onPair} />}
    </ScreenScroll>
  );
}
