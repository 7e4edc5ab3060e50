import {
  COUNTDOWN_FRESH_SECONDS,
  COUNTDOWN_PHASE,
  locArgs,
  type AlertData,
  type CountdownContent,
  type Notice,
} from '@lailo/contract/reminders';
import { epochSeconds, MINUTE, SECOND, type Instant } from '@lailo/transit';
import type { Device, Push } from './push.ts';

const CARD_LINGERS = 2 * MINUTE;
const END_KEEPS = 10 * MINUTE;

export function alertPush(
  { token, environment }: Device,
  { title, body, values }: Notice,
  data: AlertData,
  expiresAt: Instant,
): Push {
  const alert = {
    'title-loc-key': title,
    'title-loc-args': locArgs(title, values),
    'loc-key': body,
    'loc-args': locArgs(body, values),
  };
  // The app's extension picks the names in the rider's language, which takes `mutable-content`.
  const aps = {
    alert,
    sound: 'default',
    'interruption-level': 'time-sensitive',
    'mutable-content': 1,
  };
  const payload = { aps, ...data };
  return {
    token,
    environment,
    type: 'alert',
    urgent: true,
    expiresAt,
    collapseId: data.id,
    payload,
  };
}

export function liveActivityPush(
  { token, environment }: Device,
  content: CountdownContent,
  { at, urgent }: { at: Instant; urgent: boolean },
): Push {
  const running = content.phase === COUNTDOWN_PHASE.running;
  const expiresAt = at + (running ? COUNTDOWN_FRESH_SECONDS * SECOND : END_KEEPS);
  const aps = {
    timestamp: epochSeconds(at),
    'content-state': content,
    ...(running
      ? { event: 'update', 'stale-date': epochSeconds(expiresAt) }
      : { event: 'end', 'dismissal-date': epochSeconds(at + CARD_LINGERS) }),
  };
  return { token, environment, type: 'liveactivity', urgent, expiresAt, payload: { aps } };
}
