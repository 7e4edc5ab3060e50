import { expect, national, test } from '../support/journey.ts';
import { livedIn } from '../support/lived-in.ts';

const AT_MAIN_STATION = { routeId: 'TPE16111', stopId: 'TPE15250' };
const LINK = 'route/TPE16111?dir=0&stop=TPE15250';
const ANY_READING = /^(\d+ 分|進站中|\d\d:\d\d(表定|預估)|已離站|尚未發車)$/;

const mainStation = (app) => app.button(/^臺北車站\(忠孝\)，/);

test('@acceptance every stop shows an ETA or status, and buses show their plates', async ({
  app,
  page,
  control,
}) => {
  await control.setEta({ ...AT_MAIN_STATION, seconds: 235, plate: 'KKA-0271' });
  await app.open(LINK);

  await expect(mainStation(app)).toBeInViewport();
  await expect(mainStation(app)).toContainText('3 分');
  await expect(page.getByTestId('bus').filter({ hasText: 'KKA-0271' })).toBeVisible();
  const pills = await page.getByTestId('eta').filter({ visible: true }).allTextContents();
  expect(pills.length).toBeGreaterThan(9);
  for (const pill of pills) expect(pill).toMatch(ANY_READING);
});

test('opens at the nearest stop, and turns round by destination', async ({ app }) => {
  await app.open('route/TPE16111');
  await expect(mainStation(app).getByTestId('rider-stop')).toBeInViewport();
  await app.tab(/^往 板橋/).click();
  await expect(app.tab(/^往 板橋/)).toHaveAttribute('aria-selected', 'true');
  await expect(app.button(/^臺北車站.*(分鐘後到站|進站中)/).first()).toBeInViewport();
});

test('counts down, greys after 90 seconds without news, and recovers', async ({ app, control }) => {
  await control.setEta({ ...AT_MAIN_STATION, seconds: 595 });
  await app.open(LINK);
  await expect(mainStation(app)).toContainText('9 分');

  await control.startOutage('serverError');
  await app.letPass(120);
  await expect(mainStation(app)).toContainText('7 分');
  await expect(mainStation(app)).toContainText(/\d+ 秒前更新/);

  await control.endOutage();
  await expect(async () => {
    await app.letPass(20);
    await expect(mainStation(app)).not.toContainText('秒前更新', { timeout: 2000 });
  }).toPass();
});

test("one failed refresh doesn't stop the next", async ({ app, page }) => {
  await page.route('**/eta?*', (request) => request.abort());
  await app.open(LINK);
  await expect(app.text('暫時無法更新即時資訊')).toBeVisible();
  await expect(mainStation(app)).toContainText('—');

  await page.unroute('**/eta?*');
  await app.letPass(20);
  await expect(mainStation(app).getByTestId('eta')).toHaveText(ANY_READING);
  await expect(app.text('暫時無法更新即時資訊')).toBeHidden();
});

test('shows dashes and a banner offline', async ({ app }) => {
  await app.open(LINK);
  await expect(mainStation(app).getByTestId('eta')).toHaveText(ANY_READING);
  await app.setOffline(true);
  await expect(mainStation(app).getByTestId('eta')).toHaveText('—');
  await expect(app.text('目前離線，無法顯示即時資訊')).toBeVisible();
});

test('refreshes only while it can be seen', async ({ app, page }) => {
  let refreshes = 0;
  page.on('request', (request) => request.url().includes('/eta?route=') && refreshes++);
  await app.open(LINK);
  await expect(mainStation(app).getByTestId('eta')).toHaveText(ANY_READING);
  await app.letPass(20);
  await expect.poll(() => refreshes).toBe(2);

  await app.button('時刻表').click();
  await expect(mainStation(app)).toBeHidden();
  await app.letPass(20);
  await app.letPass(20);
  await app.button('返回').click();
  await expect.poll(() => refreshes).toBe(3);
});

for (const link of [LINK, 'stop/TPE15250', 'favourites']) {
  test(`asks for an update when the relay no longer knows ${link}`, async ({ app, page }) => {
    const headers = { 'access-control-allow-origin': '*' };
    await page.route('**/eta?*', (request) => request.fulfill({ json: [], headers }));
    await app.open(link, { stores: livedIn });
    await expect(app.text('請更新 App')).toBeVisible();

    await page.unroute('**/eta?*');
    await app.letPass(20);
    await expect(app.text('請更新 App')).toBeHidden();
  });
}

test('after the last bus, says when the first one comes', async ({ app, control }) => {
  await control.setClock(Date.parse('2027-01-07T23:50:00+08:00'));
  await app.open(LINK);
  await expect(app.text(/^明天首班車：臺北車站\(忠孝\) 約 0[56]:\d\d$/)).toBeVisible();
});

test('draws the buses on a map', async ({ app, page }) => {
  await app.open(LINK);
  await app.button('顯示地圖').click();
  await expect(page.getByLabel('路線地圖').first()).toBeVisible();
  await expect(page.getByTestId('bus').filter({ hasText: /\w+-\w+/ })).toHaveCount(1);
});

test('shows a service alert', async ({ app }) => {
  test.skip(national, 'Only the sample has an alert.');
  await app.open('route/TPE10961');
  await app.button('詳情').click();
  await expect(app.sheet.getByRole('heading', { name: '營運公告' })).toBeVisible();
});

test('says so when a link names a route that is gone', async ({ app }) => {
  await app.open('route/TPE0');
  await expect(app.text('找不到這條路線')).toBeVisible();
});

test.describe('on a phone set to English', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

  test('speaks English', async ({ app, control }) => {
    await control.setEta({ ...AT_MAIN_STATION, seconds: 55 });
    await app.open(LINK);
    await expect(app.button(/^Taipei Main Sta.*, Arriving/).first()).toBeVisible();
  });

  test('keeps the height of long rows when they turn stale', async ({ app, page, control }) => {
    const row = page.getByRole('button').filter({ has: page.getByTestId('rider-stop') });
    await page.setViewportSize({ width: 320, height: 640 });
    await app.open(LINK);
    await expect(row.getByTestId('eta')).toHaveText(/./);
    const { height } = await row.boundingBox();
    await control.startOutage('serverError');
    await app.letPass(120);
    await expect(row).toContainText(/ago/);
    expect((await row.boundingBox()).height).toBe(height);
  });
});

test("a coach's stops all show a time, on the route and at the stop", async ({ app, page }) => {
  const pills = page.getByTestId('eta').filter({ visible: true });
  await app.open('route/THB1571?dir=0', { phone: { position: null } });
  await expect(pills.first()).toHaveText(ANY_READING);
  for (const pill of await pills.allTextContents()) expect(pill).toMatch(ANY_READING);

  await pills.first().click();
  await app.button('此站所有路線').click();
  await expect(
    app
      .button(/^1571，往 /)
      .first()
      .getByTestId('eta'),
  ).toHaveText(ANY_READING);
});
