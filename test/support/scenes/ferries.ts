import { expect } from '@playwright/test';
import { openItinerary, place, withTrip } from './plan.ts';
import { tap } from './steps.ts';

const BALI = place('八里老街', 'Bali Old Street', 25.159, 121.4355);
const TAMSUI = place('淡水老街', 'Tamsui Old Street', 25.1697, 121.4405);

async function openSheet(app, words) {
  await openItinerary(app, words);
  await tap(app, new RegExp(words.reminders.bell.replace('{{route}}', '.+')));
  await expect(app.button(words.reminders.confirm)).toBeVisible();
  await app.settled();
}

export const FERRY_SCENES = {
  ferry: { link: 'route/FERRY-CIJIN' },
  'ferry-ended': { link: 'route/FERRY-BALI?dir=1', now: '2027-01-07T21:00:00+08:00' },
  'ferry-pier': { link: 'stop/FERRY-GUSHAN' },
  'ferry-nearby': { link: 'nearby', phone: { position: { lat: 22.6207, lon: 120.2718 } } },
  'ferry-search': {
    link: 'search',
    async steps(app, { search }) {
      await app.page.getByRole('searchbox').fill('Cijin Ferry');
      await app.page.getByRole('heading', { name: search.stationsAndPiers }).waitFor();
    },
  },
  'plan-ferry': withTrip(BALI, TAMSUI, openItinerary),
  'ferry-reminder': withTrip(BALI, TAMSUI, openSheet),
  'ferry-reminder-set': withTrip(BALI, TAMSUI, async (app, words) => {
    await openSheet(app, words);
    await app.button(words.reminders.confirm).click();
    await expect(app.sheet).toBeHidden();
    await tap(app, words.common.back);
    await app.tab(words.common.tabs.Favourites).click();
  }),
};
