import { expect, national, test } from '../support/journey.ts';

async function openTimetable(app, link) {
  await app.open(link);
  await app.button('時刻表').click();
}

async function chooseStop(app, index) {
  await app.button(/^查詢站，/).click();
  await expect(app.sheet.getByRole('radio', { checked: true })).toBeInViewport();
  await app.sheet.getByRole('radio').nth(index).click();
  await expect(app.sheet).toBeHidden();
}

test("gives a city bus's headways, estimated beyond the first stop", async ({ app, page }) => {
  await openTimetable(app, 'route/TPE16111?dir=0&stop=TPE15250');
  await expect(app.button('查詢站，臺北車站(忠孝)')).toBeVisible();
  await expect(app.text(/^\d+–\d+ 分$/).first()).toBeVisible();
  await expect(app.text(/依行車時間預估/)).toBeVisible();
  const midway = await page.getByTestId('first-and-last').textContent();

  await chooseStop(app, 0);
  await expect(page.getByTestId('first-and-last')).toHaveText(/首班車05:\d0末班車2\d:\d0/);
  await expect(page.getByTestId('first-and-last')).not.toHaveText(midway);
  await expect(app.text(/依行車時間預估/)).toHaveCount(0);
  await expect(page.getByRole('link', { name: '打電話給首都客運' })).toBeVisible();
});

test("lists a coach's trips with their variants, and opens one", async ({ app, page }) => {
  await openTimetable(app, 'route/THB1916?dir=1');
  await expect(app.button('查詢站，臺北轉運站')).toBeVisible();
  await expect(app.button(/^08:\d\d.*，下一班$/)).toBeVisible();

  await page.getByRole('checkbox', { name: /週日|週末|每天/ }).click();
  const otherVariants = app.button(/^\d\d:\d\d，1916/);
  await expect(otherVariants.first()).toBeVisible();
  await page.getByRole('switch', { name: '也顯示其他走法' }).click();
  await expect(otherVariants).toHaveCount(0);

  const first = app.button(/^\d\d:\d\d$/).first();
  const leaves = await first.getAttribute('aria-label');
  await first.click();
  await expect(app.button(`臺北轉運站，僅上車，${leaves}`)).toBeVisible();
});

test("gives a metro station's own first and last trains, each way", async ({ app, page }) => {
  await openTimetable(app, 'route/TRTC-BL?dir=0');
  await chooseStop(app, 11);
  await expect(app.button('查詢站，台北車站')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '往 南港展覽館' })).toBeChecked();
  // The first train starts here, well before the one from the end of the line comes by.
  const firstAndLast = page.getByTestId('first-and-last');
  await expect(firstAndLast).toHaveText(national ? '首班車06:00末班車00:45' : /首班車06:\d\d/);

  await page.getByRole('checkbox', { name: '往 頂埔' }).check();
  await expect(firstAndLast).toHaveText(/首班車06:\d\d末班車00:\d\d/);
});

test('says so where a city publishes no timetable', async ({ app }) => {
  await openTimetable(app, 'route/KHH36');
  await expect(app.text(/沒有公布這個方向的時刻表/)).toBeVisible();
  await app.button('查看路線動態').click();
  await expect(app.button('時刻表')).toBeVisible();
});

test.describe('on a holiday', () => {
  test.use({ now: '2027-01-01T08:00:00+08:00' });

  test('keeps a flagged trip, and warns that it may not run', async ({ app }) => {
    test.skip(national, "The snapshot's flags are for other dates.");
    await openTimetable(app, 'route/THB1878?dir=1');
    await chooseStop(app, 0);
    await app.button(/^09:10，1878B.*可能停駛/).click();
    await expect(app.page.getByRole('status').filter({ hasText: '可能停駛' })).toBeVisible();
  });
});
