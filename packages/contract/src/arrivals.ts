import {
  ETA_STATUSES,
  NO_SERVICE_REASONS,
  type Eta,
  type ServiceAlert,
  type Vehicle,
} from '@lailo/transit';
import { z } from 'zod';
import {
  directionParamSchema,
  directionSchema,
  idListParamSchema,
  idSchema,
  positionSchema,
  timestampSchema,
} from './fields.ts';

export const MAX_STOPS_PER_REQUEST = 100;

export const etaQuerySchema = z
  .object({
    route: idSchema.optional(),
    dir: directionParamSchema.optional(),
    stop: idListParamSchema(MAX_STOPS_PER_REQUEST).optional(),
  })
  .refine(({ route, stop }) => !route !== !stop, 'give either route or stop');

export const vehiclesQuerySchema = z.object({
  route: idSchema,
  dir: directionParamSchema.optional(),
});

export const alertsQuerySchema = z.object({ route: idSchema });

const busIdentity = { plate: z.string().optional(), patternId: z.string().optional() };

export const etaSchema = z.object({
  routeId: z.string(),
  direction: directionSchema,
  stopId: z.string(),
  visit: z.int().optional(),
  seconds: z.int().nullable(),
  status: z.enum(ETA_STATUSES),
  updatedAt: timestampSchema,
  reason: z.enum(NO_SERVICE_REASONS).optional(),
  ...busIdentity,
  following: z.object({ seconds: z.int(), ...busIdentity }).optional(),
  scheduled: z
    .object({ at: timestampSchema, estimated: z.boolean(), last: z.boolean() })
    .optional(),
}) satisfies z.ZodType<Eta>;
export const etasSchema = z.array(etaSchema);

export const vehicleSchema = positionSchema.extend({
  plate: z.string(),
  routeId: z.string(),
  direction: directionSchema,
  patternId: z.string(),
  nearStopOrder: z.int(),
  atStop: z.boolean(),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<Vehicle>;
export const vehiclesSchema = z.array(vehicleSchema);

export const serviceAlertSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  url: z.string().optional(),
}) satisfies z.ZodType<ServiceAlert>;
export const serviceAlertsSchema = z.array(serviceAlertSchema);
