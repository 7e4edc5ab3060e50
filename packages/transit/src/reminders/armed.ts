import { STALE_AFTER } from '../arrival-display.ts';
import type { Instant } from '../time.ts';
import type { Progress } from './model.ts';

/** An awaited bus that one of the two feeds has suddenly taken past the stop. */
export interface Leap {
  plate: string;
  at: Instant;
  /** The stop's estimate has since become a later bus's, or looks so. */
  movedOn: boolean;
}

/** All that the state machine remembers between steps. It is stored as JSON. */
export interface Armed extends Progress {
  state: 'armed';
  expiresAt: Instant;
  /** When it will fire if nothing more is heard. */
  fireAt: Instant | null;
  /** When the bus was last heard of. */
  heardAt: Instant;
  plate?: string | undefined;
  /** The furthest that the rider's own bus has come. */
  reached?: { patternId: string; order: number } | undefined;
  /** The bus that a rider who waits for the following one lets go. */
  letGo?: { plate?: string | undefined; dueAt: Instant } | undefined;
  leap?: Leap | undefined;
}

/** From then on, a bus last heard of at `heardAt` counts as lost. */
export function lostAt(heardAt: Instant): Instant {
  return heardAt + STALE_AFTER;
}

export function progressOf(armed: Armed, now: Instant): Progress {
  const { dueAt, stops, lastBus, heardAt } = armed;
  const basis = armed.basis === 'live' && now >= lostAt(heardAt) ? 'lost' : armed.basis;
  return { dueAt, stops: basis === 'live' ? stops : null, basis, lastBus };
}
