import type { Operator } from '@lailo/transit';
import type { Quote } from '@lailo/transit/coach';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Card, Row, SectionTitle, Stack, Text } from '../../kit/index.ts';

interface QuoteCardProps {
  quote: Quote;
  operator: Operator | undefined;
}

/** One operator's price for each ticket. */
export function QuoteCard({ quote, operator }: QuoteCardProps): ReactElement {
  const words = useWords();
  const { t, dotted } = words;
  const knownTerms = new Map(Object.entries(t('timetable.terms', { returnObjects: true })));
  const basis = quote.approximate ? 'about' : 'exact';
  return (
    <Stack space="sm">
      {operator && <SectionTitle>{words.say(operator.name)}</SectionTitle>}
      <Card>
        {quote.fares.map(({ rider, kind, terms, price }, index) => (
          <Row
            key={index}
            title={t(`timetable.riders.${rider}`)}
            caption={dotted(
              t(`timetable.tickets.${kind}`),
              ...terms.map((term) => knownTerms.get(term) ?? term),
            )}
            trailing={<Text variant="heading">{t(`timetable.price.${basis}`, { price })}</Text>}
          />
        ))}
      </Card>
    </Stack>
  );
}
