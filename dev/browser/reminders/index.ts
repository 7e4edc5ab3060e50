import { createRelayPush } from '@lailo/mobile/src/device/reminders/relay-push.ts';
import type { CoreServices } from '@lailo/mobile/src/ports/index.ts';
import type { ReminderServices } from '@lailo/mobile/src/ports/reminders.ts';
import { countdown } from './countdown.ts';
import { createNotifications } from './notifications.ts';
import { openStream, vault } from './push.ts';

export function createBrowserReminderServices({ relay }: CoreServices): ReminderServices {
  return {
    push: createRelayPush({ relay, vault, openStream }),
    notifications: createNotifications(),
    countdown,
  };
}
