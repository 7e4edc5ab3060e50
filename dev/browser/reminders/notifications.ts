import { createTaps } from '@lailo/mobile/src/device/reminders/taps.ts';
import type {
  LocalNotification,
  NotificationService,
} from '@lailo/mobile/src/ports/notifications.ts';
import { SECOND } from '@lailo/transit';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { answerPrompt, usePhone } from '../phone.ts';

interface Tray {
  /** A repeat is shown again, where a phone would hide it, so that a journey can catch one. */
  shown: LocalNotification[];
  /** Like a phone's, alarms outlive the app and run on the device's own clock. */
  alarms: (LocalNotification & { at: number })[];
}

export const useTray = create<Tray>()(
  persist((): Tray => ({ shown: [], alarms: [] }), { name: 'lailo-dev.notifications' }),
);

const taps = createTaps();

export function dismissNotification(notification: LocalNotification): void {
  useTray.setState(({ shown }) => ({ shown: shown.filter((each) => each !== notification) }));
}

export function tapNotification(notification: LocalNotification): void {
  dismissNotification(notification);
  taps.report({ url: notification.url });
}

async function show(notification: LocalNotification): Promise<void> {
  useTray.setState(({ shown }) => ({ shown: [notification, ...shown] }));
}

async function unschedule(id: string): Promise<void> {
  useTray.setState(({ alarms }) => ({ alarms: alarms.filter((alarm) => alarm.id !== id) }));
}

function ringDueAlarms(): void {
  for (const { at, ...notification } of useTray.getState().alarms) {
    if (at > Date.now()) continue;
    void unschedule(notification.id);
    void show(notification);
  }
}

export function createNotifications(): NotificationService {
  setInterval(ringDueAlarms, SECOND);
  taps.report({ url: usePhone.getState().launchedBy });
  usePhone.setState({ launchedBy: undefined });
  return {
    permission: async () => usePhone.getState().notificationPermission,
    requestPermission: async () => answerPrompt('notificationPermission'),
    async openSettings() {
      if (window.confirm('System settings: allow notifications from 來囉 Lailo?')) {
        usePhone.setState({ notificationPermission: 'granted' });
      }
    },
    show,
    async schedule(notification, delay) {
      void unschedule(notification.id);
      const alarm = { ...notification, at: Date.now() + delay };
      useTray.setState(({ alarms }) => ({ alarms: [...alarms, alarm] }));
    },
    isScheduled: async (id) => useTray.getState().alarms.some((alarm) => alarm.id === id),
    unschedule,
    onOpen: taps.onOpen,
  };
}
