import { positionSchema, timestampSchema } from '@lailo/contract';
import { inShownOrder, type SavedPlace } from '@lailo/transit/places';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { ledgerSchema } from '../../storage/ledger-schema.ts';
import { stored } from '../../storage/stored.ts';

const savedPlaceSchema: z.ZodType<SavedPlace> = positionSchema.extend({
  id: z.string(),
  label: z.string(),
  address: z.string(),
  updatedAt: timestampSchema,
});

export const usePlaceLedger = stored('places', {
  schema: ledgerSchema(savedPlaceSchema),
  initial: { items: [], tombstones: [] },
});

export function useSavedPlaces(): SavedPlace[] {
  return usePlaceLedger(useShallow(({ items }) => inShownOrder(items)));
}
