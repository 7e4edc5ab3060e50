import { directionSchema, nameSchema, positionSchema, timestampSchema } from '@lailo/contract';
import { HEADINGS } from '@lailo/transit';
import type { Favourite } from '@lailo/transit/favourites';
import { z } from 'zod';
import { ledgerSchema } from '../../storage/ledger-schema.ts';

const named = { id: z.string(), name: nameSchema };

const favouriteSchema = z.object({
  id: z.string(),
  kind: z.enum(['stop', 'route']),
  refId: z.string(),
  direction: directionSchema.optional(),
  order: z.int(),
  pinnedToWidget: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  stop: positionSchema.extend({ ...named, heading: z.enum(HEADINGS).nullable() }),
  routes: z.array(
    z.object({ ...named, direction: directionSchema, headsign: nameSchema.optional() }),
  ),
});

export const favouriteListSchema = ledgerSchema<Favourite>(favouriteSchema);
