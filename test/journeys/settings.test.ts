import { expect, test } from '../support/journey.ts';

const FIRST_LAUNCH = {
  stores: { onboarding: null },
  phone: { locationPermission: 'askable', notificationPermission: 'askable' },
};

const permissions = (page) =>
  page.evaluate(() => {
    const { state } = JSON.parse(sessionStorage.getItem('lailo-dev.phone'));
    return [state.locationPermission, state.notificationPermission];
  });

test('onboarding with everything skipped asks for nothing, leads to Nearby and is shown once', async ({
  app,
  page,
}) => {
  await app.open('', FIRST_LAUNCH);
  await expect(app.text('不用帳號，沒有廣告，不追蹤。')).toBeVisible();
  await app.button('開始使用').click();
  await app.button('先不要').click();
  await app.button('先不要').click();
  await expect(app.tab('附近')).toHaveAttribute('aria-selected', 'true');
  expect(await permissions(page)).toEqual(['askable', 'askable']);

  await app.restart();
  await expect(app.tab('附近')).toBeVisible();
});

test('onboarding with everything allowed opens on the stops around the rider', async ({
  app,
  page,
}) => {
  await app.open('', FIRST_LAUNCH);
  for (const name of ['開始使用', '允許使用位置', '允許通知']) await app.button(name).click();
  await expect(app.text(/^臺北車站/).first()).toBeVisible();
  expect(await permissions(page)).toEqual(['granted', 'granted']);
});

test('language and appearance change at once, and are remembered', async ({ app, page }) => {
  await app.open('settings');
  await app.button(/^語言/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await app.button(/^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await app.restart();
  await app.button('Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(237, 239, 234)',
  );
});

test("Settings gives the data's version, its credit and what leaves the phone", async ({ app }) => {
  await app.open('settings');
  await expect(app.text(/^20\d\d\/\d\d\/\d\d$/)).toBeVisible();
  await expect(app.text('資料介接「交通部TDX平臺」')).toBeVisible();
  await app.button(/^隱私/).click();
  await expect(app.text('座標不會上傳')).toBeVisible();
});

test('cloud sync is off until switched on, then says when it last ran', async ({ app, page }) => {
  await app.open('settings');
  const sync = page.getByRole('switch', { name: /^雲端同步/ });
  await expect(sync).not.toBeChecked();
  await sync.click();
  await expect(sync).toContainText(/上次同步：今天 08:0\d/);
});
