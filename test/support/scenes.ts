import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { livedIn } from './lived-in.ts';
import { AT_MAIN_STATION, BUS_SCENES, ROUTE } from './scenes/buses.ts';
import { FERRY_SCENES } from './scenes/ferries.ts';
import { PLAN_SCENES } from './scenes/plan.ts';
import { REMINDER_SCENES } from './scenes/reminders.ts';
import { SETTINGS_SCENES } from './scenes/settings.ts';
import { TRAVEL_SCENES } from './scenes/travel.ts';

const load = createRequire(import.meta.url);
const WORDS = {
  'zh-TW': load('../../apps/mobile/src/i18n/zh-Hant/index.ts'),
  'en-GB': load('../../apps/mobile/src/i18n/en/index.ts'),
};
export const LOCALES = Object.keys(WORDS);
export const SMALL_PHONE = { width: 320, height: 568 };

/** Every screen and its states: where it opens, and the taps that lead on from there. */
export const SCENES = {
  ...BUS_SCENES,
  ...REMINDER_SCENES,
  ...TRAVEL_SCENES,
  ...PLAN_SCENES,
  ...FERRY_SCENES,
  ...SETTINGS_SCENES,
};

export async function stage(
  app,
  { link = '', stores = livedIn, phone, now, relay = {}, steps },
  locale,
) {
  if (now) await app.control.setClock(Date.parse(now));
  else if (link === ROUTE) await app.control.setEta({ ...AT_MAIN_STATION, seconds: 590 });
  for (const [path, answer] of Object.entries(relay)) await app.page.route(`**/${path}?*`, answer);
  await app.open(link, { stores, phone });
  await steps?.(app, WORDS[locale]);
  await expect(
    app.page.getByRole('progressbar', { name: WORDS[locale].common.loading }),
  ).toHaveCount(0);
  await app.settled();
}
