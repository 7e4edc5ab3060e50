import type { CountdownService } from './countdown.ts';
import type { NotificationService, Wording } from './notifications.ts';
import type { PushService } from './push.ts';

/** Keeps the app running out of sight, where reminders come over a connection that it holds. */
export interface BackgroundService {
  /** `reason` is shown to the rider, and a later call replaces it. */
  hold(reason: Wording): Promise<void>;
  release(): Promise<void>;
}

export interface ReminderServices {
  push: PushService;
  notifications: NotificationService;
  /** Without one, a countdown shows only inside the app. */
  countdown?: CountdownService;
  /** Not needed where the system delivers pushes itself. */
  background?: BackgroundService;
}
