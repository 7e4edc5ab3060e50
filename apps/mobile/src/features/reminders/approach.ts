import { COUNTDOWN_BASIS } from '@lailo/contract/reminders';
import {
  readCountdown,
  SECOND,
  staleSecondsAt,
  type ArrivalDisplay,
  type ArrivalReading,
  type Instant,
} from '@lailo/transit';
import { BASES, type Progress } from '@lailo/transit/reminders';
import type { Countdown, Reminder } from './agent/state.ts';

/** How far the awaited bus was when the relay last spoke of it. */
export interface Approach extends Progress {
  heardAt: Instant;
}

export function approachOfReminder({ progress, heardAt }: Reminder): Approach {
  const { dueAt, stops = null, basis = 'live', lastBus = false } = progress ?? {};
  return { dueAt: dueAt ? Date.parse(dueAt) : null, stops, basis, lastBus, heardAt };
}

export function approachOfCountdown({ content, heardAt }: Countdown): Approach {
  return {
    dueAt: content.dueAt === undefined ? null : content.dueAt * SECOND,
    stops: content.stops ?? null,
    basis: BASES.find((basis) => COUNTDOWN_BASIS[basis] === content.basis) ?? 'live',
    lastBus: content.lastBus === 1,
    heardAt,
  };
}

function read({ dueAt, basis }: Approach, now: Instant): ArrivalReading {
  if (dueAt === null) return { kind: 'unknown' };
  if (basis === 'scheduled') return { kind: 'scheduled', at: dueAt, estimated: false };
  return readCountdown(dueAt, now);
}

export function displayApproach(approach: Approach, now: Instant): ArrivalDisplay {
  return {
    ...read(approach, now),
    lastBus: approach.lastBus,
    staleSeconds: staleSecondsAt(approach.heardAt, now),
  };
}
