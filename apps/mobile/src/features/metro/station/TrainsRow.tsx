import { formatMinutes } from '@lailo/transit';
import {
  coversAt,
  headwayAllDay,
  trainOutlook,
  type TrainOutlook,
  type Trains,
} from '@lailo/transit/metro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMinute } from '../../../hooks/useClock.ts';
import { useWords, type Words } from '../../../i18n/useWords.ts';
import {
  Caption,
  Inline,
  Stack,
  Tag,
  Text,
  useLargeText,
  useTextScale,
} from '../../../kit/index.ts';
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

interface TrainsRowProps {
  trains: Trains;
  /** Given where these trains turn back early. */
  longerRun: Trains | undefined;
  isToday: boolean;
}

/** One destination: how often its trains run, and the first and last. */
export function TrainsRow({ trains, longerRun, isToday }: TrainsRowProps): ReactElement {
  const words = useWords();
  const { t, say, sentence } = words;
  const flexBasis = DESTINATION_WIDTH * useTextScale();
  const largeText = useLargeText();
  const now = useMinute();
  const outlook = isToday ? trainOutlook(trains, now) : null;
  const running = outlook?.state === 'running' ? outlook : null;
  const headway = outlook ? running?.headway : headwayAllDay(trains);
  // While the longer run goes on, nobody has missed the last train to here.
  const covered = isToday && longerRun && coversAt(now, longerRun, trains);

  const title = t('common.towards', { place: say(trains.headsign) });
  const express = trains.express && t('metro.express');
  const shortTurn = longerRun && t('metro.station.shortTurn');
  const warning = outlook && !covered && wordWarning(words, outlook);
  const next = !!running?.next && t('metro.station.next', { time: formatMinutes(running.next) });
  const note =
    covered && !running
      ? t('metro.station.takeLonger', { place: say(longerRun.headsign) })
      : headway && wordHeadway(words, headway);
  const ends = ENDS.map((end) => [t(`metro.station.${end}`), formatMinutes(trains[end])]);
  return (
    <Inline
      accessible
      role="group"
      aria-label={sentence(
        title,
        express,
        shortTurn,
        ...ends.map((end) => end.join(' ')),
        warning,
        next,
        note,
      )}
      wrap
      style={styles.row}
    >
      <Stack style={[styles.destination, { flexBasis }]}>
        <Inline wrap>
          <Text>{title}</Text>
          {express && <Tag tone="brand" label={express} />}
          {shortTurn && <Tag label={shortTurn} />}
          {!!warning && <Tag tone={running ? 'lastBus' : 'plain'} label={warning} />}
        </Inline>
        <Inline wrap>
          {next && <Caption colour="text">{next}</Caption>}
          {!!note && <Caption>{note}</Caption>}
        </Inline>
      </Stack>
      <Inline space={largeText ? 'xxl' : 'lg'}>
        {ends.map(([name, time]) => (
          <Stack key={name} style={!largeText && styles.end}>
            <Caption>{name}</Caption>
            <Text variant="heading" colour={covered && !running ? 'muted' : 'text'}>
              {time}
            </Text>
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
