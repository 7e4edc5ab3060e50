import type { CountdownContent } from '@lailo/contract/reminders';
import { MINUTE, SECOND, type Instant } from '@lailo/transit';
import { ALIGHTING_STOPS } from '@lailo/transit/reminders';
import type { Watch } from '../watch.ts';
import { countdownContent } from './statuses.ts';

/** Keeps the card from going stale while a bus stands in traffic. */
const REPEAT_AFTER = MINUTE;

export interface CountdownUpdate {
  content: CountdownContent;
  at: Instant;
  /** iOS rations urgent updates, so the mere passing of minutes isn't one. */
  urgent: boolean;
}

/** The phone shows only an update that is newer, in whole seconds, than the last. */
export function nextStamp({ shown }: Watch, now: Instant): Instant {
  return Math.max(now, (shown?.at ?? 0) + SECOND);
}

/** Undefined while the card would read the same. */
export function countdownUpdate(watch: Watch, now: Instant): CountdownUpdate | undefined {
  const content = countdownContent(watch.armed, now);
  const update = { content, at: nextStamp(watch, now), urgent: true };
  if (!watch.shown) return update;

  const { basis, lastBus, stops, minutes } = watch.shown.content;
  const stopsChanged = content.stops !== stops;
  const minutesChanged = content.minutes !== minutes;
  const urgent =
    content.basis !== basis ||
    content.lastBus !== lastBus ||
    (stopsChanged && (content.stops ?? Infinity) <= ALIGHTING_STOPS) ||
    (minutesChanged && (!content.minutes || Math.abs(content.minutes - (minutes ?? Infinity)) > 1));
  const due = urgent || stopsChanged || minutesChanged || now - watch.shown.at >= REPEAT_AFTER;
  return due ? { ...update, urgent } : undefined;
}
