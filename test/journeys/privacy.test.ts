import { expect, test } from '../support/journey.ts';

// Eight metres apart and among the same stops, which they put in different orders.
const HERE = { lat: 25.046637, lon: 121.517453 };
const A_STEP_AWAY = { lat: 25.046591, lon: 121.517392 };

const CITY_CENTRES = ['?lat=25.0468&lon=121.5171', '?lat=25.0141&lon=121.4638'];
/** A latitude or longitude in Taipei, however coarse. */
const COORDINATE = /\b(25\.0|121\.5)/;

/** Everything that the page sends, as text. The pretend phone's own traffic is left out. */
function recordRequests(app) {
  const sent = [];
  app.page.context().on('request', (request) => {
    if (request.url().startsWith(app.simulatorUrl)) return;
    const headers = JSON.stringify(request.headers());
    const text = [request.method(), request.url(), headers, request.postData()];
    sent.push({ url: new URL(request.url()), text: text.join(' ') });
  });
  return sent;
}

async function showBikes({ page }) {
  await page.getByRole('checkbox', { name: '單車' }).click();
  await expect(page.getByRole('group', { name: '公共自行車' }).first()).toBeVisible();
}

async function setReminder(app) {
  await app.page.getByRole('searchbox').fill('307');
  await app
    .button(/^307，/)
    .first()
    .click();
  await app.button(/^臺北車站\(忠孝\)，/).click();
  await app.button('設定提醒').click();
  await expect(app.sheet).toBeHidden();
  await app.button('返回').click();
}

async function planFromHere(app, savedPlace) {
  await app.button(`規劃到${savedPlace}的路線`).click();
  // A relay that has just started can take longer to load its network than the app waits.
  await expect(async () => {
    if (await app.button('重試').isVisible()) await app.button('重試').click();
    await expect(app.page.getByTestId('itinerary').first()).toBeVisible({ timeout: 10_000 });
  }).toPass();
}

test("no request on a walk through the app holds the rider's position", async ({
  app,
  page,
  stack,
}) => {
  test.slow();
  // Far enough away, on either side of the road, that the reminder stays armed.
  for (const stopId of ['TPE15250', 'TPE15315']) {
    await app.control.setEta({ routeId: 'TPE16111', stopId, seconds: 720 });
  }
  const sent = recordRequests(app);
  await app.open('', { phone: { position: HERE } });
  await app
    .button(/^臺北車站\(忠孝\)，/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: '臺北車站(忠孝)' })).toBeVisible();
  await Promise.all([page.waitForResponse(/\/vehicles/), app.button(/，往 /).first().click()]);
  await app.button('返回').click();
  await app.button('返回').click();
  await showBikes(app);
  for (const chip of ['客運', '台鐵', '高鐵']) {
    await app.button(chip).click();
    await app.button('返回').click();
  }
  await app.tab('搜尋').click();
  await setReminder(app);
  await page.getByRole('searchbox').fill('龍山寺');
  await app.button('將龍山寺存為常用地點').first().click();
  await app.button('儲存').click();
  await app.tab('最愛').click();
  await planFromHere(app, '住家');
  for (const tab of ['捷運', '最愛']) await app.tab(tab).click();
  await Promise.all([page.waitForResponse(/\/eta\?stop/), app.button(/^住家/).click()]);

  const origins = new Set(sent.map(({ url }) => url.origin));
  expect(origins).toEqual(new Set([new URL(page.url()).origin, stack.relayUrl]));
  const resources = sent.map(({ url }) => url.pathname.split('/')[1]);
  expect(resources).toEqual(expect.arrayContaining(['eta', 'bikes', 'reminders', 'plan']));
  const bikes = sent.filter(({ url }) => url.pathname === '/bikes');
  for (const { url } of bikes) expect(CITY_CENTRES).toContain(url.search);
  for (const request of sent) {
    const allowed = bikes.includes(request) ? request.url.search : '';
    expect(request.text.replace(allowed, '')).not.toMatch(COORDINATE);
  }
});

test('no request changes when the rider moves a few metres among the same stops', async ({
  app,
  page,
  stack,
}) => {
  const sent = recordRequests(app);
  const takeSent = () =>
    new Set(sent.splice(0).flatMap(({ url, text }) => (url.origin === stack.relayUrl ? text : [])));
  const metro = app.button(/^台北車站，捷運/);
  const refreshed = () => [page.waitForResponse(/\/eta\?/), page.waitForResponse(/\/bikes\?/)];

  const preferences = { language: 'system', appearance: 'system', showBikes: true, city: 'Taipei' };
  await app.open('', { phone: { position: HERE }, stores: { preferences } });
  await expect(page.getByTestId('eta').first()).toHaveText(/分|進站中/, { timeout: 60_000 });
  await expect(page.getByTestId(/^marker bikes/).first()).toBeVisible();
  await expect(metro).toContainText('40 公尺');
  const before = takeSent();

  await app.steer({ position: A_STEP_AWAY });
  await expect(metro).toContainText('30 公尺');
  await Promise.all([...refreshed(), app.letPass(60)]);
  expect(takeSent()).toEqual(before);
});
