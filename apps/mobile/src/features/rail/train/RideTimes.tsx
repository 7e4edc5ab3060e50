import { dateOf, formatClock, MINUTE } from '@lailo/transit';
import { isLive, type TrainDetail, type Whereabouts, expectedCalls } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMinute } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Inline, Stack, Text, useLargeText } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { TimesLine } from '../../pairs/index.ts';
import { Marks } from '../Marks.tsx';
import { useStationNames } from '../useStations.ts';
import { colourOfTimes, seatMarks } from '../wording.ts';
import { featureMarks } from './train-wording.ts';

interface RideTimesProps {
  detail: TrainDetail;
  whereabouts: Whereabouts;
}

/** The ends of the rider's part, or of the whole run, and what the train offers. */
export function RideTimes({ detail, whereabouts }: RideTimesProps): ReactElement {
  const words = useWords();
  const nameOf = useStationNames();
  const now = useMinute();
  const { train, ride } = detail;
  const calls = expectedCalls(detail, whereabouts).slice(ride?.board, ride && ride.alight + 1);
  const [first, last] = [calls[0]!, calls.at(-1)!];
  const cancelled = calls.some((call) => call.cancelled);
  const seats = seatMarks(words, isLive(detail, now) ? ride?.seats : undefined);

  return (
    <Stack space="xs" style={styles.ride}>
      <Inline wrap={useLargeText()}>
        <Text bold>{nameOf(train.kind, first.stationId)}</Text>
        <Text bold style={styles.farEnd}>
          {nameOf(train.kind, last.stationId)}
        </Text>
      </Inline>
      <TimesLine
        departure={formatClock(first.departure)}
        arrival={formatClock(last.arrival)}
        between={words.duration((last.arrival - first.departure) / MINUTE)}
        nextDay={dateOf(last.arrival) > dateOf(now)}
        colour={colourOfTimes(last.delay, cancelled)}
        cancelled={cancelled}
      />
      <Inline wrap space="xs" style={styles.marks}>
        <Marks marks={[...seats, ...featureMarks(words, train)]} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  ride: { padding: gap.md },
  farEnd: { marginLeft: 'auto' },
  marks: { rowGap: gap.xs },
});
