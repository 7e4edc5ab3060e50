import { expect, test } from '../support/journey.ts';

const places = (page, name = '地點') => page.getByRole('group', { name, exact: true });
const rows = (page) => places(page).getByRole('button').filter({ hasText: /\S/ });
const type = (page, text) => page.getByRole('searchbox').fill(text);

test('@acceptance an address saved as Home is offered as the origin of a trip', async ({
  app,
  page,
}) => {
  await app.open('search');
  await type(page, '台北市信義路5段7號');
  await app.button('將信義路五段7號存為常用地點').click();
  await app.tab('住家').click();
  await app.button('儲存').click();
  await expect(app.button('編輯信義路五段7號')).toBeVisible();

  await app.tab('規劃').click();
  await app.button(/^起點，/).click();
  await app.sheet.getByRole('button', { name: /^住家.*臺北市信義區信義路五段7號/ }).click();
  await expect(app.button(/^起點，住家/)).toBeVisible();
});

test('a missing number gives the nearest, which opens in Nearby', async ({ app, page }) => {
  await app.open('search');
  await type(page, '忠孝西路一段51號');
  await app.button('忠孝西路一段49號，臺北市中正區，最接近的門牌').click();
  await expect(app.text('忠孝西路一段49號・500 公尺內')).toBeVisible();
});

test("only the typed text is sent, yet the rider's own city comes first", async ({ app, page }) => {
  const asked = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/geocode') asked.push([...searchParams]);
  });
  await app.open('', { phone: { position: { lat: 23.9926, lon: 121.6013 } } });
  await expect(app.text(/花蓮/).first()).toBeVisible();
  await app.tab('搜尋').click();
  await type(page, '307');
  await expect(page.getByRole('group', { name: '路線', exact: true })).toBeVisible();
  await app.letPass(2);
  await expect(places(page)).toBeHidden();

  await type(page, '中正路');
  await expect(rows(page)).toHaveText([/花蓮縣花蓮市/, /臺南市中西區/, /新竹市北區/]);
  expect(asked).toEqual([[['q', '中正路']]]);
});

test('offline, places need a connection while stations still come', async ({ app, page }) => {
  await app.open('search');
  await app.setOffline(true);
  await type(page, '西門');
  await expect(page.getByRole('group', { name: '車站', exact: true })).toContainText('西門');
  await expect(places(page)).toContainText('需要網路連線');

  await app.setOffline(false);
  await expect(rows(page)).toHaveText([/^西門紅樓/]);
});

test('a failed search keeps its text and can be tried again', async ({ app, page }) => {
  await app.open('search');
  await page.route('**/geocode?*', (route) => route.abort());
  await type(page, '市府路45號');
  await expect(places(page)).toContainText('需要網路連線');
  await page.unrouteAll();
  await places(page).getByRole('button').click();
  await expect(rows(page)).toHaveText([/^市府路45號/]);
});

test.describe('in English', () => {
  test.use({ locale: 'en-GB' });

  test('an English address is answered in English', async ({ app, page }) => {
    await app.open('search');
    await type(page, 'No. 7, Sec. 5, Xinyi Rd');
    await expect(places(page, 'Places')).toContainText('Xinyi Dist., Taipei City');
  });
});
