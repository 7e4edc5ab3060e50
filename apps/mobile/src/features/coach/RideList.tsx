import type { LocalDate } from '@lailo/transit';
import type { BoardEntry, CoachPair, Corridor } from '@lailo/transit/coach';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Inline,
  LiveBanner,
  PullToRefresh,
  ScrollingHead,
  Stack,
  useListPadding,
  useOpeningRow,
} from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { DepartedFold } from '../pairs/index.ts';
import { NextDay } from './NextDay.tsx';
import { OperatorChips } from './OperatorChips.tsx';
import { RailLinks } from './RailLinks.tsx';
import { RideCard } from './RideCard.tsx';
import { UntimedRoutes } from './UntimedRoutes.tsx';
import { useBoard } from './useBoard.ts';

interface RideListProps {
  pair: CoachPair;
  corridor: Corridor;
  header: ReactNode;
  date: LocalDate;
  onDate(date: LocalDate): void;
}

/** The line between the rides that have left and those still to come. */
const NOW = 'now';
type Item = BoardEntry | typeof NOW;

export function RideList({ pair, corridor, header, date, onDate }: RideListProps): ReactElement {
  const padding = useListPadding();
  const [operatorId, setOperatorId] = useState<string>();
  const { shown, entries, live } = useBoard(corridor, operatorId, date);
  const [unfolded, setUnfolded] = useState(false);
  const earlier = entries.filter(({ left }) => left);
  const remaining = entries.filter(({ left }) => !left);
  const items: Item[] = [...(unfolded ? earlier : []), NOW, ...remaining];
  const opening = useOpeningRow<Item>(unfolded ? earlier.length - 2 : 0);

  function chooseOperator(id: string | undefined): void {
    setOperatorId(id);
    setUnfolded(false);
  }

  const nowLine = (
    <Inline wrap style={styles.now}>
      {earlier.length > 0 && (
        <DepartedFold
          count={earlier.length}
          open={unfolded}
          onToggle={() => setUnfolded(!unfolded)}
        />
      )}
      <Stack grow />
      <RailLinks brief pair={pair} />
    </Inline>
  );

  return (
    <FlashList
      // Unfolding starts at the latest to have left, as the rider may be on one of them.
      key={String(unfolded)}
      {...opening}
      data={items}
      keyExtractor={(item) => (item === NOW ? NOW : item.ride.id)}
      getItemType={(item) => (item === NOW ? NOW : 'ride')}
      renderItem={({ item }) => (item === NOW ? nowLine : <RideCard {...item} />)}
      contentContainerStyle={padding}
      refreshControl={<PullToRefresh refresh={live.refresh} />}
      ListHeaderComponent={
        <Stack space="xs">
          <ScrollingHead />
          {header}
          <LiveBanner live={live} />
          <OperatorChips corridor={corridor} operatorId={operatorId} onChange={chooseOperator} />
        </Stack>
      }
      ListFooterComponent={
        <Stack space="lg">
          {remaining.length === 0 && (
            <NextDay corridor={shown} after={date} allGone={earlier.length > 0} onDate={onDate} />
          )}
          <UntimedRoutes corridor={shown} />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ now: { paddingLeft: gap.xs } });
