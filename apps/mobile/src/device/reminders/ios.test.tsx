import { afterEach, expect, it, jest } from '@jest/globals';
import { getIosPushNotificationServiceEnvironmentAsync as getEnvironment } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { createReminderServices } from './index.ts';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'abcdef' })),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('@notifee/react-native', () => {
  throw new Error('Notifee is not linked on iOS');
});

const URL = 'lailo://route/TPE16111?dir=0&stop=TPE15250';
const create = () => createReminderServices({ relay: {} });

afterEach(() => void jest.useRealTimers());

it.each([
  ['development', 'sandbox'],
  ['production', 'production'],
  [null, 'production'],
])('registers a build signed for %s with the %s APNs', async (signed, environment) => {
  getEnvironment.mockResolvedValue(signed);
  expect(await create().push.register()).toEqual({ kind: 'apns', token: 'abcdef', environment });
});

it('gives up on a token that never comes', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => undefined));
  const registering = create().push.register();
  jest.advanceTimersByTime(8000);
  await expect(registering).rejects.toThrow('timed out');
});

it('opens the push that launched the app', async () => {
  const request = { content: { data: null }, trigger: { type: 'push', payload: { url: URL } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  expect(await new Promise(create().notifications.onOpen)).toBe(URL);
});

it('lets a reminder sound while the app is in front', async () => {
  create();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
