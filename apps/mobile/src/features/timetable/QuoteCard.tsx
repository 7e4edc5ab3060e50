import type { Operator } from '@lailo/transit';
import type { Quote } from '@lailo/transit/coach';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Card, Row, SectionTitle, Stack, Text, useLargeText } from '../../kit/index.ts';

interface QuoteCardProps {
  quote: Quote;
  operator: Operator | undefined;
}

/** One operator's price for each ticket. */
export function QuoteCard({ quote, operator }: QuoteCardProps): ReactElement {
  const words = useWords();
  const { t, dotted } = words;
  const knownTerms = new Map(Object.entries(t('timetable.terms', { returnObjects: true })));
  const largeText = useLargeText();
  const basis = quote.approximate ? 'about' : 'exact';
  return (
    <Stack space="sm">
      {operator && <SectionTitle>{words.say(operator.name)}</SectionTitle>}
      <Card>
        {quote.fares.map(({ rider, kind, terms, price }, index) => {
          const fare = <Text variant="heading">{t(`timetable.price.${basis}`, { price })}</Text>;
          return (
            <Row
              key={index}
              title={t(`timetable.riders.${rider}`)}
              caption={dotted(
                t(`timetable.tickets.${kind}`),
                ...terms.map((term) => knownTerms.get(term) ?? term),
              )}
              tags={largeText && fare}
              trailing={!largeText && fare}
            />
          );
        })}
      </Card>
    </Stack>
  );
}
