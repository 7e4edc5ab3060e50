import { expect, national, test } from '../support/journey.ts';
import { SCENES, stage } from '../support/scenes.ts';

const place = (zh, lat, lon) => ({ kind: 'address', name: { zh, en: zh }, lat, lon });
const FUYUAN_STREET = place('撫遠街', 25.0605, 121.5675);
const ZOO = place('動物園', 24.9983, 121.5795);
const TAMSUI = place('淡水', 25.1678, 121.4456);
const TAICHUNG = place('臺中', 24.1372, 120.6869);
const MAGONG = place('馬公', 23.5676, 119.5665);

const cards = (app) => app.page.getByTestId('itinerary');

async function choose(app, end, text, result) {
  await app.button(new RegExp(`^${end}，`)).click();
  await app.page.getByRole('textbox').fill(text);
  await app.sheet.getByRole('button', { name: result }).first().click();
  await expect(app.sheet).toHaveCount(0);
}

/** Opens the tab with one recent trip, and gives the row that plans it. */
async function withRecent(app, from, to, phone) {
  await app.open('plan', { phone, stores: { 'recent-trips': { trips: [{ from, to }] } } });
  return app.button(new RegExp(` 到 ${to.name.zh}$`));
}

// A relay that has just started can take longer to load the whole country than the app waits.
test.beforeEach(async ({ stack, request }) => {
  const data = { origin: { stopId: 'TRTC-BL12' }, destination: { stopId: 'TRTC-R03' } };
  await request.post(`${stack.relayUrl}/plan`, { data, failOnStatusCode: true, timeout: 60_000 });
});

test('@acceptance plans between two Taipei addresses by foot, bus and metro', async ({
  app,
  page,
}) => {
  const sent = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/plan'))
      sent.push(request.postDataJSON());
  });
  await app.open('plan');
  // The sample has no metro near the first, and the real network a direct bus from the second.
  const start = national ? '廣州街211號' : '羅斯福路四段1號';
  await choose(app, '起點', `台北市${start}`, new RegExp(start));
  await choose(app, '目的地', '台北市松山區撫遠街409號', /撫遠街409號/);

  const mixed = cards(app)
    .and(page.getByLabel(/步行 \d+ 分/))
    .and(page.getByLabel(/，公車 /))
    .and(page.getByLabel(/，捷運 /))
    .first();
  await expect(mixed).toContainText(/^\d+ (分|時).*08:\d\d – 0[89]:\d\d/);
  const stop = { stopId: expect.any(String) };
  expect(sent[0]).toEqual({ origin: stop, destination: stop, departAt: expect.any(String) });

  await mixed.click();
  await expect(page.getByLabel('行程地圖').first()).toBeVisible();
  await expect(app.text(/^步行 \d+ 分・\d/).first()).toBeVisible();
  await expect(app.text(/^\d+ 站・\d+ 分/).first()).toBeVisible();
});

test('a ride shows its live time, takes a reminder and opens its route', async ({
  app,
  control,
}) => {
  await control.setEta({ routeId: 'TPE16111', stopId: 'TPE15250', seconds: 710 });
  await (await withRecent(app, 'here', FUYUAN_STREET)).click();
  const direct = cards(app).filter({ hasText: '307' }).filter({ hasText: '不用轉乘' });
  await expect(direct).toContainText(/即時：.+ 還有 \d+ 分鐘到站/);

  await direct.click();
  const ride = app.button(/^307，往 撫遠街，(9|10|11) 分鐘後到站/);
  await expect(ride).toBeVisible();
  await app.button(/^\d+ 站・/).click();
  await expect(app.text('捷運南京復興站')).toBeVisible();

  await app.button('設定 307 的提醒').click();
  await app.button('設定提醒').click();
  await expect(app.sheet).toHaveCount(0);
  await expect(app.button('變更 307 的提醒')).toBeVisible();

  await ride.click();
  await expect(app.page.getByRole('heading', { name: '307', exact: true })).toBeVisible();
});

test('a metro ride tells the rider when to get off', async ({ app, page }) => {
  await (await withRecent(app, 'here', TAMSUI)).click();
  await cards(app)
    .and(page.getByLabel(/，捷運 /))
    .first()
    .click();
  await app.button('設定 淡水信義線 的提醒').click();
  await app.sheet.getByText('下車提醒', { exact: true }).click();
  await expect(app.sheet).toContainText('捷運沒有即時動態');
  await app.button('設定提醒').click();
  await expect(app.button('變更 淡水信義線 的提醒')).toBeVisible();

  const stored = await page.evaluate(() => JSON.parse(localStorage.getItem('lailo.reminders')));
  await app.control.setClock(Date.parse(stored.state.reminders[0].progress.fireAt) + 1000);
  await expect(page.getByTestId('notification')).toContainText(/分鐘後到「淡水」.*依時刻表/);
});

test('swaps the ends, leaves later and remembers the trip', async ({ app }) => {
  await app.open('plan');
  await choose(app, '目的地', '淡水', /^淡水，捷運/);
  await expect(cards(app).first()).toContainText('台北車站 上車');
  await app.button('對調起點與目的地').click();
  await expect(cards(app).first()).toContainText('淡水 上車');

  await app.button('現在出發').click();
  await app.sheet.getByRole('checkbox', { name: '明天' }).click();
  await app.sheet.getByRole('radio', { name: '17' }).click();
  await app.sheet.getByRole('radio', { name: '30' }).click();
  await app.sheet.getByRole('button', { name: '明天 17:30 出發' }).click();
  await expect(cards(app).first()).toContainText(/17:3\d – 18:/);

  await app.restart();
  await app.tab('規劃').click();
  await app.button('淡水 到 目前位置').click();
  await expect(cards(app).first()).toContainText(/08:0\d – 08:/);
});

test('offline it needs a connection, keeps the input and plans once back', async ({ app }) => {
  const trip = await withRecent(app, TAMSUI, ZOO);
  await app.setOffline(true);
  await trip.click();
  await expect(app.text('需要網路連線')).toBeVisible();
  await expect(app.button('目的地，動物園')).toBeVisible();
  await app.setOffline(false);
  await expect(cards(app).first()).toContainText('轉乘 1 次');
});

test('gives up on a silent relay after eight seconds, and tries again when asked', async ({
  app,
  page,
}) => {
  const trip = await withRecent(app, TAMSUI, ZOO);
  await page.route('**/plan', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/plan'), trip.click()]);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.letPass(8);
  await expect(app.text('需要網路連線')).toBeVisible();
  await app.button('重試').click();
  await expect(cards(app).first()).toBeVisible();
});

for (const [what, to, message] of [
  ['the same place twice', TAMSUI, '起點和目的地是同一個地方。'],
  ['no way', MAGONG, /^找不到搭公車、客運或捷運的走法/],
  ['no stop nearby', place('玉山', 23.47, 120.957), /^目的地步行 3 公里內沒有站牌/],
]) {
  test(`says so when there is ${what}`, async ({ app }) => {
    await (await withRecent(app, TAMSUI, to)).click();
    await expect(app.text(message)).toBeVisible();
  });
}

test('a far-fetched way is described, and shown only when asked for', async ({ app }) => {
  await stage(app, SCENES['plan-last-resort'], 'zh-TW');
  await expect(app.text(/直線距離 23\s公里，卻要花 4\s時/)).toBeVisible();
  await expect(cards(app)).toHaveCount(0);
  await app.button('仍要查看').click();
  await expect(cards(app)).toHaveText([/^4 時/]);
});

test('without location it asks for a start', async ({ app }) => {
  await (await withRecent(app, 'here', ZOO, { locationPermission: 'denied' })).click();
  await expect(app.text(/^無法取得目前位置/)).toBeVisible();
  await choose(app, '起點', '大安', /^大安，捷運/);
  await expect(cards(app).first()).toContainText('大安 上車');
});

test('a long trip offers rail for the same pair', async ({ app }) => {
  await (await withRecent(app, 'here', TAICHUNG)).click();
  await app.button(/^也可以搭高鐵/).click();
  await expect(app.button(/^出發，[台臺]北$/)).toBeVisible();
  await expect(app.button(/^抵達，[台臺]中$/)).toBeVisible();
});

test.describe('in the small hours', () => {
  test.use({ now: '2027-01-08T02:00:00+08:00' });

  test("says that the last service has gone, and gives the morning's first", async ({ app }) => {
    await (await withRecent(app, TAMSUI, ZOO)).click();
    await expect(app.text(/末班車已過/)).toBeVisible();
    await expect(cards(app).first()).toContainText(/0[56]:\d\d – 07:/);
  });
});
