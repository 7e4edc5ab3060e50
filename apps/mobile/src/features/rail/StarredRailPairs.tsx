import { formatClock } from '@lailo/transit';
import { nextJourney, type RailPair } from '@lailo/transit/rail';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { StarredPairRow, StarredPairs, useSavedPairs } from '../pairs/index.ts';
import { MODE_GLYPHS } from '../places/mode-glyphs.ts';
import { Marks } from './Marks.tsx';
import { railPairs } from './saved.ts';
import { usePairTimetable } from './useRail.ts';
import { useStationNames } from './useStations.ts';
import { marks, punctualityMark, wordTrain } from './wording.ts';

const WITHOUT_TIMETABLE = {
  loading: 'common.loading',
  ready: 'common.loading',
  failed: 'common.liveFailed',
  offline: 'common.needsConnection',
} as const;

function StarredRailPair({ pair }: { pair: RailPair }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const nameOf = useStationNames();
  const now = useMinute();
  const { data, status } = usePairTimetable(pair);
  const next = data && nextJourney(data, now);
  const tags = marks(
    next?.last && { label: t('rail.last'), tone: 'lastBus' },
    punctualityMark(words, next?.delay, false),
  );

  return (
    <StarredPairRow
      store={railPairs}
      pair={pair}
      glyph={MODE_GLYPHS[pair.kind]}
      from={nameOf(pair.kind, pair.from)}
      to={nameOf(pair.kind, pair.to)}
      departure={next && formatClock(next.expectedAt)}
      caption={
        next
          ? words.dotted(
              wordTrain(words, next.train),
              next.change && t('rail.oneChange'),
              t('rail.arrives', { time: formatClock(next.expectedArrival) }),
            )
          : t(data ? 'rail.allLeft' : WITHOUT_TIMETABLE[status])
      }
      tags={<Marks marks={tags} />}
      onPress={() => navigate('Rail', pair)}
    />
  );
}

export function useHasStarredRailPairs(): boolean {
  return useSavedPairs(railPairs).starred.length > 0;
}

/** The Favourites tab's section of starred pairs, each with its next train. */
export function StarredRailPairs(): ReactElement | null {
  const { t } = useWords();
  return <StarredPairs title={t('rail.starred')} store={railPairs} PairRow={StarredRailPair} />;
}
