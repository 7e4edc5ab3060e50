import type { Channel } from '@lailo/contract/reminders';
import { SECOND } from '@lailo/transit';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import { Linking } from 'react-native';
import type { LocalNotification } from '../../ports/notifications.ts';
import { toPermission } from '../permission.ts';
import { createLiveActivity } from '../surfaces/ios/live-activity.ts';
import type { PlatformServices } from './index.ts';
import { createTaps } from './taps.ts';

/** Without a network, iOS neither gives a token nor fails. */
const TOKEN_TIMEOUT = 8 * SECOND;

async function channelOf(token: string): Promise<Channel> {
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  // A build from the App Store has no provisioning profile to name its environment.
  return {
    kind: 'apns',
    token,
    environment: environment === 'development' ? 'sandbox' : 'production',
  };
}

async function register(): Promise<Channel> {
  const asking = Notifications.getDevicePushTokenAsync();
  return channelOf((await pTimeout(asking, { milliseconds: TOKEN_TIMEOUT })).data);
}

async function post(
  { id, title, body, url }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: true, interruptionLevel: 'timeSensitive' },
    trigger,
  });
}

export function createPlatformServices(): PlatformServices {
  const taps = createTaps();
  const reportTap = ({ notification }: Notifications.NotificationResponse): void => {
    const { content, trigger } = notification.request;
    // `content.data` is filled only for local notifications and Expo's own push service.
    taps.report(trigger && 'payload' in trigger ? trigger.payload : content.data);
    Notifications.clearLastNotificationResponse();
  };
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) reportTap(launchedBy);
  Notifications.addNotificationResponseReceivedListener(reportTap);

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    register,
    countdown: createLiveActivity(channelOf),
    notifications: {
      permission: () => Notifications.getPermissionsAsync().then(toPermission),
      requestPermission: () =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(
          toPermission,
        ),
      openSettings: () => Linking.openSettings(),
      show: (notification) => post(notification, null),
      schedule: (notification, delay) =>
        post(notification, {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: Math.ceil(delay / SECOND),
        }),
      async isScheduled(id) {
        const scheduled = await Notifications.getAllScheduledNotificationsAsync();
        return scheduled.some(({ identifier }) => identifier === id);
      },
      unschedule: Notifications.cancelScheduledNotificationAsync,
      onOpen: taps.onOpen,
    },
  };
}
