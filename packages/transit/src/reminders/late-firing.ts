import { MINUTE, type Instant } from '../time.ts';
import { ALIGHTING_STOPS, type Fired, type Outcome, type Progress } from './model.ts';

/** How long a firing without minutes of its own is worth telling. */
const UNTIMED_MINUTES = 10;

/** A firing as it stands at `now`, by when the bus may have been and gone. */
export function agedFiring(fired: Fired & { at: string }, now: Instant): Outcome {
  const minutesLate = Math.max(0, Math.round((now - Date.parse(fired.at)) / MINUTE));
  const minutes = (fired.minutes ?? UNTIMED_MINUTES) - minutesLate;
  if (minutes < -1) return { state: 'expired', reason: 'passed' };
  // The bus has driven on, so the stops that it had left are no longer known.
  const stops = minutesLate > 0 && (fired.stops ?? 0) > 0 ? null : fired.stops;
  return { ...fired, stops, minutes: fired.minutes && Math.max(0, minutes) };
}

/** What to tell a rider at `at` when the relay has said nothing since this progress. */
export function lastEstimate(
  { dueAt, stops, basis, lastBus }: Omit<Progress, 'dueAt'> & { dueAt: string | null },
  at: Instant,
): Fired {
  const minutes = dueAt ? Math.max(0, Math.floor((Date.parse(dueAt) - at) / MINUTE)) : null;
  return {
    state: 'fired',
    basis: basis === 'live' ? 'lost' : basis,
    minutes,
    stops: Math.min(stops ?? Infinity, ALIGHTING_STOPS),
    lastBus,
  };
}
