import type { Call, Route } from '@lailo/transit';
import {
  alightingCalls,
  boardingCalls,
  nearestEnds,
  quotesFor,
  type FareTable,
  type RideEnds,
} from '@lailo/transit/coach';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Card, Sheet } from '../../kit/index.ts';
import { CallField } from './CallField.tsx';
import { QuoteCard } from './QuoteCard.tsx';

interface FaresSheetProps {
  route: Route;
  calls: Call[];
  tables: FareTable[];
  initialEnds: RideEnds;
  onClose(): void;
}

/** The fares between any two stops of a pattern. */
export function FaresSheet({
  route,
  calls,
  tables,
  initialEnds,
  onClose,
}: FaresSheetProps): ReactElement {
  const { t } = useWords();
  const [ends, setEnds] = useState(initialEnds);
  const quotes = quotesFor(tables, calls, ends);
  return (
    <Sheet title={t('timetable.fares')} onClose={onClose}>
      <Card>
        <CallField
          label={t('timetable.ends.board')}
          question={t('timetable.chooseEnd.board')}
          calls={boardingCalls(calls)}
          value={ends.board}
          onChange={({ order }) => setEnds(nearestEnds(calls, order, ends.alight.order) ?? ends)}
        />
        <CallField
          label={t('timetable.ends.alight')}
          question={t('timetable.chooseEnd.alight')}
          calls={alightingCalls(calls, ends.board)}
          value={ends.alight}
          onChange={(alight) => setEnds({ ...ends, alight })}
        />
      </Card>
      {quotes.map((quote, index) => (
        <QuoteCard
          key={index}
          quote={quote}
          operator={route.operators.find(({ id }) => id === quote.operatorId)}
        />
      ))}
      {quotes.length === 0 && <Caption centred>{t('timetable.noFare')}</Caption>}
      {quotes.some(({ approximate }) => approximate) && (
        <Caption centred>{t('timetable.approximateFare')}</Caption>
      )}
    </Sheet>
  );
}
