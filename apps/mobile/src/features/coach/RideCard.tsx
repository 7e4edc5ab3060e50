import { displayArrival } from '@lailo/transit';
import type { BoardEntry } from '@lailo/transit/coach';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  Caption,
  Card,
  EtaPill,
  Inline,
  LeaderLine,
  RouteBadge,
  Stack,
  Tag,
  Text,
  Touchable,
  useLargeText,
} from '../../kit/index.ts';
import { gap, themed } from '../../theme/index.ts';
import { speakArrival, wordStaleness } from '../arrivals/wording.ts';
import { speakRide, wordBasis } from './ride-wording.ts';
import { RideFooter } from './RideFooter.tsx';
import { RideTimes } from './RideTimes.tsx';
import { TimetablePill } from './TimetablePill.tsx';
import { wordOperators } from './wording.ts';

/** One departure. It opens its trip, or the timetable if it stands for a spell of them. */
export const RideCard = memo(function RideCard(entry: BoardEntry): ReactElement {
  const { ride, eta, last } = entry;
  const { route, pattern, board, alight } = ride.leg;
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const { navigate } = useNavigation();
  const stacked = useLargeText();
  const arrival = useClock((now) => displayArrival(eta, now));
  const basis = entry.left ? t('coach.left') : wordBasis(words, ride);
  const isLive = arrival.kind !== 'unknown';
  const staleness = isLive && wordStaleness(words, arrival);

  function open(): void {
    const routeId = route.id;
    if (!ride.trip)
      return navigate('Timetable', { routeId, patternId: pattern.id, order: board.order });
    const { trip, date } = ride;
    navigate('Trip', { routeId, trip, date, boardOrder: board.order, alightOrder: alight.order });
  }

  const badge = <RouteBadge route={{ ...route, name: pattern.name }} />;
  const operators = (
    <Stack grow={!stacked}>
      <Inline wrap>
        <Text>{wordOperators(words, ride.leg)}</Text>
        {last && <Tag tone="lastBus" label={t('arrivals.lastBus')} />}
        {ride.mayNotRun && (
          <Tag tone="soon" glyph={TriangleAlert} label={t('timetable.mayNotRun')} />
        )}
      </Inline>
      {!!staleness && <Caption>{staleness}</Caption>}
    </Stack>
  );
  const pill = isLive ? (
    <EtaPill arrival={arrival} />
  ) : (
    <TimetablePill basis={basis} departsAt={ride.departsAt} />
  );

  return (
    <Card testID="ride" style={styles.card}>
      <Touchable
        aria-label={words.sentence(
          speakRide(words, ride),
          isLive ? speakArrival(words, { ...arrival, lastBus: false }) : basis,
          last && t('arrivals.lastBus'),
        )}
        onPress={open}
      >
        {stacked ? (
          <Stack space="xs" style={styles.heading}>
            <LeaderLine value={pill}>{badge}</LeaderLine>
            {operators}
          </Stack>
        ) : (
          <Inline space="md" style={styles.heading}>
            {badge}
            {operators}
            {pill}
          </Inline>
        )}
        <RideTimes {...entry} />
      </Touchable>
      <RideFooter {...entry} />
    </Card>
  );
});

const useStyles = themed((palette) => ({
  card: { marginBottom: gap.md },
  heading: {
    minHeight: 52,
    paddingHorizontal: gap.md,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
}));
