import { RAIL_KINDS, type RailPair } from '@lailo/transit/rail';
import { z } from 'zod';
import { idSchema } from '../fields.ts';

const kind = z.enum(RAIL_KINDS);

export const railPairSchema = z.object({
  kind,
  from: idSchema,
  to: idSchema,
}) satisfies z.ZodType<RailPair>;

export const trainQuerySchema = z.object({
  kind,
  trainNo: idSchema,
  date: z.iso.date().describe('The day that the train set out'),
  from: idSchema.optional(),
  to: idSchema.optional(),
});
export type TrainQuery = z.output<typeof trainQuerySchema>;

export const stationQuerySchema = z.object({ kind, stationId: idSchema });
export type StationQuery = z.output<typeof stationQuerySchema>;
