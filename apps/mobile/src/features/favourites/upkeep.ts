import { relinkFavourites } from '@lailo/network/favourites';
import type { CoreServices } from '../../ports/index.ts';
import { storesLoaded } from '../../storage/stored.ts';
import { useFavourites } from './store.ts';

/** Brings stored favourites up to date with the bundle, which an app update replaces. */
export async function tendFavourites({ bundle }: Pick<CoreServices, 'bundle'>): Promise<void> {
  await storesLoaded();
  const before = useFavourites.getState().items;
  if (before.length === 0) return;
  const items = await relinkFavourites(bundle, before);
  // The rider may have changed them while the bundle was being read.
  if (useFavourites.getState().items !== before) return tendFavourites({ bundle });
  useFavourites.setState({ items });
}
