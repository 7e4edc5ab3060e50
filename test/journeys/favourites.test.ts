import { expect, test } from '../support/journey.ts';

const AT_MAIN_STATION = { routeId: 'TPE16111', stopId: 'TPE15250' };

const cards = (app) => app.page.getByTestId('favourite');
const stored = (app) =>
  app.page.evaluate(() => JSON.parse(localStorage.getItem('lailo.favourites')).state);

/** Stops that no bundle has. */
const closedStops = (count, pinnedToWidget = false) => ({
  tombstones: [],
  items: Array.from({ length: count }, (_, order) => ({
    id: `closed-${order}`,
    kind: 'stop',
    refId: `OLD${order}`,
    order,
    pinnedToWidget,
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    stop: {
      id: `OLD${order}`,
      name: { zh: `舊站${order}`, en: 'Old' },
      lat: 24,
      lon: 123,
      heading: 'N',
    },
    routes: [],
  })),
});

async function openFavourites(app) {
  await app.button('返回').click();
  await app.tab('最愛').click();
}

/** Presses a finger on `target`, and gives how to slide it away and lift it. */
async function hold(page, target) {
  await target.hover();
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  return async ({ right = 0, down = 0 }) => {
    for (let step = 1; step <= 15; step++) {
      await page.mouse.move(x + (right * step) / 15, y + (down * step) / 15);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await page.mouse.up();
  };
}

/** A card swells once it is picked up, which it can't be until the list has been measured. */
async function pickUp(page, card) {
  const width = async () => (await card.boundingBox()).width;
  const resting = await width();
  let slide;
  await expect(async () => {
    await page.mouse.up();
    slide = await hold(page, card.getByTestId('drag-handle'));
    await expect.poll(width, { timeout: 3000 }).toBeGreaterThan(resting);
  }).toPass();
  return slide;
}

test('a swipe deletes a favourite stop and its pin', async ({ app, page }) => {
  await app.open('stop/TPE15250');
  await app.button('釘選到小工具').first().click();
  await expect(app.button('從最愛移除')).toBeVisible();
  await openFavourites(app);
  await expect(cards(app)).toContainText(['臺北車站(忠孝)']);

  const swipe = await hold(page, cards(app).getByTestId('eta').first());
  await swipe({ right: -240 });
  await expect(app.text('在站牌或路線按下星號')).toBeVisible();
  expect(await stored(app)).toMatchObject({ items: [], tombstones: [{}] });

  await app.button('復原').click();
  await expect(app.button(/^臺北車站\(忠孝\)，.*已釘選到小工具$/)).toBeVisible();
});

test('the usual reminder is three taps from a cold start', async ({ app, control }) => {
  await control.setEta({ ...AT_MAIN_STATION, seconds: 720 });
  await app.open('route/TPE16111?dir=0&stop=TPE15250', {
    stores: { 'reminder-habits': { leadMin: 3, withCountdown: false } },
  });
  await app.button('加入最愛').first().click();
  await app.restart();

  await app.tab('最愛').click();
  await expect(cards(app)).toHaveText([/臺北車站\(忠孝\).*307.*\d+ 分/]);
  await app.button('設定 307 的提醒').click();
  await app.button('設定提醒').click();
  await expect(app.page.getByTestId('reminder')).toContainText('到站前 3 分鐘通知你');
  await expect(app.button('變更 307 的提醒')).toBeVisible();
});

test('the stop last got off at is offered again', async ({ app, control }) => {
  async function openAlighting() {
    await app.button(/^臺北車站\(忠孝\)，/).click();
    await app.settled();
    await app.tab('下車提醒').click();
  }
  await control.setEta({ ...AT_MAIN_STATION, seconds: 720 });
  await app.open('route/TPE16111?dir=0&stop=TPE15250');
  await openAlighting();
  await app.sheet.getByRole('button', { name: /^捷運南京復興站/ }).click();
  await app.button('設定提醒').click();
  await expect(app.sheet).toBeHidden();

  await openAlighting();
  await expect(app.button(/^捷運南京復興站.*更改$/)).toBeVisible();
});

test('a stop can be narrowed to the routes that the rider takes', async ({ app }) => {
  await app.open('stop/TPE15250');
  await app.button('加入最愛').first().click();
  await openFavourites(app);
  await expect(cards(app).getByTestId('eta')).toHaveCount(3);
  await app.button('選擇常搭路線').click();
  await app.sheet.getByRole('checkbox', { name: /^307 往/ }).click();
  await app.button('完成').click();
  await expect(cards(app).getByTestId('eta')).toHaveCount(1);
  await expect(cards(app)).toContainText('307');
});

test('a drag reorders them, and one request refreshes them all', async ({ app, page }) => {
  const asked = new Set();
  page.on('request', (request) => asked.add(new URL(request.url()).searchParams.get('stop')));
  const order = async () => (await stored(app)).items.map(({ refId }) => refId);
  await app.open('favourites', { stores: { favourites: closedStops(3) } });

  const drag = await pickUp(page, cards(app).first());
  await drag({ down: 130 });
  await expect.poll(order).toEqual(['OLD1', 'OLD0', 'OLD2']);
  await app.button('排序或編輯「舊站2」').click();
  await app.button('往上移').click();
  await expect.poll(order).toEqual(['OLD1', 'OLD2', 'OLD0']);
  expect([...asked].filter(Boolean)).toEqual(['OLD0,OLD1,OLD2']);
});

test('finds a stop again under a new id, and says when one is gone', async ({ app, page }) => {
  await app.open('stop/TPE15250', { stores: { favourites: closedStops(1) } });
  await app.button('加入最愛').first().click();
  await page.evaluate(() => {
    const text = localStorage.getItem('lailo.favourites');
    localStorage.setItem('lailo.favourites', text.replace(/"(TPE|NWT|THB)\d+"/g, '"FORMER"'));
  });
  expect((await stored(app)).items[1].refId).toBe('FORMER');
  await app.restart();
  await app.tab('最愛').click();
  await expect(cards(app).first()).toContainText('這個站牌已撤除或遷移');
  await expect(cards(app).last().getByTestId('eta').first()).toContainText(/分|進站中/);
});

test('a fifty-first favourite is refused with the reason', async ({ app }) => {
  await app.open('stop/TPE15250', { stores: { favourites: closedStops(50) } });
  await app.button('加入最愛').first().click();
  await expect(app.text('最愛最多 50 個')).toBeVisible();
  expect((await stored(app)).items).toHaveLength(50);
});

test('a fifth pin is refused with the reason', async ({ app }) => {
  await app.open('stop/TPE15250', { stores: { favourites: closedStops(4, true) } });
  await app.button('釘選到小工具').first().click();
  await expect(app.text('小工具最多釘選 4 個站牌')).toBeVisible();
  expect((await stored(app)).items).toHaveLength(4);
});
