import type { Instant } from '@lailo/transit';
import type { FavouriteLimit, FavouriteList } from '@lailo/transit/favourites';
import { stored } from '../../storage/stored.ts';
import { favouriteListSchema } from './schema.ts';

export const useFavourites = stored('favourites', {
  schema: favouriteListSchema,
  initial: { items: [], tombstones: [] },
});

export type FavouriteEdit<Subject> = (
  list: FavouriteList,
  subject: Subject,
  now: Instant,
) => FavouriteList | FavouriteLimit;
