import type { StoreApi } from 'zustand';
import type { Words } from '../../../i18n/useWords.ts';
import type { CoreServices } from '../../../ports/index.ts';
import type { ReminderServices } from '../../../ports/reminders.ts';
import type { Reminder, ReminderState } from './state.ts';

export interface AgentContext extends ReminderServices, Pick<CoreServices, 'clock' | 'connection'> {
  store: StoreApi<ReminderState>;
  words(): Words;
  newId(): string;
}

export function amendReminder(
  store: AgentContext['store'],
  id: string,
  changes: Partial<Reminder>,
): void {
  store.setState(({ reminders }) => ({
    reminders: reminders.map((each) => (each.id === id ? { ...each, ...changes } : each)),
  }));
}

/** For work that the next heartbeat, reconnection or return to the app does again. */
export function tryAgainLater(): void {}
