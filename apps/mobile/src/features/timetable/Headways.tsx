import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Card, Inline, Leader, SectionTitle, Stack, Tag, Text } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import type { ShownDay } from './shown-day.ts';
import { minutesApart, wordSpell } from './wording.ts';

export function Headways({ day, footnotes, isToday }: ShownDay): ReactElement {
  const words = useWords();
  const now = useMinute();
  return (
    <Stack space="sm">
      <SectionTitle>{words.t('timetable.headways')}</SectionTitle>
      <Card>
        {day.bands.map(({ band, from, to, pattern }, index) => {
          const current = isToday && from <= now && now < to;
          const footnote = footnotes.get(pattern.id);
          return (
            <Inline key={index} accessible wrap style={styles.band}>
              <Text bold>{wordSpell(from, to)}</Text>
              {footnote && <Tag label={footnote.mark} />}
              {current && <Tag tone="brand" label={words.t('timetable.now')} />}
              <Leader />
              <Text bold={current} colour={current ? 'brand' : 'text'} style={styles.headway}>
                {words.t('common.minutes', { minutes: minutesApart(band) })}
              </Text>
            </Inline>
          );
        })}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ band: { padding: gap.md }, headway: { marginLeft: 'auto' } });
