import { expect, national, test } from '../support/journey.ts';

const place = (kind, city, zh, lat = 0, lon = 0) => ({
  kind,
  city,
  name: { zh, en: zh },
  lat,
  lon,
});
const CITY_HALL = place('terminal', 'Taipei', '市府轉運站', 25.0406, 121.5646);
const MAIN_STATION = place('terminal', 'Taipei', '臺北車站', 25.0479, 121.5184);
const BANQIAO = place('terminal', 'NewTaipei', '板橋客運站', 25.0155, 121.4653);
const KEELUNG = place('terminal', 'Keelung', '基隆轉運站', 25.133, 121.739);
const YILAN_TERMINAL = place('terminal', 'YilanCounty', '宜蘭轉運站', 24.7512, 121.7594);
const AIRPORT = place('terminal', 'Taoyuan', '桃園機場第二航廈', 25.078, 121.2327);
const ON_THE_WAY = place('stop', 'Taipei', '捷運科技大樓站', 25.0266, 121.5434);

const openPair = (app, from, to, ...starred) =>
  app.open('coach', { stores: { 'coach-pairs': { starred, recent: [{ from, to }] } } });
const rides = (app) => app.page.getByTestId('ride').filter({ visible: true });
const timesOf = async (ride) => (await ride.textContent()).match(/\d\d:\d\d/g);

async function passUntil(app, clock, minutesBefore) {
  const { now } = await app.control.readClock();
  const seconds = Math.round((Date.parse(`2027-01-07T${clock}:00+08:00`) - now) / 1000);
  await app.letPass(seconds - minutesBefore * 60);
}

test.use({ now: '2027-01-07T08:01:00+08:00' });

test('goes from city to city, by operator, and back again', async ({ app }) => {
  await app.open('coach');
  await app.button('選擇目的地').click();
  await app.sheet.getByRole('button', { name: '宜蘭縣', exact: true }).click();
  await app.button('宜蘭縣全區').click();
  await expect(app.button(/^1571，首都客運，08:\d\d 從市府轉運站出發/).first()).toBeVisible();

  await app.page.getByRole('checkbox', { name: '葛瑪蘭' }).click();
  await expect(rides(app).first()).toContainText('葛瑪蘭客運');
  await expect(rides(app).filter({ hasNotText: '葛瑪蘭客運' })).toHaveCount(0);
  await app.button(/^已開出 \d+ 班$/).click();
  await expect(app.button(/，0(7:[45]\d|8:00) 從.*已開出$/).first()).toBeVisible();
  await app.button('收起已開出的班次').click();
  await expect(app.button(/^已開出 \d+ 班$/)).toBeInViewport();

  await app.button('對調出發與抵達').click();
  await expect(app.button(/從(宜蘭|羅東|礁溪)轉運站出發/).first()).toBeVisible();
  await app.button('臺北市 到 宜蘭縣').click();
  await app.button(/^改搭台鐵/).click();
  await expect(app.button('抵達，宜蘭')).toBeVisible();
});

test('keeps a starred pair in Favourites, with its next departure', async ({ app }) => {
  await openPair(app, CITY_HALL, YILAN_TERMINAL);
  await app.button('加入最愛').click();
  await app.open('favourites');
  const starred = app.button(/^市府轉運站 到 宜蘭轉運站/);
  await expect(starred).toContainText(/1571.*08:\d\d/);
  await starred.click();
  await expect(rides(app).first()).toContainText('1571');
});

test('offers only the variant that serves both stops, and opens its calls', async ({ app }) => {
  await openPair(app, MAIN_STATION, YILAN_TERMINAL);
  await expect(app.button(/^1916A，/).first()).toBeVisible();

  await app.button(/^出發，/).click();
  await app.sheet.getByRole('textbox').fill(' 板橋客運 ');
  await app.sheet.getByRole('button', { name: /^板橋客運站/ }).click();
  await expect(rides(app).first()).toContainText('板橋客運站');
  await expect(app.button(/^1916A，/)).toHaveCount(0);

  const [leaves] = await timesOf(rides(app).first());
  await rides(app).first().click();
  await expect(app.button(`板橋客運站，僅上車，${leaves}`)).toBeVisible();
  await expect(app.button(/^壯圍，僅下車/)).toBeVisible();
});

test('picks up at a board-only stop, live, and never sets down there', async ({ app }) => {
  await openPair(app, BANQIAO, ON_THE_WAY);
  await expect(app.text('板橋客運站到捷運科技大樓站沒有直達的客運。')).toBeVisible();

  await app.button('對調出發與抵達').click();
  await app.button('宜蘭縣').click();
  await expect(rides(app).first()).toContainText('捷運科技大樓站僅上車');
  await expect(rides(app).getByTestId('eta').first()).toHaveText(/^(\d+ 分|進站中)$/);
});

test("today's own timetable corrects the bundled one", async ({ app, control }) => {
  await openPair(app, BANQIAO, ON_THE_WAY, { from: CITY_HALL, to: YILAN_TERMINAL });
  await app.setOffline(true);
  await app.button('市府轉運站 到 宜蘭轉運站').click();
  const [departure] = await timesOf(rides(app).first());

  await control.retime({ routeId: 'THB1571', subRouteId: 'THB157102', departure, minutes: 2 });
  await app.setOffline(false);
  const later = `08:${String(Number(departure.slice(3)) + 2).padStart(2, '0')}`;
  await expect(app.button(new RegExp(`，${later} 從`))).toBeVisible();
  await expect(app.button(new RegExp(`，${departure} 從`))).toHaveCount(0);
});

test('works offline, on any day of the coming week', async ({ app }) => {
  await app.open('coach');
  await app.setOffline(true);
  await app.button('宜蘭縣').click();
  await expect(app.text('目前離線，無法顯示即時資訊')).toBeVisible();
  await expect(rides(app).first()).toContainText(/表定08:/);

  await app.button(/^出發日期/).click();
  await app.sheet.getByRole('radio', { name: '1 月 14 日 週四' }).click();
  await expect(rides(app).first()).toContainText(/表定0[345]:/);
});

test('shows frequent coaches by their headway', async ({ app }) => {
  await openPair(app, KEELUNG, MAIN_STATION);
  await app
    .button(/^1813，.*每 [\d–]+ 分一班/)
    .first()
    .click();
  await expect(app.text('班距')).toBeVisible();
});

test('shows the fare on a ride, and every ticket between any two stops', async ({ app }) => {
  test.skip(national, 'The snapshot holds no coach fares.');
  await openPair(app, CITY_HALL, YILAN_TERMINAL);
  await expect(rides(app).first()).toContainText(/\$\d+/);
  await rides(app).first().click();
  await app.button('票價').click();
  const fares = app.page.getByRole('dialog', { name: '票價' });
  await expect(fares).toContainText(/全票.*\$140.*半票.*\$70/);

  await app.button('下車，宜蘭轉運站').click();
  await app.page.getByRole('radio', { name: /^壯圍/ }).click();
  await expect(fares).toContainText(/壯圍.*全票/);
  await expect(fares).not.toContainText('$140');
});

test.describe('late at night', () => {
  test.use({ now: '2027-01-07T21:45:00+08:00' });

  test("marks the last coach, then offers tomorrow's first", async ({ app }) => {
    await openPair(app, CITY_HALL, AIRPORT);
    const last = rides(app).filter({ hasText: '末班車' });
    await expect(last).toHaveCount(1);

    await passUntil(app, (await timesOf(last))[0], -5);
    await expect(app.text('今天的末班車已經開出。')).toBeVisible();
    await expect(app.text('明天首班車')).toBeVisible();
    await expect(rides(app)).toHaveText([/表定0[3-6]:/]);
    await app.button('查看明天所有班次').click();
    await expect(app.text('1 月 8 日 週五')).toBeVisible();
  });
});

test('a boarding reminder follows the tapped departure, by the timetable', async ({
  app,
  control,
}) => {
  await control.vanish({ routeId: 'THB1960' });
  await openPair(app, CITY_HALL, AIRPORT);
  const [[skipped], [tapped]] = await Promise.all([0, 1].map((n) => timesOf(rides(app).nth(n))));
  await rides(app).nth(1).getByRole('button', { name: '提醒我' }).click();
  await expect(app.sheet).toContainText(`會跟著 ${tapped} 的班次`);
  await app.button('設定提醒').click();
  await expect(app.sheet).toBeHidden();

  const notification = app.page.getByTestId('notification');
  await passUntil(app, skipped, -2);
  await expect(app.button(new RegExp(`${skipped} 從`))).toHaveCount(0);
  await expect(notification).toHaveCount(0);
  await passUntil(app, tapped, 5);
  await expect(notification).toContainText(/1960 再 [45] 分鐘到站.*依時刻表/);
});

test('an alighting reminder on the freeway comes about ten minutes ahead', async ({ app }) => {
  await openPair(app, CITY_HALL, AIRPORT);
  await app.button(/^已開出 \d+ 班$/).click();
  const aboard = rides(app)
    .filter({ hasText: /已開出0(7:[2-5]\d|8:00)/ })
    .first();
  const [, arrives] = await timesOf(aboard);
  await aboard.getByRole('button', { name: '下車提醒' }).click();
  await expect(app.tab('約 10 分鐘前')).toHaveAttribute('aria-selected', 'true');
  await app.button('設定提醒').click();
  await expect(app.sheet).toBeHidden();

  const notification = app.page.getByTestId('notification');
  await passUntil(app, arrives, 16);
  await expect(async () => {
    await app.letPass(60);
    await expect(notification).toBeVisible({ timeout: 1500 });
  }).toPass({ intervals: [0] });
  await expect(notification).toContainText(/約 ([5-9]|10) 分鐘後到「桃園機場第二航廈」/);
});
