import { currentWords } from '../../../i18n/useWords.ts';
import type { LocalNotification } from '../../../ports/notifications.ts';
import { lightPalette } from '../../../theme/palette.ts';
import {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  notifee,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from './notifee.ts';

const CHANNELS = {
  alerts: {
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibrationPattern: [100, 400, 200, 400],
  },
  // A channel of low importance would be left off the lock screen.
  ongoing: { importance: AndroidImportance.DEFAULT, vibration: false, badge: false },
} satisfies Record<string, Partial<AndroidChannel>>;

/** Notifee reads titles and bodies as HTML. */
const asHtml = (text: string): string => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

/** Also creates the channel, or renames it in the rider's language. */
export async function compose(
  channel: keyof typeof CHANNELS,
  { id, title, body, url }: LocalNotification,
  android: NotificationAndroid,
): Promise<Notification> {
  const name = currentWords().t(`reminders.channels.${channel}`);
  await notifee.createChannel({ id: channel, name, ...CHANNELS[channel] });
  return {
    id,
    title: asHtml(title),
    body: asHtml(body),
    data: { url },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: lightPalette.brand,
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
      pressAction: { id: 'default' },
      onlyAlertOnce: true,
      ...android,
    },
  };
}
