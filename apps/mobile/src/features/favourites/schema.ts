import { directionSchema, nameSchema, positionSchema, timestampSchema } from '@lailo/contract';
import { HEADINGS } from '@lailo/transit';
import type { FavouriteList } from '@lailo/transit/favourites';
import { z } from 'zod';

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
  routes: z.array(z.object({ ...named, direction: directionSchema })),
});

export const favouriteListSchema: z.ZodType<FavouriteList> = z.object({
  favourites: z.array(favouriteSchema),
  tombstones: z.array(z.object({ id: z.string(), deletedAt: timestampSchema })),
});
