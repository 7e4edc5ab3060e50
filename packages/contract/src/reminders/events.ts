import { SECOND } from '@lailo/transit';
import { z } from 'zod';
import { timestampSchema } from '../fields.ts';
import { countdownStatusSchema } from './countdowns.ts';
import { armedSchema, expiredSchema, firedSchema } from './statuses.ts';

/** A stream that has been silent for much longer than this is dead. */
export const HEARTBEAT_INTERVAL = 15 * SECOND;

/**
 * The JSON in each message of `GET /events`. An ending comes again on each new connection, for ten
 * minutes or until the phone acknowledges it with `DELETE`.
 */
export const relayEventSchema = z.discriminatedUnion('type', [
  firedSchema.extend({ type: z.literal('fired') }),
  expiredSchema.extend({ type: z.literal('ended') }),
  countdownStatusSchema.extend({ type: z.literal('countdown') }),
  z.object({ type: z.literal('heartbeat'), now: timestampSchema, reminders: z.array(armedSchema) }),
]);
export type RelayEvent = z.output<typeof relayEventSchema>;

/** What an APNs alert carries beside `aps`. `url` opens the route at the stop. */
export const alertDataSchema = z.object({ id: z.string(), url: z.string() });
export type AlertData = z.output<typeof alertDataSchema>;
