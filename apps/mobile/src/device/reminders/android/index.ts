import type { PlatformServices } from '../index.ts';
import { createTaps } from '../taps.ts';
import { createAlerts } from './alerts.ts';
import { EventType, notifee, type Event } from './notifee.ts';
import { createOngoing, STOP_ACTION } from './ongoing.ts';

export function createPlatformServices(): PlatformServices {
  const taps = createTaps();
  const { background, countdown, onStopPressed } = createOngoing();

  async function handle({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) taps.report(detail.notification?.data);
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === STOP_ACTION) onStopPressed();
  }
  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);

  return { notifications: createAlerts(taps), background, countdown };
}
