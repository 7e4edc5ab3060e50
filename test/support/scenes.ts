import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { livedIn } from './lived-in.ts';
import { AT_MAIN_STATION, BUS_SCENES, ROUTE } from './scenes/buses.ts';
import { COACH_SCENES } from './scenes/coach.ts';
import { FERRY_SCENES } from './scenes/ferries.ts';
import { METRO_SCENES } from './scenes/metro.ts';
import { NEARBY_SCENES } from './scenes/nearby.ts';
import { PLAN_SCENES } from './scenes/plan.ts';
import { RAIL_SCENES } from './scenes/rail.ts';
import { REMINDER_SCENES } from './scenes/reminders.ts';
import { SEARCH_SCENES } from './scenes/search.ts';
import { SETTINGS_SCENES } from './scenes/settings.ts';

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
  ...NEARBY_SCENES,
  ...SEARCH_SCENES,
  ...COACH_SCENES,
  ...RAIL_SCENES,
  ...METRO_SCENES,
  ...PLAN_SCENES,
  ...FERRY_SCENES,
  ...SETTINGS_SCENES,
};

/** Unlike a request held at the network, one that is never made can't time out. */
function leaveUnanswered(paths) {
  const send = window.fetch;
  const isHeld = (url) => paths.includes(new URL(url, location.href).pathname.slice(1));
  window.fetch = (url, init) => (isHeld(url) ? new Promise(() => undefined) : send(url, init));
}

export async function stage(
  app,
  { link = '', stores = livedIn, phone, now, relay = {}, unanswered, prepare, steps },
  locale,
) {
  if (now) await app.control.setClock(Date.parse(now));
  else if (link === ROUTE) await app.control.setEta({ ...AT_MAIN_STATION, seconds: 590 });
  for (const [path, answer] of Object.entries(relay)) {
    await app.page.route(
      (url) => url.pathname === `/${path}` && url.origin !== process.env.APP_URL,
      answer,
    );
  }
  if (unanswered) await app.page.addInitScript(leaveUnanswered, unanswered);
  await prepare?.(app);
  await app.open(link, { stores, phone });
  await steps?.(app, WORDS[locale]);
  const skeletons = app.page.getByRole('progressbar', { name: WORDS[locale].common.loading });
  if (!unanswered) await expect(skeletons).toHaveCount(0);
  await app.settled();
}
