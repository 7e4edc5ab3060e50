import type { Instant } from '../time.ts';
import {
  findFavourite,
  MAX_FAVOURITES,
  MAX_PINS,
  TOMBSTONE_LIFE,
  type Favourite,
  type FavouriteList,
  type RouteMark,
  type Starred,
} from './model.ts';

export type FavouriteLimit = 'tooManyFavourites' | 'tooManyPins';

const stamp = (now: Instant): string => new Date(now).toISOString();

function hasFreePin({ favourites }: FavouriteList): boolean {
  return favourites.filter((favourite) => favourite.pinnedToWidget).length < MAX_PINS;
}

function inOrder(favourites: Favourite[]): Favourite[] {
  return favourites.sort((a, b) => a.order - b.order);
}

function amend(
  list: FavouriteList,
  id: string,
  changes: Partial<Favourite>,
  now: Instant,
): FavouriteList {
  const favourites = list.favourites.map((favourite) =>
    favourite.id === id ? { ...favourite, ...changes, updatedAt: stamp(now) } : favourite,
  );
  return { ...list, favourites };
}

/** Puts a deleted favourite back in its place, without its pin if that has since been taken. */
export function restoreFavourite(
  list: FavouriteList,
  favourite: Omit<Favourite, 'updatedAt'>,
  now: Instant,
): FavouriteList | FavouriteLimit {
  if (findFavourite(list.favourites, favourite)) return list;
  if (list.favourites.length >= MAX_FAVOURITES) return 'tooManyFavourites';
  const pinnedToWidget = favourite.pinnedToWidget && hasFreePin(list);
  const restored = { ...favourite, pinnedToWidget, updatedAt: stamp(now) };
  return {
    favourites: inOrder([restored, ...list.favourites]),
    tombstones: list.tombstones.filter(({ id }) => id !== favourite.id),
  };
}

export function addFavourite(
  list: FavouriteList,
  starred: Starred & { id: string },
  now: Instant,
): FavouriteList | FavouriteLimit {
  const order = (list.favourites.at(-1)?.order ?? -1) + 1;
  const favourite = { ...starred, order, pinnedToWidget: false, createdAt: stamp(now) };
  return restoreFavourite(list, favourite, now);
}

/** Pinning a stop also stars it. */
export function pinFavourite(
  list: FavouriteList,
  stop: Starred & { id: string },
  now: Instant,
): FavouriteList | FavouriteLimit {
  const known = findFavourite(list.favourites, stop);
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
  const arranged = list.favourites.filter((favourite) => favourite.id !== id);
  arranged.splice(
    Math.max(to, 0),
    0,
    ...list.favourites.filter((favourite) => favourite.id === id),
  );
  const favourites = arranged.map((favourite, order) =>
    favourite.order === order ? favourite : { ...favourite, order, updatedAt: stamp(now) },
  );
  return { ...list, favourites };
}

export function removeFavourite(list: FavouriteList, id: string, now: Instant): FavouriteList {
  const others = (item: { id: string }): boolean => item.id !== id;
  return {
    favourites: list.favourites.filter(others),
    tombstones: [...list.tombstones.filter(others), { id, deletedAt: stamp(now) }],
  };
}

export function dropOldTombstones(list: FavouriteList, now: Instant): FavouriteList {
  const tombstones = list.tombstones.filter(
    ({ deletedAt }) => now - Date.parse(deletedAt) < TOMBSTONE_LIFE,
  );
  return { ...list, tombstones };
}
