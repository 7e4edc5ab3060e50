import type { Permission } from './permission.ts';

export interface Wording {
  title: string;
  body: string;
  /** The link that a tap opens. */
  url: string;
}

export interface LocalNotification extends Wording {
  id: string;
}

export interface NotificationService {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Shows it after `delay` milliseconds, even if the app is gone. Replaces one of the same id. */
  schedule(notification: LocalNotification, delay: number): Promise<void>;
  /** False once it has been shown. */
  isScheduled(id: string): Promise<boolean>;
  unschedule(id: string): Promise<void>;
  /** Reports taps, beginning with the one that launched the app. Returns how to stop. */
  onOpen(listener: (url: string) => void): () => void;
}
