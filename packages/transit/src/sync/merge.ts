import { groupBy, minBy } from '../collections.ts';
import { TOMBSTONE_LIFE, type Ledger, type LedgerItem } from '../ledger/index.ts';
import type { Instant } from '../time.ts';

/** The device that first shared an item, and the revision of its file that did. */
export type Origin = [device: string, revision: number];

/** The latest revision of each device's file that has been merged. */
export type Seen = Record<string, number>;

export interface SharedLedger<Item extends LedgerItem> extends Ledger<Item> {
  origins: Record<string, Origin>;
}

export interface Copy<Item extends LedgerItem> extends SharedLedger<Item> {
  seen: Seen;
}

function hasSeen({ seen }: { seen: Seen }, origin: Origin | undefined): boolean {
  return origin !== undefined && (seen[origin[0]] ?? 0) >= origin[1];
}

export function mergeSeen(all: readonly Seen[]): Seen {
  const merged: Seen = {};
  for (const [device, revision] of all.flatMap((seen) => Object.entries(seen))) {
    merged[device] = Math.max(merged[device] ?? 0, revision);
  }
  return merged;
}

/** An item as one copy has it. */
interface Version {
  item: LedgerItem;
  origin: Origin | undefined;
}

function latestOf<Each>(all: readonly Each[], timeOf: (each: Each) => string): Each {
  return minBy(all, (each) => -Date.parse(timeOf(each)))!;
}

/**
 * A device that has seen an item's origin and has no trace of it deleted it long ago, which is how
 * a deletion outlasts its tombstone.
 */
function deletedLongAgo(copy: Copy<LedgerItem>, { item, origin }: Version): boolean {
  const isSame = ({ id }: { id: string }): boolean => id === item.id;
  const hasTrace = copy.origins[item.id] || copy.items.some(isSame) || copy.tombstones.some(isSame);
  return !hasTrace && hasSeen(copy, origin);
}

/**
 * Merges every device's copy: the latest change to an item wins, and the first copy wins a tie.
 * Items that are new, or that came back after a deletion, get the origin `fresh`.
 */
export function mergeCopies<Item extends LedgerItem>(
  copies: readonly Copy<Item>[],
  fresh: Origin,
  now: Instant,
): SharedLedger<Item> {
  const merged: SharedLedger<Item> = { items: [], tombstones: [], origins: {} };
  const versionsById = groupBy(
    copies.flatMap((copy) => copy.items.map((item) => ({ item, origin: copy.origins[item.id] }))),
    ({ item }) => item.id,
  );
  const deletionsById = groupBy(
    copies.flatMap((copy) => copy.tombstones.map((tombstone) => ({ ...tombstone, copy }))),
    ({ id }) => id,
  );

  for (const [id, versions] of versionsById) {
    const { item } = latestOf(versions, (version) => version.item.updatedAt);
    const deletions = deletionsById.get(id) ?? [];
    const isDeleted = deletions.some(
      ({ deletedAt }) => Date.parse(deletedAt) >= Date.parse(item.updatedAt),
    );
    const living = versions.filter(
      (version) => !copies.some((copy) => deletedLongAgo(copy, version)),
    );
    if (isDeleted || living.length === 0) continue;

    const neverDeleted = living.find(
      ({ origin }) => origin && !deletions.some(({ copy }) => hasSeen(copy, origin)),
    );
    merged.items.push(item);
    merged.origins[id] = neverDeleted?.origin ?? fresh;
  }

  for (const [id, deletions] of deletionsById) {
    const { deletedAt } = latestOf(deletions, (deletion) => deletion.deletedAt);
    const isRecent = now - Date.parse(deletedAt) <= TOMBSTONE_LIFE;
    if (isRecent && !merged.origins[id]) merged.tombstones.push({ id, deletedAt });
  }
  return merged;
}
