import { formatClock, type Instant, type Mode } from '@lailo/transit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Card, Inline, Leader, Stack, Text } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';

interface FirstAndLastProps {
  first: Instant;
  last: Instant;
  mode?: Mode;
  /** More rows of the card. */
  children?: ReactNode;
}

export function FirstAndLast({
  first,
  last,
  mode: context = 'bus',
  children,
}: FirstAndLastProps): ReactElement {
  const { t } = useWords();
  return (
    <Card>
      <Inline accessible testID="first-and-last" space="md" style={styles.span}>
        <Stack>
          <Caption>{t('timetable.first', { context })}</Caption>
          <Text variant="time">{formatClock(first)}</Text>
        </Stack>
        <Leader />
        <Stack style={styles.last}>
          <Caption>{t('timetable.last', { context })}</Caption>
          <Text variant="time" colour="lastBus">
            {formatClock(last)}
          </Text>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  span: { paddingHorizontal: gap.lg, paddingVertical: gap.md },
  last: { alignItems: 'flex-end' },
});
