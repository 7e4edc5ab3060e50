import { operatorsOf, type Corridor } from '@lailo/transit/coach';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Chip, ChipBar } from '../../kit/index.ts';

interface OperatorChipsProps {
  corridor: Corridor;
  /** Undefined for all of them. */
  operatorId: string | undefined;
  onChange(operatorId: string | undefined): void;
}

export function OperatorChips({
  corridor,
  operatorId,
  onChange,
}: OperatorChipsProps): ReactElement | null {
  const words = useWords();
  const operators = operatorsOf(corridor);
  if (operators.length < 2) return null;
  return (
    <ChipBar>
      <Chip
        label={words.t('coach.allOperators')}
        selected={operatorId === undefined}
        onPress={() => onChange(undefined)}
      />
      {operators.map((operator) => (
        <Chip
          key={operator.id}
          label={words.say(operator.name).replace(/(客運| Bus)$/, '')}
          selected={operator.id === operatorId}
          onPress={() => onChange(operator.id === operatorId ? undefined : operator.id)}
        />
      ))}
    </ChipBar>
  );
}
