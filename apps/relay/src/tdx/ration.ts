import { DAY, dateOf, instantAt, type Instant, type LocalDate } from '@lailo/transit';

/** Whom a call to TDX is for, the least pressing first. */
export const PURPOSES = ['riders', 'reminders'] as const;
export type Purpose = (typeof PURPOSES)[number];

/** Riders draw on the first part of a day's ration, so that the next is left to reminders. */
const PART = { riders: { from: 0, to: 0.8 }, reminders: { from: 0.8, to: 1 } };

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

/**
 * How many times longer than usual to keep data: 1 while points are plentiful, Infinity when there
 * are none. Each day's ration is an even share of what the month has left, so no burst of demand
 * can spend tomorrow's points.
 */
export function slowdown(
  spending: Spending,
  monthlyPoints: number,
  purpose: Purpose,
  now: Instant,
): number {
  const today = dateOf(now);
  const spentToday = spending.get(today) ?? 0;
  const leftAtMidnight = monthlyPoints - spentInMonth(spending, today) + spentToday;
  if (leftAtMidnight <= 0) return Infinity;
  const used = spentToday / (leftAtMidnight / daysLeftInMonth(today));
  const { from, to } = PART[purpose];
  if (used >= to) return Infinity;
  const partLeft = (to - used) / (to - from);
  const dayLeft = 1 - (now - instantAt(today)) / DAY;
  return Math.max(1, (dayLeft / partLeft) ** BRAKING_POWER);
}
