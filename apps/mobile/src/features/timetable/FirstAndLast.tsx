import { formatClock, type Instant } from '@lailo/transit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Card, Inline, Leader, Stack, Text } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';

export function FirstAndLast({ first, last }: { first: Instant; last: Instant }): ReactElement {
  const { t } = useWords();
  return (
    <Card>
      <Inline accessible testID="first-and-last" space="md" style={styles.span}>
        <Stack>
          <Caption>{t('timetable.first')}</Caption>
          <Text variant="time">{formatClock(first)}</Text>
        </Stack>
        <Leader />
        <Stack style={styles.last}>
          <Caption>{t('timetable.last')}</Caption>
          <Text variant="time" colour="lastBus">
            {formatClock(last)}
          </Text>
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  span: { paddingHorizontal: gap.lg, paddingVertical: gap.md },
  last: { alignItems: 'flex-end' },
});
