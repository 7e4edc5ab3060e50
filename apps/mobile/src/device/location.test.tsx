import { expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { location } from './location.ts';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const fixAt = (latitude) => ({ coords: { latitude, longitude: 121.5 } });

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %o as %s', async (answer, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await location.permission()).toBe(permission);
});

it('gives a recent fix at once, and then follows the rider until stopped', async () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(25));
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stop = await location.watch(listener);
  Location.watchPositionAsync.mock.lastCall[1](fixAt(25.1));
  stop();
  expect(listener.mock.calls.flat()).toEqual([
    { lat: 25, lon: 121.5 },
    { lat: 25.1, lon: 121.5 },
  ]);
  expect(remove).toHaveBeenCalled();
});
