import { COUNTDOWN_BASIS } from '@lailo/contract/reminders';
import {
  hasLiveFeed,
  readCountdown,
  SECOND,
  staleSecondsAt,
  type ArrivalDisplay,
  type ArrivalReading,
  type Instant,
  type Mode,
} from '@lailo/transit';
import { BASES, type Progress } from '@lailo/transit/reminders';
import type { Countdown, Reminder } from './agent/state.ts';

/** How far the awaited bus was when the relay last spoke of it. */
export interface Approach extends Progress {
  mode: Mode;
  heardAt: Instant;
}

export function approachOfReminder({ progress, mode, heardAt }: Reminder): Approach {
  const { dueAt, stops = null, basis = 'live', lastBus = false } = progress ?? {};
  return { dueAt: dueAt ? Date.parse(dueAt) : null, stops, basis, lastBus, mode, heardAt };
}

export function approachOfCountdown({ content, mode, heardAt }: Countdown): Approach {
  return {
    dueAt: content.dueAt === undefined ? null : content.dueAt * SECOND,
    stops: content.stops ?? null,
    basis: BASES.find((basis) => COUNTDOWN_BASIS[basis] === content.basis) ?? 'live',
    lastBus: content.lastBus === 1,
    mode,
    heardAt,
  };
}

function read({ dueAt, basis, mode }: Approach, now: Instant): ArrivalReading {
  if (dueAt === null) return { kind: 'unknown' };
  if (basis === 'scheduled')
    return { kind: 'scheduled', at: dueAt, estimated: !hasLiveFeed({ mode }) };
  return readCountdown(dueAt, now);
}

export function displayApproach(approach: Approach, now: Instant): ArrivalDisplay {
  return {
    ...read(approach, now),
    lastBus: approach.lastBus,
    staleSeconds: staleSecondsAt(approach.heardAt, now),
  };
}
