import { PermissionsAndroid, Platform } from 'react-native';
import type { LocalNotification, NotificationService } from '../../../ports/notifications.ts';
import type { Taps } from '../taps.ts';
import { compose } from './compose.ts';
import {
  AlarmType,
  AndroidCategory,
  AndroidNotificationSetting,
  AuthorizationStatus,
  notifee,
  TriggerType,
  type Notification,
} from './notifee.ts';

/** Android 13, the first to ask before an app may notify. */
const FIRST_API_THAT_ASKS = 33;

function composeAlert(notification: LocalNotification): Promise<Notification> {
  return compose('alerts', notification, { category: AndroidCategory.REMINDER });
}

async function isAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked('alerts'))
  );
}

export function createAlerts(taps: Taps): NotificationService {
  // Android tells that it has stopped asking only when it is asked.
  let askable = Number(Platform.Version) >= FIRST_API_THAT_ASKS;

  const permission: NotificationService['permission'] = async () => {
    if (await isAllowed()) return 'granted';
    return askable ? 'askable' : 'denied';
  };

  return {
    permission,
    async requestPermission() {
      if (askable) await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      askable = false;
      return permission();
    },
    openSettings: () => notifee.openNotificationSettings(),

    async show(notification) {
      await notifee.displayNotification(await composeAlert(notification));
    },
    async schedule(notification, delay) {
      // Notifee silently drops an exact alarm that the rider hasn't allowed.
      const { android } = await notifee.getNotificationSettings();
      const type =
        android.alarm === AndroidNotificationSetting.DISABLED
          ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(await composeAlert(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delay,
        alarmManager: { type },
      });
    },
    isScheduled: async (id) => (await notifee.getTriggerNotificationIds()).includes(id),
    unschedule: (id) => notifee.cancelTriggerNotification(id),

    onOpen(listener) {
      // The service can outlive the activity, so each new activity is asked what opened it.
      void notifee.getInitialNotification().then((tap) => taps.report(tap?.notification.data));
      return taps.onOpen(listener);
    },
  };
}
