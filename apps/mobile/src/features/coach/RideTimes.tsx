import { dateOf, formatClock } from '@lailo/transit';
import { arrivalOf, type BoardEntry } from '@lailo/transit/coach';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Inline, Leader, Stack, Text, useLargeText } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { TimesLine } from '../pairs/index.ts';
import { BoardingTag } from '../timetable/BoardingTag.tsx';
import { wordHeadway, wordSpell } from '../timetable/wording.ts';
import { wordDuration } from './ride-wording.ts';

/** When and where a ride starts and ends. */
export function RideTimes({ ride, left }: BoardEntry): ReactElement {
  const words = useWords();
  const { board, alight } = ride.leg;
  const colour = left ? 'muted' : 'text';
  return (
    <Stack space="xs" style={styles.times}>
      {ride.band ? (
        <Inline wrap>
          <Text variant="time" colour={colour}>
            {wordSpell(ride.departsAt, ride.lastDepartsAt)}
          </Text>
          <Leader />
          <Text variant="control" colour={colour}>
            {wordHeadway(words, ride.band)}
          </Text>
        </Inline>
      ) : (
        <TimesLine
          departure={formatClock(ride.departsAt)}
          arrival={formatClock(arrivalOf(ride))}
          between={wordDuration(words, ride)}
          nextDay={dateOf(arrivalOf(ride)) > dateOf(ride.departsAt)}
          colour={colour}
        />
      )}
      <Inline space="md" wrap={useLargeText()} style={styles.stops}>
        <Inline wrap space="xs" style={styles.stop}>
          <Caption>{words.say(board.stop.name)}</Caption>
          <BoardingTag call={board} />
        </Inline>
        <Inline wrap space="xs" style={[styles.stop, styles.alight]}>
          <Caption style={styles.right}>{words.say(alight.stop.name)}</Caption>
          <BoardingTag call={alight} />
        </Inline>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  times: { paddingHorizontal: gap.md, paddingVertical: 10 },
  stops: { alignItems: 'flex-start' },
  stop: { flexGrow: 1, flexShrink: 1, minWidth: '36%' },
  alight: { justifyContent: 'flex-end' },
  right: { textAlign: 'right' },
});
