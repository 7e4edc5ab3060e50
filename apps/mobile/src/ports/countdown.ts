import type { Channel, CountdownContent } from '@lailo/contract/reminders';
import type { Mode } from '@lailo/transit';
import type { ReminderType } from '@lailo/transit/reminders';
import type { LocalNotification } from './notifications.ts';

/** A countdown both in words and in parts, with names in the rider's language. */
export interface CountdownCard extends LocalNotification {
  type: ReminderType;
  mode: Mode;
  route: string;
  stop: string;
  headsign: string;
  content: CountdownContent;
}

export type CountdownChange =
  /** The card has a push token of its own, or a new one. */
  | { type: 'channel'; id: string; channel: Channel }
  /** The rider stopped it from outside the app. */
  | { type: 'dismissed'; id: string };

/** The countdown on the lock screen. */
export interface CountdownService {
  start(card: CountdownCard): Promise<void>;
  update(card: CountdownCard): Promise<void>;
  end(id: string): Promise<void>;
  /** The ids of the cards on show, which can outlive the app. */
  running(): Promise<string[]>;
  /** Returns how to stop. */
  watch(listener: (change: CountdownChange) => void): () => void;
}
