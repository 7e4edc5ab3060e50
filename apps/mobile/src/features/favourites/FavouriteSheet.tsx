import { moveFavourite, pinFavourite, unpinFavourite } from '@lailo/transit/favourites';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import {
  Button,
  Card,
  Icon,
  Inline,
  Sheet,
  SwitchRow,
  Text,
  useLargeText,
} from '../../kit/index.ts';
import { RouteChoices } from './RouteChoices.tsx';
import { useFavourites } from './store.ts';
import { nameFavourite, useFavouriteActions } from './useFavouriteActions.ts';
import type { BoardEntry } from './useFavouriteBoard.ts';

interface FavouriteSheetProps {
  entry: BoardEntry;
  onClose(): void;
}

/** Everything that can be done to a favourite, including what a swipe and a drag do. */
export function FavouriteSheet({ entry, onClose }: FavouriteSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { edit, remove } = useFavouriteActions();
  const favourites = useFavourites((list) => list.items);
  const largeText = useLargeText();
  const { favourite } = entry;
  const { id } = favourite;
  const index = favourites.findIndex((each) => each.id === id);
  const title = nameFavourite(words, favourite);

  return (
    <Sheet title={title} hideTitle onClose={onClose}>
      <Inline style={largeText ? styles.doneAbove : styles.spread}>
        <Text role="heading" variant={largeText ? 'heading' : 'time'}>
          {title}
        </Text>
        <Button
          look="quiet"
          label={t('common.done')}
          onPress={onClose}
          style={largeText && styles.atEnd}
        />
      </Inline>
      <Card>
        {favourite.kind === 'stop' && (
          <SwitchRow
            leading={<Icon glyph={Pin} />}
            title={t('favourites.pin')}
            value={favourite.pinnedToWidget}
            onChange={(pinned) =>
              pinned ? edit(pinFavourite, favourite) : edit(unpinFavourite, id)
            }
          />
        )}
        <Inline wrap style={styles.even}>
          <Button
            look="quiet"
            glyph={ArrowUp}
            label={t('favourites.up')}
            aria-label={t('favourites.moveUp')}
            disabled={index === 0}
            onPress={() => edit(moveFavourite, { id, to: index - 1 })}
          />
          <Button
            look="quiet"
            glyph={ArrowDown}
            label={t('favourites.down')}
            aria-label={t('favourites.moveDown')}
            disabled={index === favourites.length - 1}
            onPress={() => edit(moveFavourite, { id, to: index + 1 })}
          />
          <Button
            look="destructive"
            glyph={Trash}
            label={t('common.delete')}
            onPress={() => {
              onClose();
              remove(favourite);
            }}
          />
        </Inline>
      </Card>
      {favourite.kind === 'stop' && <RouteChoices entry={entry} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  doneAbove: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  atEnd: { alignSelf: 'flex-end' },
  even: { justifyContent: 'space-evenly' },
});
