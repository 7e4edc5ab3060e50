import { findCorridor } from '@lailo/network/coach';
import type { LocalDate } from '@lailo/transit';
import type { CoachPair } from '@lailo/transit/coach';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { ScreenScroll } from '../../kit/index.ts';
import type { PairActions } from './FirstSteps.tsx';
import { NoDirectCoach } from './NoDirectCoach.tsx';
import { RideList } from './RideList.tsx';

interface DeparturesProps extends PairActions {
  pair: CoachPair;
  date: LocalDate;
  onDate(date: LocalDate): void;
}

export function Departures({ pair, date, onDate, ...actions }: DeparturesProps): ReactElement {
  const corridor = useBundled(findCorridor, [pair]);
  if (!corridor) return <ScreenScroll />;
  if (corridor.legs.length === 0) return <NoDirectCoach pair={pair} {...actions} />;
  return (
    <RideList
      key={date}
      pair={pair}
      corridor={corridor}
      date={date}
      onDate={onDate}
      header={actions.otherPairs}
    />
  );
}
