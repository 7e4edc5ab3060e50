import { MODES } from '@lailo/transit';
import { RIDE_BASES, type Itinerary } from '@lailo/transit/plan';
import { z } from 'zod';
import {
  directionSchema,
  idSchema,
  nameSchema,
  positionSchema,
  timestampSchema,
} from '../fields.ts';

/** Strict, so that a caller who sends coordinates learns at once that they are not wanted. */
const endSchema = z.strictObject({ stopId: idSchema });

export const planRequestSchema = z.object({
  origin: endSchema,
  destination: endSchema,
  departAt: timestampSchema.startsWith('20', 'must be in this century').optional(),
});
export type PlanRequest = z.output<typeof planRequestSchema>;

const waypointSchema = positionSchema.extend({ name: nameSchema });

const legSpanSchema = z.object({
  fromStop: z.string(),
  toStop: z.string(),
  from: waypointSchema,
  to: waypointSchema,
  depTime: timestampSchema,
  arrTime: timestampSchema,
  durationMin: z.int(),
});

const rideOptionSchema = z.object({
  routeId: z.string(),
  direction: directionSchema,
  patternId: z.string(),
  mode: z.enum(MODES),
  name: nameSchema,
  line: z.object({ code: z.string(), colour: z.string() }).nullable(),
  headsign: nameSchema,
  fromOrder: z.int(),
  toOrder: z.int(),
  visit: z.int(),
});

const legSchema = z.discriminatedUnion('mode', [
  legSpanSchema.extend({
    mode: z.literal('walk'),
    metres: z.int(),
    via: z.array(positionSchema).optional(),
  }),
  legSpanSchema.extend({
    mode: z.enum(['bus', 'metro']),
    routeId: z.string(),
    options: z.tuple([rideOptionSchema], rideOptionSchema),
    basis: z.enum(RIDE_BASES),
    estimated: z.boolean(),
    waitMin: z.int(),
    headwayMin: z.int().optional(),
    last: z.boolean(),
  }),
]);

export const itinerarySchema = z.object({
  legs: z.array(legSchema).min(1),
  depTime: timestampSchema,
  arrTime: timestampSchema,
  totalMin: z.int(),
  walkMin: z.int(),
  transfers: z.int(),
  lastResort: z.literal(true).optional(),
}) satisfies z.ZodType<Itinerary>;
export const itinerariesSchema = z.array(itinerarySchema);
