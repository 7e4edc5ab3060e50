import { join } from 'node:path';
import { expect, test } from '../support/journey.ts';
import { LOCALES, SCENES, SMALL_PHONE, stage } from '../support/scenes.ts';
import { textFaults } from '../support/text-faults.ts';

const ROOT = join(import.meta.dirname, '../..');
const PHONES = [{ width: 390, height: 844 }, SMALL_PHONE];
const SIZES = [...PHONES, { width: 768, height: 1024 }];
const IN_README = [
  'nearby.zh-TW.light.390',
  'route.zh-TW.light.390',
  'rail.zh-TW.light.390',
  'favourites.en-GB.dark.390',
];

async function draw(app, picture: string): Promise<void> {
  await app.settled();
  await expect(app.page.locator('canvas[aria-busy=true]:visible')).toHaveCount(0);
  await app.page.screenshot({ path: join(ROOT, `.cache/screenshots/${picture}.png`) });
}

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const [name, scene] of Object.entries(SCENES)) {
      test(name, async ({ app, page }) => {
        await stage(app, scene, locale);
        for (const size of SIZES) {
          await page.setViewportSize(size);
          for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            const picture = [name, locale, colorScheme, size.width].join('.');
            await draw(app, picture);
            if (IN_README.includes(picture))
              await page.screenshot({ path: join(ROOT, `docs/screenshots/${name}.png`) });
          }
        }
      });

      test(`${name} at 200%`, async ({ app, page }) => {
        await stage(app, { ...scene, phone: { ...scene.phone, fontScale: 2 } }, locale);
        for (const size of PHONES) {
          await page.setViewportSize(size);
          await draw(app, [name, locale, 'large', size.width].join('.'));
          expect.soft(await textFaults(page), `${size.width} wide`).toEqual([]);
        }
      });
    }
  });
}
