import { DAY, dateOf, instantAt, type Instant, type LocalDate } from '@lailo/transit';
import type { CallerId } from '../http/caller.ts';
import { RelayError } from '../http/relay-error.ts';

/** Whom a call to TDX is for, the least pressing first. */
export const PURPOSES = ['riders', 'reminders'] as const;
export type Purpose = (typeof PURPOSES)[number];

/** Why a call is made, and whose allowance pays for it. */
export interface Payer {
  purpose: Purpose;
  /** Unknown for a reminder that another relay armed. */
  caller: CallerId | undefined;
}

export function outOfPoints(): RelayError {
  return new RelayError('source_unavailable', 'Live data is paused to save TDX points.');
}

/** Riders draw on the first part of a day's ration, so that the next is left to reminders. */
const PART = { riders: { from: 0, to: 0.8 }, reminders: { from: 0.8, to: 1 } };

/** The part of a day's ration that one caller can count on. */
const ALLOWANCE = 0.1;
/** While all callers together spend at less than this much of the day's pace, points are spare. */
const SPARE_BELOW = 0.5;

/** Brakes hard enough that heavy demand settles at a steady pace, and doesn't starve the evening. */
const BRAKING_POWER = 3;

export type Spending = ReadonlyMap<LocalDate, number>;

export function spentInMonth(spending: Spending, today: LocalDate): number {
  const month = today.slice(0, 7);
  return [...spending].reduce(
    (sum, [day, points]) => sum + (day.startsWith(month) ? points : 0),
    0,
  );
}

function daysLeftInMonth(today: LocalDate): number {
  const date = new Date(today);
  const last = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0));
  return last.getUTCDate() - date.getUTCDate() + 1;
}

export interface Ration {
  /** An even share of what the month had left at midnight, so no burst can spend tomorrow's. */
  points: number;
  spent: number;
  /** From 1 at midnight down to 0. */
  dayLeft: number;
}

export function rationAt(spending: Spending, monthlyPoints: number, now: Instant): Ration {
  const today = dateOf(now);
  const spent = spending.get(today) ?? 0;
  const leftAtMidnight = monthlyPoints - spentInMonth(spending, today) + spent;
  const dayLeft = 1 - (now - instantAt(today)) / DAY;
  return { points: leftAtMidnight / daysLeftInMonth(today), spent, dayLeft };
}

/**
 * How many times longer than usual to keep data: 1 while points are plentiful, Infinity when there
 * are none. Unless points are spare, a caller is also paced by what it has spent itself.
 */
export function slowdown(ration: Ration, purpose: Purpose, spentByCaller = 0): number {
  const { points, spent, dayLeft } = ration;
  if (points <= 0) return Infinity;
  const { from, to } = PART[purpose];
  const partLeft = (to - spent / points) / (to - from);
  const areSpare = spent / points < SPARE_BELOW * (1 - dayLeft);
  const left = areSpare ? partLeft : Math.min(partLeft, 1 - spentByCaller / (ALLOWANCE * points));
  return left > 0 ? Math.max(1, (dayLeft / left) ** BRAKING_POWER) : Infinity;
}
