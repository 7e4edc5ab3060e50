import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { livedIn } from './lived-in.ts';

const load = createRequire(import.meta.url);
const WORDS = {
  'zh-TW': load('../../apps/mobile/src/i18n/zh-Hant/index.ts'),
  'en-GB': load('../../apps/mobile/src/i18n/en/index.ts'),
};
export const LOCALES = Object.keys(WORDS);

const ROUTE = 'route/TPE16111?dir=0&stop=TPE15250';
const STOP = 'stop/TPE15250';

const first = (locator) => locator.filter({ visible: true }).first();
const tap = (app, name, role = 'button') => first(app.page.getByRole(role, { name })).click();
const row = (app, id) => first(app.page.getByTestId(id));
const liveTimes = (app) => first(app.page.getByTestId('eta').filter({ hasText: /\d/ })).waitFor();
const anyAnswer = (app) => first(app.page.getByTestId('eta').filter({ hasText: /./ })).waitFor();

async function openSheet(app) {
  await liveTimes(app);
  await app.page
    .getByRole('button')
    .filter({ has: app.page.getByTestId('rider-stop') })
    .click();
  // A tap on a sheet that is still sliding in would scroll its handle out of sight.
  await expect(app.sheet.getByRole('tablist').first()).toBeInViewport({ ratio: 1 });
  await app.page.waitForTimeout(500);
}

async function planRecentTrip(app, { common, plan }) {
  await app.text(plan.fromPlace.replace('{{place}}', plan.here)).click();
  // On a busy machine, the first request can time out while the planner loads the country.
  await expect(async () => {
    if (await app.button(common.retry).isVisible()) await app.button(common.retry).click();
    await row(app, 'itinerary').waitFor({ timeout: 2000 });
  }).toPass({ timeout: 60_000 });
}

async function goOffline(app) {
  await app.steer({ online: false });
  await app.page.clock.fastForward(5000);
}

/** Every screen and its states: where it opens, and the taps that lead on from there. */
export const SCENES = {
  welcome: { stores: { onboarding: null } },
  'welcome-location': {
    stores: { onboarding: null },
    steps: (app, words) => tap(app, words.onboarding.welcome.action),
  },
  'welcome-notifications': {
    stores: { onboarding: null },
    async steps(app, { onboarding }) {
      await tap(app, onboarding.welcome.action);
      await tap(app, onboarding.skip);
    },
  },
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
  route: { link: ROUTE, steps: liveTimes },
  'route-map': { link: ROUTE, steps: (app, words) => tap(app, words.route.showMap) },
  'route-offline': { link: ROUTE, steps: goOffline },
  'route-stale': {
    link: ROUTE,
    async steps(app) {
      await liveTimes(app);
      await app.control.startOutage('serverError');
      await app.letPass(100);
    },
  },
  'route-coach': { link: 'route/THB1916', steps: liveTimes },
  'route-metro': { link: 'route/TRTC-BL' },
  'route-gone': { link: 'route/TPE0' },
  headways: { link: ROUTE, steps: (app, words) => tap(app, words.route.timetable) },
  timetable: { link: 'route/THB1916', steps: (app, words) => tap(app, words.route.timetable) },
  stop: { link: STOP, steps: liveTimes },
  'stop-late': { link: STOP, now: '2027-01-07T23:50:00+08:00', steps: anyAnswer },
  'reminder-boarding': { link: ROUTE, steps: openSheet },
  'reminder-alighting': {
    link: ROUTE,
    async steps(app, words) {
      await openSheet(app);
      await tap(app, words.reminders.types.alight, 'tab');
    },
  },
  'reminder-denied': { link: ROUTE, phone: { notificationPermission: 'denied' }, steps: openSheet },
  favourites: {
    link: ROUTE,
    async steps(app, { common, reminders }) {
      await openSheet(app);
      await tap(app, reminders.countdown.title, 'switch');
      await app.button(reminders.confirm).click();
      await expect(app.sheet).toBeHidden();
      await tap(app, common.back);
      await tap(app, common.tabs.Favourites, 'tab');
      await expect(first(row(app, 'favourite').getByTestId('eta'))).not.toBeEmpty();
      await app.page.clock.fastForward(5000);
    },
  },
  'favourites-empty': { link: 'favourites', stores: {} },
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
  plan: { link: 'plan' },
  'plan-results': { link: 'plan', steps: planRecentTrip },
  'plan-itinerary': {
    link: 'plan',
    async steps(app, words) {
      await planRecentTrip(app, words);
      await row(app, 'itinerary').click();
    },
  },
  settings: { link: 'settings' },
  'settings-privacy': {
    link: 'settings',
    steps: (app, words) => tap(app, words.settings.privacy.title),
  },
  'settings-credits': {
    link: 'settings',
    steps: (app, words) => tap(app, words.settings.credits.title),
  },
};

export async function stage(app, { link = '', stores = livedIn, phone, now, steps }, locale) {
  if (now) await app.control.setClock(Date.parse(now));
  else if (link === ROUTE)
    await app.control.setEta({ routeId: 'TPE16111', stopId: 'TPE15250', seconds: 590 });
  await app.open(link, { stores, phone });
  await steps?.(app, WORDS[locale]);
  await expect(
    app.page.getByRole('progressbar', { name: WORDS[locale].common.loading }),
  ).toHaveCount(0);
  // Sheets slide and maps draw without a signal that they are done.
  await app.page.waitForTimeout(1000);
}
