import type { Route } from '../network.ts';
import { HOUR, type Instant } from '../time.ts';

export const REMINDER_TYPES = ['board', 'alight'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** Everyone leaves a ferry at its one other pier, so nobody needs telling when to get off. */
export function offersAlighting({ mode }: Pick<Route, 'mode'>): boolean {
  return mode !== 'ferry';
}

/** Minutes before the bus is due. */
export const LEADS = [3, 5, 10] as const;
export type Lead = (typeof LEADS)[number];

/** An alighting reminder comes this many stops ahead, unless it has a lead. */
export const ALIGHTING_STOPS = 2;
/** The lead that coach riders are offered instead. */
export const COACH_ALIGHTING_LEAD: Lead = 10;

export const REMINDER_LIFE = 2 * HOUR;
export const COUNTDOWN_LIFE = HOUR;

/** Where a time comes from. `lost` is the last estimate of a bus that is no longer tracked. */
export const BASES = ['live', 'scheduled', 'lost'] as const;
export type Basis = (typeof BASES)[number];

/** `turned` is a bus that turned round, restarted or took a way that misses the stop. */
export const END_REASONS = ['passed', 'timeout', 'skipped', 'turned', 'offDuty'] as const;
export type EndReason = (typeof END_REASONS)[number];

/** How far the awaited bus is from the rider's stop. */
export interface Progress {
  dueAt: Instant | null;
  stops: number | null;
  basis: Basis;
  lastBus: boolean;
}

/** What was true when a reminder fired. */
export interface Fired extends Omit<Progress, 'dueAt'> {
  state: 'fired';
  minutes: number | null;
}

export type Outcome = Fired | { state: 'expired'; reason: EndReason } | { state: 'cancelled' };
