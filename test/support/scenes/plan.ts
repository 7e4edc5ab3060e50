import { MINUTE, toTaipeiIso } from '@lailo/transit';
import { expect } from '@playwright/test';
import { livedIn } from '../lived-in.ts';
import { answerWith, first, goOffline, row, searchPicker, skeleton, tap } from './steps.ts';

export const place = (zh, en, lat, lon) => ({ kind: 'address', name: { zh, en }, lat, lon });
const ZUOYING = place('高鐵左營站', 'Zuoying HSR Station', 22.6875, 120.3075);
const MAGONG = place('馬公', 'Magong', 23.5676, 119.5665);
const TAMSUI = place('淡水', 'Tamsui', 25.1678, 121.4456);
const ZOO = place('動物園', 'Taipei Zoo', 24.9983, 121.5795);
const TAICHUNG = place('臺中車站', 'Taichung Station', 24.1372, 120.6869);
const PEACE_PARK = place('二二八和平公園', '228 Peace Park', 25.0418, 121.515);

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

function delayed(leg, minutes) {
  const later = (time) => toTaipeiIso(Date.parse(time) + minutes * MINUTE);
  return { ...leg, depTime: later(leg.depTime), arrTime: later(leg.arrTime) };
}

/** The relay's best way with three hours' wait for its last ride and, if asked, again much later. */
const withLongWait = (alsoMuchLater) => async (request) => {
  const [best] = await (await request.fetch({ timeout: 60_000 })).json();
  const last = { ...delayed(best.legs.at(-1), 180), waitMin: 180 };
  const stranded = { ...best, legs: best.legs.with(-1, last) };
  const muchLater = { ...best, legs: best.legs.map((leg) => delayed(leg, 360)) };
  await answerWith(alsoMuchLater ? [stranded, muchLater] : [stranded])(request);
};
const planLastResort = (app, words) =>
  planRecentTrip(app, words, app.button(words.plan.lastResort.show));

export const PLAN_SCENES = {
  plan: { link: 'plan' },
  'plan-picker': {
    link: 'plan',
    async steps(app, words) {
      await searchPicker(app, words.plan.ends.to, 'Taipei 101');
      await app.text(words.plan.addresses).waitFor();
    },
  },
  'plan-picker-nothing': {
    link: 'plan',
    async steps(app, words) {
      await searchPicker(app, words.plan.ends.to, 'zzzz');
      await app.button(words.search.startOver).waitFor();
    },
  },
  'plan-departure': { link: 'plan', steps: (app, { plan }) => tap(app, plan.leaveNow) },
  'plan-results': { link: 'plan', steps: planRecentTrip },
  'plan-itinerary': { link: 'plan', steps: openItinerary },
  'plan-empty': { link: 'plan', stores: {} },
  'plan-loading': {
    link: 'plan',
    unanswered: ['plan'],
    async steps(app, words) {
      await askRecentTrip(app, words);
      await skeleton(app);
    },
  },
  'plan-walk': withTrip('here', PEACE_PARK, openItinerary),
  'plan-far': withTrip('here', TAICHUNG, planRecentTrip),
  'plan-night': { ...withTrip(TAMSUI, ZOO, planRecentTrip), now: '2027-01-08T02:00:00+08:00' },
  'plan-last-resort': {
    ...withTrip(TAMSUI, ZOO, planLastResort),
    relay: { plan: withLongWait(false) },
  },
  'plan-last-resort-sooner': {
    ...withTrip(TAMSUI, ZOO, planLastResort),
    relay: { plan: withLongWait(true) },
  },
  'plan-same-place': withTrip(ZOO, ZOO, askRecentTrip),
  'plan-no-location': {
    link: 'plan',
    phone: { locationPermission: 'denied' },
    steps: askRecentTrip,
  },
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
