import type { BikeStation } from '@lailo/transit/bikes';
import { z } from 'zod';
import { positionSchema, timestampSchema } from '../fields.ts';

const degreesParamSchema = z.string().trim().min(1).max(32).transform(Number);

export const bikesQuerySchema = z.object({
  lat: degreesParamSchema.pipe(positionSchema.shape.lat),
  lon: degreesParamSchema.pipe(positionSchema.shape.lon),
});

export const bikeStationSchema = positionSchema.extend({
  id: z.string(),
  name: z.string(),
  nameEn: z.string(),
  bikes: z.int(),
  electric: z.int().optional(),
  docks: z.int(),
  open: z.boolean(),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<BikeStation>;
export const bikeStationsSchema = z.array(bikeStationSchema);
