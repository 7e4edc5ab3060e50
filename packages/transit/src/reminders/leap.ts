import { MINUTE, type Instant } from '../time.ts';
import type { Armed, Leap } from './armed.ts';
import { SLIP } from './awaited-bus.ts';
import type { Coming } from './coming-buses.ts';
import type { Approach } from './place.ts';
import type { Plan } from './plan.ts';

/** The vehicle feed can be this many stops behind the estimates. */
export const FEED_LAG_STOPS = 2;
/** What one feed has shown, the other shows within this long. */
const FEEDS_APART = MINUTE;

/**
 * A bus whose tracking had frozen can turn up beyond the stop, in either feed first.
 * Alone, that looks like a delay or a wrong match, so it is remembered until the other can agree.
 */
export function leapOf(
  { kind }: Plan,
  { leap, plate, dueAt, stops }: Armed,
  bus: Coming | undefined,
  approach: Approach | undefined,
  now: Instant,
): Leap | undefined {
  const movedOn = !!bus && dueAt !== null && bus.dueAt > dueAt + SLIP;
  if (leap && now - leap.at <= FEEDS_APART) return { ...leap, movedOn: leap.movedOn || movedOn };
  // A near bus may be one just missed, and a reminder must not end in silence for that.
  const mayEnd = kind === 'countdown' || (stops ?? 0) > FEED_LAG_STOPS;
  return plate && mayEnd && (movedOn || approach?.hasLeft)
    ? { plate, at: now, movedOn }
    : undefined;
}
