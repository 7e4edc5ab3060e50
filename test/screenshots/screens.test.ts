import { join } from 'node:path';
import { expect, test } from '../support/journey.ts';
import { LOCALES, SCENES, stage } from '../support/scenes.ts';

const ROOT = join(import.meta.dirname, '../..');
const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 768, height: 1024 },
];
const IN_README = [
  'nearby.zh-TW.light.390',
  'route.zh-TW.light.390',
  'rail.zh-TW.light.390',
  'favourites.en-GB.dark.390',
];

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
            await app.settled();
            await expect(page.locator('canvas[aria-busy=true]:visible')).toHaveCount(0);
            const picture = [name, locale, colorScheme, size.width].join('.');
            await page.screenshot({ path: join(ROOT, `.cache/screenshots/${picture}.png`) });
            if (IN_README.includes(picture))
              await page.screenshot({ path: join(ROOT, `docs/screenshots/${name}.png`) });
          }
        }
      });
    }
  });
}
