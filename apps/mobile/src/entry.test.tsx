import { expect, it, jest } from '@jest/globals';
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import '@rnmapbox/maps/setup-jest';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { AppRegistry, Linking, NativeModules, Platform } from 'react-native';
import { WatchLink } from '../modules/surfaces/watch-link.ts';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 25.0468, longitude: 121.5172 } }),
  watchPositionAsync: async () => ({ remove: jest.fn() }),
}));
jest.mock('./device/bundle.ts', () => ({
  openShippedBundle: () =>
    jest.requireActual('@lailo/network/node').openBundleFile(process.env.SAMPLE_BUNDLE),
}));

it('starts without a network on the stop that a widget links to, and opens every tab', async () => {
  jest.useFakeTimers();
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
  process.env.EXPO_PUBLIC_RELAY_URL = 'https://relay.test';
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
  NativeModules.CloudStorageCloudKit = {
    isCloudAvailable: async () => false,
    onCloudAvailabilityChanged: jest.fn(),
  };
  notifee.getInitialNotification.mockResolvedValue(null);
  Linking.getInitialURL.mockResolvedValue('lailo://stop/TPE15250');
  await AsyncStorage.setItem(
    'lailo.onboarding',
    JSON.stringify({ version: 1, state: { finished: true } }),
  );

  jest.requireActual('../index.ts');
  expect(
    Platform.select({ ios: WatchLink.connect, android: AppRegistry.registerHeadlessTask }),
  ).toHaveBeenCalled();

  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  expect(await screen.findAllByText('307', {}, { timeout: 10_000 })).not.toHaveLength(0);
  fireEvent.press(screen.getByLabelText('Back'));
  for (const name of ['Search', 'Plan', 'Metro', 'Favourites', 'Nearby']) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  }
});
