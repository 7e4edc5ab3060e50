import { SECOND, type Instant } from '@lailo/transit';
import { ageOf } from '../timing/age.ts';

/** How long a rider waits for a newer value when there is an older one to show. */
export const PATIENCE = 2 * SECOND;
/** How long a failure is believed before TDX is asked again. */
const RETRY_AFTER = 5 * SECOND;

/** The same object is returned until a load succeeds, so it can key a `WeakMap`. */
export interface Fetched<Value> {
  value: Value;
  fetchedAt: Instant;
}

/** Where a cache keeps one value from TDX. */
export interface Slot<Value> {
  fetched?: Fetched<Value>;
  failure?: { error: unknown; at: Instant } | undefined;
  loading?: Promise<void> | undefined;
}

/** Nothing is due, even a value that has never loaded, if it is to be kept for ever. */
export function isDue({ fetched, failure }: Slot<unknown>, keptFor: number, now: Instant): boolean {
  const isOld = keptFor < Infinity && ageOf(fetched?.fetchedAt, now) >= keptFor;
  return isOld && ageOf(failure?.at, now) >= RETRY_AFTER;
}
