import type { Direction, Route, Stop } from '@lailo/transit';
import {
  addFavourite,
  findFavourite,
  markRoute,
  pinFavourite,
  starredRoute,
  starredStop,
  unpinFavourite,
  type Starred,
} from '@lailo/transit/favourites';
import { randomUUID } from 'expo-crypto';
import Pin from 'lucide-react-native/icons/pin';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { IconButton } from '../../kit/index.ts';
import { useFavourites } from './store.ts';
import { useFavouriteActions } from './useFavouriteActions.ts';

interface StarButtonProps {
  starred: Starred;
  done: string;
  /** Tells it from the screen's other stars. */
  subject?: string | undefined;
}

function StarButton({ starred, done, subject }: StarButtonProps): ReactElement {
  const { t, sentence } = useWords();
  const { edit, remove } = useFavouriteActions();
  const favourite = useFavourites((list) => findFavourite(list, starred));
  return (
    <IconButton
      glyph={Star}
      fill={favourite && 'sign'}
      colour={favourite ? 'soon' : 'text'}
      label={sentence(subject, t(favourite ? 'favourites.unstar' : 'favourites.star'))}
      onPress={() =>
        favourite ? remove(favourite) : edit(addFavourite, { ...starred, id: randomUUID() }, done)
      }
    />
  );
}

export function FavouriteStopButton({
  stop,
  subject,
}: {
  stop: Stop;
  subject?: string;
}): ReactElement {
  return (
    <StarButton
      subject={subject}
      starred={starredStop(stop)}
      done={useWords().t('favourites.starred')}
    />
  );
}

interface FavouriteRouteButtonProps {
  route: Route;
  direction: Direction;
  /** Where the Favourites tab will show its ETA. */
  stop: Stop;
}

export function FavouriteRouteButton({
  route,
  direction,
  stop,
}: FavouriteRouteButtonProps): ReactElement {
  const { t, say } = useWords();
  return (
    <StarButton
      starred={starredRoute(markRoute(route, direction), stop)}
      done={t('favourites.starredAt', { stop: say(stop.name) })}
    />
  );
}

export function PinStopButton({ stop }: { stop: Stop }): ReactElement {
  const { t } = useWords();
  const { edit } = useFavouriteActions();
  const starred = starredStop(stop);
  const favourite = useFavourites((list) => findFavourite(list, starred));
  const pinned = favourite?.pinnedToWidget;
  return (
    <IconButton
      glyph={Pin}
      fill={pinned ? 'brand' : undefined}
      colour={pinned ? 'brand' : 'text'}
      label={t(pinned ? 'favourites.unpin' : 'favourites.pin')}
      onPress={() =>
        pinned
          ? edit(unpinFavourite, favourite.id, t('favourites.unpinned'))
          : edit(pinFavourite, { ...starred, id: randomUUID() }, t('favourites.pinned'))
      }
    />
  );
}
