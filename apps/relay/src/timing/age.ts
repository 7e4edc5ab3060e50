import type { Instant } from '@lailo/transit';

/** What was stamped before the clock was set back counts as endlessly old. */
export function ageOf(stamp: Instant | undefined, now: Instant): number {
  return stamp === undefined || stamp > now ? Infinity : now - stamp;
}
