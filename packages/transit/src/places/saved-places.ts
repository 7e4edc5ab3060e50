import type { LatLon } from '../geo.ts';
import { putItem, removeItem, type Ledger, type LedgerItem } from '../ledger/index.ts';
import type { Instant } from '../time.ts';
import { isSameLabel, PLACE_ROLES, roleOfLabel, tidyLabel } from './labels.ts';

export interface SavedPlace extends LedgerItem, LatLon {
  label: string;
  address: string;
}

export type PlaceDraft = Omit<SavedPlace, 'updatedAt'>;

/** The other place that has this one's label. */
export function namesakeOf(
  places: readonly SavedPlace[],
  draft: PlaceDraft,
): SavedPlace | undefined {
  return places.find(({ id, label }) => id !== draft.id && isSameLabel(label, draft.label));
}

/** A label names one place, so a new Home replaces the old. */
export function savePlace(
  ledger: Ledger<SavedPlace>,
  draft: PlaceDraft,
  now: Instant,
): Ledger<SavedPlace> {
  const namesake = namesakeOf(ledger.items, draft);
  const others = namesake ? removeItem(ledger, namesake.id, now) : ledger;
  return putItem(others, { ...draft, label: tidyLabel(draft.label) }, now);
}

/** Home, Work, then the rest as they were saved. */
export function inShownOrder(places: readonly SavedPlace[]): SavedPlace[] {
  return [...PLACE_ROLES, undefined].flatMap((role) =>
    places.filter(({ label }) => roleOfLabel(label) === role),
  );
}
