import type { onboarding as zhHant } from '../zh-Hant/onboarding.ts';

export const onboarding: typeof zhHant = {
  progress: 'Step {{step}} of {{total}}',
  skip: 'Not now',
  welcome: {
    title: 'Every ride in Taiwan, in one app',
    body: 'Buses, coaches, metro, rail and shared bikes. See what’s coming at a glance.',
    note: 'No account, no ads, no tracking.',
    action: 'Get started',
  },
  location: {
    title: 'Open it and see the stops around you',
    body: 'With your location, Lailo lists the nearest stops and the buses about to reach them.',
    note: 'Your location never leaves this phone.',
    action: 'Allow location',
  },
  notifications: {
    title: 'Put the phone away',
    body: 'Lailo tells you when your bus is near, when to get off, and if it’s the last one tonight.',
    note: 'Only for reminders that you set.',
    action: 'Allow notifications',
  },
};
