import { expect } from '@playwright/test';
import { row } from './steps.ts';

async function planRecentTrip(app, { common, plan }) {
  await app.text(plan.fromPlace.replace('{{place}}', plan.here)).click();
  // On a busy machine, the first request can time out while the planner loads the country.
  await expect(async () => {
    if (await app.button(common.retry).isVisible()) await app.button(common.retry).click();
    await row(app, 'itinerary').waitFor({ timeout: 2000 });
  }).toPass({ timeout: 60_000 });
}

export const PLAN_SCENES = {
  plan: { link: 'plan' },
  'plan-results': { link: 'plan', steps: planRecentTrip },
  'plan-itinerary': {
    link: 'plan',
    async steps(app, words) {
      await planRecentTrip(app, words);
      await row(app, 'itinerary').click();
    },
  },
};
