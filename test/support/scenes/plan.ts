import { expect } from '@playwright/test';
import { livedIn } from '../lived-in.ts';
import { first, goOffline, row, tap } from './steps.ts';

export const place = (zh, en, lat, lon) => ({ kind: 'address', name: { zh, en }, lat, lon });
const ZUOYING = place('高鐵左營站', 'Zuoying HSR Station', 22.6875, 120.3075);
const MAGONG = place('馬公', 'Magong', 23.5676, 119.5665);

export function withTrip(from, to, steps) {
  return { link: 'plan', stores: { ...livedIn, 'recent-trips': { trips: [{ from, to }] } }, steps };
}

function askRecentTrip(app, { plan }) {
  return first(app.text(new RegExp(`^${plan.fromPlace.replace('{{place}}', '.+')}$`))).click();
}

async function planRecentTrip(app, words, answer = row(app, 'itinerary')) {
  const retry = app.button(words.common.retry);
  await askRecentTrip(app, words);
  // On a busy machine, the first request can time out while the planner loads the country.
  await expect(async () => {
    if (await retry.isVisible()) await retry.click();
    await answer.waitFor({ timeout: 2000 });
  }).toPass({ timeout: 60_000 });
}

export async function openItinerary(app, words) {
  await planRecentTrip(app, words);
  await row(app, 'itinerary').click();
}

const pickDestination = (app, { plan }) => tap(app, new RegExp(`^${plan.ends.to}[，,]`));

export const PLAN_SCENES = {
  plan: { link: 'plan' },
  'plan-picker': {
    link: 'plan',
    async steps(app, words) {
      await pickDestination(app, words);
      await app.page.getByRole('textbox').fill('Taipei 101');
      await app.text(words.plan.addresses).waitFor();
    },
  },
  'plan-departure': { link: 'plan', steps: (app, { plan }) => tap(app, plan.leaveNow) },
  'plan-results': { link: 'plan', steps: planRecentTrip },
  'plan-itinerary': { link: 'plan', steps: openItinerary },
  'plan-no-way': withTrip(ZUOYING, MAGONG, (app, words) =>
    planRecentTrip(app, words, app.text(words.plan.problems.noWay)),
  ),
  'plan-offline': {
    link: 'plan',
    async steps(app, words) {
      await goOffline(app);
      await askRecentTrip(app, words);
      await app.button(words.common.retry).waitFor();
    },
  },
};
