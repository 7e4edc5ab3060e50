import type { CountdownContent, CountdownStatus, ReminderStatus } from '@lailo/contract/reminders';
import type { Instant } from '@lailo/transit';
import type { Armed, Plan } from '@lailo/transit/reminders';
import type { WatchRow } from './storage/reminders.tables.ts';

/** The part of `armed` whose changes are worth storing and telling. */
export type Gist = Pick<Armed, 'fireAt' | 'plate' | 'basis'>;

export function gistOf({ fireAt, plate, basis }: Armed): Gist {
  return { fireAt, plate, basis };
}

/** A reminder or a countdown, as the active relay holds it. */
export interface Watch extends WatchRow {
  plan: Plan;
  /** What PostgreSQL last heard of `armed`. */
  stored: Gist;
  /** What a countdown last showed. */
  shown?: { content: CountdownContent; at: Instant } | undefined;
}

/** Names a watch. Two installs that pick the same id have different keys. */
export type Handle = Pick<WatchRow, 'key' | 'owner' | 'kind' | 'id'>;

export type Status = ReminderStatus | CountdownStatus;
