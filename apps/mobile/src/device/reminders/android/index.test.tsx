import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { PermissionsAndroid, Platform } from 'react-native';
import { createPlatformServices } from './index.ts';
import { AlarmType, EventType, notifee } from './notifee.ts';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTE = { id: 'r1', title: 'R&D <Park>', body: 'Be ready', url: 'lailo://route/TPE16111' };
let services;

const allow = (authorizationStatus, alarm = 1) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });

/** The last notification displayed, once it has passed the checks that the real Notifee makes. */
function displayed() {
  const [notification] = notifee.displayNotification.mock.lastCall;
  validateNotification(notification);
  validateAndroidNotification(notification.android);
  validateAndroidChannel(notifee.createChannel.mock.lastCall[0]);
  return notification;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.getInitialNotification.mockResolvedValue(null);
  services = createPlatformServices();
});

describe('alerts', () => {
  it("show under the reminder's id, with names kept as text", async () => {
    await services.notifications.show(NOTE);
    expect(displayed()).toMatchObject({ id: 'r1', title: 'R&amp;D &lt;Park>' });
  });

  it.each([
    [1, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('use an exact alarm only where it is allowed (%i)', async (alarm, type) => {
    allow(1, alarm);
    await services.notifications.schedule(NOTE, 600_000);
    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(validateTrigger(trigger).alarmManager.type).toBe(type);
  });

  it('are denied once the prompt is refused, or their channel is blocked', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    allow(0);
    expect(await services.notifications.permission()).toBe('askable');
    expect(await services.notifications.requestPermission()).toBe('denied');
    allow(1);
    expect(await services.notifications.permission()).toBe('granted');
    notifee.isChannelBlocked.mockResolvedValue(true);
    expect(await services.notifications.permission()).toBe('denied');
  });

  it('hold a tap until the app has screens', async () => {
    const [inBackground] = notifee.onBackgroundEvent.mock.lastCall;
    await inBackground({ type: EventType.PRESS, detail: { notification: { data: NOTE } } });
    expect(await new Promise(services.notifications.onOpen)).toBe(NOTE.url);
  });

  it('report the tap that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: { data: NOTE } });
    expect(await new Promise(services.notifications.onOpen)).toBe(NOTE.url);
  });
});

describe('the foreground service', () => {
  const dueAt = Math.floor(Date.now() / 1000) + 3000;
  const card = { ...NOTE, id: 'c1', title: '307', content: { dueAt, minutes: 50 } };

  it('runs while there is a reminder or a countdown, under one notification', async () => {
    await services.background.hold({ ...NOTE, title: 'Watching' });
    await services.countdown.start(card);
    expect(displayed()).toMatchObject({
      id: 'ongoing',
      title: '307',
      android: { asForegroundService: true, timestamp: dueAt * 1000, showChronometer: true },
    });
    await services.countdown.end('c1');
    expect(displayed()).toMatchObject({ id: 'ongoing', title: 'Watching' });
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
    await services.background.release();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('keeps running when one countdown replaces another', async () => {
    await services.countdown.start(card);
    await services.countdown.start({ ...card, id: 'c2' });
    await services.countdown.end('c1');
    expect(await services.countdown.running()).toEqual(['c2']);
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });

  it("reports the countdown's Stop button", async () => {
    await services.countdown.start(card);
    const change = new Promise(services.countdown.watch);
    const [inFront] = notifee.onForegroundEvent.mock.lastCall;
    inFront({ type: EventType.ACTION_PRESS, detail: displayed().android.actions[0] });
    expect(await change).toEqual({ type: 'dismissed', id: 'c1' });
  });
});
