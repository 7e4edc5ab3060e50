import { linkToCall } from '@lailo/contract';
import { noticeOf } from '@lailo/contract/reminders';
import { MINUTE, toTaipeiIso, type Instant } from '@lailo/transit';
import type { Outcome } from '@lailo/transit/reminders';
import { alertPush, liveActivityPush } from '../../push/payloads.ts';
import type { Message } from '../storage/reminders.tables.ts';
import type { Status, Watch } from '../watch.ts';
import { nextStamp } from './countdown-updates.ts';
import { endedCountdown } from './statuses.ts';

const MESSAGE_LIFE = 10 * MINUTE;

export interface Ending {
  status: Status;
  /** None when the phone itself ended it. */
  message?: Message;
}

/** A call to board is of no use once the bus has gone. */
function usefulFor({ outline }: Watch, outcome: Outcome): number {
  if (outline.type !== 'board' || outcome.state !== 'fired') return MESSAGE_LIFE;
  return Math.min(MESSAGE_LIFE, ((outcome.minutes ?? 0) + 2) * MINUTE);
}

function endReminder(watch: Watch, outcome: Outcome, now: Instant): Ending {
  const { key, owner, id, routeId, channel, wish, outline } = watch;
  const status = { id, ...outcome, at: toTaipeiIso(now) };
  if (status.state === 'cancelled') return { status };

  const event: Message['event'] =
    status.state === 'fired' ? { type: 'fired', ...status } : { type: 'ended', ...status };
  const expiresAt = now + usefulFor(watch, outcome);
  const notice = noticeOf(outline, outcome);
  const { direction, stopId } = wish;
  const url = linkToCall({ routeId, direction, stopId, visit: outline.visit });
  const push =
    notice && channel.kind === 'apns' ? alertPush(channel, notice, { id, url }, expiresAt) : null;
  return { status, message: { key, owner, event, push, expiresAt } };
}

function endCountdown(watch: Watch, outcome: Outcome, now: Instant): Ending {
  const { key, owner, channel } = watch;
  const status = endedCountdown(watch, outcome, now);
  if (outcome.state === 'cancelled') return { status };

  const event = { type: 'countdown', ...status } as const;
  const timing = { at: nextStamp(watch, now), urgent: true };
  const push = channel.kind === 'apns' ? liveActivityPush(channel, status.content, timing) : null;
  return { status, message: { key, owner, event, push, expiresAt: now + MESSAGE_LIFE } };
}

export function endingOf(watch: Watch, outcome: Outcome, now: Instant): Ending {
  return (watch.kind === 'reminder' ? endReminder : endCountdown)(watch, outcome, now);
}
