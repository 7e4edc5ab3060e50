import type {
  CountdownContent,
  CountdownStatus,
  NoticeSubject,
  ReminderStatus,
} from '@lailo/contract/reminders';
import type { Instant } from '@lailo/transit';
import type { Armed, Plan } from '@lailo/transit/reminders';
import type { CallerId } from '../http/caller.ts';
import type { WatchRow } from './storage/reminders.tables.ts';

/** The part of `armed` whose changes are worth storing and telling. */
export type Gist = Pick<Armed, 'fireAt' | 'plate' | 'basis'>;

export function gistOf({ fireAt, plate, basis }: Armed): Gist {
  return { fireAt, plate, basis };
}

/**
 * As much of a plan as the clock and an ending need. A whole plan would keep its route's patterns
 * in memory, so each poll lays the wish on the route afresh.
 */
export type Outline = NoticeSubject & Pick<Plan, 'kind'> & { visit: number };

function outlineOf({ kind, type, leadMin, route, target }: Plan): Outline {
  const { stop, visit } = target;
  return { kind, type, leadMin, mode: route.mode, route: route.name, stop: stop.name, visit };
}

/** A reminder or a countdown, as the active relay holds it. */
export interface Watch extends WatchRow {
  outline: Outline;
  /** Whose allowance pays for its polls. It is not stored. */
  caller: CallerId | undefined;
  /** What PostgreSQL last heard of `armed`. */
  stored: Gist;
  /** What a countdown last showed. */
  shown?: { content: CountdownContent; at: Instant } | undefined;
}

export function watchOf(row: WatchRow, plan: Plan, caller?: CallerId): Watch {
  // `JSON.parse` leaves no spare room in an object, and shares shapes and short strings.
  const compact = JSON.parse(JSON.stringify(row)) as WatchRow;
  const { key, owner, kind, id, routeId, wish, channel } = compact;
  const { armed } = row;
  const [outline, stored] = [outlineOf(plan), gistOf(armed)];
  return { key, owner, kind, id, routeId, wish, channel, armed, outline, caller, stored };
}

/** Names a watch. Two installs that pick the same id have different keys. */
export type Handle = Pick<WatchRow, 'key' | 'owner' | 'kind' | 'id'>;

export type Status = ReminderStatus | CountdownStatus;
