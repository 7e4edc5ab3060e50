import type { Favourite } from '@lailo/transit/favourites';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useWords } from '../../i18n/useWords.ts';
import { Icon, IconButton, Inline, Tag, Text, Touchable, useLargeText } from '../../kit/index.ts';
import { gap, TOUCH_SIZE } from '../../theme/index.ts';
import { nameFavourite } from './useFavouriteActions.ts';

interface CardHeadingProps {
  favourite: Favourite;
  onOpen(): void;
  onEdit(): void;
}

export function CardHeading({ favourite, onOpen, onEdit }: CardHeadingProps): ReactElement {
  const words = useWords();
  const { t, say } = words;
  const { kind, stop, pinnedToWidget } = favourite;
  const side = kind === 'stop' && stop.heading && t(`common.headings.${stop.heading}`);
  return (
    <View style={styles.heading}>
      <Touchable
        aria-label={words.sentence(say(stop.name), side, pinnedToWidget && t('favourites.pinned'))}
        onPress={onOpen}
        style={styles.opener}
      >
        <Text variant="heading">{say(stop.name)}</Text>
        <Inline>
          {!!side && <Tag label={side} />}
          {pinnedToWidget && <Icon glyph={Pin} size={16} colour="brand" />}
        </Inline>
      </Touchable>
      <View style={!useLargeText() && styles.heading}>
        <IconButton
          glyph={Ellipsis}
          size={20}
          colour="muted"
          label={t('favourites.arrange', { name: nameFavourite(words, favourite) })}
          onPress={onEdit}
        />
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon glyph={GripVertical} colour="muted" />
          </View>
        </Sortable.Handle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  opener: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: gap.sm,
    paddingLeft: gap.md,
    paddingVertical: gap.sm,
  },
  handle: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
