import { expect, national, test } from '../support/journey.ts';

const SYSTEMS = ['臺北', '新北', '桃園機場', '臺中', '高雄'];
const FORMOSA_BOULEVARD = { lat: 22.6314, lon: 120.302 };

const diagram = (page) => page.getByRole('img', { name: /路線簡圖|^Diagram/ });
const nameOn = (page, name) => diagram(page).getByText(name, { exact: true }).last();
const trainsTo = (page, name) => page.getByRole('group', { name });
const widthOf = async (locator) => (await locator.boundingBox()).width;

/** The drawing takes no touches itself, so the tap goes to where the name is. */
async function tapName(page, name) {
  await expect(nameOn(page, name)).toBeInViewport();
  const { x, y, width, height } = await nameOn(page, name).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('offline, a diagram leads to a station, its last trains and its line', async ({
  app,
  page,
}) => {
  await app.open('search');
  await app.setOffline(true);
  await app.tab('捷運').click();
  await app.tab('路線簡圖').click();
  await tapName(page, '西門');

  await expect(page.getByRole('heading', { name: '西門' })).toBeVisible();
  for (const place of ['南港展覽館', '頂埔', '松山', '新店']) {
    await expect(trainsTo(page, `往 ${place}`)).toHaveAccessibleName(
      /首班車 06:\d\d，末班車 00:\d\d.*每 [\d–]+ 分一班/,
    );
  }
  await expect(app.button(/^捷運西門站/).first()).toBeVisible();

  await app.button(/板南線$/).click();
  await app.button(/龍山寺/).click();
  await expect(page.getByRole('heading', { name: '龍山寺' })).toBeVisible();
});

test('offline, a diagram zooms, pans and returns to the rider', async ({ app, page }) => {
  await app.open('metro', { phone: { position: FORMOSA_BOULEVARD } });
  await app.setOffline(true);
  await expect(page.getByRole('radio', { name: '高雄' })).toBeChecked();
  await app.tab('路線簡圖').click();
  await expect(app.button(/美麗島.*離你最近/)).toBeVisible();
  const name = nameOn(page, '美麗島');
  await expect(name).toBeInViewport();

  const opening = await widthOf(name);
  await app.button('放大').click();
  await expect.poll(() => widthOf(name)).toBeGreaterThan(opening * 1.55);

  await page.mouse.move(20, 400);
  await page.mouse.down();
  await page.mouse.move(320, 400, { steps: 5 });
  await page.mouse.up();
  await expect(name).not.toBeInViewport();

  await app.button('移到最近的車站').click();
  await expect.poll(() => widthOf(name)).toBeCloseTo(opening, 1);
  await tapName(page, '中央公園');
  await expect(trainsTo(page, '往 小港')).toBeVisible();
});

test('offline, a system opens on its official map, which zooms', async ({ app, page }) => {
  test.skip(!national, "the sample holds no operator's map");
  await app.open('search');
  await app.setOffline(true);
  await app.tab('捷運').click();
  const map = page.getByRole('img', { name: '臺北捷運官方路網圖' }).locator('img');
  await expect.poll(() => map.evaluate((image) => image.naturalWidth)).toBeGreaterThan(1000);
  await app.button('放大').click();
  await expect.poll(() => widthOf(map)).toBeGreaterThan(500);
  await app.tab('路線簡圖').click();
  await expect(nameOn(page, '台北車站')).toBeInViewport();
});

test("light rail is listed in its city's system, which has no official map", async ({
  app,
  page,
}) => {
  await app.open('metro');
  await page.getByRole('radio', { name: '新北' }).click();
  await expect(diagram(page)).toBeVisible();
  await expect(app.text(/官方/)).toHaveCount(0);
  await app.tab('車站列表').click();
  await app.button(/淡海輕軌/).click();
  await app.button('紅樹林，V01，可轉乘淡水信義線').click();
  await expect(trainsTo(page, '往 淡水漁人碼頭')).toBeVisible();
  await expect(trainsTo(page, '往 象山')).toBeVisible();

  await app.button('返回').click();
  await app.button('高鐵').click();
  await expect(app.tab('高鐵')).toHaveAttribute('aria-selected', 'true');
});

test.describe('after midnight', () => {
  test.use({ now: '2027-01-08T00:10:00+08:00' });

  test('a station warns of its last trains', async ({ app, page }) => {
    await app.open('metro');
    await app.button(/台北車站.*離你最近/).click();
    await expect(trainsTo(page, '往 淡水')).toContainText(/末班車 \d+ 分後開/);
    await expect(trainsTo(page, '往 北投，區間車')).toContainText('請搭往淡水的列車');
    await expect(trainsTo(page, '往 機場第二航廈站，直達車')).toContainText('末班已過');
  });
});

for (const locale of ['zh-TW', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('as the browser draws them, no words touch a line', async ({ app, page }) => {
      await app.open('metro');
      await app.tab(/路線簡圖|Diagram/).click();
      for (const [index, system] of SYSTEMS.entries()) {
        await page.getByRole('radio').nth(index).click();
        await expect(page.getByRole('radio').nth(index)).toBeChecked();
        const whole = diagram(page).locator('svg').first();
        const { drawn, struck } = await whole.evaluate((svg) => {
          const ink = [...svg.querySelectorAll('path')].flatMap((path) =>
            Array.from({ length: path.getTotalLength() / 4 }, (_, step) =>
              path.getPointAtLength(4 * step),
            ),
          );
          // Codes sit on their line by design.
          const words = [...svg.querySelectorAll('text')].filter(
            ({ textContent }) => !/^[A-Z]+\d+\w?$/.test(textContent),
          );
          const struck = words.filter((text) => {
            const { x, y, width, height } = text.getBBox();
            return ink.some((at) => at.x > x && at.x < x + width && at.y > y && at.y < y + height);
          });
          return { drawn: words.length, struck: struck.map(({ textContent }) => textContent) };
        });
        expect(drawn, system).toBeGreaterThan(30);
        expect(struck, system).toEqual([]);
      }
    });
  });
}
