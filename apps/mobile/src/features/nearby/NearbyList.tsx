import type { NearbyEntry } from '@lailo/transit/nearby';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { LiveBanner, PullToRefresh, SkeletonRows, Stack } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { BikeCard } from '../bikes/BikeCard.tsx';
import { BikesNotice } from '../bikes/BikesNotice.tsx';
import { SelectedEntry } from './EntryHeading.tsx';
import { NothingNearby } from './NothingNearby.tsx';
import { StationRow } from './StationRow.tsx';
import { StopCard } from './StopCard.tsx';
import type { Nearby } from './useNearby.ts';
import type { Selection } from './useSelection.ts';

const MOSTLY_SHOWN = { itemVisiblePercentThreshold: 50, minimumViewTime: 120 };
const keyOf = ({ key }: NearbyEntry): string => key;
const kindOf = ({ kind }: NearbyEntry): string => kind;

interface NearbyListProps {
  nearby: Nearby;
  selection: Selection;
  /** Given where the sheet's handle can't hold it. The notices then scroll too. */
  title: ReactNode;
  /** Room after the last card, so that it too can be scrolled to the top. */
  tail: number;
  onWiden(): void;
}

export function NearbyList({
  nearby,
  selection,
  title,
  tail,
  onWiden,
}: NearbyListProps): ReactElement {
  const { t } = useWords();
  const { surroundings, entries, times, bikes } = nearby;
  const connected = nearby.status === 'ready' || nearby.status === 'loading';
  const renderItem = useCallback(
    ({ item, index }: { item: NearbyEntry; index: number }) => {
      const joins = (step: number): boolean =>
        item.kind === 'station' && entries[index + step]?.kind === 'station';
      return (
        <View style={!joins(1) && styles.card}>
          {item.kind === 'stop' && <StopCard entry={item} times={times} />}
          {item.kind === 'station' && (
            <StationRow entry={item} first={!joins(-1)} last={!joins(1)} />
          )}
          {item.kind === 'bikes' && <BikeCard entry={item} />}
        </View>
      );
    },
    [entries, times],
  );

  const notices = (
    <>
      <LiveBanner live={nearby} />
      {connected && bikes && <BikesNotice bikes={bikes} />}
    </>
  );

  return (
    <SelectedEntry value={selection.key}>
      <View role="region" aria-label={t('nearby.list')} style={styles.region}>
        {!title && notices}
        <FlashList
          ref={selection.list}
          data={entries}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={kindOf}
          // A stop that becomes the nearest must show, not slip in above the first card.
          maintainVisibleContentPosition={{ disabled: true }}
          viewabilityConfig={MOSTLY_SHOWN}
          onViewableItemsChanged={selection.onCardsShown}
          refreshControl={<PullToRefresh refresh={nearby.refresh} />}
          ListHeaderComponent={
            <>
              {!!title && (
                <Stack space="xs" style={styles.head}>
                  {title}
                  {notices}
                </Stack>
              )}
              {surroundings?.entries.length === 0 && (
                <NothingNearby metres={surroundings.metres} onWiden={onWiden} />
              )}
            </>
          }
          ListEmptyComponent={surroundings ? null : <SkeletonRows />}
          style={styles.list}
          contentContainerStyle={{ paddingHorizontal: gap.lg, paddingBottom: tail }}
        />
      </View>
    </SelectedEntry>
  );
}

const styles = StyleSheet.create({
  region: { flex: 1, gap: gap.sm, paddingHorizontal: gap.lg },
  list: { marginHorizontal: -gap.lg },
  head: { paddingBottom: gap.xs },
  card: { paddingBottom: gap.sm },
});
