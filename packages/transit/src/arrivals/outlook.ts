import type { Pattern, PatternCall } from '../network.ts';
import { timeAtCall, timeFromFirstStop } from '../schedule.ts';
import { MINUTE, type Instant } from '../time.ts';
import type { SharedCall } from './layout.ts';
import type { PatternDay, Run } from './pattern-day.ts';

export interface Passing {
  at: Instant;
  estimated: boolean;
  /** When it leaves its first stop. */
  setsOutAt: Instant;
}

/** What the timetable says about the rest of the service day at one shared call. */
export interface Outlook {
  /** Undefined while buses run to a headway, which gives no times. */
  next: Passing | undefined;
  /** Undefined where the timetable is too rough to call any bus the last. */
  final: Passing | undefined;
  phase: 'dayOff' | 'beforeFirst' | 'running' | 'ended';
}

function passingOfRun({ trip, midnight, from }: Run, { pattern, call }: PatternCall): Passing {
  const { minutes, estimated } = timeAtCall(trip, pattern.calls, call.order);
  return { at: midnight + minutes * MINUTE, estimated, setsOutAt: from };
}

function passingAfter(setsOutAt: Instant, { call }: PatternCall): Passing {
  return { at: setsOutAt + timeFromFirstStop(call), estimated: call.order > 1, setsOutAt };
}

/** Undefined if no pattern that calls here has a timetable. */
export function outlookAt(
  shared: SharedCall,
  days: ReadonlyMap<Pattern, PatternDay | undefined>,
  now: Instant,
): Outlook | undefined {
  if (!shared.some(({ pattern }) => days.get(pattern))) return undefined;
  // The 08:00 is still to come at 08:00:59.
  const isToCome = ({ at }: Passing): boolean => at > now - MINUTE;
  let next: Passing | undefined;
  let final: Passing | undefined;
  let opensAt = Infinity;
  let onHeadway = false;
  let roughUntil = -Infinity;

  function consider(passing: Passing): void {
    if (isToCome(passing) && passing.at < (next?.at ?? Infinity)) next = passing;
    if (passing.at > (final?.at ?? -Infinity)) final = passing;
  }

  for (const place of shared) {
    const day = days.get(place.pattern);
    if (!day) continue;
    opensAt = Math.min(opensAt, day.opensAt);
    for (const run of day.runs) {
      if (next && run.from > next.at) break;
      consider(passingOfRun(run, place));
    }
    if (day.lastRun) consider(passingOfRun(day.lastRun, place));
    for (const { from, to } of day.spells) {
      const [first, last] = [passingAfter(from, place), passingAfter(to, place)];
      consider(first);
      consider(last);
      if (day.rough) roughUntil = Math.max(roughUntil, last.at);
      onHeadway ||= !isToCome(first) && isToCome(last);
    }
  }

  if (final?.at === roughUntil) final = undefined;
  if (!next) return { next, final, phase: opensAt === Infinity ? 'dayOff' : 'ended' };
  const phase = now < opensAt ? 'beforeFirst' : 'running';
  return { next: onHeadway ? undefined : next, final, phase };
}

const EARLIEST = 3 * MINUTE;
const LATEST = 30 * MINUTE;
/** The share of its time on the road by which a bus can stray from the timetable. */
const DRIFT = 0.2;

/** Whether a bus due then can be the day's final departure. */
export function fitsFinal(outlook: Outlook | undefined, due: Instant): boolean {
  if (!outlook?.final) return false;
  const { at, setsOutAt } = outlook.final;
  const drift = (at - setsOutAt) * DRIFT;
  return due >= at - EARLIEST - drift && due <= at + LATEST + drift;
}
