import { formatMinutes } from '@lailo/transit';
import { headwayAllDay, trainOutlook, type TrainOutlook, type Trains } from '@lailo/transit/metro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMinute } from '../../../hooks/useClock.ts';
import { useWords, type Words } from '../../../i18n/useWords.ts';
import { Caption, Inline, Stack, Tag, Text, useTextScale } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { wordHeadway } from '../../timetable/wording.ts';

const ENDS = ['first', 'last'] as const;
/** With less than this for the destination, the times move under it. */
const DESTINATION_WIDTH = 130;

function wordWarning({ t }: Words, outlook: TrainOutlook): string | null {
  if (outlook.state !== 'running') return t(`metro.station.${outlook.state}`);
  const minutes = outlook.minutesToLast;
  if (minutes === null) return null;
  return minutes > 0 ? t('metro.station.lastIn', { minutes }) : t('metro.station.lastNow');
}

/** One destination: how often its trains run, and the first and last. */
export function TrainsRow({ trains, isToday }: { trains: Trains; isToday: boolean }): ReactElement {
  const words = useWords();
  const { t, say, dotted, sentence } = words;
  const flexBasis = DESTINATION_WIDTH * useTextScale(2);
  const now = useMinute();
  const outlook = isToday ? trainOutlook(trains, now) : null;
  const running = outlook?.state === 'running' ? outlook : null;
  const headway = running ? running.headway : headwayAllDay(trains);

  const title = t('common.towards', { place: say(trains.headsign) });
  const express = trains.express && t('metro.express');
  const warning = outlook && wordWarning(words, outlook);
  const notes = [
    !!running?.next && t('metro.station.next', { time: formatMinutes(running.next) }),
    headway && wordHeadway(words, headway),
  ];
  const ends = ENDS.map((end) => [t(`metro.station.${end}`), formatMinutes(trains[end])]);
  return (
    <Inline
      accessible
      role="group"
      aria-label={sentence(title, express, ...ends.map((end) => end.join(' ')), warning, ...notes)}
      wrap
      style={styles.row}
    >
      <Stack style={[styles.destination, { flexBasis }]}>
        <Inline wrap>
          <Text>{title}</Text>
          {express && <Tag tone="brand" label={express} />}
          {!!warning && <Tag tone={running ? 'lastBus' : 'plain'} label={warning} />}
        </Inline>
        {notes.some(Boolean) && <Caption>{dotted(...notes)}</Caption>}
      </Stack>
      <Inline space="lg">
        {ends.map(([name, time]) => (
          <Stack key={name} style={styles.end}>
            <Caption>{name}</Caption>
            <Text variant="heading">{time}</Text>
          </Stack>
        ))}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
  destination: { flexGrow: 1 },
  end: { alignItems: 'flex-end' },
});
