import { findCorridor } from '@lailo/network/coach';
import type { LocalDate } from '@lailo/transit';
import type { CoachPair } from '@lailo/transit/coach';
import { useState, type ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import type { PairActions } from './FirstSteps.tsx';
import { NoDirectCoach } from './NoDirectCoach.tsx';
import { OperatorChips } from './OperatorChips.tsx';
import { RideList } from './RideList.tsx';

interface DeparturesProps extends PairActions {
  pair: CoachPair;
  date: LocalDate;
  onDate(date: LocalDate): void;
}

export function Departures({
  pair,
  date,
  onDate,
  ...actions
}: DeparturesProps): ReactElement | null {
  const corridor = useBundled(findCorridor, [pair]);
  const [operatorId, setOperatorId] = useState<string>();
  if (!corridor) return null;
  if (corridor.legs.length === 0) return <NoDirectCoach pair={pair} {...actions} />;
  return (
    <>
      <OperatorChips corridor={corridor} operatorId={operatorId} onChange={setOperatorId} />
      <RideList
        key={`${date} ${operatorId}`}
        pair={pair}
        corridor={corridor}
        operatorId={operatorId}
        date={date}
        onDate={onDate}
      />
    </>
  );
}
