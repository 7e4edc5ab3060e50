import { parseLink } from '@lailo/contract';
import { AWKWARD_TEXTS, damaged, oddText } from '@lailo/dev/testing/odd-input.ts';
import fc from 'fast-check';
import { expect, test } from '../support/journey.ts';
import { SCENES, stage } from '../support/scenes.ts';

const samples = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 307, numRuns });

const inUrl = (text) => encodeURIComponent(text.toWellFormed());
const awkwardLinks = AWKWARD_TEXTS.map(inUrl).map((odd) => `route/${odd}?dir=${odd}&stop=${odd}`);
const mostly = (...real) =>
  fc.oneof({ weight: 3, arbitrary: fc.constantFrom(...real) }, oddText.map(inUrl));
const routeIds = mostly('TPE16111', 'THB1916', 'KEE0526', 'TRTC-BL', 'TPE15250');
const stopIds = mostly('TPE15250', 'TRTC-BL12', 'TPE16111', '1000');
const numbers = mostly('0', '1', '2', '-1', '99');
const links = fc.oneof(
  stopIds.map((id) => `stop/${id}`),
  fc
    .tuple(routeIds, numbers, stopIds, numbers)
    .map(([id, dir, stop, visit]) => `route/${id}?dir=${dir}&stop=${stop}&visit=${visit}`),
);

test('any link opens a screen with a way back, or is ignored', async ({ app, page }) => {
  test.slow();
  await app.open('search');
  for (const link of new Set([...awkwardLinks, ...samples(links, 20)])) {
    await test.step(link, async () => {
      await page.evaluate((link) => {
        history.pushState(null, '', `/${link}`);
        dispatchEvent(new PopStateEvent('popstate'));
      }, link);
      if (parseLink(link)) await app.button('返回').click();
      await expect(app.tab('搜尋')).toBeVisible();
    });
  }
});

/** By screen, the button that opens it. */
const SEARCH_BOXES = { search: null, coach: /^抵達，/, rail: /^抵達，/, plan: /^目的地，/ };

for (const [screen, opener] of Object.entries(SEARCH_BOXES)) {
  test(`the search box of ${screen} takes any text, and quotes it as typed`, async ({
    app,
    page,
  }) => {
    await app.open(screen);
    if (opener) await page.getByRole('button', { name: opener }).click();
    const box = page.locator('input').filter({ visible: true });
    for (const text of [...AWKWARD_TEXTS, ...samples(oddText, 20)]) await box.fill(text);

    const markup = '<b>{{text}} $t(common.back) $& zzzz';
    await box.fill(markup);
    await expect(app.text(`「${markup}」`)).toBeVisible();
  });
}

/** Opens each screen that reads a store. One that throws takes the tabs and buttons with it. */
async function tour(app) {
  const loaded = () => expect(app.page.getByRole('progressbar', { name: '載入中' })).toHaveCount(0);
  for (const tab of ['最愛', '規劃', '搜尋']) {
    await app.tab(tab).click();
    await loaded();
  }
  for (const screen of ['客運', '台鐵']) {
    await app.button(screen).click();
    await loaded();
    await app.button('返回').click();
  }
}

test('the app works whichever part of its stored data is damaged', async ({
  app,
  page,
  locale,
}) => {
  test.slow();
  // The stored reminder may ring, and its banner would cover the way back.
  await page.addLocatorHandler(
    page.getByTestId('notification').first(),
    (banner) => banner.getByRole('button', { name: '關閉' }).click(),
    { noWaitAfter: true },
  );
  await stage(app, SCENES.favourites, locale);
  await tour(app);
  await page.getByRole('searchbox').fill('307');
  await page
    .getByRole('button', { name: /^307，/ })
    .first()
    .click();

  const damagedFiles = Object.entries(await page.evaluate(() => ({ ...localStorage })))
    .filter(([key]) => key.startsWith('lailo.') && key !== 'lailo.onboarding')
    .sort()
    .map(([key, text]) => damaged(JSON.parse(text)).map((file) => [key, JSON.stringify(file)]));
  expect(damagedFiles.length).toBeGreaterThanOrEqual(10);

  for (const files of samples(fc.tuple(...damagedFiles), 3)) {
    await page.evaluate((files) => files.forEach((file) => localStorage.setItem(...file)), files);
    await app.restart();
    await tour(app);
  }
});
