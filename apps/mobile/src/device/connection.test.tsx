import { expect, it, jest } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { connection } from './connection.ts';

it('tests the connection against no one’s server', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it('counts a connection that isn’t known yet as online', () => {
  const listener = jest.fn();
  connection.watch(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  [null, false, true].forEach((isConnected) => report({ isConnected }));
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
