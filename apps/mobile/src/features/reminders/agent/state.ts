import { directionSchema, nameSchema, timestampSchema } from '@lailo/contract';
import { armedSchema, countdownContentSchema } from '@lailo/contract/reminders';
import { MODES } from '@lailo/transit';
import { END_REASONS, LEADS, REMINDER_TYPES } from '@lailo/transit/reminders';
import { z } from 'zod';

/** The call, and the bus, that a reminder or a countdown follows. The relay is told all of it. */
export const targetSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  routeId: z.string(),
  direction: directionSchema,
  /** The whole stop's own id, so that every pattern's pole matches it. */
  stopId: z.string(),
  visit: z.int(),
  leadMin: z.literal(LEADS).optional(),
  patternId: z.string().optional(),
  plate: z.string().optional(),
  departure: timestampSchema.optional(),
  following: z.boolean().optional(),
  boardStopId: z.string().optional(),
  boardVisit: z.int().optional(),
});
export type Target = z.output<typeof targetSchema>;

/** Names are kept beside the ids, so that a notification can be worded without the bundle. */
export const wishSchema = targetSchema.extend({
  /** Chooses the wording. The default is for what was stored without it. */
  mode: z.enum(MODES).default('bus'),
  route: nameSchema,
  stop: nameSchema,
  headsign: nameSchema,
});
export type Wish = z.output<typeof wishSchema>;

const followedSchema = wishSchema.extend({
  id: z.string(),
  createdAt: timestampSchema,
  /** When the relay last spoke of it. */
  heardAt: z.number(),
});

const reminderSchema = followedSchema.extend({
  state: z.enum(['armed', 'fired', 'cancelled', 'expired']),
  /** With `apns`, the system shows the notification and the app must not. */
  delivery: z.enum(['stream', 'apns']),
  progress: armedSchema.optional(),
  /** When the backup alarm rings. */
  alarmAt: z.number().optional(),
  endedAt: z.number().optional(),
  reason: z.enum(END_REASONS).optional(),
});
export type Reminder = z.output<typeof reminderSchema>;

const countdownSchema = followedSchema.extend({ content: countdownContentSchema });
export type Countdown = z.output<typeof countdownSchema>;

const deletionSchema = z.object({ kind: z.enum(['reminder', 'countdown']), id: z.string() });
export type Deletion = z.output<typeof deletionSchema>;

export const reminderStateSchema = z.object({
  reminders: z.array(reminderSchema),
  /** One runs at a time. */
  countdown: countdownSchema.nullable(),
  /** Cancellations and acknowledgements that the relay has yet to hear. */
  deletions: z.array(deletionSchema),
});
export type ReminderState = z.output<typeof reminderStateSchema>;

export const NO_REMINDERS: ReminderState = { reminders: [], countdown: null, deletions: [] };

export type CallId = Pick<Target, 'routeId' | 'direction' | 'stopId' | 'visit'>;

export function isArmed({ state }: Reminder): boolean {
  return state === 'armed';
}

/** Names the awaited bus where it is known, since "the following bus" may by now be another. */
export function wishAgain(reminder: Reminder): Wish {
  const plate = reminder.progress?.plate;
  return { ...wishSchema.parse(reminder), ...(plate && { plate, following: undefined }) };
}
