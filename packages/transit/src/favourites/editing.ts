import { putItem } from '../ledger/index.ts';
import type { Instant } from '../time.ts';
import {
  findFavourite,
  MAX_FAVOURITES,
  MAX_PINS,
  type Favourite,
  type FavouriteList,
  type RouteMark,
  type Starred,
} from './model.ts';

export type FavouriteLimit = 'tooManyFavourites' | 'tooManyPins';

function hasFreePin({ items }: FavouriteList): boolean {
  return items.filter((favourite) => favourite.pinnedToWidget).length < MAX_PINS;
}

function amend(
  list: FavouriteList,
  id: string,
  changes: Partial<Favourite>,
  now: Instant,
): FavouriteList {
  const known = list.items.find((favourite) => favourite.id === id);
  return known ? putItem(list, { ...known, ...changes }, now) : list;
}

/** Puts a deleted favourite back in its place, without its pin if that has since been taken. */
export function restoreFavourite(
  list: FavouriteList,
  favourite: Omit<Favourite, 'updatedAt'>,
  now: Instant,
): FavouriteList | FavouriteLimit {
  if (findFavourite(list, favourite)) return list;
  if (list.items.length >= MAX_FAVOURITES) return 'tooManyFavourites';
  const pinnedToWidget = favourite.pinnedToWidget && hasFreePin(list);
  const { items, tombstones } = putItem(list, { ...favourite, pinnedToWidget }, now);
  return { items: items.sort((a, b) => a.order - b.order), tombstones };
}

export function addFavourite(
  list: FavouriteList,
  starred: Starred & { id: string },
  now: Instant,
): FavouriteList | FavouriteLimit {
  const order = (list.items.at(-1)?.order ?? -1) + 1;
  const createdAt = new Date(now).toISOString();
  return restoreFavourite(list, { ...starred, order, pinnedToWidget: false, createdAt }, now);
}

/** Pinning a stop also stars it. */
export function pinFavourite(
  list: FavouriteList,
  stop: Starred & { id: string },
  now: Instant,
): FavouriteList | FavouriteLimit {
  const known = findFavourite(list, stop);
  if (known?.pinnedToWidget) return list;
  if (!hasFreePin(list)) return 'tooManyPins';
  const starred = addFavourite(list, stop, now);
  if (typeof starred === 'string') return starred;
  return amend(starred, (known ?? stop).id, { pinnedToWidget: true }, now);
}

export function unpinFavourite(list: FavouriteList, id: string, now: Instant): FavouriteList {
  return amend(list, id, { pinnedToWidget: false }, now);
}

export function narrowFavourite(
  list: FavouriteList,
  { id, routes }: { id: string; routes: RouteMark[] },
  now: Instant,
): FavouriteList {
  return amend(list, id, { routes }, now);
}

export function moveFavourite(
  list: FavouriteList,
  { id, to }: { id: string; to: number },
  now: Instant,
): FavouriteList {
  const items = list.items.filter((favourite) => favourite.id !== id);
  items.splice(Math.max(to, 0), 0, ...list.items.filter((favourite) => favourite.id === id));
  return items.reduce(
    (moved, item, order) => (item.order === order ? moved : amend(moved, item.id, { order }, now)),
    { ...list, items },
  );
}
