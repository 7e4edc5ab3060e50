import { groupBy, minBy } from '../collections.ts';
import { MAX_PINS, unpinFavourite, type FavouriteList } from '../favourites/index.ts';
import { removeItem, type Ledger, type LedgerItem } from '../ledger/index.ts';
import { nameOfLabel, type SavedPlace } from '../places/index.ts';
import { foldText } from '../text.ts';
import type { Instant } from '../time.ts';

const byId = (a: LedgerItem, b: LedgerItem): number => (a.id < b.id ? -1 : 1);

/** What two devices both saved becomes one item: the later content, under the id that all pick. */
function joinTwins<Item extends LedgerItem>(
  ledger: Ledger<Item>,
  meaningOf: (item: Item) => string,
  now: Instant,
): Ledger<Item> {
  const groups = [...groupBy([...ledger.items].sort(byId), meaningOf).values()];
  const items = groups.map((twins) => ({
    ...minBy(twins, (twin) => -Date.parse(twin.updatedAt))!,
    id: twins[0].id,
  }));
  const { tombstones } = groups
    .flatMap((twins) => twins.slice(1))
    .reduce((joined, { id }) => removeItem(joined, id, now), ledger);
  return { items, tombstones };
}

/** After a merge, pins past the limit are let go. No favourite is, however many there are. */
export function tidyFavourites(merged: FavouriteList, now: Instant): FavouriteList {
  const list = joinTwins(
    merged,
    ({ kind, refId, direction }) => `${kind} ${refId} ${direction}`,
    now,
  );
  list.items.sort((a, b) => a.order - b.order || byId(a, b));
  return list.items
    .filter((favourite) => favourite.pinnedToWidget)
    .slice(MAX_PINS)
    .reduce((tidied, { id }) => unpinFavourite(tidied, id, now), list);
}

export function tidyPlaces(merged: Ledger<SavedPlace>, now: Instant): Ledger<SavedPlace> {
  return joinTwins(merged, ({ label }) => foldText(nameOfLabel(label).en), now);
}
