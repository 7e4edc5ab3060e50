import { dateOf, formatClock } from '@lailo/transit';
import type { Journey, RailTrain } from '@lailo/transit/rail';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Caption,
  Icon,
  Inline,
  Stack,
  Tag,
  Touchable,
  useNarrowerThan,
} from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { TimesLine } from '../../pairs/index.ts';
import { Marks } from '../Marks.tsx';
import { TrainName } from '../TrainName.tsx';
import { useStationNames } from '../useStations.ts';
import { colourOfTimes, seatMarks, wordCountdown, wordPrice, wordTrain } from '../wording.ts';
import { journeyMarks, wordBoarding, wordChange } from './journey-wording.ts';
import { useFare } from './useFare.ts';

/** Any narrower, and the fare and the line move under the times. */
const ROOMY_WIDTH = 350;

export const JourneyRow = memo(function JourneyRow(journey: Journey): ReactElement {
  const { train, change, cancelled, left } = journey;
  const words = useWords();
  const { t } = words;
  const nameOf = useStationNames();
  const { navigate } = useNavigation();
  const narrow = useNarrowerThan(ROOMY_WIDTH);
  const price = useFare(journey);
  const moment = useClock((now) => ({
    countdown: wordCountdown(words, journey, now),
    leavesTomorrow: dateOf(journey.expectedAt) > dateOf(now),
    arrivesTomorrow: dateOf(journey.expectedArrival) > dateOf(now),
  }));

  const tags = journeyMarks(words, journey, moment);
  const seats = left ? [] : seatMarks(words, journey.seats);
  const boarding = wordBoarding(words, journey);
  const departure = formatClock(journey.expectedAt);
  const arrival = formatClock(journey.expectedArrival);
  const duration = words.duration(journey.minutes);
  const fare = price === undefined ? undefined : wordPrice(words, price);
  const line = !cancelled && train.line && t(`rail.lines.${train.line}`);
  const note = words.dotted(narrow && fare, narrow && line, boarding);
  const label = words.sentence(
    wordTrain(words, train),
    t('rail.departs', { time: departure }),
    moment.arrivesTomorrow && t('pairs.nextDay'),
    t('rail.arrives', { time: arrival }),
    duration,
    fare,
    line,
    ...[...tags, ...seats].map((mark) => mark.label),
    boarding,
  );

  function open({ kind, trainNo, date, originStation: from, destStation: to }: RailTrain): void {
    navigate('Train', { kind, trainNo, date, from, to });
  }

  return (
    <View testID="journey">
      <Touchable aria-label={label} onPress={() => open(train)} style={styles.ride}>
        <Inline wrap space="xs" style={styles.heading}>
          <View style={styles.name}>
            <TrainName train={train} />
          </View>
          {!narrow && line && <Tag label={line} />}
          <Marks marks={tags} />
        </Inline>
        <Inline space="xs">
          <Stack grow>
            <TimesLine
              departure={departure}
              arrival={arrival}
              between={duration}
              nextDay={moment.arrivesTomorrow}
              colour={colourOfTimes(journey.delay, left || cancelled)}
              cancelled={cancelled}
            />
          </Stack>
          {!narrow && <Caption style={styles.fare}>{fare}</Caption>}
        </Inline>
        {(!!note || seats.length > 0) && (
          <Inline wrap space="xs">
            {!!note && <Caption>{note}</Caption>}
            <Marks marks={seats} />
          </Inline>
        )}
      </Touchable>
      {change && (
        <Touchable onPress={() => open(change.train)} style={styles.change}>
          <Icon glyph={CornerDownRight} size={16} colour="brand" />
          <Caption colour="text" style={styles.name}>
            {wordChange(words, change, nameOf(train.kind, train.destStation))}
          </Caption>
          <Icon glyph={ChevronRight} size={16} colour="muted" />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ride: { gap: 2, paddingHorizontal: gap.md, paddingVertical: 10 },
  heading: { justifyContent: 'flex-end' },
  name: { flexGrow: 1 },
  fare: { minWidth: 44, marginLeft: gap.xs, textAlign: 'right' },
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    marginTop: -gap.md,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
  },
});
