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

/** Later than the item's last change, even if the device that made it has a clock that is ahead. */
function nextStamp({ items, tombstones }: Ledger<LedgerItem>, id: string, now: Instant): string {
  const last =
    items.find((item) => item.id === id)?.updatedAt ??
    tombstones.find((tombstone) => tombstone.id === id)?.deletedAt;
  return new Date(last ? Math.max(now, Date.parse(last) + 1) : now).toISOString();
}

/** Adds an item, changes it in place or brings it back. */
export function putItem<Item extends LedgerItem>(
  ledger: Ledger<Item>,
  item: Omit<Item, 'updatedAt'>,
  now: Instant,
): Ledger<Item> {
  const { items, tombstones } = ledger;
  const stamped = { ...item, updatedAt: nextStamp(ledger, item.id, now) } as Item;
  return {
    items: items.some(({ id }) => id === stamped.id)
      ? items.map((other) => (other.id === stamped.id ? stamped : other))
      : [...items, stamped],
    tombstones: otherTombstones(tombstones, stamped.id, now),
  };
}

export function removeItem<Item extends LedgerItem>(
  ledger: Ledger<Item>,
  id: string,
  now: Instant,
): Ledger<Item> {
  const { items, tombstones } = ledger;
  const deletedAt = nextStamp(ledger, id, now);
  return {
    items: items.filter((item) => item.id !== id),
    tombstones: [...otherTombstones(tombstones, id, now), { id, deletedAt }],
  };
}
