import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Chip, ChipBar } from '../../kit/index.ts';
import { wordWeekdays } from './wording.ts';

/** One weekday stands for its kind, since another stop can group the week differently. */
export type DayChoice = number | 'holidays' | 'today';

interface Kind {
  weekdays: number[];
}

/** Undefined for today. */
export function kindChosen<Each extends Kind>(kinds: Each[], choice: DayChoice): Each | undefined {
  return kinds.find(({ weekdays }) =>
    choice === 'holidays' ? weekdays.length === 0 : weekdays.some((day) => day === choice),
  );
}

interface DayChipsProps {
  kinds: Kind[];
  chosen: Kind | undefined;
  onChoose(choice: DayChoice): void;
}

export function DayChips({ kinds, chosen, onChoose }: DayChipsProps): ReactElement {
  const words = useWords();
  return (
    <ChipBar>
      <Chip label={words.t('pairs.today')} selected={!chosen} onPress={() => onChoose('today')} />
      {kinds.map((kind) => (
        <Chip
          key={kind.weekdays.join()}
          label={wordWeekdays(words, kind.weekdays)}
          selected={kind === chosen}
          onPress={() => onChoose(kind.weekdays[0] ?? 'holidays')}
        />
      ))}
    </ChipBar>
  );
}
