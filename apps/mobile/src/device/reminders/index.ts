import type { CoreServices, Device } from '../../ports/index.ts';
import type { ReminderServices } from '../../ports/reminders.ts';

export function createReminderServices(_core: CoreServices): ReminderServices {
  return {};
}

export function handleRemindersInBackground(_device: Device): void {}
