import {
  MAX_FAVOURITES,
  MAX_PINS,
  restoreFavourite,
  type Favourite,
} from '@lailo/transit/favourites';
import { removeItem } from '@lailo/transit/ledger';
import { useMemo } from 'react';
import { useDevice } from '../../hooks/useDevice.ts';
import { useWords, type Words } from '../../i18n/useWords.ts';
import { confirmByTouch, toast } from '../../kit/index.ts';
import { useFavourites, type FavouriteEdit } from './store.ts';

const LIMITS = { tooManyFavourites: MAX_FAVOURITES, tooManyPins: MAX_PINS };

interface FavouriteActions {
  /** Applies a rule and shows `done`, or says which limit stopped it. */
  edit<Subject>(rule: FavouriteEdit<Subject>, subject: Subject, done?: string): void;
  /** Offers Undo. */
  remove(favourite: Favourite): void;
}

export function nameFavourite({ say }: Words, { kind, stop, routes }: Favourite): string {
  return say(((kind === 'route' && routes[0]) || stop).name);
}

export function useFavouriteActions(): FavouriteActions {
  const { clock } = useDevice();
  const words = useWords();
  return useMemo(() => {
    const { t } = words;
    const edit: FavouriteActions['edit'] = (rule, subject, done) => {
      const result = rule(useFavourites.getState(), subject, clock.now());
      if (typeof result === 'string') {
        return toast(t(`favourites.${result}`, { limit: LIMITS[result] }));
      }
      useFavourites.setState(result);
      confirmByTouch();
      if (done) toast(done);
    };
    return {
      edit,
      remove(favourite) {
        edit(removeItem, favourite.id);
        toast(t('favourites.removed', { name: nameFavourite(words, favourite) }), {
          label: t('common.undo'),
          onPress: () => edit(restoreFavourite, favourite),
        });
      },
    };
  }, [clock, words]);
}
