import { expect, test } from '../support/journey.ts';

const HOME = {
  id: 'home',
  label: 'Home',
  address: '新北市板橋區縣民大道二段7號',
  lat: 25.0141,
  lon: 121.4638,
  updatedAt: '2027-01-01T00:00:00.000Z',
};
const WITH_HOME = { stores: { places: { items: [HOME], tombstones: [] } } };

const labelField = (app) => app.sheet.getByRole('textbox', { name: '地點名稱' });
const stored = (page) => page.evaluate(() => JSON.parse(localStorage['lailo.places']).state);

async function startSaving(app, name) {
  await app.page.getByRole('searchbox').fill(name);
  await app.button(`將${name}存為常用地點`).first().click();
}

test('a search result is saved as Home, outlives a restart and opens in Nearby', async ({
  app,
  page,
}) => {
  await app.open('search');
  await startSaving(app, '龍山寺');
  await app.button('儲存').click();
  await expect(app.button('編輯龍山寺')).toBeVisible();

  await app.restart();
  await app.tab('最愛').click();
  await app.button(/^住家.*龍山寺/).click();
  await expect(app.text('住家・500 公尺內')).toBeVisible();
  await expect(page.getByTestId('selected-entry')).toContainText('龍山寺');
});

test('a second Home says that it replaces the first, and can be undone', async ({ app, page }) => {
  await app.open('search', WITH_HOME);
  await startSaving(app, '龍山寺');
  await expect(app.tab('公司')).toHaveAttribute('aria-selected', 'true');
  await app.tab('住家').click();
  await expect(app.sheet.getByRole('status')).toContainText(HOME.address);
  await app.button('儲存').click();

  const addresses = async () => (await stored(page)).items.map(({ address }) => address);
  await expect.poll(addresses).toEqual([expect.stringContaining('龍山寺')]);
  await app.button('復原').click();
  await expect.poll(addresses).toEqual([HOME.address]);
});

test('a place is renamed to a label of 1 to 20 characters', async ({ app }) => {
  await app.open('favourites', WITH_HOME);
  await app.button('編輯住家').click();
  await app.tab('自訂').click();
  await app.button('儲存').click();
  await expect(app.sheet.getByRole('alert')).toHaveText('請輸入名稱');
  await labelField(app).fill('字'.repeat(21));
  await app.button('儲存').click();
  await expect(app.sheet.getByRole('alert')).toHaveText('名稱最多 20 個字');

  await labelField(app).fill(' 阿嬤家 ');
  await app.button('儲存').click();
  await expect(app.button('編輯阿嬤家')).toBeVisible();
  await expect(app.button('編輯住家')).toBeHidden();
});

test('deleting leaves a tombstone, and Undo brings the place back', async ({ app, page }) => {
  await app.open('favourites', WITH_HOME);
  await app.button('編輯住家').click();
  await app.button('刪除地點').click();
  await expect.poll(() => stored(page)).toMatchObject({ items: [], tombstones: [{ id: 'home' }] });

  await app.button('復原').click();
  await expect(app.button('編輯住家')).toBeVisible();
  expect((await stored(page)).tombstones).toEqual([]);
});

test('without location, Nearby starts from a saved place', async ({ app, page }) => {
  await app.open('', { ...WITH_HOME, phone: { locationPermission: 'denied' } });
  await app.button(/^住家/).click();
  await expect(page.getByTestId('selected-entry')).toContainText('板橋');
});
