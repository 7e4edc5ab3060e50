import { findCorridor } from '@lailo/network/coach';
import { formatClock, serviceDateOf } from '@lailo/transit';
import { firstRideAfter, hasLeft, lastOf, ridesOn, type CoachPair } from '@lailo/transit/coach';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import { useMemo, type ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Tag } from '../../kit/index.ts';
import { StarredPairRow, StarredPairs, useSavedPairs } from '../pairs/index.ts';
import { useCorrections } from '../timetable/useCoachData.ts';
import { wordHeadway } from '../timetable/wording.ts';
import { wordBasis } from './ride-wording.ts';
import { coachPairs } from './store.ts';
import { wordDay, wordPair } from './wording.ts';

function StarredCoach({ pair }: { pair: CoachPair }): ReactElement {
  const words = useWords();
  const { t, say } = words;
  const { navigate } = useNavigation();
  const now = useMinute();
  const today = serviceDateOf(now);
  const corridor = useBundled(findCorridor, [pair]);
  const corrections = useCorrections(corridor?.legs.map(({ route }) => route) ?? []);
  const rides = useMemo(
    () => (corridor ? ridesOn(today, corridor, corrections) : []),
    [today, corridor, corrections],
  );
  const next = rides.find((ride) => !hasLeft(ride, undefined, now));
  const later = useMemo(
    () => (corridor && !next ? firstRideAfter(today, corridor) : undefined),
    [today, corridor, next],
  );

  const ride = next ?? later?.ride;
  const caption = ride
    ? words.dotted(
        later ? wordDay(words, later.date, now) : wordBasis(words, ride),
        say(ride.leg.pattern.name),
        say(ride.leg.board.stop.name),
        ride.band && wordHeadway(words, ride.band),
        ride.mayNotRun && t('timetable.mayNotRun'),
      )
    : corridor && t('coach.noneSoon');
  const departure =
    ride && (ride.departsAt < now ? t('timetable.now') : formatClock(ride.departsAt));
  return (
    <StarredPairRow
      {...wordPair(words, pair)}
      store={coachPairs}
      pair={pair}
      glyph={Bus}
      caption={caption ?? ''}
      departure={departure}
      tags={next && next === lastOf(rides) && <Tag tone="lastBus" label={t('arrivals.lastBus')} />}
      onPress={() => navigate('Coach', pair)}
    />
  );
}

export function useHasStarredCoaches(): boolean {
  return useSavedPairs(coachPairs).starred.length > 0;
}

/** The Favourites tab's section of starred pairs, each with its next departure. */
export function StarredCoaches(): ReactElement | null {
  const { t } = useWords();
  return <StarredPairs title={t('coach.starred')} store={coachPairs} PairRow={StarredCoach} />;
}
