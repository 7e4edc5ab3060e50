import { MINUTE, SECOND, type Instant } from '../time.ts';
import { noticeNeeded, observeAlighting } from './alighting.ts';
import { progressOf, type Armed } from './armed.ts';
import { observeBoarding } from './boarding.ts';
import { LEADS, type Outcome } from './model.ts';
import { expiryOf, type Plan } from './plan.ts';
import type { Sighting } from './sighting.ts';

/** A bus this far past its last estimate has come and gone. */
const GONE_AFTER = 2 * MINUTE;
/** Lets a five-minute reminder that fires a moment late still say five. */
const MOMENT = 3 * SECOND;

export function arm(plan: Plan, now: Instant): Armed {
  const { type, trip, target } = plan;
  const earliest = trip && type === 'alight' ? trip.leavesAt : 0;
  return {
    state: 'armed',
    expiresAt: expiryOf(plan, now),
    dueAt: trip?.dueAt ?? null,
    fireAt: trip ? Math.max(earliest, trip.dueAt - noticeNeeded(plan, target.ways[0])) : null,
    heardAt: now,
    stops: null,
    basis: 'scheduled',
    lastBus: type === 'board' && !!trip?.last,
    plate: plan.plate,
    // The following bus is offered only when the next is nearer than the longest lead.
    letGo: plan.following ? { dueAt: now + Math.max(...LEADS) * MINUTE } : undefined,
  };
}

/** What the passing of time alone does. It returns `armed` itself while nothing happens. */
export function tick(
  plan: Pick<Plan, 'kind' | 'type'>,
  armed: Armed,
  now: Instant,
): Armed | Outcome {
  if (now >= armed.expiresAt) return { state: 'expired', reason: 'timeout' };
  if (armed.dueAt === null || armed.fireAt === null) return armed;
  const left = armed.dueAt - now;

  if (plan.kind === 'countdown') {
    const arrived = left < -GONE_AFTER || ((armed.stops ?? 1) <= 0 && left < MINUTE);
    return arrived ? { state: 'expired', reason: 'passed' } : armed;
  }
  if (now < armed.fireAt) return armed;
  if (plan.type === 'board' && left < -GONE_AFTER) return { state: 'expired', reason: 'passed' };
  const { stops, basis, lastBus } = progressOf(armed, now);
  const minutes = Math.max(0, Math.floor((left + MOMENT) / MINUTE));
  return { state: 'fired', minutes, stops, basis, lastBus };
}

/** What a poll does. `sighting` has been through `withoutStale`, once for all its riders. */
export function observe(
  plan: Plan,
  armed: Armed,
  sighting: Sighting,
  now: Instant,
): Armed | Outcome {
  if (now >= armed.expiresAt) return tick(plan, armed, now);
  const seen = (plan.type === 'board' ? observeBoarding : observeAlighting)(
    plan,
    armed,
    sighting,
    now,
  );
  return typeof seen === 'string' ? { state: 'expired', reason: seen } : tick(plan, seen, now);
}
