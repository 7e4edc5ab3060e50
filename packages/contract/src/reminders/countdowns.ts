import type { Basis } from '@lailo/transit/reminders';
import { z } from 'zod';

/** A countdown is updated as each minute passes, so by then several updates were missed. */
export const COUNTDOWN_FRESH_SECONDS = 180;

/** `stopped` is any end but arrival: cancelled, an hour gone, or a bus that left its trip. */
export const COUNTDOWN_PHASE = { running: 0, arrived: 1, stopped: 2 } as const;
export const COUNTDOWN_BASIS = { live: 0, scheduled: 1, lost: 2 } as const satisfies Record<
  Basis,
  number
>;

/** A Live Activity's `content-state`. Numbers only: names stay on the phone. */
export const countdownContentSchema = z.object({
  phase: z.enum(COUNTDOWN_PHASE),
  basis: z.enum(COUNTDOWN_BASIS),
  lastBus: z.literal([0, 1]),
  /** Epoch seconds, for a card that counts down by itself. */
  dueAt: z.int().optional(),
  /** Whole minutes left when it was sent; 0 is "Arriving". */
  minutes: z.int().optional(),
  stops: z.int().optional(),
});
export type CountdownContent = z.output<typeof countdownContentSchema>;

/** The answer to `PUT` and `GET /countdowns/:id`. */
export const countdownStatusSchema = z.object({
  id: z.string(),
  state: z.enum(['active', 'ended']),
  content: countdownContentSchema,
});
export type CountdownStatus = z.output<typeof countdownStatusSchema>;
