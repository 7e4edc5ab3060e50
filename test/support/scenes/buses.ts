import { expect } from '@playwright/test';
import { anyAnswer, first, goOffline, liveTimes, row, tap } from './steps.ts';

export const ROUTE = 'route/TPE16111?dir=0&stop=TPE15250';
const STOP = 'stop/TPE15250';

async function openSheet(app) {
  await liveTimes(app);
  await app.page
    .getByRole('button')
    .filter({ has: app.page.getByTestId('rider-stop') })
    .click();
  // A tap on a sheet that is still sliding in would scroll its handle out of sight.
  await expect(app.sheet.getByRole('tablist').first()).toBeInViewport({ ratio: 1 });
  await app.settled();
}

export const BUS_SCENES = {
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
};
