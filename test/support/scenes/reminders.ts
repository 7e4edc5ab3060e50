import { expect } from '@playwright/test';
import { livedIn } from '../lived-in.ts';
import { AT_MAIN_STATION, ROUTE } from './buses.ts';
import { anyAnswer, first, goOffline, row, tap } from './steps.ts';

const [usualStop] = livedIn.favourites.items;
const closedStop = {
  ...usualStop.stop,
  id: 'TPE0',
  name: { zh: '舊站', en: 'Old Depot' },
  lat: 24,
};

async function openSheet(app) {
  await anyAnswer(app);
  await app.page
    .getByRole('button')
    .filter({ has: app.page.getByTestId('rider-stop') })
    .click();
  // A tap on a sheet that is still sliding in would scroll its handle out of sight.
  await expect(app.sheet.getByRole('tablist').first()).toBeInViewport({ ratio: 1 });
  await app.settled();
}

const openSheetWhen = (status) => async (app) => {
  await app.control.setStatus({ ...AT_MAIN_STATION, status });
  await app.letPass(20);
  await openSheet(app);
};

export const REMINDER_SCENES = {
  'reminder-boarding': { link: ROUTE, steps: openSheet },
  'reminder-alighting': {
    link: ROUTE,
    async steps(app, words) {
      await openSheet(app);
      await tap(app, words.reminders.types.alight, 'tab');
    },
  },
  'reminder-ride': {
    link: ROUTE,
    async steps(app, { reminders }) {
      await openSheet(app);
      await tap(app, reminders.types.alight, 'tab');
      await app.settled();
      await app.sheet.getByRole('button').nth(4).click();
    },
  },
  'reminder-last-bus': { link: ROUTE, steps: openSheetWhen('lastBus') },
  'reminder-set': {
    link: ROUTE,
    async steps(app, { reminders }) {
      await openSheetWhen('lastBus')(app);
      await app.button(reminders.confirm).click();
      await expect(app.sheet).toBeHidden();
    },
  },
  'reminder-skipped': { link: ROUTE, steps: openSheetWhen('skipped') },
  'reminder-failed': {
    link: ROUTE,
    async steps(app, { reminders }) {
      await openSheet(app);
      await app.page.route('**/reminders/*', (request) => request.abort());
      await app.button(reminders.confirm).click();
      await app.text(reminders.failures.unreachable).waitFor();
    },
  },
  'reminder-denied': { link: ROUTE, phone: { notificationPermission: 'denied' }, steps: openSheet },
  favourites: {
    link: ROUTE,
    async steps(app, { common, reminders }) {
      await openSheet(app);
      await app.button(reminders.confirm).click();
      await expect(app.sheet).toBeHidden();
      await tap(app, common.back);
      await tap(app, common.tabs.Favourites, 'tab');
      await expect(first(row(app, 'favourite').getByTestId('eta'))).not.toBeEmpty();
      await app.page.clock.fastForward(5000);
    },
  },
  'favourites-edit': {
    link: 'favourites',
    steps: (app, { favourites }) => tap(app, favourites.arrange.split('{{')[0]),
  },
  'favourites-offline': { link: 'favourites', steps: goOffline },
  'favourites-gone': {
    link: 'favourites',
    stores: {
      favourites: {
        tombstones: [],
        items: [{ ...usualStop, refId: closedStop.id, stop: closedStop }],
      },
    },
  },
  'favourites-empty': { link: 'favourites', stores: {} },
};
