import { expect, test } from '../support/journey.ts';

const BANQIAO = { lat: 25.0141, lon: 121.4638 };
const CITY_HALL = { lat: 25.0412, lon: 121.5652 };

const list = (app) => app.page.getByRole('region', { name: '附近的站牌' });
const selected = (app) => app.page.getByTestId('selected-entry');
const marker = (app, key) => app.page.getByTestId(new RegExp(`^marker ${key}( selected)?$`));
const bikeCard = (app, name) => list(app).getByRole('group', { name: `公共自行車，${name}` });

// A drag would stop the map midway through a glide.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openNearby(app) {
  await app.open();
  await expect(selected(app)).toBeInViewport();
  await expect(marker(app, 'rider')).toBeInViewport();
}

/** The cards drawn so far, from the top. The list keeps them in the page in no order. */
function distances(app) {
  return list(app)
    .getByText(/^\d+ 公尺$/)
    .evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((distance) => parseInt(distance.textContent)),
    );
}

async function scrollList(app, points) {
  await app.page.mouse.move(195, 600);
  await app.page.mouse.wheel(0, points);
}

async function drag({ page }, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 12 });
  await page.mouse.up();
}

/** Markers show before the map has drawn the dots that take the touch. */
function pressMarker(app, key, name) {
  return expect(async () => {
    await marker(app, key).click({ force: true });
    await expect(selected(app)).toContainText(name, { timeout: 3000 });
    await expect(selected(app)).toBeInViewport({ timeout: 3000 });
  }).toPass();
}

test('@acceptance stops are sorted by distance, and all within 500 m', async ({ app }) => {
  await openNearby(app);
  await expect(list(app).getByTestId('eta').first()).toHaveText(/分|進站中/, { timeout: 60_000 });

  await expect(async () => {
    const drawn = await distances(app);
    expect(drawn.length).toBeGreaterThan(3);
    expect(drawn).toEqual(drawn.toSorted((a, b) => a - b));
  }).toPass();
  await expect(async () => {
    await scrollList(app, 20_000);
    const drawn = await distances(app);
    expect(drawn).toEqual(drawn.toSorted((a, b) => a - b));
    expect(drawn.at(-1)).toBeGreaterThan(450);
  }).toPass();
  expect(Math.max(...(await distances(app)))).toBeLessThanOrEqual(500);
});

test('@acceptance without location it offers search and saved places', async ({ app }) => {
  await app.open('', { phone: { locationPermission: 'denied' } });
  await expect(app.text('未允許定位')).toBeVisible();
  await app.button('常用地點').click();
  await expect(app.tab('最愛')).toHaveAttribute('aria-selected', 'true');
  await app.tab('附近').click();
  await app.button('搜尋').click();
  await expect(app.tab('搜尋')).toHaveAttribute('aria-selected', 'true');

  await app.tab('附近').click();
  await app.button('開啟定位').click();
  await expect(selected(app)).toContainText(/[臺台]北車站/);
});

test('@acceptance the bike layer shows bikes and docks, and dashes offline', async ({
  app,
  page,
  control,
}) => {
  const stationId = 'TPE500106080';
  await control.send('bikes/station', { stationId, bikes: 12, electric: 3, docks: 8 });
  await openNearby(app);
  await page.getByRole('checkbox', { name: '單車' }).click();

  const card = bikeCard(app, '捷運臺北車站(M2出口)');
  await expect(card).toBeInViewport();
  await expect(marker(app, 'bikes .+ selected')).toHaveText(/^\d+/);
  await expect(card).toContainText('12可借3電輔車8可還');

  await app.setOffline(true);
  await expect(card).toContainText('—可借—電輔車—可還');
  await expect(marker(app, 'bikes .+').first()).toHaveText('—');
});

test('an empty, full, closed or silent bike station says so', async ({ app, page, control }) => {
  await openNearby(app);
  await page.getByRole('checkbox', { name: '單車' }).click();
  const card = bikeCard(app, '捷運臺北車站(M2出口)');
  await expect(card).toBeVisible();
  for (const [state, words] of [
    [{ bikes: 20, docks: 0 }, '車位已滿'],
    [{ bikes: 0, docks: 20 }, '無車可借'],
    [{ open: false }, '暫停營運'],
    [{ silentMinutes: 20 }, /2[01] 分前更新/],
  ]) {
    await control.send('bikes/station', { stationId: 'TPE500106080', ...state });
    await app.letPass(61);
    await expect(card).toContainText(words);
  }
});

test('bikes can be listed alone, and a county without a feed says so', async ({ app, page }) => {
  await openNearby(app);
  await page.getByRole('checkbox', { name: '單車' }).click();
  await app.button('只看單車').click();
  const times = list(app).getByTestId('eta').filter({ visible: true });
  await expect(times).toHaveCount(0);
  await expect(bikeCard(app, '捷運臺北車站(M2出口)')).toBeInViewport();

  await app.steer({ position: { lat: 23.5665, lon: 119.566 } });
  await expect(app.text('這個縣市沒有開放公共自行車資料')).toBeVisible();
  await expect(times.first()).toBeVisible();
});

test('one request refreshes every stop, and a stop opens its detail', async ({ app, page }) => {
  const asked = new Set();
  page.on('request', (request) => request.url().includes('/eta?') && asked.add(request.url()));
  await openNearby(app);
  await expect(list(app).getByTestId('eta').first()).toHaveText(/分|進站中/, { timeout: 60_000 });
  await Promise.all([page.waitForRequest(/\/eta\?/), app.letPass(20)]);
  expect(asked.size).toBe(1);

  await app
    .button(/^臺北車站\(忠孝\)，/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: '臺北車站(忠孝)' })).toBeVisible();
});

test('the map and the list keep in step both ways', async ({ app }) => {
  await openNearby(app);
  await expect(selected(app)).toContainText(/[臺台]北車站/);
  const marked = marker(app, '.+ selected');
  const first = await marked.getAttribute('data-testid');
  await scrollList(app, 1500);
  await expect(marked).not.toHaveAttribute('data-testid', first);

  await pressMarker(app, 'metro TRTC-BL12', '台北車站捷運');
});

test('follows a walking rider until the map is moved, and again on recentring', async ({ app }) => {
  await openNearby(app);
  await app.steer({ position: BANQIAO });
  await expect(selected(app)).toContainText('板橋');

  await expect(async () => {
    await drag(app, [60, 200], [80, 210]);
    await expect(app.text('地圖中心')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await app.steer({ position: CITY_HALL });
  await expect(marker(app, 'rider')).not.toBeInViewport();
  await expect(list(app)).toContainText('板橋');

  await app.button('回到目前位置').click();
  await expect(selected(app)).toContainText(/市政?府/);
  await expect(list(app).getByText(/^板橋/)).toHaveCount(0);
  await expect(marker(app, 'rider')).toBeInViewport();
});

test('moving the map finds the stops around its new centre', async ({ app }) => {
  await openNearby(app);
  await expect(marker(app, 'metro TRTC-BL12')).toBeVisible();
  await drag(app, [330, 200], [150, 170]);
  await expect(marker(app, 'metro TRTC-BL12')).toHaveCount(0);
  await expect(selected(app)).toBeVisible();
});

test('the sheet follows its handle', async ({ app }) => {
  await openNearby(app);
  const { y } = await app.text('目前位置').boundingBox();
  await drag(app, [195, y], [195, 70]);
  await app.button('顯示地圖').click();
  await expect.poll(async () => (await app.text('目前位置').boundingBox()).y).toBeCloseTo(y, 0);
});

test('with nothing within 500 m it offers 1 km', async ({ app }) => {
  const onElephantMountain = { lat: 25.026, lon: 121.578 };
  await app.open('', { phone: { position: onElephantMountain } });
  await app.button('擴大到 1 公里').click();
  await expect(app.text('1 公里內')).toBeVisible();
  await expect(selected(app)).toContainText(/[5-9]\d0 公尺/);
});

for (const [situation, position, message] of [
  ['with no fix', null, '正在尋找你的位置'],
  ['outside Taiwan', { lat: 35.68, lon: 139.77 }, '你目前不在臺灣'],
]) {
  test(`${situation} it offers to pick a city`, async ({ app }) => {
    await app.open('', { phone: { position } });
    await expect(app.text(message)).toBeVisible();
    await app.button('選擇縣市').click();
    await app.button('高雄市').click();
    await expect(app.text('高雄市・500 公尺內')).toBeVisible();
    await expect(selected(app)).toContainText('高雄');
    await expect(app.sheet).toBeHidden();
  });
}

test('asks for location only when the rider says so', async ({ app }) => {
  await app.open('', { phone: { locationPermission: 'askable' } });
  await app.button('使用我的位置').click();
  await expect(selected(app)).toContainText(/[臺台]北車站/);
});

test('offline, the map and the list still work', async ({ app }) => {
  await openNearby(app);
  await app.setOffline(true);
  await app.steer({ position: CITY_HALL });
  await expect(list(app).getByRole('status')).toContainText('目前離線');
  await expect(list(app).getByTestId('eta').first()).toHaveText('—');
  await scrollList(app, 600);
  await pressMarker(app, 'metro TRTC-BL18', '市政府捷運');
});
