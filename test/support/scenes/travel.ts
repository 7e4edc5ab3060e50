import { first, goOffline, liveTimes, row, tap } from './steps.ts';

export const TRAVEL_SCENES = {
  nearby: { steps: liveTimes },
  'nearby-bikes': {
    async steps(app, { nearby }) {
      await liveTimes(app);
      await Promise.all([
        app.page.waitForResponse(/\/bikes/),
        tap(app, nearby.bikes.layer, 'checkbox'),
      ]);
    },
  },
  'nearby-denied': { phone: { locationPermission: 'denied' } },
  'nearby-offline': { steps: goOffline },
  search: { link: 'search' },
  'search-routes': {
    link: 'search',
    steps: async (app) => {
      for (const key of '18') await app.button(key).click();
    },
  },
  'search-names': {
    link: 'search',
    steps: (app) => app.page.getByRole('searchbox').fill('市政府'),
  },
  'search-nothing': {
    link: 'search',
    steps: (app) => app.page.getByRole('searchbox').fill('zzzz'),
  },
  coach: { link: 'coach', steps: (app) => row(app, 'ride').waitFor() },
  'coach-empty': { link: 'coach', stores: {} },
  'coach-picker': {
    link: 'coach',
    steps: (app, words) => tap(app, new RegExp(`^${words.pairs.to}[，,]`)),
  },
  'coach-trip': {
    link: 'coach',
    steps: (app) => first(row(app, 'ride').getByRole('button')).click(),
  },
  'coach-late': { link: 'coach', now: '2027-01-07T23:50:00+08:00' },
  rail: { link: 'rail', steps: (app) => row(app, 'journey').waitFor() },
  'rail-high-speed': {
    link: 'rail',
    steps: (app, words) => tap(app, words.common.modes.thsr, 'tab'),
  },
  'rail-picker': {
    link: 'rail',
    steps: (app, words) => tap(app, new RegExp(`^${words.pairs.to}[，,]`)),
  },
  'rail-train': { link: 'rail', steps: (app) => row(app, 'journey').click() },
  'rail-station': {
    link: 'search',
    async steps(app, { common, search }) {
      await app.page.getByRole('searchbox').fill('臺中');
      const stations = app.page.getByRole('group', { name: search.groups.stations });
      await first(stations.getByRole('button', { name: common.modes.tra })).click();
    },
  },
  metro: { link: 'metro' },
  'metro-station': { link: 'route/TRTC-BL', steps: (app) => tap(app, 'BL12') },
};
