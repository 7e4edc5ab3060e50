import type {
  Channel,
  CountdownRequest,
  CountdownStatus,
  RelayEvent,
  ReminderRequest,
  ReminderStatus,
} from '@lailo/contract/reminders';

export interface PushListener {
  onEvent(event: RelayEvent): void;
  /** The connection broke or fell silent, and is about to be tried again. */
  onLost(): void;
}

/** The relay's side of reminders. A call rejects when the relay refuses or can't be reached. */
export interface PushService {
  /** How the relay can reach this phone. */
  register(): Promise<Channel>;
  arm(reminder: ReminderRequest & { id: string }): Promise<ReminderStatus>;
  /** Null when the relay has no trace of it. */
  check(id: string): Promise<ReminderStatus | null>;
  /** Also acknowledges one that has ended. */
  cancel(id: string): Promise<void>;
  /** Repeating it only changes the channel. */
  startCountdown(countdown: CountdownRequest & { id: string }): Promise<CountdownStatus>;
  checkCountdown(id: string): Promise<CountdownStatus | null>;
  stopCountdown(id: string): Promise<void>;
  /** Returns how to stop. */
  listen(listener: PushListener): () => void;
}
