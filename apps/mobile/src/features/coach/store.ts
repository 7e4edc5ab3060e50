import { nameSchema, positionSchema } from '@lailo/contract';
import { CITY_CODES } from '@lailo/transit';
import { PLACE_KINDS, placeKey, type CoachPair } from '@lailo/transit/coach';
import { z } from 'zod';
import { createPairStore } from '../pairs/index.ts';

const placeSchema = positionSchema.extend({
  kind: z.enum(PLACE_KINDS),
  city: z.enum(CITY_CODES),
  name: nameSchema,
});

export const coachPairs = createPairStore<CoachPair>(
  'coach-pairs',
  z.object({ from: placeSchema, to: placeSchema }),
  ({ from, to }) => `${placeKey(from)} > ${placeKey(to)}`,
);
