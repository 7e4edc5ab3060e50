import { DAY, type Instant } from '../time.ts';

export const TOMBSTONE_LIFE = 30 * DAY;

export interface LedgerItem {
  id: string;
  updatedAt: string;
}

/** Tells the rider's other devices that an item was deleted, and not merely unknown here. */
export interface Tombstone {
  id: string;
  deletedAt: string;
}

/** A rider's own items, with what is needed to merge two copies of them. */
export interface Ledger<Item extends LedgerItem> {
  items: Item[];
  tombstones: Tombstone[];
}

function otherTombstones(tombstones: Tombstone[], id: string, now: Instant): Tombstone[] {
  return tombstones.filter(
    (tombstone) => tombstone.id !== id && now - Date.parse(tombstone.deletedAt) <= TOMBSTONE_LIFE,
  );
}

/** Adds an item, changes it in place or brings it back. */
export function putItem<Item extends LedgerItem>(
  { items, tombstones }: Ledger<Item>,
  item: Omit<Item, 'updatedAt'>,
  now: Instant,
): Ledger<Item> {
  const stamped = { ...item, updatedAt: new Date(now).toISOString() } as Item;
  return {
    items: items.some(({ id }) => id === stamped.id)
      ? items.map((other) => (other.id === stamped.id ? stamped : other))
      : [...items, stamped],
    tombstones: otherTombstones(tombstones, stamped.id, now),
  };
}

export function removeItem<Item extends LedgerItem>(
  { items, tombstones }: Ledger<Item>,
  id: string,
  now: Instant,
): Ledger<Item> {
  const deletedAt = new Date(now).toISOString();
  return {
    items: items.filter((item) => item.id !== id),
    tombstones: [...otherTombstones(tombstones, id, now), { id, deletedAt }],
  };
}
