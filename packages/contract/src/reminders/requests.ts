import { LEADS, REMINDER_TYPES } from '@lailo/transit/reminders';
import { z } from 'zod';
import { directionSchema, idSchema, timestampSchema } from '../fields.ts';

export const MAX_REMINDERS_PER_INSTALL = 20;
export const MAX_COUNTDOWNS_PER_INSTALL = 5;

/** An install's bearer secret: 32 random bytes in hex. */
export const secretSchema = z.hex().length(64);

/** The `:id` of a reminder or a countdown, made on the phone. */
export const reminderParamsSchema = z.object({ id: z.guid() });

export const APNS_ENVIRONMENTS = ['production', 'sandbox'] as const;
export type ApnsEnvironment = (typeof APNS_ENVIRONMENTS)[number];

/** A countdown's APNs token is its Live Activity's own. */
export const channelSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stream') }),
  z.object({
    kind: z.literal('apns'),
    token: z.hex().min(16).max(512),
    environment: z.enum(APNS_ENVIRONMENTS),
  }),
]);
export type Channel = z.output<typeof channelSchema>;

/** It is stored as given, and PostgreSQL's JSON cannot hold half of a surrogate pair. */
const storedIdSchema = idSchema.regex(/^[^\ud800-\udfff]+$/u, 'must be whole characters');

const targetSchema = z.object({
  routeId: idSchema,
  direction: directionSchema,
  /** Any pole of the stop to board at or, when alighting, of the destination. */
  stopId: idSchema,
  /** Which of a loop's calls at that stop. */
  visit: z.int().min(1).max(9).optional(),
  /** The variant. When boarding, it only tells apart departures that share a time. */
  patternId: storedIdSchema.optional(),
  plate: storedIdSchema.optional(),
  /** The tapped departure's timetabled time at the boarding stop. */
  departure: timestampSchema.optional(),
  /** When boarding: let the next bus go and wait for the one after. */
  following: z.boolean().optional(),
  /** When alighting: where the rider gets on. */
  boardStopId: idSchema.optional(),
  boardVisit: z.int().min(1).max(9).optional(),
  channel: channelSchema,
});

export const reminderRequestSchema = targetSchema
  .extend({
    type: z.enum(REMINDER_TYPES),
    /** When alighting, it replaces the two stops: a coach's "about 10 minutes before". */
    leadMin: z.literal(LEADS).optional(),
  })
  .refine(({ type, leadMin }) => type === 'alight' || leadMin !== undefined, {
    path: ['leadMin'],
    message: 'a boarding reminder needs 3, 5 or 10',
  });
export type ReminderRequest = z.output<typeof reminderRequestSchema>;

/** `alight` follows the rider's bus to the destination. */
export const countdownRequestSchema = targetSchema.extend({
  type: z.enum(REMINDER_TYPES).default('board'),
});
export type CountdownRequest = z.output<typeof countdownRequestSchema>;
