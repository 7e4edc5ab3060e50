import {
  COUNTDOWN_BASIS,
  COUNTDOWN_PHASE,
  type ArmedReminder,
  type CountdownContent,
  type CountdownStatus,
} from '@lailo/contract/reminders';
import { epochSeconds, MINUTE, toTaipeiIso, type Instant } from '@lailo/transit';
import { progressOf, type Armed, type Outcome } from '@lailo/transit/reminders';
import type { Status, Watch } from '../watch.ts';

function isoOrNull(instant: Instant | null): string | null {
  return instant === null ? null : toTaipeiIso(instant);
}

export function armedReminder({ id, armed }: Watch, now: Instant): ArmedReminder {
  return {
    id,
    state: 'armed',
    ...progressOf(armed, now),
    dueAt: isoOrNull(armed.dueAt),
    fireAt: isoOrNull(armed.fireAt),
    expiresAt: toTaipeiIso(armed.expiresAt),
    plate: armed.plate,
  };
}

export function countdownContent(armed: Armed, now: Instant): CountdownContent {
  const { dueAt, stops, basis, lastBus } = progressOf(armed, now);
  return {
    phase: COUNTDOWN_PHASE.running,
    basis: COUNTDOWN_BASIS[basis],
    lastBus: lastBus ? 1 : 0,
    dueAt: dueAt === null ? undefined : epochSeconds(dueAt),
    minutes: dueAt === null ? undefined : Math.max(0, Math.floor((dueAt - now) / MINUTE)),
    stops: stops ?? undefined,
  };
}

export function endedCountdown(watch: Watch, outcome: Outcome, now: Instant): CountdownStatus {
  const { basis, lastBus } = countdownContent(watch.armed, now);
  const arrived = outcome.state === 'expired' && outcome.reason === 'passed';
  const phase = arrived ? COUNTDOWN_PHASE.arrived : COUNTDOWN_PHASE.stopped;
  return { id: watch.id, state: 'ended', content: { phase, basis, lastBus } };
}

export function runningStatus(watch: Watch, now: Instant): Status {
  return watch.kind === 'reminder'
    ? armedReminder(watch, now)
    : { id: watch.id, state: 'active', content: countdownContent(watch.armed, now) };
}
