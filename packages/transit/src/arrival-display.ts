import { dueAt, type Eta, type NoServiceReason } from './live.ts';
import { MINUTE, SECOND, type Instant } from './time.ts';

export const STALE_AFTER = 90 * SECOND;

/** An estimate this far overdue no longer means that the bus is arriving. */
const OVERDUE_AFTER = 3 * MINUTE;

export type ArrivalReading =
  | { kind: 'arriving' }
  | { kind: 'minutes'; minutes: number }
  | { kind: 'scheduled'; at: Instant; estimated: boolean }
  | { kind: 'notDeparted' | 'departed' | 'noService' | 'unknown' | NoServiceReason };

export type ArrivalDisplay = ArrivalReading & {
  lastBus: boolean;
  /** The estimate's age once it is too old to trust. */
  staleSeconds: number | null;
};

export const UNKNOWN_ARRIVAL: ArrivalDisplay = {
  kind: 'unknown',
  lastBus: false,
  staleSeconds: null,
};

/** What a rider is told about an ETA at `now`. */
export function displayArrival(eta: Eta | undefined, now: Instant): ArrivalDisplay {
  if (!eta) return UNKNOWN_ARRIVAL;
  return {
    ...read(eta, now),
    lastBus: isLastBus(eta),
    staleSeconds: staleSecondsAt(Date.parse(eta.updatedAt), now),
  };
}

/** The age of something heard at `since`, or null while it can be trusted. */
export function staleSecondsAt(since: Instant, now: Instant): number | null {
  const age = now - since;
  return age > STALE_AFTER ? Math.floor(age / SECOND) : null;
}

/** Whether the coming bus is the day's last, by the feed or by the timetable. */
export function isLastBus(eta: Eta | undefined): boolean {
  if (eta?.status === 'lastBus') return true;
  return !!eta?.scheduled?.last && (eta.status === 'normal' || eta.status === 'notDeparted');
}

/** Whether no more buses will call today. */
export function isOverForToday(eta: Eta | undefined): boolean {
  return eta?.status === 'noService' && eta.reason !== 'skipped';
}

/** The time left until `due`, as riders read it. */
export function readCountdown(due: Instant, now: Instant): ArrivalReading {
  const left = due - now;
  if (left < -OVERDUE_AFTER) return { kind: 'unknown' };
  if (left < MINUTE) return { kind: 'arriving' };
  return { kind: 'minutes', minutes: Math.floor(left / MINUTE) };
}

/** Whole minutes until the bus after the next one. */
export function minutesToFollowing(eta: Eta | undefined, now: Instant): number | undefined {
  if (!eta?.following) return undefined;
  const reading = readCountdown(Date.parse(eta.updatedAt) + eta.following.seconds * SECOND, now);
  return reading.kind === 'minutes' ? reading.minutes : undefined;
}

function read(eta: Eta, now: Instant): ArrivalReading {
  if (eta.status === 'noService') return { kind: eta.reason ?? 'noService' };
  if (eta.status === 'passed') return { kind: 'departed' };
  const due = dueAt(eta);
  if (due !== undefined) {
    return eta.status === 'notDeparted'
      ? { kind: 'scheduled', at: due, estimated: true }
      : readCountdown(due, now);
  }
  if (eta.scheduled) {
    const { at, estimated } = eta.scheduled;
    return { kind: 'scheduled', at: Date.parse(at), estimated };
  }
  return { kind: eta.status === 'notDeparted' ? 'notDeparted' : 'unknown' };
}
