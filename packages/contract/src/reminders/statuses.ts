import { BASES, END_REASONS } from '@lailo/transit/reminders';
import { z } from 'zod';
import { timestampSchema } from '../fields.ts';

const distance = { stops: z.int().nullable(), basis: z.enum(BASES), lastBus: z.boolean() };

/** Its times are null while nothing says when the bus will come. */
export const armedSchema = z.object({
  id: z.string(),
  state: z.literal('armed'),
  /** When it is expected to fire. */
  fireAt: timestampSchema.nullable(),
  dueAt: timestampSchema.nullable(),
  expiresAt: timestampSchema,
  plate: z.string().optional(),
  ...distance,
});
export type ArmedReminder = z.output<typeof armedSchema>;

const ending = { id: z.string(), at: timestampSchema };

export const firedSchema = z.object({
  ...ending,
  state: z.literal('fired'),
  /** The true minutes left, which can be fewer than the lead. */
  minutes: z.int().nullable(),
  ...distance,
});

export const expiredSchema = z.object({
  ...ending,
  state: z.literal('expired'),
  reason: z.enum(END_REASONS),
});

const cancelledSchema = z.object({ ...ending, state: z.literal('cancelled') });

/** The answer to `PUT` and `GET /reminders/:id`. */
export const reminderStatusSchema = z.discriminatedUnion('state', [
  armedSchema,
  firedSchema,
  expiredSchema,
  cancelledSchema,
]);
export type ReminderStatus = z.output<typeof reminderStatusSchema>;
export type EndedReminder = Exclude<ReminderStatus, ArmedReminder>;
