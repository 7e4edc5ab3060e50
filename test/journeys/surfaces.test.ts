import { expect, test } from '../support/journey.ts';
import { panelOf, WIDE } from '../support/panel.ts';

const AT_MAIN_STATION = { routeId: 'TPE16111', stopId: 'TPE15250' };
const ON_THE_307 = 'route/TPE16111?dir=0&stop=TPE15250';
const STOP = '臺北車站(忠孝)';
const HOW_TO_PIN = '在站牌頁按下圖釘';

test.use(WIDE);

async function swipeLeft(page, target) {
  await target.hover();
  const box = await target.boundingBox();
  await page.mouse.down();
  for (let step = 1; step <= 15; step++) {
    await page.mouse.move(box.x + box.width / 2 - 16 * step, box.y + box.height / 2);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}

test('@acceptance a swiped favourite is gone from Favourites and the widget', async ({
  app,
  page,
}) => {
  const { phone, tap, press, figure } = panelOf(page);
  const widgets = page.getByRole('figure', { name: 'widget' });
  await app.open('stop/TPE15250');
  await press('Widget');
  await expect(figure('medium widget')).toContainText(HOW_TO_PIN, { timeout: 60_000 });

  await tap('加入最愛');
  await tap('釘選到小工具');
  await expect(widgets).toContainText([STOP, STOP, STOP]);

  await tap('返回');
  await phone.getByRole('tab', { name: '最愛' }).click();
  await swipeLeft(page, phone.getByTestId('favourite').getByTestId('eta').first());
  await expect(phone.getByTestId('favourite')).toHaveCount(0);
  await expect(widgets).toContainText([HOW_TO_PIN, HOW_TO_PIN, HOW_TO_PIN]);
});

test('the widget shows clock times, refreshes by itself and opens its stop', async ({
  app,
  page,
  control,
}) => {
  const { phone, tap, press, figure } = panelOf(page);
  const widget = figure('medium widget');
  await app.open('stop/TPE15250');
  await press('Widget');
  await tap('釘選到小工具');
  await expect(widget).toContainText(/往 .+0[78]:\d\d.*08:0\d 更新/);

  await control.advanceClock(20 * 60_000);
  await expect(widget).toContainText(/08:2\d 更新/);

  await tap('返回');
  await widget.getByRole('button').click();
  await expect(phone.getByRole('button', { name: '從小工具取消釘選' })).toBeVisible();
});

test('the watch counts minutes, and falls back to clock times without its phone', async ({
  app,
  page,
  control,
}) => {
  const { tap, press, figure } = panelOf(page);
  await control.setEta({ ...AT_MAIN_STATION, seconds: 720 });
  await app.open(ON_THE_307);
  await tap('加入最愛');
  await press('Watch');
  await expect(figure('Watch')).toContainText(/臺北車站\(忠孝\)307\d+ 分/);

  await press('Away');
  await control.advanceClock(120_000);
  await expect(figure('Watch')).toContainText(/連不上 iPhone.*30708:1\d/);
});

test('a countdown ticks on the lock screen, and ends when swiped away there', async ({
  app,
  page,
  control,
}) => {
  const { phone, tap, press, figure } = panelOf(page);
  await control.setEta({ ...AT_MAIN_STATION, seconds: 720 });
  await app.open('stop/TPE15250');
  await press('Countdown');
  await tap('設定 307 的提醒');
  await tap('只開倒數');
  await expect(figure('Lock screen')).toContainText(/307往 .+\d+:\d\d臺北車站\(忠孝\)還有 \d+ 站/);
  const first = await figure('Minimal island').textContent();
  await expect(figure('Minimal island')).not.toHaveText(first);

  await tap('返回');
  await expect(phone.getByTestId('countdown')).toBeVisible();
  await press('Swipe it away');
  await expect(phone.getByTestId('countdown')).toHaveCount(0);
  await expect(figure('Lock screen')).toHaveCount(0);
});
