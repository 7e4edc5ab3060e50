import { listJourneys, type Journey, type RailPair, type TrainFilter } from '@lailo/transit/rail';
import { FlashList } from '@shopify/flash-list';
import Moon from 'lucide-react-native/icons/moon';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMinute } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Button,
  CardSlice,
  EmptyState,
  PullToRefresh,
  ScrollingHead,
  Stack,
  useListPadding,
} from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { DepartedFold } from '../../pairs/index.ts';
import { RailBanners } from '../RailBanners.tsx';
import { railPairs } from '../saved.ts';
import { Unanswered } from '../Unanswered.tsx';
import { usePairTimetable } from '../useRail.ts';
import { CoachLink } from './CoachLink.tsx';
import { FilterChips } from './FilterChips.tsx';
import { JourneyRow } from './JourneyRow.tsx';

const FOLD = 'fold';

/** The day's trains from the next one on, with those that have left folded away above it. */
export function JourneyList({ pair, header }: { pair: RailPair; header: ReactNode }): ReactElement {
  const { t } = useWords();
  const padding = useListPadding();
  const now = useMinute();
  const live = usePairTimetable(pair);
  const [filters, setFilters] = useState<TrainFilter[]>([]);
  const [unfoldedPair, setUnfoldedPair] = useState<RailPair>();

  const journeys = useMemo(
    () => (live.data ? listJourneys(live.data, filters, now) : []),
    [live.data, filters, now],
  );
  const toCome = journeys.filter((journey) => !journey.left);
  const departed = journeys.length - toCome.length;
  const open = unfoldedPair === pair;
  const shown = open ? journeys : toCome;
  const rows: (Journey | typeof FOLD)[] = departed > 0 ? [FOLD, ...shown] : shown;

  function renderAbsence(): ReactElement | null {
    if (!live.data) return <Unanswered live={live} offlineAction={<CoachLink pair={pair} />} />;
    if (toCome.length > 0) return null;
    if (filters.length > 0) {
      return (
        <EmptyState glyph={SearchX} message={t('rail.noMatch')}>
          <Button label={t('rail.clearFilters')} onPress={() => setFilters([])} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        glyph={departed > 0 ? Moon : SearchX}
        message={t(departed > 0 ? 'rail.tomorrow' : 'rail.noTrains')}
      >
        <CoachLink pair={pair} />
      </EmptyState>
    );
  }

  return (
    <FlashList
      key={railPairs.keyOf(pair)}
      data={rows}
      keyExtractor={(row) => (row === FOLD ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === rows.length - 1}>
          {item === FOLD ? (
            <DepartedFold
              count={departed}
              open={open}
              onToggle={() => setUnfoldedPair(open ? undefined : pair)}
            />
          ) : (
            <JourneyRow {...item} />
          )}
        </CardSlice>
      )}
      ListHeaderComponent={
        <Stack space="xs" style={styles.header}>
          <ScrollingHead />
          {header}
          <RailBanners kind={pair.kind} live={live} />
          {pair.kind === 'tra' && <FilterChips filters={filters} onChange={setFilters} />}
        </Stack>
      }
      ListFooterComponent={renderAbsence()}
      contentContainerStyle={padding}
      refreshControl={<PullToRefresh refresh={live.refresh} />}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: gap.sm } });
