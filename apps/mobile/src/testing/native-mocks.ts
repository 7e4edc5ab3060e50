import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const mockModule = (...functions) =>
  jest.requireActual('./native-module.ts').fakeNativeModule(...functions);

jest.mock('../../modules/surfaces/live-countdown.ts', () => ({
  LiveCountdown: mockModule('start', 'update', 'end', 'running', 'resume'),
}));
jest.mock('../../modules/surfaces/watch-link.ts', () => ({
  WatchLink: mockModule('connect', 'send', 'answer'),
}));
jest.mock('../../modules/surfaces/widget-schedule.ts', () => ({
  WidgetSchedule: mockModule('start', 'stop'),
}));
jest.mock('../../modules/surfaces/google-access.ts', () => ({ GoogleAccess: mockModule('token') }));
