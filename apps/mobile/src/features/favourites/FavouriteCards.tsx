import { moveFavourite } from '@lailo/transit/favourites';
import { useCallback, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useWords } from '../../i18n/useWords.ts';
import { confirmByTouch, LiveBanner, SectionTitle, Stack } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { OutdatedBanner } from '../arrivals/OutdatedBanner.tsx';
import { FavouriteCard } from './FavouriteCard.tsx';
import { FavouriteSheet } from './FavouriteSheet.tsx';
import { useFavouriteActions } from './useFavouriteActions.ts';
import type { BoardEntry, FavouriteBoard } from './useFavouriteBoard.ts';

const keyOf = ({ favourite }: BoardEntry): string => favourite.id;

interface FavouriteCardsProps {
  board: FavouriteBoard;
  /** Scrolls when a card is dragged to its edge. */
  scroller: AnimatedRef<ScrollView>;
}

export function FavouriteCards({ board, scroller }: FavouriteCardsProps): ReactElement {
  const { t } = useWords();
  const { edit } = useFavouriteActions();
  const [editedId, setEditedId] = useState<string>();
  const edited = board.entries.find((entry) => keyOf(entry) === editedId);
  const { data, status } = board.etas;

  const renderItem = useCallback(
    ({ item }: { item: BoardEntry }) => (
      <FavouriteCard entry={item} etas={data} loading={status === 'loading'} onEdit={setEditedId} />
    ),
    [data, status],
  );

  return (
    <Stack space="sm">
      <LiveBanner live={board.etas} />
      {board.outdated && <OutdatedBanner />}
      <SectionTitle>{t('favourites.stopsAndRoutes')}</SectionTitle>
      <Sortable.Grid
        customHandle
        dragActivationDelay={0}
        data={board.entries}
        keyExtractor={keyOf}
        renderItem={renderItem}
        rowGap={gap.md}
        overDrag="vertical"
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        onDragStart={confirmByTouch}
        onDragEnd={({ key, toIndex }) => edit(moveFavourite, { id: key, to: toIndex })}
      />
      {edited && <FavouriteSheet entry={edited} onClose={() => setEditedId(undefined)} />}
    </Stack>
  );
}
