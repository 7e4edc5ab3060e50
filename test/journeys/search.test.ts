import { expect, test } from '../support/journey.ts';

const group = (page, name) => page.getByRole('group', { name, exact: true });
const rowsOf = (page, name) => group(page, name).getByRole('button').filter({ hasText: /\S/ });
const field = (page) => page.getByRole('searchbox');

async function key(page, ...labels) {
  for (const name of labels) {
    await group(page, '路線鍵盤').getByRole('button', { name, exact: true }).click();
  }
}

test('@acceptance offline, 307 leads to its stop list with a dash for each ETA', async ({
  app,
  page,
  control,
}) => {
  const { patterns } = await control.route('TPE16111');
  const { stops } = patterns.find(({ direction }) => direction === 0);
  await app.open('search', { phone: { locationPermission: 'denied' } });
  await app.setOffline(true);

  await key(page, '3', '0', '7');
  const first = rowsOf(page, '路線').first();
  await expect(first).toHaveAccessibleName('307，板橋 – 撫遠街，臺北市');
  await first.click();

  const etas = page.getByTestId('eta').filter({ visible: true });
  const rowOf = ({ name }) => page.getByRole('button', { name: `${name}，` });
  await expect(rowOf(stops[0]).first()).toBeInViewport();
  await expect(app.text('目前離線，無法顯示即時資訊')).toBeVisible();
  await etas.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rowOf(stops.at(-1)).last()).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(new Set(await etas.allTextContents())).toEqual(new Set(['—']));
});

test('the keypad spells colour routes, and gives way to the keyboard', async ({ app, page }) => {
  await app.open('search');
  await key(page, '藍', '1', '9', '刪除一個字');
  await expect(rowsOf(page, '路線').first()).toHaveAccessibleName(/^藍1，/);
  await app.button('清除').click();
  await key(page, '更多', '跳蛙', '5');
  await expect(field(page)).toHaveValue('跳蛙5');

  await key(page, '文字鍵盤');
  await expect(field(page)).toBeFocused();
  await expect(group(page, '路線鍵盤')).toBeHidden();
  await app.button('路線鍵盤').click();
  await expect(group(page, '路線鍵盤')).toBeVisible();
});

test('a place finds stations and stops, and the one opened is remembered', async ({
  app,
  page,
}) => {
  await app.open('search');
  await field(page).fill(' 台北 火車站');
  await expect(rowsOf(page, '車站').first()).toHaveAccessibleName(/^臺北，台鐵，臺北市/);
  await rowsOf(page, '站牌').filter({ hasText: '臺北車站(忠孝)' }).click();
  await expect(page.getByRole('heading', { name: '臺北車站(忠孝)' })).toBeVisible();
  await app.button('返回').click();
  await expect(field(page)).toBeVisible();

  await app.restart();
  await app.tab('搜尋').click();
  await expect(rowsOf(page, '最近搜尋')).toHaveText([/^臺北車站\(忠孝\)/, '清除紀錄']);
  await app.button('清除紀錄').click();
  await expect(group(page, '最近搜尋')).toBeHidden();
  await app.button('復原').click();
  await expect(rowsOf(page, '最近搜尋')).toHaveCount(2);
});

test('a result can be saved as a place', async ({ app, page }) => {
  await app.open('search');
  await field(page).fill('BL11');
  await app.button('將西門存為常用地點').click();
  await app.button('儲存').click();
  await expect(app.button('編輯西門')).toBeVisible();
});

test('a recent search that the network no longer has is left out', async ({ app, page }) => {
  const recents = [
    { kind: 'stop', id: 'KHH0' },
    { kind: 'thsr', id: '1040' },
  ];
  await app.open('search', { stores: { searches: { recents } } });
  await expect(rowsOf(page, '最近搜尋')).toHaveText([/^台中高鐵/, '清除紀錄']);
});

test('a long group unfolds, and a search with no match offers a fresh start', async ({
  app,
  page,
}) => {
  await app.open('search');
  await key(page, '1');
  await expect(rowsOf(page, '路線')).toHaveCount(9);
  await app.button('更多路線').click();
  await expect(rowsOf(page, '路線').nth(15)).toBeAttached();

  await field(page).fill('zzqq');
  await expect(app.text(/找不到「zzqq」/)).toBeVisible();
  await app.button('重新輸入').click();
  for (const name of ['客運', '台鐵', '高鐵']) await expect(app.button(name)).toBeVisible();
});

test.describe('in English', () => {
  test.use({ locale: 'en-GB' });

  test('either language finds a station', async ({ app, page }) => {
    await app.open('search');
    await field(page).fill('高鐵台中');
    await expect(rowsOf(page, 'Stations').first()).toHaveAccessibleName(/^Taichung, HSR/);
    await field(page).fill('taipei main');
    await expect(rowsOf(page, 'Stations').first()).toHaveAccessibleName(
      /^Taipei Main Station, Metro/,
    );
  });
});
