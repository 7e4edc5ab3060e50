import { inShownOrder, type SavedPlace } from '@lailo/transit/places';
import { useShallow } from 'zustand/react/shallow';
import { stored } from '../../storage/stored.ts';
import { placeLedgerSchema } from './schema.ts';

export const usePlaceLedger = stored('places', {
  schema: placeLedgerSchema,
  initial: { items: [], tombstones: [] },
});

export function useSavedPlaces(): SavedPlace[] {
  return usePlaceLedger(useShallow(({ items }) => inShownOrder(items)));
}
