import type { CoreServices } from '@lailo/mobile/src/ports/index.ts';
import type { ReminderServices } from '@lailo/mobile/src/ports/reminders.ts';

export function createBrowserReminderServices(_core: CoreServices): ReminderServices {
  return {};
}
