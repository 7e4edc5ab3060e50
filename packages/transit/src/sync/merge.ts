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

/**
 * Merges every device's copy: the latest change to an item wins, and the first copy wins a tie.
 * A device that has seen an item's origin and has no trace of it deleted it long ago, which is
 * how a deletion outlasts its tombstone. Items that are new, or that came back, get `fresh`.
 */
export function mergeCopies<Item extends LedgerItem>(
  copies: readonly Copy<Item>[],
  fresh: Origin,
  now: Instant,
): SharedLedger<Item> {
  const merged: SharedLedger<Item> = { items: [], tombstones: [], origins: {} };
  const held = copies.flatMap((copy) =>
    copy.items.map((item) => ({ item, origin: copy.origins[item.id] })),
  );
  const deletions = groupBy(
    copies.flatMap((copy) => copy.tombstones.map((tombstone) => ({ ...tombstone, copy }))),
    ({ id }) => id,
  );

  for (const [id, versions] of groupBy(held, ({ item }) => item.id)) {
    const latest = minBy(versions, ({ item }) => -Date.parse(item.updatedAt))!.item;
    const buried = deletions.get(id) ?? [];
    if (buried.some(({ deletedAt }) => Date.parse(deletedAt) >= Date.parse(latest.updatedAt)))
      continue;

    const deleters = buried.map(({ copy }) => copy);
    const forgetters = copies.filter(
      (copy) =>
        !copy.origins[id] && !deleters.includes(copy) && !copy.items.some((item) => item.id === id),
    );
    const living = versions.filter(
      ({ origin }) => !forgetters.some((copy) => hasSeen(copy, origin)),
    );
    if (living.length === 0) continue;

    merged.items.push(latest);
    merged.origins[id] =
      living.find(({ origin }) => origin && !deleters.some((copy) => hasSeen(copy, origin)))
        ?.origin ?? fresh;
  }

  for (const [id, all] of deletions) {
    const { deletedAt } = minBy(all, (tombstone) => -Date.parse(tombstone.deletedAt))!;
    const recent = now - Date.parse(deletedAt) <= TOMBSTONE_LIFE;
    if (recent && !merged.origins[id]) merged.tombstones.push({ id, deletedAt });
  }
  return merged;
}
