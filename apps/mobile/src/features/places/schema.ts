import { positionSchema, timestampSchema } from '@lailo/contract';
import type { SavedPlace } from '@lailo/transit/places';
import { z } from 'zod';
import { ledgerSchema } from '../../storage/ledger-schema.ts';

const savedPlaceSchema: z.ZodType<SavedPlace> = positionSchema.extend({
  id: z.string(),
  label: z.string(),
  address: z.string(),
  updatedAt: timestampSchema,
});

export const placeLedgerSchema = ledgerSchema(savedPlaceSchema);
