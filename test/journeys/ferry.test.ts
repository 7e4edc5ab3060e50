import { expect, test } from '../support/journey.ts';
import { SCENES, stage } from '../support/scenes.ts';

const heading = (app, name) => app.page.getByRole('heading', { name, exact: true });

test("a planned crossing's reminder fires by the plan, and opens the ferry", async ({
  app,
  page,
  control,
}) => {
  await stage(app, SCENES['plan-ferry'], 'zh-TW');
  await app.button('八里渡船，往 淡水').click();
  await expect(app.button('八里渡船頭，上船')).toBeVisible();
  await app.tab('往 八里').click();
  await expect(app.button('淡水渡船頭，上船')).toBeVisible();
  await app.button('返回').click();

  await app.button('設定 八里渡船 的提醒').click();
  await expect(app.sheet.getByTestId('eta')).toContainText('預估');
  await expect(app.sheet).toContainText(/渡輪沒有即時動態，會以 08:\d\d 開船來推算/);
  await expect(app.sheet).not.toContainText(/車|捷運/);
  await app.sheet.getByRole('radio', { name: '3 分' }).click();
  await app.button('設定提醒').click();
  await expect(app.button('變更 八里渡船 的提醒')).toBeVisible();
  const notification = page.getByTestId('notification');
  await expect(notification).toHaveCount(0);

  const { departure } = await page.evaluate(
    () => JSON.parse(localStorage.getItem('lailo.reminders')).state.reminders[0],
  );
  await control.setClock(Date.parse(departure) - 180_000);
  await expect(notification).toHaveText(
    /八里渡船 約 \d 分鐘後開船.*「八里渡船頭」準備上船。時間為預估/,
  );

  await notification.getByText(/開船/).click();
  await expect(heading(app, '八里渡船')).toBeVisible();
  await expect(app.tab('往 淡水')).toHaveAttribute('aria-selected', 'true');
});

test('Search opens a ferry offline, with both ways, its hours and nothing live', async ({
  app,
  page,
}) => {
  await app.open('search', { phone: { online: false } });
  await page.getByRole('searchbox').fill('旗津渡輪');
  await app.button(/^旗津渡輪，高雄市/).click();
  await expect(app.button('旗津輪渡站，航程約 7 分')).toBeVisible();
  await expect(page.getByTestId('first-and-last')).toHaveText('首班船05:00末班船02:00');
  await expect(app.text('約 10 分一班預估')).toBeVisible();
  await expect(page.getByLabel('路線地圖')).toBeVisible();
  await expect(page.getByTestId('eta').filter({ visible: true })).toHaveCount(0);
  await expect(page.getByRole('status').filter({ visible: true })).toHaveText([/季節與天候/]);

  await app.tab('往 鼓山').click();
  await app.button('旗津輪渡站，上船').click();
  await expect(heading(app, '旗津輪渡站')).toBeVisible();
  await expect(app.button(/^旗津渡輪\s*往 鼓山/)).toBeVisible();
});

test('a pier in Nearby says when the last boat has left, and plans a trip to it', async ({
  app,
  control,
}) => {
  await control.setClock(Date.parse('2027-01-07T21:00:00+08:00'));
  await app.open('nearby', { phone: { position: { lat: 25.1702, lon: 121.4392 } } });
  await app.button(/^淡水渡船頭，渡輪，八里渡船/).click();
  await expect(app.text('末班船已過')).toBeVisible();

  await app
    .button(/淡水渡船頭/)
    .filter({ visible: true })
    .click();
  await expect(app.button('目的地，淡水渡船頭')).toBeVisible();
});

test('a pier stays among the recent searches', async ({ app, page }) => {
  const pier = app.button(/^鼓山輪渡站，渡輪/);
  await app.open('search');
  await page.getByRole('searchbox').fill('鼓山輪渡站');
  await pier.click();
  await expect(heading(app, '鼓山輪渡站')).toBeVisible();

  await app.restart();
  await app.tab('搜尋').click();
  await expect(pier).toBeVisible();
});
